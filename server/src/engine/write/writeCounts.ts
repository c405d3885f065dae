import intersectionBy from 'lodash/intersectionBy';
import partition from 'lodash/partition';

import { findComparedPeriod, resolveCondition } from '../compute/resolveCondition';
import { computeLongestStreak } from '../compute/statistics';
import { type Condition, partitionReadings } from '../compute/thresholds';
import { findReading, listReadings, type Reading, type Week } from '../compute/week';
import { METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, type Period, THIS_WEEK, TODAY } from '../period';
import { type Answer, capitalizeText, formatBullets, formatVerdict, joinSentences } from './answer';
import { createMetricWriter, listCalculationPeriods, type MetricQuery } from './createMetricWriter';
import { filterDays, type FilteredDays } from './filterDays';
import { formatPeriod, formatReadingDays, getDayName, getDayNoun } from './formatPeriods';
import {
  formatCount,
  formatGap,
  formatKeyValue,
  formatPercent,
  formatReading,
  formatValue,
} from './formatValues';
import {
  describeExclusions,
  describeMissingData,
  describeReading,
  describeSpread,
  formatReadingList,
} from './sentences';

const UNKNOWN_LIMIT_REPLY =
  'I can’t tell what limit to check. Try a number in the unit that the app shows, as in “How many nights did I sleep under 7 hours?”';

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
    (hasCue(question, 'share') || question.text.includes('much of')) &&
      condition.limit > 0 &&
      `That is **${formatPercent(reading.value / condition.limit)}** of it.`,
  );
}

/** Returns how many of `dayCount` days must match for the answer to be yes. */
function getRequiredDayCount(question: Question, dayCount: number): number {
  if (hasCue(question, 'majority')) {
    return Math.floor(dayCount / 2) + 1;
  }
  const defaultCount = hasCue(question, 'streak') ? 2 : 1;
  return question.minDayCount ?? (hasCue(question, 'everyDay') ? dayCount : defaultCount);
}

/** Leads with what was asked: the first or last match, the longest run, or the count. */
function describeMatches(
  { question, week, metric, period }: MetricQuery,
  { matching, failing, statement }: FilteredDays,
): string {
  const noun = getDayNoun(metric);
  const dayCount = matching.length + failing.length;
  const share =
    hasCue(question, 'share') && dayCount > 0
      ? `, or **${formatPercent(matching.length / dayCount)}**`
      : '';
  const isFirst = hasCue(question, 'firstMatch');
  const match = hasCue(question, 'firstMatch', 'lastMatch') && matching.at(isFirst ? 0 : -1);
  const age = match && match.offset > 1 ? `, ${match.offset} days ago` : '';
  const streakLength = computeLongestStreak(matching.map(reading => reading.offset));
  return joinSentences(
    formatVerdict(
      question,
      (hasCue(question, 'streak') ? streakLength : matching.length) >=
        getRequiredDayCount(question, dayCount),
    ),
    match &&
      `The ${isFirst ? 'first' : 'last'} time was **${formatReadingDays(week, metric, [match])}**${age}, with ${formatReading(week, metric, match)}.`,
    hasCue(question, 'streak') &&
      streakLength > 0 &&
      `Your longest run was **${streakLength} in a row**.`,
    matching.length === 0 && 'Not once.',
    `${capitalizeText(statement)} on **${matching.length} of ${formatCount(dayCount, noun)}** ${formatPeriod(week, metric, period)}${share}.`,
  );
}

function describeCount(query: MetricQuery): string[] | undefined {
  const { question, week, metric, period } = query;
  const readings = listReadings(week, metric, period);
  const condition = resolveCondition(question, week, metric);
  const days = filterDays(query);
  if (!readings[0]) {
    return undefined;
  }
  if (!days) {
    return [UNKNOWN_LIMIT_REPLY];
  }
  if (isSingleDay(period)) {
    return condition && (question.threshold || question.grades.length === 0)
      ? [describeDayAgainstLimit(query, readings[0], condition)]
      : [describeReading(week, metric, readings[0], period)];
  }
  if (days.undecided.length === readings.length) {
    return undefined;
  }
  return [
    describeMatches(query, days),
    days.matching.length > 0
      ? formatReadingList(week, metric, days.matching)
      : describeSpread(week, metric, period),
    describeExclusions(week, metric, period, days.undecided),
  ];
}

/** Answers "On how many days did I sleep under 7 hours and score over 60?" */
export function writeJointCount(question: Question, week: Week): Answer {
  const [metric = 'stress', secondMetric = metric] = question.metrics;
  const [period = THIS_WEEK] = question.periods;
  const metrics = [...new Set([metric, secondMetric])];
  const missingMetric = metrics.find(
    candidate => listReadings(week, candidate, period).length === 0,
  );
  if (missingMetric) {
    return { paragraphs: [describeMissingData(week, missingMetric, period)] };
  }
  const query = { question, week, metric, period };
  const first = filterDays(query);
  const second = filterDays({
    ...query,
    metric: secondMetric,
    question: { ...question, threshold: question.secondThreshold },
  });
  if (!first || !second) {
    return { paragraphs: [UNKNOWN_LIMIT_REPLY] };
  }
  const isEither = /\bor (?!more|less|fewer|higher|lower|longer)/.test(question.text);
  const decided = intersectionBy(
    listReadings(week, metric, period),
    [...first.matching, ...first.failing],
    [...second.matching, ...second.failing],
    'offset',
  );
  const [matching, failing] = partition(decided, ({ offset }) => {
    const results = [first, second].map(days =>
      days.matching.some(reading => reading.offset === offset),
    );
    return isEither ? results.includes(true) : !results.includes(false);
  });
  const statement = `${first.statement} ${isEither ? 'or' : 'and'} ${second.statement}`;
  const lines = matching.map(({ offset }) => {
    const values = metrics.flatMap(listedMetric => {
      const reading = findReading(week, listedMetric, offset);
      return reading ? formatReading(week, listedMetric, reading) : [];
    });
    return `${capitalizeText(getDayName(week, metric, offset))}: ${values.join(' and ')}`;
  });
  return {
    paragraphs: [
      describeMatches(query, { matching, failing, undecided: [], statement }),
      formatBullets(lines),
    ],
  };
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
