import { greatest } from 'd3-array';

import type { LocalDate } from '../dates/localDate';
import { MS_PER_HOUR } from '../dates/time';
import type { QuantitySample } from '../health/samples';
import { clampToRange } from '../math/numbers';
import type { Baseline } from './baseline';
import { STRESS_RANGE } from './grade';

/** The stress of a sample that equals both baselines. */
export const NEUTRAL_STRESS = 50;

export const POINTS_PER_HRV_RATIO = 40;
const POINTS_PER_BPM = 2;
const MAX_RESTING_HR_AGE_MS = 48 * MS_PER_HOUR;

interface SampleStress {
  /** NEUTRAL_STRESS plus both terms, clamped and rounded. */
  stress: number;
  hrvPoints: number;
  restingHrPoints: number;
}

export interface StressSample extends SampleStress {
  id: string;
  date: LocalDate;
  atMs: number;
  hrvMs: number;
  restingHr: number | null;
}

export function computeSampleStress(
  hrvMs: number,
  restingHr: number | null,
  { baselineHrv, baselineRestingHr }: Pick<Baseline, 'baselineHrv' | 'baselineRestingHr'>,
): SampleStress {
  const hrvPoints = POINTS_PER_HRV_RATIO * (1 - hrvMs / baselineHrv);
  const restingHrPoints =
    restingHr === null || baselineRestingHr === null
      ? 0
      : POINTS_PER_BPM * (restingHr - baselineRestingHr);
  const stress = Math.round(
    clampToRange(NEUTRAL_STRESS + hrvPoints + restingHrPoints, STRESS_RANGE),
  );
  return { stress, hrvPoints, restingHrPoints };
}

/** Returns the latest resting heart rate that ended in the 48 hours up to `atMs`. */
export function findRestingHr(
  restingHrSamples: readonly QuantitySample[],
  atMs: number,
): number | null {
  const recentSamples = restingHrSamples.filter(
    sample => sample.endMs <= atMs && atMs - sample.endMs <= MAX_RESTING_HR_AGE_MS,
  );
  return greatest(recentSamples, sample => sample.endMs)?.value ?? null;
}
