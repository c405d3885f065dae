import { deviation, least, sum } from 'd3-array';

import { roundToTenth } from '../../../../src/domain/math/numbers';
import { getGrade, GRADES } from '../../../../src/domain/stress/grade';
import type { Reference } from '../compute/factors';
import { computeAverage, computeMeanOfReadings, rankReadings } from '../compute/statistics';
import {
  findBaseline,
  getDisplayValue,
  isComplete,
  listReadings,
  type Week,
} from '../compute/week';
import { getDirectionSign, METRICS, OVERVIEW_METRICS } from '../metrics';
import { hasCue, hasMetric } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isWholeWeek, mergeSingleDays } from '../period';
import { type Answer, formatVerdict, joinSentences } from './answer';
import { createMetricWriter } from './createMetricWriter';
import { formatList, formatPeriod, formatReadingDays, getDayNoun } from './formatPeriods';
import {
  formatAgainstReference,
  formatAmount,
  formatAverageSubject,
  formatCount,
  formatKeyValue,
  formatPercent,
  formatValue,
  getSizeAdjective,
} from './formatValues';
import { describeExclusions, describePeriod, describeSpread, formatReadingList } from './sentences';

const GAP_WORD = /\b(missing|no|without|gaps)\b/;

/** Uses the sample standard deviation. */
export const writeDeviation = createMetricWriter(({ week, metric, period }) => {
  const readings = listReadings(week, metric, period).filter(isComplete);
  const value = deviation(readings, reading => getDisplayValue(week, metric, reading.value));
  return value === undefined
    ? [`I don’t have enough of your ${METRICS[metric].name} for a standard deviation.`]
    : [
        `The standard deviation of your ${METRICS[metric].name} was **${formatAmount(week, metric, roundToTenth(value))}** ${formatPeriod(week, metric, period)}.`,
        joinSentences(
          describePeriod(week, metric, period),
          describeSpread(week, metric, period),
          describeExclusions(week, metric, period),
        ),
      ];
});

/** Answers "Which day was closest to my average?" and "Which was farthest from my baseline?" */
export const writeDistance = createMetricWriter(({ question, week, metric, period }) => {
  const kind: Reference['kind'] = hasCue(question, 'baseline') ? 'baseline' : 'average';
  const value = kind === 'baseline' ? findBaseline(week, metric) : computeAverage(week, metric);
  if (value === undefined) {
    return [`I don’t have the ${kind} of your ${METRICS[metric].name}.`];
  }
  const sign = hasCue(question, 'nearest') ? 1 : -1;
  const readings = listReadings(week, metric, period).filter(isComplete);
  const reading = least(readings, candidate => sign * Math.abs(candidate.value - value));
  return (
    reading && [
      `Your ${METRICS[metric].name} was ${sign > 0 ? 'closest to' : 'farthest from'} your ${kind === 'baseline' ? 'usual' : kind} **${formatReadingDays(week, metric, [reading])}**: ${formatKeyValue(week, metric, reading.value)}, ${formatAgainstReference(week, metric, reading.value, { kind, value })}.`,
    ]
  );
});

/** Answers "What share of my steps came from Saturday?" */
export const writePeriodShare = createMetricWriter(
  ({ week, metric, period }) => {
    const readings = listReadings(week, metric, period);
    const part = sum(readings, reading => reading.value);
    const total = sum(listReadings(week, metric), reading => reading.value);
    return readings.length === 0 || total === 0
      ? undefined
      : [
          `Your ${METRICS[metric].name} ${formatPeriod(week, metric, period)} was **${formatPercent(part / total)}** of this week’s total so far: ${formatValue(week, metric, part)} of ${formatValue(week, metric, total)}.`,
        ];
  },
  ({ periods }) => mergeSingleDays(periods.filter(period => !isWholeWeek(period))),
);

/** Answers "My 3 best nights?" and "The average of my 2 shortest nights?" */
export const writeTopDays = createMetricWriter(({ question, week, metric, period }) => {
  const sign = getDirectionSign(metric, question.superlatives.at(-1) ?? 'better');
  const readings = rankReadings(week, metric, period, sign).flat().slice(0, question.rankCount);
  const average = computeMeanOfReadings(week, metric, readings);
  if (average === undefined) {
    return undefined;
  }
  const subject = `The ${formatCount(readings.length, getDayNoun(metric))} with your ${getSizeAdjective(metric, sign)}est ${METRICS[metric].name} ${formatPeriod(week, metric, period)}`;
  const total = sum(readings, reading => reading.value);
  const headline = joinSentences(
    subject,
    hasCue(question, 'average') && `averaged ${formatKeyValue(week, metric, average)}`,
    hasCue(question, 'total') && `add up to **${formatValue(week, metric, total)}**`,
  );
  return [`${headline}:`, formatReadingList(week, metric, readings)];
});

const writeMetricCoverage = createMetricWriter(({ question, week, metric, period }) => {
  const readings = listReadings(week, metric, period);
  return readings.length === 0
    ? undefined
    : [
        joinSentences(
          `I have your ${METRICS[metric].name} for **${formatCount(readings.length, getDayNoun(metric))}**.`,
          describeExclusions(week, metric, period, []) || 'None is missing.',
        ),
        GAP_WORD.test(question.text) ? '' : formatReadingList(week, metric, readings),
      ];
});

/** Answers "How many nights of data do you have?" and "Which days are missing?" */
export function writeCoverage(question: Question, week: Week): Answer {
  const asksForAnyGap = !hasMetric(question) && GAP_WORD.test(question.text);
  return writeMetricCoverage(
    asksForAnyGap ? { ...question, metrics: [...OVERVIEW_METRICS] } : question,
    week,
  );
}

/** Answers "What's my average without my worst day?" */
export const writeTrimmedAverage = createMetricWriter(({ question, week, metric, period }) => {
  const excluded = question.superlatives.flatMap(
    direction =>
      rankReadings(week, metric, period, getDirectionSign(metric, direction))[0]?.[0] ?? [],
  );
  const readings = listReadings(week, metric, period).filter(
    reading => !excluded.some(({ offset }) => offset === reading.offset),
  );
  const average = computeMeanOfReadings(week, metric, readings);
  return average === undefined
    ? undefined
    : [
        `${formatAverageSubject(metric)} ${formatKeyValue(week, metric, average)} ${formatPeriod(week, metric, period)}, leaving out:`,
        formatReadingList(week, metric, excluded),
        describeExclusions(week, metric, period),
      ];
});

/** Answers "Did any two days have the same HRV?" */
export const writeTies = createMetricWriter(({ question, week, metric, period }) => {
  const ranks = rankReadings(week, metric, period, 1);
  const ties = ranks.filter(readings => readings.length > 1).flat();
  const finding =
    ties.length > 0 ? 'was the same on more than one day:' : 'was different every time.';
  return ranks.length === 0
    ? undefined
    : [
        joinSentences(
          formatVerdict(question, ties.length > 0),
          `Your ${METRICS[metric].name} ${finding}`,
        ),
        formatReadingList(week, metric, ties),
      ];
});

/** Answers "How many of each grade did I get?" */
export const writeGradeTally = createMetricWriter(({ week, period }) => {
  const readings = listReadings(week, 'stress', period);
  const counts = GRADES.map(
    grade => `${readings.filter(({ value }) => getGrade(value) === grade).length} ${grade}`,
  );
  return readings.length === 0
    ? undefined
    : [
        `You had **${formatList(counts)}** ${formatPeriod(week, 'stress', period)}.`,
        formatReadingList(week, 'stress', readings),
      ];
});
