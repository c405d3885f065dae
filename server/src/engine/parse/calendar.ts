import { en } from 'chrono-node';
import { getISODay } from 'date-fns/getISODay';

import { MAX_SUMMARY_DAYS } from '../../../../contracts/coach';
import {
  countDaysBetween,
  getLocalDate,
  getTimeOnDate,
  type LocalDate,
  shiftDate,
} from '../../../../src/domain/dates/localDate';
import { createDay, createRange, OLDER, type Period, THIS_WEEK } from '../period';

export const DAYS_PER_WEEK = 7;
export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

/** Noon exists on every date in every time zone, unlike midnight. */
function getNoon(date: LocalDate): Date {
  return new Date(getTimeOnDate(date, 12));
}

/** Returns the days since the latest `weekday`, from 0 to 6. */
export function getWeekdayOffset(weekday: string, today: LocalDate): number {
  const todayIndex = getISODay(getNoon(today)) - 1;
  return (todayIndex - WEEKDAYS.indexOf(weekday) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function listWeekendOffsets(today: LocalDate): number[] {
  const offsets = [getWeekdayOffset('saturday', today), getWeekdayOffset('sunday', today)];
  return THIS_WEEK.offsets.filter(offset => offsets.includes(offset));
}

/** Parses "jan 6", "2027-01-06" or "6/1". Of the two readings of "6/1", the one in the summary wins. */
export function parseCalendarDate(text: string, today: LocalDate): Period {
  for (const parser of text.includes('/') ? [en.strict, en.GB] : [en.strict]) {
    const time = parser.parseDate(text, getNoon(today));
    const offset = time ? countDaysBetween(getLocalDate(time.getTime()), today) : -1;
    if (offset >= 0 && offset < MAX_SUMMARY_DAYS) {
      return createDay(offset);
    }
  }
  return OLDER;
}

export function findDayOfMonth(dayOfMonth: number, today: LocalDate): Period {
  const offset = THIS_WEEK.offsets.find(
    candidate => Number(shiftDate(today, -candidate).slice(-2)) === dayOfMonth,
  );
  return offset === undefined ? OLDER : createDay(offset);
}

/** The summary covers a month only during that month's first 7 days. */
export function findMonth(monthName: string, today: LocalDate): Period {
  const currentName = getNoon(today).toLocaleString('en-US', { month: 'long' });
  return currentName.toLowerCase() === monthName
    ? createRange(Number(today.slice(-2)) - 1, 0, `in ${currentName}`)
    : OLDER;
}
