import { least, median, sum } from 'd3-array';

import { MINUTES_PER_DAY } from '../dates/time';

const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;

/** Returns the signed time-of-day difference from `referenceMinute` to `minute`, within ±12 hours. */
export function computeClockOffset(minute: number, referenceMinute: number): number {
  const offsetMin = minute - referenceMinute;
  return offsetMin - Math.round(offsetMin / MINUTES_PER_DAY) * MINUTES_PER_DAY;
}

function computeCircularMean(minutes: readonly number[]): number {
  const sineSum = sum(minutes, minute => Math.sin(minute * RADIANS_PER_MINUTE));
  const cosineSum = sum(minutes, minute => Math.cos(minute * RADIANS_PER_MINUTE));
  return Math.atan2(sineSum, cosineSum) / RADIANS_PER_MINUTE;
}

/**
 * Returns the circular median of `bedtimeMinutes`. A linear one fails for a shift worker, whose
 * 16:30 is 990 when the sleep ends before midnight and -450 when it ends after.
 */
export function computeMedianBedtime(bedtimeMinutes: readonly number[]): number | undefined {
  const meanMinute = computeCircularMean(bedtimeMinutes);
  const centralMinute = least(bedtimeMinutes, minute =>
    Math.abs(computeClockOffset(minute, meanMinute)),
  );
  return centralMinute === undefined
    ? undefined
    : median(bedtimeMinutes, minute => centralMinute + computeClockOffset(minute, centralMinute));
}
