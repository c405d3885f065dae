import { max } from 'd3-array';

import type { CoachDay, CoachMetric, CoachSummary } from '../../../../contracts/coach';
import { countDaysBetween, type LocalDate } from '../../../../src/domain/dates/localDate';
import { convertToDisplayAmount } from '../../../../src/domain/intake/intakeUnits';
import { isPartialSleep } from '../../../../src/domain/sleep/sleepNight';
import { isOvernight, METRICS } from '../metrics';
import { createDay, isWholeWeek, type Period, THIS_WEEK } from '../period';

/** Lets a question be parsed when the summary has no days. No reply names this date. */
const FALLBACK_DATE = '2000-01-01';

export interface Week extends Omit<CoachSummary, 'days'> {
  today: LocalDate;
  /** Keyed by days before today. */
  dayByOffset: ReadonlyMap<number, CoachDay>;
}

export interface Reading {
  offset: number;
  /** Unrounded, in the contract's unit. */
  value: number;
  /** Only `complete` readings enter averages and comparisons. */
  status: 'complete' | 'unfinishedDay' | 'partialNight';
}

export function createWeek({ days, baselines, previousWeek, units }: CoachSummary): Week {
  const today = max(days, day => day.date) ?? FALLBACK_DATE;
  const dayByOffset = new Map(days.map(day => [countDaysBetween(day.date, today), day]));
  return { today, dayByOffset, baselines, previousWeek, units };
}

function getStatus(
  { sleepMin, inBedMin = null }: CoachDay,
  metric: CoachMetric,
  offset: number,
): Reading['status'] {
  const { kind } = METRICS[metric];
  if (kind === 'sleep' && metric !== 'inBedMin' && isPartialSleep({ sleepMin, inBedMin })) {
    return 'partialNight';
  }
  return kind === 'total' && offset === 0 ? 'unfinishedDay' : 'complete';
}

/** "Last night" is today's sleep and HRV, but yesterday's caffeine. */
export function listOffsets(metric: CoachMetric, { offsets, isNight }: Period): readonly number[] {
  return isNight && isOvernight(metric) ? offsets.map(offset => offset - 1) : offsets;
}

/** Returns the values that are not null, oldest first. */
export function listReadings(week: Week, metric: CoachMetric, period = THIS_WEEK): Reading[] {
  const readings: Reading[] = [];
  for (const offset of listOffsets(metric, period)) {
    const day = week.dayByOffset.get(offset);
    const value = day?.[metric];
    if (day && typeof value === 'number') {
      readings.push({ offset, value, status: getStatus(day, metric, offset) });
    }
  }
  return readings;
}

export function isComplete(reading: Reading): boolean {
  return reading.status === 'complete';
}

export function findReading(week: Week, metric: CoachMetric, offset: number): Reading | undefined {
  return listReadings(week, metric, createDay(offset))[0];
}

export function findCompleteValue(
  week: Week,
  metric: CoachMetric,
  offset: number,
): number | undefined {
  return listReadings(week, metric, createDay(offset)).find(isComplete)?.value;
}

export function findBaseline(week: Week, metric: CoachMetric): number | undefined {
  const baselines: Partial<Record<CoachMetric, number | null>> = week.baselines ?? {};
  return baselines[metric] ?? undefined;
}

/** Returns the number that the app's screens show for `value`. */
export function getDisplayValue(week: Week, metric: CoachMetric, value: number): number {
  return metric === 'waterMl'
    ? convertToDisplayAmount(value, week.units ?? 'ml')
    : Math.round(value);
}

/** Returns whether `period` is shorter than the week and includes today's unfinished `metric`. */
export function isUnfinishedPartOfWeek(week: Week, metric: CoachMetric, period: Period): boolean {
  return (
    !isWholeWeek(period) &&
    listReadings(week, metric, period).some(({ status }) => status === 'unfinishedDay')
  );
}
