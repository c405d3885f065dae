import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import type { ToneName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { useAnimatedFraction } from './useAnimatedFraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingProps {
  /** A fraction above 1 draws a full ring. */
  fraction: number;
  tone: ToneName;
  size: number;
  label: string;
  children?: ReactNode;
}

/** A gradient stroke on a recessed track. */
export function Ring({ fraction, tone, size, label, children }: RingProps) {
  const { fill, highlight } = useTheme().tones[tone];
  const strokeId = useId();
  const trackId = useId();
  const strokeWidth = size * 0.125;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  const animatedFraction = useAnimatedFraction(Math.min(fraction, 1));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient
            id={trackId}
            cx={center}
            cy={center}
            r={center}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0.9} stopColor={fill} stopOpacity={0.24} />
            <Stop offset={1} stopColor={fill} stopOpacity={0.42} />
          </RadialGradient>
          <LinearGradient id={strokeId} x1={1} y1={0} x2={0.2} y2={0.6}>
            <Stop offset={0} stopColor={highlight} />
            <Stop offset={1} stopColor={fill} />
          </LinearGradient>
        </Defs>
        <Circle {...circleProps} stroke={`url(#${trackId})`} />
        <AnimatedCircle
          {...circleProps}
          stroke={`url(#${strokeId})`}
          strokeLinecap="round"
          strokeDasharray={circumference}
          transform={`rotate(-90 ${center} ${center})`}
          animatedProps={animatedProps}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
