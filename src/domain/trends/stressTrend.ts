import { least, range as listIndexes, rollup } from 'd3-array';

import {
  countDaysBetween,
  type DateRange,
  filterByDateRange,
  getRangeBefore,
  getTimeRange,
  type LocalDate,
  shiftDate,
} from '../dates/localDate';
import { MS_PER_HOUR } from '../dates/time';
import { clampToRange, computeMean } from '../math/numbers';
import type { StressSample } from '../stress/stressSample';
import { PERIOD_DATE_COUNTS } from './periods';

export type TrendPeriod = 'day' | 'week' | 'month';

/** One hour of a day, or one date of a week or month. */
export interface TrendPoint {
  date: LocalDate;
  /** The start of the hour; null for a whole date. */
  hourStartMs: number | null;
  meanStress: number | null;
}

export interface StressTrend {
  period: TrendPeriod;
  range: DateRange;
  points: TrendPoint[];
  /** The rounded mean of the points. */
  average: number | null;
  /** `average` minus the previous period's; null if either period is empty. */
  delta: number | null;
  calmest: { sample: StressSample; pointIndex: number } | null;
}

interface TimeAxis {
  slots: Omit<TrendPoint, 'meanStress'>[];
  getIndex: (sample: StressSample) => number;
}

function createTimeAxis(period: TrendPeriod, range: DateRange): TimeAxis {
  const { firstDate } = range;
  if (period !== 'day') {
    return {
      slots: listIndexes(PERIOD_DATE_COUNTS[period]).map(index => ({
        date: shiftDate(firstDate, index),
        hourStartMs: null,
      })),
      getIndex: sample => countDaysBetween(firstDate, sample.date),
    };
  }
  const { startMs, endMs } = getTimeRange(range);
  const slots = listIndexes(startMs, endMs, MS_PER_HOUR).map(hourStartMs => ({
    date: firstDate,
    hourStartMs,
  }));
  return {
    slots,
    // A sample that was stored in another time zone can lie outside its date's current hours.
    getIndex: sample =>
      clampToRange(Math.floor((sample.atMs - startMs) / MS_PER_HOUR), {
        min: 0,
        max: slots.length - 1,
      }),
  };
}

function computePoints(
  samples: readonly StressSample[],
  period: TrendPeriod,
  range: DateRange,
): TrendPoint[] {
  const { slots, getIndex } = createTimeAxis(period, range);
  const meanByIndex = rollup(
    filterByDateRange(samples, range),
    slotSamples => computeMean(slotSamples.map(sample => sample.stress)),
    getIndex,
  );
  return slots.map((slot, index) => ({ ...slot, meanStress: meanByIndex.get(index) ?? null }));
}

function computeAverage(points: readonly TrendPoint[]): number | null {
  const average = computeMean(points.map(point => point.meanStress));
  return average === null ? null : Math.round(average);
}

/** `samples` covers `range` and the period before it. */
export function computeStressTrend(
  samples: readonly StressSample[],
  period: TrendPeriod,
  range: DateRange,
): StressTrend {
  const points = computePoints(samples, period, range);
  const average = computeAverage(points);
  const previousRange = getRangeBefore(range.firstDate, PERIOD_DATE_COUNTS[period]);
  const previousAverage = computeAverage(computePoints(samples, period, previousRange));
  // Many samples clamp to 0, so ties go to the higher HRV.
  const calmestSample = least(
    filterByDateRange(samples, range),
    (first, second) => first.stress - second.stress || second.hrvMs - first.hrvMs,
  );
  return {
    period,
    range,
    points,
    average,
    delta: average === null || previousAverage === null ? null : average - previousAverage,
    calmest: calmestSample
      ? { sample: calmestSample, pointIndex: createTimeAxis(period, range).getIndex(calmestSample) }
      : null,
  };
}

/** "5 lower than last week" */
export function describeTrendDelta(delta: number, previousPeriodName: string): string {
  if (delta === 0) {
    return `Same as ${previousPeriodName}`;
  }
  return `${Math.abs(delta)} ${delta < 0 ? 'lower' : 'higher'} than ${previousPeriodName}`;
}
