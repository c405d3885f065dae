import { range as listIndexes } from 'd3-array';

import {
  type DateRange,
  extendDateRange,
  filterByDateRange,
  getRangeBefore,
  getRangeEndingOn,
  type LocalDate,
  shiftDate,
} from '../dates/localDate';
import type { NumberRange } from '../math/numbers';
import type { DailyMetrics } from '../metrics/dailyMetrics';
import {
  computeMetricAverage,
  computeUsualRange,
  isCompleteValue,
  type MetricKey,
  type MetricSummary,
  summarizeMetric,
  USUAL_RANGE_DATE_COUNT,
} from '../metrics/metricStatistics';
import { PERIOD_DATE_COUNTS } from './periods';

export type MetricPeriod = 'week' | 'month' | 'year';

/** One date, or one week of a year. */
export interface MetricPoint {
  range: DateRange;
  value: number | null;
  /** False for today's unfinished total and for a partial night. */
  isComplete: boolean;
}

export interface MetricTrendQuery {
  metric: MetricKey;
  period: MetricPeriod;
  range: DateRange;
  today: LocalDate;
}

export interface MetricTrend extends MetricTrendQuery {
  points: MetricPoint[];
  summary: MetricSummary | null;
  /**
   * The rounded average minus the previous period's. No previous year is stored, so a year compares
   * its second half with its first.
   */
  change: number | null;
  usualRange: NumberRange | null;
}

/** Returns the dates that `computeMetricTrend` needs for `range`. */
export function getMetricTrendInputRange(range: DateRange): DateRange {
  return extendDateRange(range, USUAL_RANGE_DATE_COUNT, 0);
}

function computePoints(
  days: readonly DailyMetrics[],
  { metric, period, range, today }: MetricTrendQuery,
): MetricPoint[] {
  if (period !== 'year') {
    return filterByDateRange(days, range).map(day => ({
      range: { firstDate: day.date, lastDate: day.date },
      value: day[metric],
      isComplete: isCompleteValue(day, metric, today),
    }));
  }
  const { week, year } = PERIOD_DATE_COUNTS;
  return listIndexes(week - 1, year, week).map(lastDateIndex => {
    const weekRange = getRangeEndingOn(shiftDate(range.firstDate, lastDateIndex), week);
    return {
      range: weekRange,
      value: computeMetricAverage(filterByDateRange(days, weekRange), metric, today),
      isComplete: true,
    };
  });
}

function computeChange(
  days: readonly DailyMetrics[],
  { metric, period, range, today }: MetricTrendQuery,
): number | null {
  const dateCount = period === 'year' ? PERIOD_DATE_COUNTS.year / 2 : PERIOD_DATE_COUNTS[period];
  const laterRange = getRangeEndingOn(range.lastDate, dateCount);
  const earlierRange = getRangeBefore(laterRange.firstDate, dateCount);
  const laterAverage = computeMetricAverage(filterByDateRange(days, laterRange), metric, today);
  const earlierAverage = computeMetricAverage(filterByDateRange(days, earlierRange), metric, today);
  return laterAverage === null || earlierAverage === null
    ? null
    : Math.round(laterAverage) - Math.round(earlierAverage);
}

export function computeMetricTrend(
  days: readonly DailyMetrics[],
  query: MetricTrendQuery,
): MetricTrend {
  const { metric, range, today } = query;
  return {
    ...query,
    points: computePoints(days, query),
    summary: summarizeMetric(filterByDateRange(days, range), metric, today),
    change: computeChange(days, query),
    usualRange: computeUsualRange(days, metric, range.lastDate),
  };
}
