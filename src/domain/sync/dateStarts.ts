import { bisector, pairs } from 'd3-array';

import {
  type DateRange,
  extendDateRange,
  filterByDateRange,
  getLocalDate,
  getStartOfDate,
  listDates,
  type LocalDate,
} from '../dates/localDate';
import { containsTime, getMinuteOfDay, MS_PER_HOUR, type TimeRange } from '../dates/time';

/**
 * Midnight in the time zone in which `date` was first synced. A date lasts until the next one
 * starts, so a time zone change resizes one date and leaves the totals of earlier dates unchanged.
 */
export interface DateStart {
  date: LocalDate;
  startMs: number;
}

const startBisector = bisector((dateStart: DateStart) => dateStart.startMs);

/** Returns the start of each date of `range`: the stored one, or else the local midnight. */
export function resolveDateStarts(
  range: DateRange,
  stored: readonly DateStart[],
  lastSyncAtMs: number | null,
): DateStart[] {
  const storedStartByDate = new Map(stored.map(({ date, startMs }) => [date, startMs]));
  // After a move east, the next midnight can precede time that is already counted on a date.
  let countedUntilMs = -Infinity;
  return listDates(range).map(date => {
    const startMs = storedStartByDate.get(date) ?? Math.max(getStartOfDate(date), countedUntilMs);
    const day = { startMs, endMs: startMs + 24 * MS_PER_HOUR };
    countedUntilMs =
      lastSyncAtMs !== null && containsTime(day, lastSyncAtMs) ? lastSyncAtMs : startMs;
    return { date, startMs };
  });
}

export function findDate(dateStarts: readonly DateStart[], atMs: number): LocalDate {
  return dateStarts[startBisector.right(dateStarts, atMs) - 1]?.date ?? getLocalDate(atMs);
}

/**
 * Splits `range` into periods whose dates all start at the same local time, as a query for daily
 * totals requires. `dateStarts` includes the date after `range`.
 */
export function splitRangeAtTimeZoneChanges(
  range: DateRange,
  dateStarts: readonly DateStart[],
): TimeRange[] {
  const boundaries = filterByDateRange(dateStarts, extendDateRange(range, 0, 1));
  const minutes = boundaries.map(({ startMs }) => getMinuteOfDay(startMs));
  const periodBoundaries = boundaries.filter(
    (_, index) => index === boundaries.length - 1 || minutes[index] !== minutes[index - 1],
  );
  return pairs(periodBoundaries)
    .map(([first, next]) => ({ startMs: first.startMs, endMs: next.startMs }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}
