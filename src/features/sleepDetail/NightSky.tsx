import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../../ui/layout/GradientFill';
import { Moon } from '../../ui/layout/Moon';
import { Stars } from '../../ui/layout/Stars';
import { DARK_THEME, type Theme } from '../../ui/theme/themes';
import { CARD_GAP, SCREEN_MARGIN } from '../../ui/theme/tokens';
import { ThemeOverrideContext, useTheme } from '../../ui/theme/useTheme';

export const NIGHT_SKY_TOP_COLOR = '#15174A';

const HORIZON_COLOR = '#3B3E9E';
const NIGHT_SKY_THEME: Theme = { ...DARK_THEME, secondaryText: '#CDD0F5' };
/** At least the height of the status bar and the navigation header. */
const HEADER_OVERLAP = 130;

/** Draws a sky behind `children` and the header, in both appearances, that fades out below them. */
export function NightSky({ children }: { children: ReactNode }) {
  const { background, tones } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.fade}>
        <View style={styles.fadeStep}>
          <GradientFill startColor={HORIZON_COLOR} endColor={tones.sleep.muted} />
        </View>
        <View style={styles.fadeStep}>
          <GradientFill startColor={tones.sleep.muted} endColor={background} />
        </View>
      </View>
      <View style={styles.content}>
        <View style={styles.sky}>
          <GradientFill startColor={NIGHT_SKY_TOP_COLOR} endColor={HORIZON_COLOR} />
          <Stars height={HEADER_OVERLAP} />
          <View style={styles.moon}>
            <Moon size={24} color="#C9CBF2" />
          </View>
        </View>
        <ThemeOverrideContext value={NIGHT_SKY_THEME}>{children}</ThemeOverrideContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -SCREEN_MARGIN, marginBottom: -CARD_GAP },
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 18 },
  sky: {
    position: 'absolute',
    top: -HEADER_OVERLAP,
    bottom: -1,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  moon: { position: 'absolute', top: HEADER_OVERLAP - 22, right: 26 },
  fade: { position: 'absolute', top: '100%', left: 0, right: 0, pointerEvents: 'none' },
  fadeStep: { height: 170 },
});
