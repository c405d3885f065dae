import { View } from 'react-native';

import { GradientFill } from '../../ui/layout/GradientFill';
import { Stars } from '../../ui/layout/Stars';
import { DARK_THEME, type Theme } from '../../ui/theme/themes';
import { useTheme } from '../../ui/theme/useTheme';

export const NIGHT_SKY_TOP_COLOR = '#15174A';

const HORIZON_COLOR = '#34378F';
const SKY_HEIGHT = 290;

/** For content that sits on the sky, in either appearance. */
export const NIGHT_SKY_THEME: Theme = {
  ...DARK_THEME,
  secondaryText: '#CDD0F5',
  card: NIGHT_SKY_TOP_COLOR,
};

export function NightSky() {
  return (
    <>
      <View style={{ height: SKY_HEIGHT }}>
        <GradientFill startColor={NIGHT_SKY_TOP_COLOR} endColor={HORIZON_COLOR} />
      </View>
      <View style={{ flex: 1 }}>
        <GradientFill startColor={HORIZON_COLOR} endColor={useTheme().background} />
      </View>
      <Stars height={SKY_HEIGHT} />
    </>
  );
}
