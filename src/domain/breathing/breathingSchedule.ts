import { sum } from 'd3-array';

import { MS_PER_SECOND } from '../dates/time';
import type { BreathingPattern } from './breathingSession';

export const BREATHING_DURATIONS_MIN = [1, 3, 5] as const;

export type BreathingDurationMin = (typeof BREATHING_DURATIONS_MIN)[number];

export type BreathingPhaseKind = 'inhale' | 'holdFull' | 'exhale' | 'holdEmpty';

export interface BreathingPhase {
  kind: BreathingPhaseKind;
  durationSec: number;
}

/** The phases of one cycle. */
export const BREATHING_PHASES: Record<BreathingPattern, readonly BreathingPhase[]> = {
  box: [
    { kind: 'inhale', durationSec: 4 },
    { kind: 'holdFull', durationSec: 4 },
    { kind: 'exhale', durationSec: 4 },
    { kind: 'holdEmpty', durationSec: 4 },
  ],
  '478': [
    { kind: 'inhale', durationSec: 4 },
    { kind: 'holdFull', durationSec: 7 },
    { kind: 'exhale', durationSec: 8 },
  ],
  slow: [
    { kind: 'inhale', durationSec: 5 },
    { kind: 'exhale', durationSec: 5 },
  ],
};

export interface BreathingPosition {
  cycleIndex: number;
  phase: BreathingPhase;
  /** The elapsed fraction of `phase`: at least 0 and less than 1. */
  phaseProgress: number;
  phaseRemainingMs: number;
}

function getCycleDurationSec(pattern: BreathingPattern): number {
  return sum(BREATHING_PHASES[pattern], phase => phase.durationSec);
}

/** A session ends with the first whole cycle at or past `durationMin`. */
export function getCycleCount(pattern: BreathingPattern, durationMin: number): number {
  return Math.ceil((durationMin * 60) / getCycleDurationSec(pattern));
}

export function getSessionDurationSec(pattern: BreathingPattern, durationMin: number): number {
  return getCycleCount(pattern, durationMin) * getCycleDurationSec(pattern);
}

/** Cycles repeat without end. A negative `elapsedMs` counts as 0. */
export function getBreathingPosition(
  pattern: BreathingPattern,
  elapsedMs: number,
): BreathingPosition {
  const clampedElapsedMs = Math.max(elapsedMs, 0);
  const cycleDurationMs = getCycleDurationSec(pattern) * MS_PER_SECOND;
  let phaseElapsedMs = clampedElapsedMs % cycleDurationMs;
  for (const phase of BREATHING_PHASES[pattern]) {
    const phaseDurationMs = phase.durationSec * MS_PER_SECOND;
    if (phaseElapsedMs < phaseDurationMs) {
      return {
        cycleIndex: Math.floor(clampedElapsedMs / cycleDurationMs),
        phase,
        phaseProgress: phaseElapsedMs / phaseDurationMs,
        phaseRemainingMs: phaseDurationMs - phaseElapsedMs,
      };
    }
    phaseElapsedMs -= phaseDurationMs;
  }
  throw new RangeError(`elapsedMs must be finite, received ${elapsedMs}`);
}
