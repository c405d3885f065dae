import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { BreathingPosition } from '../../domain/breathing/breathingSchedule';
import { useServices } from '../../hooks/useServices';
import { PHASE_TEXTS } from './patternTexts';

/** Starts each phase with a haptic and an announcement, and animates it on the UI thread. */
export function usePhaseGuidance(
  { phase, phaseProgress, phaseRemainingMs }: BreathingPosition,
  isPaused: boolean,
) {
  const { haptics } = useServices();
  const fullness = useSharedValue(0);
  const progress = useSharedValue(0);

  const startPhase = useEffectEvent(() => {
    const isHold = phase.kind === 'holdFull' || phase.kind === 'holdEmpty';
    haptics.playHaptic(isHold ? 'selection' : 'impact');
    AccessibilityInfo.announceForAccessibility(PHASE_TEXTS[phase.kind].instruction);

    // These animations carry the timing of the exercise, so Reduce Motion must not skip them.
    const timing = { duration: phaseRemainingMs, reduceMotion: ReduceMotion.Never };
    const targetFullness = phase.kind === 'inhale' || phase.kind === 'holdFull' ? 1 : 0;
    fullness.set(withTiming(targetFullness, { ...timing, easing: Easing.inOut(Easing.sin) }));
    progress.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(phaseProgress, { duration: 0 }),
        withTiming(1, { ...timing, easing: Easing.linear }),
      ),
    );
  });

  useEffect(() => {
    if (isPaused) {
      cancelAnimation(fullness);
      cancelAnimation(progress);
    } else {
      startPhase();
    }
  }, [phase.kind, isPaused, fullness, progress]);

  return { fullness, progress };
}
