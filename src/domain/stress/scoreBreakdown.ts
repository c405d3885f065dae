import { filterByDateRange, getRangeBefore } from '../dates/localDate';
import { computeMean, isInRange } from '../math/numbers';
import type { DailyScore } from './dailyScore';
import { STRESS_RANGE } from './grade';
import { NEUTRAL_STRESS, type StressSample } from './stressSample';

export const RANK_DATE_COUNT = 30;

/** Whole points that add up to the score minus NEUTRAL_STRESS. */
export interface ScoreBreakdown {
  hrvPoints: number;
  restingHrPoints: number;
  /** What clamping samples to 0–100 added or removed. */
  clampPoints: number;
}

export interface ScoreRank {
  higherScoreCount: number;
  scoreCount: number;
}

/** `samples` are the ones that `stress` is the mean of. */
export function computeScoreBreakdown(
  stress: number,
  samples: readonly Pick<StressSample, 'hrvPoints' | 'restingHrPoints'>[],
): ScoreBreakdown {
  const restingHrPoints = Math.round(
    computeMean(samples.map(sample => sample.restingHrPoints)) ?? 0,
  );
  const remainingPoints = stress - NEUTRAL_STRESS - restingHrPoints;
  const hasClampedSample = samples.some(
    sample => !isInRange(NEUTRAL_STRESS + sample.hrvPoints + sample.restingHrPoints, STRESS_RANGE),
  );
  // Without clamping, the HRV term absorbs the rounding differences.
  const hrvPoints = hasClampedSample
    ? Math.round(computeMean(samples.map(sample => sample.hrvPoints)) ?? 0)
    : remainingPoints;
  return { hrvPoints, restingHrPoints, clampPoints: remainingPoints - hrvPoints };
}

/** Compares `score` with the scores of the 30 dates before it. */
export function computeScoreRank(score: DailyScore, scores: readonly DailyScore[]): ScoreRank {
  const previousScores = filterByDateRange(scores, getRangeBefore(score.date, RANK_DATE_COUNT));
  return {
    higherScoreCount: previousScores.filter(({ stress }) => stress > score.stress).length,
    scoreCount: previousScores.length,
  };
}
