import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Returns a value that eases from 0 to `fraction`, and follows its later changes. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(fraction, { duration: 900, easing: Easing.out(Easing.cubic) }));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
