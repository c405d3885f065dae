import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GradientFill } from '../../ui/layout/GradientFill';
import { Stars } from '../../ui/layout/Stars';
import { DARK_THEME, type Theme } from '../../ui/theme/themes';

export const NIGHT_SKY_TOP_COLOR = '#15174A';

const HORIZON_COLOR = '#3B3E9E';
const SKY_HEIGHT = 350;
/** The part of SKY_HEIGHT that holds text, and so grows with the text size. */
const SUMMARY_HEIGHT = 140;

/** For content that sits on the sky, in either appearance. */
export const NIGHT_SKY_THEME: Theme = {
  ...DARK_THEME,
  secondaryText: '#CDD0F5',
  card: NIGHT_SKY_TOP_COLOR,
};

export function NightSky() {
  const height = SKY_HEIGHT + SUMMARY_HEIGHT * (useWindowDimensions().fontScale - 1);
  return (
    <View style={[styles.sky, { height }]}>
      <GradientFill startColor={NIGHT_SKY_TOP_COLOR} endColor={HORIZON_COLOR} />
      <Stars height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: {
    borderBottomLeftRadius: 48,
    borderBottomRightRadius: 48,
    overflow: 'hidden',
  },
});
