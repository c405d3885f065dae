import { rollups, sort, sum } from 'd3-array';

import { containsTime, MS_PER_MINUTE, type TimedValue, type TimeRange } from '../dates/time';
import type { HeartRateStatistic } from '../health/samples';
import { PLAUSIBLE_HEART_RATE } from '../health/selectSamples';
import { isInRange } from '../math/numbers';

export const HEART_RATE_INTERVAL_MIN = 10;

const INTERVAL_MS = HEART_RATE_INTERVAL_MIN * MS_PER_MINUTE;
const HALF_INTERVAL_MS = INTERVAL_MS / 2;

/** Widens `range` to whole intervals, so that every sync gets the same intervals for a night. */
export function getHeartRateRange({ startMs, endMs }: TimeRange): TimeRange {
  return {
    startMs: Math.floor(startMs / INTERVAL_MS) * INTERVAL_MS,
    endMs: Math.ceil(endMs / INTERVAL_MS) * INTERVAL_MS,
  };
}

/**
 * Returns the mean heart rate of each interval whose midpoint is in `range`. A statistic that
 * includes an implausible sample is dropped whole, because that sample is part of its average.
 */
export function selectHeartRates(
  statistics: readonly HeartRateStatistic[],
  range: TimeRange,
): TimedValue[] {
  const plausibleStatistics = statistics.filter(
    ({ startMs, minimum, maximum }) =>
      containsTime(range, startMs + HALF_INTERVAL_MS) &&
      isInRange(minimum, PLAUSIBLE_HEART_RATE) &&
      isInRange(maximum, PLAUSIBLE_HEART_RATE),
  );
  const heartRates = rollups(
    plausibleStatistics,
    sources => Math.round(sum(sources, source => source.average) / sources.length),
    statistic => statistic.startMs + HALF_INTERVAL_MS,
  ).map(([atMs, value]) => ({ atMs, value }));
  return sort(heartRates, heartRate => heartRate.atMs);
}
