import { deviation, mean, sort, sum } from 'd3-array';

import type { CoachMetric } from '../../../../contracts/coach';
import { isOvernight } from '../metrics';
import { THIS_WEEK } from '../period';
import { findReading, isComplete, listReadings, type Reading, type Week } from './week';

export const MIN_PAIR_COUNT = 4;
export const MIN_NOTABLE_CORRELATION = 0.5;

export interface ReadingPair {
  input: Reading;
  outcome: Reading;
}

/** A day's activity can only affect the night after it, which is recorded on the next date. */
export function isLagged(input: CoachMetric, outcome: CoachMetric): boolean {
  return !isOvernight(input) && isOvernight(outcome);
}

/** Returns the pairs in which both readings are complete, ordered by the input's value. */
export function listReadingPairs(
  week: Week,
  inputMetric: CoachMetric,
  outcomeMetric: CoachMetric,
  inputPeriod = THIS_WEEK,
  lagDays = isLagged(inputMetric, outcomeMetric) ? 1 : 0,
): ReadingPair[] {
  const pairs = listReadings(week, inputMetric, inputPeriod).flatMap(input => {
    const outcome = findReading(week, outcomeMetric, input.offset - lagDays);
    return outcome && isComplete(input) && isComplete(outcome) ? { input, outcome } : [];
  });
  return sort(pairs, pair => pair.input.value);
}

/** Returns Pearson's r, or 0 if either metric is constant. */
export function computeCorrelation(pairs: readonly ReadingPair[]): number {
  const inputs = pairs.map(pair => pair.input.value);
  const outcomes = pairs.map(pair => pair.outcome.value);
  const inputMean = mean(inputs) ?? 0;
  const outcomeMean = mean(outcomes) ?? 0;
  const productSum = sum(
    pairs,
    ({ input, outcome }) => (input.value - inputMean) * (outcome.value - outcomeMean),
  );
  const scale = (deviation(inputs) ?? 0) * (deviation(outcomes) ?? 0) * (pairs.length - 1);
  return scale === 0 ? 0 : productSum / scale;
}
