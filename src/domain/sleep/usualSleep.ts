import { median } from 'd3-array';

import { filterByDateRange, getRangeBefore, type LocalDate } from '../dates/localDate';
import { computeMedianBedtime } from './bedtime';
import { isPartialSleep, type SleepTotals } from './sleepNight';

export const USUAL_SLEEP_NIGHT_COUNT = 14;
const MIN_USUAL_SLEEP_NIGHT_COUNT = 3;

export type SleepDay = SleepTotals & { date: LocalDate };

/** Returns the median `field` of the complete nights among the 14 before `date`, from 3 nights on. */
export function computeUsualSleepValue(
  days: readonly SleepDay[],
  date: LocalDate,
  field: keyof SleepTotals,
): number | null {
  const values = filterByDateRange(days, getRangeBefore(date, USUAL_SLEEP_NIGHT_COUNT))
    .filter(day => !isPartialSleep(day))
    .flatMap(day => day[field] ?? []);
  const medianValue = field === 'bedtimeMinute' ? computeMedianBedtime(values) : median(values);
  return medianValue === undefined || values.length < MIN_USUAL_SLEEP_NIGHT_COUNT
    ? null
    : Math.round(medianValue);
}
