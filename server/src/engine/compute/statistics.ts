import { groups, mean, sort, sum } from 'd3-array';

import type { CoachMetric } from '../../../../contracts/coach';
import { roundToTenth } from '../../../../src/domain/math/numbers';
import { computeMeanNoiseDb } from '../../../../src/domain/metrics/noise';
import { type Period, THIS_WEEK } from '../period';
import { getDisplayValue, isComplete, listReadings, type Reading, type Week } from './week';

/** Returns the mean of the complete readings. Noise uses the energy mean. */
export function computeMeanOfReadings(
  week: Week,
  metric: CoachMetric,
  readings: readonly Reading[],
): number | undefined {
  const completeReadings = readings.filter(isComplete);
  if (metric !== 'noiseDb' || completeReadings.length <= 1) {
    return mean(completeReadings, reading => reading.value);
  }
  const levels = completeReadings.map(({ offset, value }) => ({
    levelDb: value,
    weight: week.dayByOffset.get(offset)?.noiseDurationMin ?? 1,
  }));
  return computeMeanNoiseDb(levels) ?? undefined;
}

export function computeAverage(
  week: Week,
  metric: CoachMetric,
  period = THIS_WEEK,
): number | undefined {
  return period.kind === 'previousWeek'
    ? (week.previousWeek?.[metric] ?? undefined)
    : computeMeanOfReadings(week, metric, listReadings(week, metric, period));
}

/** Subtracts the displayed numbers, so that a reader who checks the arithmetic gets the same result. */
export function computeDifference(
  week: Week,
  metric: CoachMetric,
  value: number,
  reference: number,
): number {
  return roundToTenth(
    getDisplayValue(week, metric, value) - getDisplayValue(week, metric, reference),
  );
}

/**
 * Groups readings that display the same, highest first if `sign` is 1 and lowest first if it is -1.
 * An incomplete reading can be the highest, but not the lowest.
 */
export function rankReadings(
  week: Week,
  metric: CoachMetric,
  period: Period,
  sign: number,
): Reading[][] {
  const readings = listReadings(week, metric, period).filter(
    reading => sign > 0 || isComplete(reading),
  );
  const ties = groups(readings, reading => getDisplayValue(week, metric, reading.value));
  return sort(ties, ([displayValue]) => -sign * displayValue).map(
    ([, tiedReadings]) => tiedReadings,
  );
}

/** Returns the length of the longest run of consecutive days in `offsets`, which is oldest first. */
export function computeLongestStreak(offsets: readonly number[]): number {
  let longestLength = 0;
  let length = 0;
  offsets.forEach((offset, index) => {
    length = offsets[index - 1] === offset + 1 ? length + 1 : 1;
    longestLength = Math.max(longestLength, length);
  });
  return longestLength;
}

/** Divides the displayed numbers. Returns undefined if `reference` displays as 0. */
export function computeRatio(
  week: Week,
  metric: CoachMetric,
  value: number,
  reference: number,
): number | undefined {
  const divisor = getDisplayValue(week, metric, reference);
  return divisor === 0 ? undefined : getDisplayValue(week, metric, value) / divisor;
}

/** Returns the sum of the readings, complete or not, or undefined if there is none. */
export function computeTotal(week: Week, metric: CoachMetric, period: Period): number | undefined {
  const readings = listReadings(week, metric, period);
  return readings.length > 0 ? sum(readings, reading => reading.value) : undefined;
}
