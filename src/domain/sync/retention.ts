import { countDaysBetween, type LocalDate, shiftDate } from '../dates/localDate';
import { clampToRange } from '../math/numbers';
import { getRetentionStart } from './syncPlan';

const DAILY_ADVANCE_DAYS = { min: 0, max: 7 };

export interface RetentionState {
  lastRunDate: LocalDate;
  /**
   * Follows the device's date by at most 7 days per run. A clock that is wrongly set years ahead
   * therefore expires one week of the oldest history, not all of it.
   */
  trustedDate: LocalDate;
}

export function advanceRetention(state: RetentionState | null, today: LocalDate): RetentionState {
  const previousDate = state?.trustedDate ?? today;
  const dayCount = clampToRange(countDaysBetween(previousDate, today), DAILY_ADVANCE_DAYS);
  return { lastRunDate: today, trustedDate: shiftDate(previousDate, dayCount) };
}

export function getOldestKeptDate({ lastRunDate, trustedDate }: RetentionState): LocalDate {
  return getRetentionStart(trustedDate < lastRunDate ? trustedDate : lastRunDate);
}
