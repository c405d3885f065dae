import { filterByDateRange, getRangeEndingOn, type LocalDate } from '../dates/localDate';
import { clampToRange } from '../math/numbers';
import type { DailyMetrics } from '../metrics/dailyMetrics';
import { DEEP_SLEEP_GOAL_RANGE, DEEP_SLEEP_GOAL_STEP_MIN } from '../settings/settings';
import { isPartialSleep } from './sleepNight';

export const GOAL_NIGHT_COUNT = 7;
const MIN_SUGGESTED_CHANGE_MIN = 15;

/** Returns the goal closest to `usualDeepMin`, or null if `goalMin` is already near it. */
export function suggestDeepSleepGoal(usualDeepMin: number, goalMin: number): number | null {
  const roundedMin = Math.round(usualDeepMin / DEEP_SLEEP_GOAL_STEP_MIN) * DEEP_SLEEP_GOAL_STEP_MIN;
  const suggestedMin = clampToRange(roundedMin, DEEP_SLEEP_GOAL_RANGE);
  return Math.abs(suggestedMin - goalMin) >= MIN_SUGGESTED_CHANGE_MIN ? suggestedMin : null;
}

/** Counts the nights that reached `goalMin` among the 7 that end with `date`. */
export function countNightsAtGoal(
  days: readonly DailyMetrics[],
  date: LocalDate,
  goalMin: number,
): number {
  return filterByDateRange(days, getRangeEndingOn(date, GOAL_NIGHT_COUNT)).filter(
    day => !isPartialSleep(day) && (day.deepMin ?? 0) >= goalMin,
  ).length;
}
