import { type DateRange, getRangeEndingOn, type LocalDate, shiftDate } from '../dates/localDate';
import { formatDateRange, formatDateWithYear, formatRelativeDate } from '../format/formatDate';

/** A year is 52 whole weeks, because its chart plots weekly averages. */
export const PERIOD_DATE_COUNTS = { day: 1, week: 7, month: 30, year: 364 };

export type Period = keyof typeof PERIOD_DATE_COUNTS;

/** Returns the period that ends today, or the one `periodsAgo` periods earlier. */
export function getPeriodRange(period: Period, today: LocalDate, periodsAgo: number): DateRange {
  const dateCount = PERIOD_DATE_COUNTS[period];
  return getRangeEndingOn(shiftDate(today, -periodsAgo * dateCount), dateCount);
}

/** "Today", "Jan 2 – Jan 8" */
export function formatPeriod(period: Period, range: DateRange, today: LocalDate): string {
  if (period === 'year') {
    return `${formatDateWithYear(range.firstDate)} – ${formatDateWithYear(range.lastDate)}`;
  }
  return period === 'day' ? formatRelativeDate(range.lastDate, today) : formatDateRange(range);
}

/** "yesterday", "last week", or "the week before" when `range` is in the past */
export function formatPreviousPeriod(period: Period, range: DateRange, today: LocalDate): string {
  if (range.lastDate !== today) {
    return `the ${period} before`;
  }
  return period === 'day' ? 'yesterday' : `last ${period}`;
}
