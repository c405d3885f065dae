import { least, median, sum } from 'd3-array';

import { MINUTES_PER_DAY } from '../dates/time';

/** Returns the shorter way around the clock from `referenceMinute` to `minute`, within ±12 hours. */
export function computeClockOffset(minute: number, referenceMinute: number): number {
  const offsetMin = minute - referenceMinute;
  return offsetMin - Math.round(offsetMin / MINUTES_PER_DAY) * MINUTES_PER_DAY;
}

/**
 * Returns the circular median of `bedtimeMinutes`. A linear one fails for a shift worker, whose
 * 16:30 is 990 when the sleep ends before midnight and -450 when it ends after.
 */
export function computeMedianBedtime(bedtimeMinutes: readonly number[]): number | undefined {
  const centralMinute = least(bedtimeMinutes, candidateMinute =>
    sum(bedtimeMinutes, minute => Math.abs(computeClockOffset(minute, candidateMinute))),
  );
  return centralMinute === undefined
    ? undefined
    : median(bedtimeMinutes, minute => centralMinute + computeClockOffset(minute, centralMinute));
}
