import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { Stars } from '../../../ui/layout/Stars';
import { mixColors, type ToneName } from '../../../ui/theme/themes';
import { SCREEN_MARGIN } from '../../../ui/theme/tokens';
import { useTheme } from '../../../ui/theme/useTheme';
import { Sky } from './Sky';

const HEIGHT = 350;

const FAR_HILLS =
  'M0 128C28 100 62 102 96 128S170 164 214 146 296 100 338 104c20 2 38 14 52 26V250H0z';
const NEAR_HILLS = 'M0 178c46-20 92-10 142 6s112 14 160-8c32-15 62-20 88-16V250H0z';
const GROUND = `M0 226C62 204 126 194 195 194s133 10 195 32V${HEIGHT}H0z`;

/** Hills in the color of `tone` that fade into the background, under a day or night sky. */
export function Landscape({ tone }: { tone: ToneName }) {
  const { tones, background, isDark } = useTheme();
  const { fill, backdrop } = tones[tone];
  const groundId = useId();
  const glowId = useId();
  const groundColor = mixColors(background, backdrop, isDark ? 0.8 : 0.95);
  return (
    <View style={styles.landscape}>
      {isDark || tone === 'sleep' ? <Stars height={120} /> : <Sky />}
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 390 ${HEIGHT}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={groundId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.4} stopColor={groundColor} />
            <Stop offset={1} stopColor={background} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset={0.25} stopColor={fill} stopOpacity={0.4} />
            <Stop offset={1} stopColor={fill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {isDark && <Circle cx={195} cy={150} r={150} fill={`url(#${glowId})`} />}
        <Path d={FAR_HILLS} fill={isDark ? backdrop : mixColors(backdrop, fill, 0.07)} />
        <Path d={NEAR_HILLS} fill={mixColors(backdrop, fill, isDark ? 0.09 : 0.26)} />
        <Path d={GROUND} fill={`url(#${groundId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: {
    position: 'absolute',
    top: -10,
    left: -SCREEN_MARGIN,
    right: -SCREEN_MARGIN,
    height: HEIGHT,
    pointerEvents: 'none',
  },
});
