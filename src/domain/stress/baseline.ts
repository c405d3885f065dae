import { filterByDateRange, getRangeBefore, type LocalDate } from '../dates/localDate';
import { computeMean } from '../math/numbers';

export const BASELINE_DATE_COUNT = 7;
export const EXTENDED_BASELINE_DATE_COUNT = 30;
export const MIN_BASELINE_DATE_COUNT = 3;

const POPULATION_HRV_MS = 45;
const POPULATION_RESTING_HR = 62;

export interface DailyHeartValues {
  date: LocalDate;
  /** The mean of the date's HRV samples. */
  hrvMs: number | null;
  /** The date's resting heart rate sample that ends last. */
  restingHr: number | null;
  /** That sample starts near midnight, so a time zone change would move it to another date. */
  restingHrSampleId: string | null;
}

export interface Baseline {
  baselineHrv: number;
  /** Null when HRV is calibrated but resting heart rate has too few dates. */
  baselineRestingHr: number | null;
  /** The number of dates with HRV in the baseline window. */
  baselineDateCount: number;
}

export function isCalibrating({ baselineDateCount }: Pick<Baseline, 'baselineDateCount'>): boolean {
  return baselineDateCount < MIN_BASELINE_DATE_COUNT;
}

/** Returns the mean of `values`, or null if fewer than MIN_BASELINE_DATE_COUNT are present. */
export function computeBaselineMean(values: readonly (number | null)[]): number | null {
  const presentValues = values.filter(value => value !== null);
  return presentValues.length < MIN_BASELINE_DATE_COUNT ? null : computeMean(presentValues);
}

function countDatesWithHrv(days: readonly DailyHeartValues[]): number {
  return days.filter(day => day.hrvMs !== null).length;
}

export function computeBaseline(days: readonly DailyHeartValues[], date: LocalDate): Baseline {
  const lastWeek = filterByDateRange(days, getRangeBefore(date, BASELINE_DATE_COUNT));
  const baselineDays =
    countDatesWithHrv(lastWeek) >= MIN_BASELINE_DATE_COUNT
      ? lastWeek
      : filterByDateRange(days, getRangeBefore(date, EXTENDED_BASELINE_DATE_COUNT));
  const baselineDateCount = countDatesWithHrv(baselineDays);
  const baselineHrv = computeBaselineMean(baselineDays.map(day => day.hrvMs));
  if (baselineHrv === null) {
    return {
      baselineHrv: POPULATION_HRV_MS,
      baselineRestingHr: POPULATION_RESTING_HR,
      baselineDateCount,
    };
  }
  const baselineRestingHr = computeBaselineMean(baselineDays.map(day => day.restingHr));
  return { baselineHrv, baselineRestingHr, baselineDateCount };
}
