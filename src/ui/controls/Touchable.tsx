import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TOUCH_TARGET } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What VoiceOver reads. */
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, a 44-point target and press feedback. */
export function Touchable({ label, style, onPressOut, ...pressableProps }: TouchableProps) {
  const restingOpacity = pressableProps.disabled ? 0.35 : 1;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - 0.25 * pressProgress.get()),
    transform: [{ scale: 1 - 0.025 * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 80 }))}
      onPressOut={event => {
        pressProgress.set(withTiming(0, { duration: 180 }));
        onPressOut?.(event);
      }}
      style={[{ minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET }, style, pressStyle]}
    />
  );
}
