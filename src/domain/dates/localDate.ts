import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

import type { TimeRange } from './time';

/** A calendar date in the device's time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** A closed interval of dates. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export function getLocalDate(atMs: number): LocalDate {
  return formatISO(atMs, { representation: 'date' });
}

export function getStartOfDate(date: LocalDate): number {
  return parseISO(date).getTime();
}

/** Returns the epoch milliseconds of a wall-clock time on `date`. */
export function getTimeOnDate(date: LocalDate, hours: number, minutes = 0): number {
  return set(parseISO(date), { hours, minutes }).getTime();
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(parseISO(date), dayCount).getTime());
}

export function countDaysBetween(earlierDate: LocalDate, laterDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

/** Returns the `dateCount` dates that end with `lastDate`. */
export function getRangeEndingOn(lastDate: LocalDate, dateCount: number): DateRange {
  return { firstDate: shiftDate(lastDate, 1 - dateCount), lastDate };
}

/** Returns the `dateCount` dates that precede `date`. */
export function getRangeBefore(date: LocalDate, dateCount: number): DateRange {
  return { firstDate: shiftDate(date, -dateCount), lastDate: shiftDate(date, -1) };
}

export function extendDateRange(
  range: DateRange,
  daysBefore: number,
  daysAfter: number,
): DateRange {
  return {
    firstDate: shiftDate(range.firstDate, -daysBefore),
    lastDate: shiftDate(range.lastDate, daysAfter),
  };
}

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const dateCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length: dateCount }, (_, index) => shiftDate(firstDate, index));
}

export function containsDate(range: DateRange, date: LocalDate): boolean {
  return range.firstDate <= date && date <= range.lastDate;
}

export function filterByDateRange<Row extends { date: LocalDate }>(
  rows: readonly Row[],
  range: DateRange,
): Row[] {
  return rows.filter(row => containsDate(range, row.date));
}

/** Returns the time from the start of `firstDate` to the end of `lastDate`. */
export function getTimeRange({ firstDate, lastDate }: DateRange): TimeRange {
  return { startMs: getStartOfDate(firstDate), endMs: getStartOfDate(shiftDate(lastDate, 1)) };
}
