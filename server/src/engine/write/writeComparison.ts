import { sort } from 'd3-array';

import type { CoachMetric } from '../../../../contracts/coach';
import { resolveComparedPeriods } from '../compute/comparison';
import { computeAverage, computeDifference } from '../compute/statistics';
import { findBaseline, listReadings, type Week } from '../compute/week';
import { getDirectionSign, METRICS, OVERVIEW_METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, isWholeWeek, type Period, TODAY } from '../period';
import { type Answer, formatBullets, formatVerdict, joinSentences } from './answer';
import { formatPeriod } from './formatPeriods';
import {
  formatAgainstReference,
  formatAmount,
  formatValue,
  getSizeAdjective,
} from './formatValues';
import { selectTip } from './selectTip';
import { describeExclusions, describeMissingData, describePeriod } from './sentences';
import { OUT_OF_RANGE_REPLY } from './writeConversation';

interface Side {
  label: string;
  value: number;
}

function findSide(week: Week, metric: CoachMetric, period: Period | 'baseline'): Side | undefined {
  if (period === 'baseline') {
    const value = findBaseline(week, metric);
    return value === undefined ? undefined : { label: 'your baseline', value };
  }
  const value = computeAverage(week, metric, period);
  const label = `${isSingleDay(period) ? '' : 'on average '}${formatPeriod(week, metric, period)}`;
  return value === undefined ? undefined : { label, value };
}

function describeSideAlone(week: Week, metric: CoachMetric, period: Period | 'baseline'): string {
  if (period === 'baseline') {
    return `I don’t have a baseline for your ${METRICS[metric].name}.`;
  }
  return period.kind === 'older'
    ? OUT_OF_RANGE_REPLY
    : (describePeriod(week, metric, period) ?? describeMissingData(week, metric, period));
}

function describeDifference(
  week: Week,
  metric: CoachMetric,
  subject: Side,
  reference: Side,
): string {
  const { name, unit } = METRICS[metric];
  const difference = computeDifference(week, metric, subject.value, reference.value);
  const formatSide = ({ label, value }: Side) => `${label} (${formatValue(week, metric, value)})`;
  if (difference === 0) {
    return `Your ${name} was **the same** ${subject.label} as ${formatSide(reference)}.`;
  }
  // Scores and decibels have no true zero, so a percentage of them means nothing.
  const hasPercent = unit !== 'points' && unit !== 'dB' && reference.value >= 1;
  const percent = hasPercent
    ? Math.abs(Math.round((subject.value / reference.value - 1) * 100))
    : 0;
  const comparative = `${getSizeAdjective(metric, difference)}er`;
  return joinSentences(
    `Your ${name} was **${formatAmount(week, metric, difference)} ${comparative}** ${formatSide(subject)} than ${formatSide(reference)}.`,
    percent > 0 && `That is ${percent}% ${comparative}.`,
    metric === 'stress' && 'Lower is calmer.',
  );
}

/** Returns the comparison and its caveats, or undefined if a side has no complete value. */
function compareMetric(
  question: Question,
  week: Week,
  metric: CoachMetric,
): [string, string] | undefined {
  const periods = resolveComparedPeriods(question, week, metric);
  const [subject, reference] = periods.map(period => findSide(week, metric, period));
  if (!subject || !reference) {
    return undefined;
  }
  const askedSign = question.comparative ? getDirectionSign(metric, question.comparative) : 0;
  const agreement = askedSign * computeDifference(week, metric, subject.value, reference.value);
  // "Monday or Tuesday?" is answered with the winner first.
  const isSwapped =
    agreement < 0 && hasCue(question, 'alternative') && !hasCue(question, 'comparison', 'change');
  const baseline =
    hasCue(question, 'usual') && periods[1] !== 'baseline' ? findBaseline(week, metric) : undefined;
  const averagedPeriods = periods.filter(period => period !== 'baseline');
  return [
    joinSentences(
      askedSign !== 0 && formatVerdict(question, agreement > 0),
      isSwapped
        ? describeDifference(week, metric, reference, subject)
        : describeDifference(week, metric, subject, reference),
    ),
    joinSentences(
      baseline !== undefined &&
        `It was ${formatAgainstReference(week, metric, subject.value, { kind: 'baseline', value: baseline })}.`,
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
  const missingFirst = sort(statedPeriods, period => findSide(week, metric, period) !== undefined);
  return [
    ...missingFirst.map(period => describeSideAlone(week, metric, period)),
    isUnfinished ? 'Today isn’t over, so it’s too early to compare.' : '',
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
    tip: selectTip(week, metrics[0] ?? 'stress', question.periods[0] ?? TODAY),
  };
}
