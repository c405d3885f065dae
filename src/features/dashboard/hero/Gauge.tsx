import { pointRadial } from 'd3-shape';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  getGrade,
  type Grade,
  GRADES,
  MAX_STRESS,
  MAX_STRESS_BY_GRADE,
} from '../../../domain/stress/grade';
import { useAnimatedFraction } from '../../../ui/charts/useAnimatedFraction';
import { useTheme } from '../../../ui/theme/useTheme';

const GAUGE_SIZE = 280;

const RADIUS = 127;
const SWEEP_DEGREES = 224;
const SEGMENT_INSET_DEGREES = 3.4;
const KNOB_SIZE = 26;

function getPoint(degrees: number): string {
  return pointRadial((degrees * Math.PI) / 180, RADIUS).join(' ');
}

function getSegmentPath(grade: Grade): string {
  const previousGrade = GRADES[GRADES.indexOf(grade) - 1];
  const getDegrees = (stress: number) => (stress / MAX_STRESS - 0.5) * SWEEP_DEGREES;
  const startDegrees =
    getDegrees(previousGrade ? MAX_STRESS_BY_GRADE[previousGrade] : 0) + SEGMENT_INSET_DEGREES;
  const endDegrees = getDegrees(MAX_STRESS_BY_GRADE[grade]) - SEGMENT_INSET_DEGREES;
  return `M${getPoint(startDegrees)}A${RADIUS} ${RADIUS} 0 0 1 ${getPoint(endDegrees)}`;
}

function Knob({ stress, color }: { stress: number; color: string }) {
  const fraction = useAnimatedFraction(stress / MAX_STRESS);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(fraction.get() - 0.5) * SWEEP_DEGREES}deg` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <View style={[styles.knob, { borderColor: color }]} />
    </Animated.View>
  );
}

/** An arc with one segment per grade. The knob sweeps to `stress`. */
export function Gauge({ stress }: { stress: number | null }) {
  const { tones, isDark } = useTheme();
  const gradientId = useId();
  const activeGrade = stress === null ? null : getGrade(stress);
  const activeTone = tones[activeGrade ?? 'neutral'];

  function getSegmentPaint(grade: Grade) {
    if (activeGrade === null) {
      return { stroke: activeTone.fill, opacity: 0.18 };
    }
    return grade === activeGrade
      ? { stroke: `url(#${gradientId})` }
      : { stroke: tones[grade].fill, opacity: isDark ? 0.5 : 0.32 };
  }

  return (
    <View style={styles.gauge}>
      <Svg
        width={GAUGE_SIZE}
        height={GAUGE_SIZE}
        viewBox={`${-GAUGE_SIZE / 2} ${-GAUGE_SIZE / 2} ${GAUGE_SIZE} ${GAUGE_SIZE}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={1} x2={0.7} y2={0}>
            <Stop offset={0} stopColor={activeTone.highlight} />
            <Stop offset={0.7} stopColor={activeTone.fill} />
          </LinearGradient>
        </Defs>
        {GRADES.map(grade => (
          <Path
            key={grade}
            d={getSegmentPath(grade)}
            strokeWidth={11}
            strokeLinecap="round"
            fill="none"
            {...getSegmentPaint(grade)}
          />
        ))}
      </Svg>
      {stress !== null && <Knob stress={stress} color={activeTone.fill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    position: 'absolute',
    top: 0,
    width: GAUGE_SIZE,
    height: GAUGE_SIZE,
    pointerEvents: 'none',
  },
  knob: {
    alignSelf: 'center',
    marginTop: GAUGE_SIZE / 2 - RADIUS - KNOB_SIZE / 2,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    borderWidth: 6,
    backgroundColor: 'white',
    boxShadow: '0 0 8px rgba(0, 0, 0, 0.16)',
  },
});
