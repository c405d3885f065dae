import { greatest, least, quantile } from 'd3-array';

import { filterByDateRange, getRangeBefore, type LocalDate } from '../dates/localDate';
import { computeMean, type NumberRange } from '../math/numbers';
import { isPartialSleep } from '../sleep/sleepNight';
import type { DailyMetrics } from './dailyMetrics';
import { computeMeanNoiseDb } from './noise';

export const USUAL_RANGE_DATE_COUNT = 60;

const MIN_USUAL_RANGE_VALUE_COUNT = 7;

/** Totals that grow until the date ends. */
const CUMULATIVE_METRICS = [
  'activeKcal',
  'exerciseMin',
  'standH',
  'steps',
  'daylightMin',
  'mindfulMin',
  'waterMl',
  'caffeineMg',
] as const;

export type MetricKey =
  (typeof CUMULATIVE_METRICS)[number] | 'hrvMs' | 'restingHr' | 'sleepMin' | 'inBedMin' | 'noiseDb';

export interface DatedValue {
  date: LocalDate;
  value: number;
}

export interface MetricSummary {
  average: number;
  lowest: DatedValue;
  highest: DatedValue;
}

/** False for today's unfinished total and for a partial night, which would lower an average. */
export function isCompleteValue(day: DailyMetrics, metric: MetricKey, today: LocalDate): boolean {
  if (metric === 'sleepMin') {
    return !isPartialSleep(day);
  }
  return (
    day.date < today || !CUMULATIVE_METRICS.some(cumulativeMetric => cumulativeMetric === metric)
  );
}

function getDatedValues(days: readonly DailyMetrics[], metric: MetricKey): DatedValue[] {
  return days.flatMap(({ date, [metric]: value }) => (value === null ? [] : { date, value }));
}

export function computeMetricAverage(
  days: readonly DailyMetrics[],
  metric: MetricKey,
  today: LocalDate,
): number | null {
  const completeDays = days.filter(day => isCompleteValue(day, metric, today));
  if (metric !== 'noiseDb') {
    return computeMean(completeDays.map(day => day[metric]));
  }
  return computeMeanNoiseDb(
    completeDays.flatMap(({ noiseDb, noiseDurationMin }) =>
      noiseDb === null || noiseDurationMin === null
        ? []
        : { levelDb: noiseDb, weight: noiseDurationMin },
    ),
  );
}

/** Returns null without a complete value. An incomplete value can be the highest, but not the lowest. */
export function summarizeMetric(
  days: readonly DailyMetrics[],
  metric: MetricKey,
  today: LocalDate,
): MetricSummary | null {
  const completeDays = days.filter(day => isCompleteValue(day, metric, today));
  const average = computeMetricAverage(days, metric, today);
  const lowest = least(getDatedValues(completeDays, metric), ({ value }) => value);
  const highest = greatest(getDatedValues(days, metric), ({ value }) => value);
  return average !== null && lowest && highest ? { average, lowest, highest } : null;
}

/** Returns the 10th to 90th percentile of the 60 dates before `date`, from 7 values on. */
export function computeUsualRange(
  days: readonly DailyMetrics[],
  metric: MetricKey,
  date: LocalDate,
): NumberRange | null {
  const values = filterByDateRange(days, getRangeBefore(date, USUAL_RANGE_DATE_COUNT))
    .filter(day => isCompleteValue(day, metric, date))
    .flatMap(day => day[metric] ?? []);
  const min = quantile(values, 0.1);
  const max = quantile(values, 0.9);
  return values.length < MIN_USUAL_RANGE_VALUE_COUNT || min === undefined || max === undefined
    ? null
    : { min, max };
}

/** Returns time in bed when it covers more than twice as many of `days` as complete sleep does. */
export function selectSleepMetric(days: readonly DailyMetrics[]): 'sleepMin' | 'inBedMin' {
  const sleepCount = days.filter(day => day.sleepMin !== null && !isPartialSleep(day)).length;
  return getDatedValues(days, 'inBedMin').length > 2 * sleepCount ? 'inBedMin' : 'sleepMin';
}
