import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const HALF_BREATH_MS = 2400;
const BLINK_DELAYS_MS = [2300, 4700, 3100, 180, 5600, 2900];

function createBlinkAnimation() {
  const blinks = BLINK_DELAYS_MS.flatMap(delayMs => [
    withDelay(delayMs, withTiming(0.1, { duration: 70 })),
    withTiming(1, { duration: 120 }),
  ]);
  return withRepeat(withSequence(...blinks), -1);
}

/** Breathing and blinking. Both loops run on the UI thread, so they cause no React commits. */
export function useIdleMotion(isAnimated: boolean, canBlink: boolean) {
  const isMoving = !useReducedMotion() && isAnimated;
  const breath = useSharedValue(0);
  const eyeOpening = useSharedValue(1);

  useEffect(() => {
    const halfBreath = { duration: HALF_BREATH_MS, easing: Easing.inOut(Easing.sin) };
    breath.set(isMoving ? withRepeat(withTiming(1, halfBreath), -1, true) : 0);
  }, [breath, isMoving]);

  useEffect(() => {
    eyeOpening.set(isMoving && canBlink ? createBlinkAnimation() : 1);
  }, [eyeOpening, isMoving, canBlink]);

  return {
    bodyStyle: useAnimatedStyle(() => ({
      transform: [{ scaleX: 1 + 0.02 * breath.get() }, { scaleY: 1 + 0.04 * breath.get() }],
    })),
    eyeStyle: useAnimatedStyle(() => ({ transform: [{ scaleY: eyeOpening.get() }] })),
  };
}
