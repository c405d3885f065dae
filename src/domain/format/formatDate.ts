import { countDaysBetween, type DateRange, getLocalDate, type LocalDate } from '../dates/localDate';
import {
  getMinuteOfDay,
  MINUTES_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type TimeRange,
} from '../dates/time';

// A DateTimeFormat keeps the time zone of its construction. These receive wall-clock values as
// UTC, so they stay correct when the device's time zone changes.
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});
const HOUR_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', timeZone: 'UTC' });

// Weekday and month names are English, like the sentences that contain them.
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: LocalDate) => string {
  const dateFormat = new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
  return date => dateFormat.format(Date.parse(date));
}

/** "Friday, January 8" */
export const formatLongDate = createDateFormatter({
  weekday: 'long',
  month: 'long',
  day: 'numeric',
});

/** "Jan 8" */
export const formatShortDate = createDateFormatter({ month: 'short', day: 'numeric' });

/** "Jan 8, 2027" */
export const formatDateWithYear = createDateFormatter({
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});

/** "Jan" */
export const formatShortMonth = createDateFormatter({ month: 'short' });

/** "Friday" */
export const formatWeekday = createDateFormatter({ weekday: 'long' });

/** "Fri" */
export const formatShortWeekday = createDateFormatter({ weekday: 'short' });

/** "Jan 2 – Jan 8" */
export function formatDateRange({ firstDate, lastDate }: DateRange): string {
  return `${formatShortDate(firstDate)} – ${formatShortDate(lastDate)}`;
}

/** "11:12 PM" or "23:12". `minuteOfDay` wraps, so -48 is 23:12. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return TIME_FORMAT.format(Math.round(minuteOfDay) * MS_PER_MINUTE);
}

/** "7:02 AM" or "07:02" */
export function formatTime(atMs: number): string {
  return formatMinuteOfDay(getMinuteOfDay(atMs));
}

/** "6 PM" or "18" */
export function formatHour(hour: number): string {
  return HOUR_FORMAT.format(hour * MS_PER_HOUR);
}

/** "just now", "24 min ago", "3 h ago", "yesterday" or "5 days ago" */
export function formatTimeAgo(atMs: number, nowMs: number): string {
  const elapsedMin = Math.floor((nowMs - atMs) / MS_PER_MINUTE);
  if (elapsedMin < 1) {
    return 'just now';
  }
  if (elapsedMin < 60) {
    return `${elapsedMin} min ago`;
  }
  const dayCount = countDaysBetween(getLocalDate(atMs), getLocalDate(nowMs));
  if (elapsedMin < MINUTES_PER_DAY || dayCount === 0) {
    return `${Math.floor(elapsedMin / 60)} h ago`;
  }
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
}

/** "Today", "Yesterday" or "Tue, Jan 5" */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const daysAgo = countDaysBetween(date, today);
  if (daysAgo === 0) {
    return 'Today';
  }
  return daysAgo === 1 ? 'Yesterday' : `${formatShortWeekday(date)}, ${formatShortDate(date)}`;
}

/** "11:12 PM – 7:02 AM" */
export function formatTimeRange({ startMs, endMs }: TimeRange): string {
  return `${formatTime(startMs)} – ${formatTime(endMs)}`;
}

/** Indexed like `Date.getDay`. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
