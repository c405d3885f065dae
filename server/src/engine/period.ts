import { range, sort } from 'd3-array';

import { MAX_SUMMARY_DAYS } from '../../../contracts/coach';

export interface Period {
  /** Only `days` has `offsets`. The summary holds averages of `previousWeek`, and nothing `older`. */
  kind: 'days' | 'previousWeek' | 'older' | 'future';
  /** Days before today, oldest first. */
  offsets: readonly number[];
  /** Names several days in a sentence: "over the weekend". */
  label?: string;
  /** The offsets are those of evenings. Sleep is recorded on the date after its evening. */
  isNight?: boolean;
  /** The question named the first and the last day: "from Monday to Wednesday". */
  hasEndpoints?: boolean;
  /** The question compares something with this period: "than yesterday". */
  isReference?: boolean;
}

export const PREVIOUS_WEEK: Period = {
  kind: 'previousWeek',
  offsets: [],
  label: 'the week before',
};
export const OLDER: Period = { kind: 'older', offsets: [] };
export const FUTURE: Period = { kind: 'future', offsets: [] };

/** Returns the days from `firstOffset` to `lastOffset`, unless one is outside the summary. */
export function createRange(firstOffset: number, lastOffset: number, label?: string): Period {
  if (firstOffset >= MAX_SUMMARY_DAYS) {
    return OLDER;
  }
  return lastOffset < 0
    ? FUTURE
    : { kind: 'days', offsets: range(firstOffset, lastOffset - 1, -1), label };
}

export function createDay(offset: number): Period {
  return createRange(offset, offset);
}

export function createNight(eveningOffset: number): Period {
  const morning = createDay(eveningOffset - 1);
  return morning.kind === 'days'
    ? { kind: 'days', offsets: [eveningOffset], isNight: true }
    : morning;
}

export const TODAY = createDay(0);
export const THIS_WEEK = createRange(MAX_SUMMARY_DAYS - 1, 0, 'this week');

export function isSingleDay(period: Period): boolean {
  return period.offsets.length === 1;
}

export function isWholeWeek(period: Period): boolean {
  return period.offsets.length === MAX_SUMMARY_DAYS;
}

/** "This week", "since Monday" and "the last 3 days" run up to today. */
export function isOngoing(period: Period): boolean {
  return period.offsets.length > 1 && period.offsets.at(-1) === 0;
}

export function isSamePeriod(first: Period, second: Period): boolean {
  return first.kind === second.kind && first.offsets.join() === second.offsets.join();
}

/** Joins "Monday and Tuesday" into one period. Other lists of periods are returned unchanged. */
export function mergeSingleDays(periods: readonly Period[]): readonly Period[] {
  const isNight = periods[0]?.isNight;
  if (
    periods.length < 2 ||
    !periods.every(period => isSingleDay(period) && period.isNight === isNight)
  ) {
    return periods;
  }
  const offsets = sort(periods.flatMap(period => period.offsets)).reverse();
  return [{ kind: 'days', offsets, isNight }];
}

export function excludeDays(period: Period, excluded: Period): Period {
  // The days of a range are those on which its nights end.
  const excludedOffsets = excluded.offsets.map(offset => (excluded.isNight ? offset - 1 : offset));
  const offsets = period.offsets.filter(offset => !excludedOffsets.includes(offset));
  return offsets.length > 0 ? { kind: 'days', offsets } : period;
}
