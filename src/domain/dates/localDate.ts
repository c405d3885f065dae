import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { MS_PER_HOUR, type TimeRange } from './time';

/** `Date.parse` reads a date without a time as UTC, where every day has 24 hours. */
const MS_PER_UTC_DAY = 24 * MS_PER_HOUR;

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

/** Returns the epoch milliseconds of a wall-clock time on `date`. `minutes` can be negative. */
export function getTimeOnDate(date: LocalDate, hours: number, minutes = 0): number {
  return parseISO(date).setHours(hours, minutes);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_UTC_DAY).toISOString().slice(0, date.length);
}

export function countDaysBetween(earlierDate: LocalDate, laterDate: LocalDate): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / MS_PER_UTC_DAY;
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
