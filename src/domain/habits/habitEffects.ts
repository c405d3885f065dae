import { group, sort, sum } from 'd3-array';
import jStat from 'jstat';

import { shiftDate } from '../dates/localDate';
import type { DailyMetrics } from '../metrics/dailyMetrics';
import type { DailyScore } from '../stress/dailyScore';
import { type Habit, listHabitExposures } from './habitExposures';
import type { TaggedDay } from './habitTags';

export const HABIT_DATE_COUNT = 90;
export const MIN_HABIT_DAY_COUNT = 5;

const FAMILY_ERROR_RATE = 0.05;

export interface HabitEffect {
  habit: Habit;
  withCount: number;
  withoutCount: number;
  /** The mean next-morning score with the habit minus that without; null unless significant. */
  stressDifference: number | null;
}

interface HabitInput {
  /** The 90 dates before today, and today. */
  days: readonly DailyMetrics[];
  scores: readonly Pick<DailyScore, 'date' | 'stress'>[];
  taggedDays: readonly TaggedDay[];
}

export function hasEnoughDays({
  withCount,
  withoutCount,
}: Pick<HabitEffect, 'withCount' | 'withoutCount'>): boolean {
  return Math.min(withCount, withoutCount) >= MIN_HABIT_DAY_COUNT;
}

/** Returns the tests that stay significant under Holm's step-down correction. */
export function applyHolmCorrection<Test extends { pValue: number }>(
  tests: readonly Test[],
): Test[] {
  const sortedTests = sort(tests, test => test.pValue);
  const firstFailedIndex = sortedTests.findIndex(
    (test, index) => test.pValue > FAMILY_ERROR_RATE / (tests.length - index),
  );
  return firstFailedIndex === -1 ? sortedTests : sortedTests.slice(0, firstFailedIndex);
}

/** Student's two-sided t-test with pooled variance. */
function computePValue(firstValues: readonly number[], secondValues: readonly number[]): number {
  const sideCount = 2;
  const isVariancePooled = true;
  return jStat.ttest2(firstValues, secondValues, sideCount, isVariancePooled);
}

export function computeHabitEffects({ days, scores, taggedDays }: HabitInput): HabitEffect[] {
  const nextMorningStressByDate = new Map(
    scores.map(score => [shiftDate(score.date, -1), score.stress]),
  );
  const comparisons = listHabitExposures(days, taggedDays).map(({ habit, isPresentOn }) => {
    const daysByPresence = group(days, isPresentOn);
    const getScores = (isPresent: boolean) =>
      (daysByPresence.get(isPresent) ?? []).flatMap(
        day => nextMorningStressByDate.get(day.date) ?? [],
      );
    const scoresWith = getScores(true);
    const scoresWithout = getScores(false);
    return {
      habit,
      scoresWith,
      scoresWithout,
      withCount: scoresWith.length,
      withoutCount: scoresWithout.length,
    };
  });
  const tests = comparisons.filter(hasEnoughDays).map(({ habit, scoresWith, scoresWithout }) => ({
    habit,
    pValue: computePValue(scoresWith, scoresWithout),
  }));
  const significantHabits = new Set(applyHolmCorrection(tests).map(test => test.habit));
  return comparisons.map(({ habit, scoresWith, scoresWithout, withCount, withoutCount }) => ({
    habit,
    withCount,
    withoutCount,
    stressDifference: significantHabits.has(habit)
      ? sum(scoresWith) / withCount - sum(scoresWithout) / withoutCount
      : null,
  }));
}
