import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { getLocalHour } from '../../../domain/dates/time';
import { isInRange } from '../../../domain/math/numbers';
import { useClock } from '../../../hooks/useClock';
import { Stars } from '../../../ui/layout/Stars';
import { mixColors, type ToneName } from '../../../ui/theme/themes';
import { SCREEN_MARGIN } from '../../../ui/theme/tokens';
import { useTheme } from '../../../ui/theme/useTheme';

const HEIGHT = 350;

const FAR_HILLS =
  'M0 128C28 100 62 102 96 128S170 164 214 146 296 100 338 104c20 2 38 14 52 26V250H0z';
const NEAR_HILLS = 'M0 178c46-20 92-10 142 6s112 14 160-8c32-15 62-20 88-16V250H0z';
const GROUND = `M0 226C62 204 126 194 195 194s133 10 195 32V${HEIGHT}H0z`;
const CLOUD = 'M9 32a9 9 0 0 1 0-18h4a9 9 0 0 1 11-5 13 13 0 0 1 24 5h9a9 9 0 0 1 0 18z';
const MOON = 'M56 28a22 22 0 1 0 16 30 19 19 0 0 1-16-30z';
const DAYLIGHT_HOURS = { min: 5, max: 19 };

function LightSky() {
  const isDaytime = isInRange(useClock(getLocalHour), DAYLIGHT_HOURS);
  return (
    <>
      <Svg width={100} height={100} style={styles.sun}>
        <Circle cx={50} cy={50} r={46} fill="white" opacity={0.3} />
        {isDaytime ? (
          <Circle cx={50} cy={50} r={24} fill="#FFFBE6" />
        ) : (
          <Path d={MOON} fill="white" />
        )}
      </Svg>
      <Svg width={66} height={32} style={styles.cloud}>
        <Path d={CLOUD} fill="white" opacity={0.85} />
      </Svg>
    </>
  );
}

/** Hills in the color of `tone` that fade into the background, under a day or night sky. */
export function Landscape({ tone }: { tone: ToneName }) {
  const { tones, background, isDark } = useTheme();
  const { fill, backdrop } = tones[tone];
  const groundId = useId();
  const groundColor = mixColors(background, backdrop, isDark ? 0.8 : 0.95);
  return (
    <View style={styles.landscape}>
      {isDark || tone === 'sleep' ? <Stars height={120} /> : <LightSky />}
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
        </Defs>
        <Path d={FAR_HILLS} fill={mixColors(backdrop, fill, isDark ? 0.02 : 0.07)} />
        <Path d={NEAR_HILLS} fill={mixColors(backdrop, fill, isDark ? 0.12 : 0.26)} />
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
  sun: { position: 'absolute', top: 22, right: 0 },
  cloud: { position: 'absolute', top: 34, left: 12 },
});
