import { greatest, pairs } from 'd3-array';

import { computeDifference, computeLongestStreak } from '../compute/statistics';
import { meetsCondition, resolveThreshold } from '../compute/thresholds';
import { isComplete, listReadings } from '../compute/week';
import { getDirectionSign, METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, type Period } from '../period';
import { capitalizeText, formatBullets, formatVerdict, joinSentences } from './answer';
import { createMetricWriter, listCalculationPeriods, type MetricQuery } from './createMetricWriter';
import { formatCondition } from './filterDays';
import { formatPeriod, getDayName } from './formatPeriods';
import { formatAmount, formatCount, formatValue } from './formatValues';
import { describeExclusions, formatEndpoints } from './sentences';

/** "From the day before" describes each change, and is not the period. */
function listChangePeriods(question: Question): readonly Period[] {
  return listCalculationPeriods({
    ...question,
    periods: question.periods.filter(period => !isSingleDay(period)),
  });
}

/** `size` is positive for a change in the direction that the question asks about. */
function listChanges({ question, week, metric, period }: MetricQuery) {
  const sign = question.comparative && getDirectionSign(metric, question.comparative);
  return pairs(listReadings(week, metric, period).filter(isComplete))
    .filter(([earlier, later]) => earlier.offset - later.offset === 1)
    .map(([earlier, later]) => {
      const difference = computeDifference(week, metric, later.value, earlier.value);
      return { earlier, later, difference, size: sign ? sign * difference : Math.abs(difference) };
    });
}

/** Answers "How many days in a row did my stress go up?" */
export const writeChangeCount = createMetricWriter(query => {
  const { question, week, metric, period } = query;
  const changes = listChanges(query);
  if (changes.length === 0) {
    return undefined;
  }
  const margin = question.threshold && resolveThreshold(week, metric, question.threshold);
  const matching = changes.filter(
    ({ earlier, later, size }) =>
      size > 0 &&
      (!margin || meetsCondition(week, metric, Math.abs(later.value - earlier.value), margin)),
  );
  const sign = question.comparative ? getDirectionSign(metric, question.comparative) : 0;
  const subject = `Your ${METRICS[metric].name} ${['fell', 'changed', 'rose'][sign + 1] ?? ''}`;
  const streakLength = computeLongestStreak(matching.map(({ later }) => later.offset));
  return [
    joinSentences(
      hasCue(question, 'everyDay') && formatVerdict(question, matching.length === changes.length),
      hasCue(question, 'streak') && `Your longest run was **${streakLength} in a row**.`,
      subject,
      margin && `by ${formatCondition(week, metric, margin).replace('above', 'more than')}`,
      `on **${matching.length} of ${formatCount(changes.length, 'day')}** that I can compare with the day before.`,
    ),
    formatBullets(
      matching.map(
        ({ earlier, later }) =>
          `${capitalizeText(getDayName(week, metric, later.offset))}: from ${formatValue(week, metric, earlier.value)} to ${formatValue(week, metric, later.value)}`,
      ),
    ),
    describeExclusions(week, metric, period),
  ];
}, listChangePeriods);

/** Answers "When did my HRV drop the most?" from the changes between consecutive days. */
export const writeLargestChange = createMetricWriter(query => {
  const { week, metric, period } = query;
  const { name } = METRICS[metric];
  const changes = listChanges(query);
  const largest = greatest(changes, change => change.size);
  if (!largest) {
    return undefined;
  }
  const when = formatPeriod(week, metric, period);
  if (largest.size <= 0) {
    return [`Your ${name} didn’t move that way from one day to the next ${when}.`];
  }
  return [
    `The biggest ${largest.difference > 0 ? 'rise' : 'drop'} in your ${name} ${when} was **${formatAmount(week, metric, largest.difference)}**, ${formatEndpoints(week, metric, largest.earlier, largest.later)}.`,
    describeExclusions(week, metric, period),
  ];
}, listChangePeriods);
