import { sort, sum } from 'd3-array';

import type { CoachMetric } from '../../../../contracts/coach';
import { resolveComparedPeriods } from '../compute/comparison';
import { computeAverage, computeDifference, computeRatio } from '../compute/statistics';
import { findBaseline, listReadings, type Week } from '../compute/week';
import { getDirectionSign, isSummable, METRICS, OVERVIEW_METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, isWholeWeek, type Period, TODAY } from '../period';
import { type Answer, formatBullets, formatVerdict, joinSentences } from './answer';
import { formatPeriod } from './formatPeriods';
import {
  describeInUnit,
  formatAmount,
  formatAverageSubject,
  formatGap,
  formatPercent,
  formatRatio,
  formatValue,
  getSizeAdjective,
} from './formatValues';
import { describeExclusions, describeMissingData, describePeriod } from './sentences';
import { OUT_OF_RANGE_REPLY } from './writeConversation';

interface Side {
  label: string;
  value: number;
  isAverage: boolean;
}

function findSide(
  week: Week,
  metric: CoachMetric,
  period: Period | 'baseline',
  isTotal = false,
): Side | undefined {
  if (period === 'baseline') {
    const value = findBaseline(week, metric);
    return value === undefined ? undefined : { label: 'your usual', value, isAverage: false };
  }
  const readings = listReadings(week, metric, period);
  if (isTotal && readings.length > 1) {
    const total = sum(readings, reading => reading.value);
    return {
      label: `in total ${formatPeriod(week, metric, period)}`,
      value: total,
      isAverage: false,
    };
  }
  const value = computeAverage(week, metric, period);
  const label = formatPeriod(week, metric, period);
  return value === undefined ? undefined : { label, value, isAverage: !isSingleDay(period) };
}

function describeSideAlone(week: Week, metric: CoachMetric, period: Period | 'baseline'): string {
  if (period === 'baseline') {
    return `I don’t have a baseline for your ${METRICS[metric].name}.`;
  }
  return period.kind === 'older'
    ? OUT_OF_RANGE_REPLY
    : (describePeriod(week, metric, period) ?? describeMissingData(week, metric, period));
}

function describeProportion(
  question: Question,
  metric: CoachMetric,
  ratio: number | undefined,
): string {
  // Scores and decibels have no true zero, so their percentage is given only on request.
  const isMeaningful =
    !['points', 'dB'].includes(METRICS[metric].unit) && question.metrics.length > 0;
  if (ratio === undefined || !(isMeaningful || hasCue(question, 'share', 'ratio'))) {
    return '';
  }
  if (hasCue(question, 'ratio') || (ratio >= 2 && !hasCue(question, 'share'))) {
    return `That is ${formatRatio(ratio)}.`;
  }
  const percent = formatPercent(Math.abs(ratio - 1));
  return percent === '0%' ? '' : `That is ${percent} ${getSizeAdjective(metric, ratio - 1)}er.`;
}

function describeDifference(
  question: Question,
  week: Week,
  metric: CoachMetric,
  [subject, reference]: [Side, Side],
): string {
  const difference = computeDifference(week, metric, subject.value, reference.value);
  const formatSide = ({ label, value }: Side) => `${label} (${formatValue(week, metric, value)})`;
  const opening = subject.isAverage
    ? formatAverageSubject(metric)
    : `Your ${METRICS[metric].name} was`;
  const referencePart = `${reference.isAverage && !subject.isAverage ? 'your average ' : ''}${formatSide(reference)}`;
  if (difference === 0) {
    return `${opening} **the same** ${subject.label} as ${referencePart}.`;
  }
  const finding =
    metric === 'steps'
      ? `You ${subject.isAverage ? 'averaged' : 'walked'} **${formatAmount(week, metric, difference)} ${difference > 0 ? 'more' : 'fewer'}**`
      : `${opening} **${formatAmount(week, metric, difference)} ${getSizeAdjective(metric, difference)}er**`;
  return joinSentences(
    `${finding} ${formatSide(subject)} than ${referencePart}.`,
    describeInUnit(metric, Math.abs(subject.value - reference.value), question.requestedUnit),
    describeProportion(
      question,
      metric,
      computeRatio(week, metric, subject.value, reference.value),
    ),
    metric === 'stress' && `That means ${difference > 0 ? 'more' : 'less'} stress.`,
  );
}

/** Returns the comparison and its caveats, or undefined if a side has no complete value. */
export function compareMetric(
  question: Question,
  week: Week,
  metric: CoachMetric,
): [string, string] | undefined {
  const periods = resolveComparedPeriods(question, week, metric);
  const isTotal =
    hasCue(question, 'total') &&
    isSummable(metric) &&
    periods.every(
      period => period !== 'baseline' && period.kind === 'days' && !isWholeWeek(period),
    );
  const [subject, reference] = periods.map(period => findSide(week, metric, period, isTotal));
  if (!subject || !reference) {
    return undefined;
  }
  const askedSign = question.comparative ? getDirectionSign(metric, question.comparative) : 0;
  const agreement = askedSign * computeDifference(week, metric, subject.value, reference.value);
  // "Monday or Tuesday?" is answered with the winner first.
  const isSwapped =
    agreement < 0 &&
    hasCue(question, 'alternative') &&
    !hasCue(question, 'comparison', 'change', 'usual', 'baseline') &&
    !/\b(above|below)\b/.test(question.text);
  const weekAverage =
    hasCue(question, 'usual') && periods[1] === 'baseline' && !subject.isAverage
      ? computeAverage(week, metric)
      : undefined;
  // The direction alone cannot answer "Was it 10% higher?" with yes or no.
  const asksAboutSize = question.threshold !== undefined || hasCue(question, 'share', 'ratio');
  const averagedPeriods = periods.filter(period => period !== 'baseline');
  return [
    joinSentences(
      agreement !== 0 &&
        question.text.includes('better or worse') &&
        (agreement > 0 ? 'Better.' : 'Worse.'),
      askedSign !== 0 && !asksAboutSize && formatVerdict(question, agreement > 0),
      describeDifference(
        question,
        week,
        metric,
        isSwapped ? [reference, subject] : [subject, reference],
      ),
    ),
    joinSentences(
      weekAverage !== undefined &&
        `Your average this week is ${formatValue(week, metric, weekAverage)}.`,
      ...averagedPeriods.map(period => describeExclusions(week, metric, period)),
    ),
  ];
}

function describeIncomparable(question: Question, week: Week, metric: CoachMetric): string[] {
  const periods = resolveComparedPeriods(question, week, metric);
  const isUnfinished = periods.some(
    period =>
      period !== 'baseline' && listReadings(week, metric, period)[0]?.status === 'unfinishedDay',
  );
  // The sentence on an unfinished day already gives the week's average.
  const statedPeriods = periods.filter(
    period => !(isUnfinished && period !== 'baseline' && isWholeWeek(period)),
  );
  const todayValue = listReadings(week, metric, TODAY)[0]?.value;
  const other = periods.map(period => findSide(week, metric, period)).find(Boolean);
  const gap =
    other &&
    todayValue !== undefined &&
    `So far you’re **${formatGap(week, metric, todayValue, other.value)}** ${formatValue(week, metric, other.value)}.`;
  const missingFirst = sort(statedPeriods, period => findSide(week, metric, period) !== undefined);
  return [
    ...missingFirst.map(period => describeSideAlone(week, metric, period)),
    isUnfinished ? joinSentences('Today isn’t over, so it’s too early to compare.', gap) : '',
  ];
}

export function writeComparison(question: Question, week: Week): Answer {
  const isOverview = question.metrics.length === 0;
  const metrics = isOverview ? OVERVIEW_METRICS.slice(0, 1) : question.metrics;
  const otherLines = (isOverview ? OVERVIEW_METRICS.slice(1) : []).flatMap(
    metric => compareMetric({ ...question, comparative: undefined }, week, metric)?.[0] ?? [],
  );
  return {
    paragraphs: [
      ...metrics.flatMap(
        metric =>
          compareMetric(question, week, metric) ?? describeIncomparable(question, week, metric),
      ),
      formatBullets(otherLines),
    ],
  };
}
