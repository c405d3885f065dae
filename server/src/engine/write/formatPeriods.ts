import type { CoachMetric } from '../../../../contracts/coach';
import { shiftDate } from '../../../../src/domain/dates/localDate';
import { formatWeekday } from '../../../../src/domain/format/formatDate';
import { listOffsets, type Reading, type Week } from '../compute/week';
import { METRICS } from '../metrics';
import type { Period } from '../period';

const LIST_FORMAT = new Intl.ListFormat('en-GB');

/** "a, b and c" */
export function formatList(items: readonly string[]): string {
  return LIST_FORMAT.format(items);
}

function getWeekdayName(week: Week, offset: number): string {
  return formatWeekday(shiftDate(week.today, -offset));
}

export function getDayNoun(metric: CoachMetric): string {
  return METRICS[metric].kind === 'sleep' ? 'night' : 'day';
}

/** "today", "last night" or "Monday". A night has the name of the day it ended on, as in the app. */
export function getDayName(week: Week, metric: CoachMetric, offset: number): string {
  const relativeNames = METRICS[metric].kind === 'sleep' ? ['last night'] : ['today', 'yesterday'];
  return relativeNames[offset] ?? getWeekdayName(week, offset);
}

/** "today", "on Monday" or "on Monday and yesterday" */
export function formatDays(week: Week, metric: CoachMetric, offsets: readonly number[]): string {
  const names = formatList(offsets.map(offset => getDayName(week, metric, offset)));
  return /^[A-Z]/.test(names) ? `on ${names}` : names;
}

export function formatReadingDays(
  week: Week,
  metric: CoachMetric,
  readings: readonly Reading[],
): string {
  const offsets = readings.map(reading => reading.offset);
  return formatDays(week, metric, offsets);
}

/** Returns the adverbial for `period`: "this week", "on Monday", "from Monday to today". */
export function formatPeriod(week: Week, metric: CoachMetric, period: Period): string {
  const offsets = listOffsets(metric, period);
  const [firstOffset = 0] = offsets;
  const lastOffset = offsets.at(-1) ?? 0;
  if (period.label && offsets.length !== 1) {
    return period.label;
  }
  if (
    period.isNight &&
    offsets.length === 1 &&
    METRICS[metric].kind === 'sleep' &&
    firstOffset > 0
  ) {
    return `on ${getWeekdayName(week, firstOffset + 1)} night into ${getWeekdayName(week, firstOffset)}`;
  }
  return offsets.length > 2 && firstOffset - lastOffset === offsets.length - 1
    ? `from ${getDayName(week, metric, firstOffset)} to ${getDayName(week, metric, lastOffset)}`
    : formatDays(week, metric, offsets);
}
