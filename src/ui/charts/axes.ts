import { extent, ticks } from 'd3-array';

import type { LocalDate } from '../../domain/dates/localDate';
import type { TimeRange } from '../../domain/dates/time';
import { formatShortDate, formatShortWeekday, formatTime } from '../../domain/format/formatDate';
import type { NumberRange } from '../../domain/math/numbers';
import type { AxisTick } from './chartTypes';

const MAX_WEEKDAY_TICK_COUNT = 7;
const DATE_TICK_INTERVAL = 7;

/** Returns the range of `values` with a margin, so that a curve does not touch the plot's edges. */
export function getPaddedRange(values: readonly (number | null)[]): NumberRange {
  const [min = 0, max = 1] = extent(values, value => value);
  // A nearly constant series gets a wider range, which keeps small changes looking small.
  const span = Math.max(max - min, 0.2 * max, 1);
  const center = (min + max) / 2;
  return { min: center - span * 0.95, max: center + span * 0.65 };
}

/** Returns the x range in which each of `pointCount` indexes is centered in an equal slot. */
export function getIndexRange(pointCount: number): NumberRange {
  return { min: -0.5, max: pointCount - 0.5 };
}

/** Returns about three ticks at round multiples of `unitSize`. */
export function createValueTicks(
  { min, max }: NumberRange,
  formatValue: (value: number) => string,
  unitSize = 1,
): AxisTick[] {
  return ticks(Math.max(min, 0) / unitSize, max / unitSize, 3)
    .filter(Number.isInteger)
    .map(unitCount => ({ position: unitCount * unitSize, label: formatValue(unitCount) }));
}

/** Labels each date of a week by its weekday, and every seventh date of a longer period. */
export function createDateTicks(dates: readonly LocalDate[]): AxisTick[] {
  if (dates.length <= MAX_WEEKDAY_TICK_COUNT) {
    return dates.map((date, index) => ({ position: index, label: formatShortWeekday(date) }));
  }
  return dates
    .map((date, index) => ({ position: index, label: formatShortDate(date) }))
    .filter(({ position }) => (dates.length - 1 - position) % DATE_TICK_INTERVAL === 0);
}

/** Labels the start, the middle and the end of `range`. */
export function createTimeTicks({ startMs, endMs }: TimeRange): AxisTick[] {
  return [startMs, (startMs + endMs) / 2, endMs].map(atMs => ({
    position: atMs,
    label: formatTime(atMs),
  }));
}
