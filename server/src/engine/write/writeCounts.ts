import type { CoachMetric } from '../../../../contracts/coach';
import { findComparedPeriod, resolveCondition } from '../compute/resolveCondition';
import { type Condition, partitionReadings } from '../compute/thresholds';
import { listReadings, type Reading, type Week } from '../compute/week';
import { METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, type Period, TODAY } from '../period';
import { formatVerdict, joinSentences } from './answer';
import { createMetricWriter, listCalculationPeriods, type MetricQuery } from './createMetricWriter';
import { formatPeriod, getDayNoun } from './formatPeriods';
import { formatCount, formatGap, formatKeyValue, formatValue } from './formatValues';
import { describeExclusions, describeReading, formatReadingList } from './sentences';

const OPERATOR_WORDS = {
  above: 'above',
  atLeast: 'at least',
  below: 'under',
  atMost: 'at most',
  between: 'between',
};

export function formatCondition(
  week: Week,
  metric: CoachMetric,
  { operator, limit, upperLimit }: Condition,
): string {
  const upperPart = operator === 'between' ? ` and ${formatValue(week, metric, upperLimit)}` : '';
  return `${OPERATOR_WORDS[operator]} ${formatValue(week, metric, limit)}${upperPart}`;
}

function computeLongestStreak(readings: readonly Reading[]): number {
  let longestLength = 0;
  let length = 0;
  readings.forEach(({ offset }, index) => {
    length = readings[index - 1]?.offset === offset + 1 ? length + 1 : 1;
    longestLength = Math.max(longestLength, length);
  });
  return longestLength;
}

function describeDayAgainstLimit(
  { question, week, metric, period }: MetricQuery,
  reading: Reading,
  condition: Condition,
): string {
  if (reading.status === 'partialNight') {
    return describeReading(week, metric, reading, period);
  }
  const { matching, undecided } = partitionReadings(week, metric, [reading], condition);
  const value = formatKeyValue(week, metric, reading.value);
  const statement =
    reading.status === 'unfinishedDay'
      ? `is ${value} so far today`
      : `was ${value} ${formatPeriod(week, metric, period)}`;
  const gap = `${formatGap(week, metric, reading.value, condition.limit)} ${formatValue(week, metric, condition.limit)}`;
  return joinSentences(
    undecided.length === 0 && formatVerdict(question, matching.length > 0),
    `Your ${METRICS[metric].name} ${statement}, which is ${gap}.`,
  );
}

function describeCount(query: MetricQuery): string[] | undefined {
  const { question, week, metric, period } = query;
  const readings = listReadings(week, metric, period);
  const condition = resolveCondition(question, week, metric);
  if (!readings[0]) {
    return undefined;
  }
  if (!condition) {
    return [
      `I can’t tell what limit to check your ${METRICS[metric].name} against. Try a number in the unit that the app shows.`,
    ];
  }
  if (isSingleDay(period)) {
    return [describeDayAgainstLimit(query, readings[0], condition)];
  }
  const { matching, failing, undecided } = partitionReadings(week, metric, readings, condition);
  if (undecided.length === readings.length) {
    return undefined;
  }
  const dayCount = formatCount(matching.length + failing.length, getDayNoun(metric));
  return [
    joinSentences(
      formatVerdict(
        question,
        hasCue(question, 'everyDay') ? failing.length === 0 : matching.length > 0,
      ),
      `Your ${METRICS[metric].name} was ${formatCondition(week, metric, condition)} on **${matching.length} of ${dayCount}** ${formatPeriod(week, metric, period)}.`,
      hasCue(question, 'streak') &&
        `The longest run was **${computeLongestStreak(matching)} in a row**.`,
    ),
    formatReadingList(week, metric, matching),
    describeExclusions(week, metric, period, undecided),
  ];
}

/** "How far am I from 10,000 steps?" is about today. */
function listCountedPeriods(question: Question): readonly Period[] {
  const isAboutToday =
    question.periods.length === 0 &&
    hasCue(question, 'remaining') &&
    !hasCue(question, 'count', 'everyDay');
  const periods = question.periods.filter(period => period !== findComparedPeriod(question));
  return isAboutToday ? [TODAY] : listCalculationPeriods({ ...question, periods });
}

export const writeCount = createMetricWriter(describeCount, listCountedPeriods);
