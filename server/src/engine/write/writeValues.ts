import { mean, median } from 'd3-array';

import { computeAverage, computeTotal } from '../compute/statistics';
import {
  findBaseline,
  findReading,
  isComplete,
  isUnfinishedPartOfWeek,
  listReadings,
} from '../compute/week';
import { ALL_DAY_METRICS, isSummable, METRICS } from '../metrics';
import { hasCue, hasPeriod } from '../parse/parseClause';
import { isSingleDay, isWholeWeek, TODAY } from '../period';
import { formatVerdict, joinSentences } from './answer';
import { createMetricWriter, type MetricQuery } from './createMetricWriter';
import { describeReview } from './describeReview';
import { formatPeriod, getDayNoun } from './formatPeriods';
import {
  describeInUnit,
  formatAmount,
  formatCount,
  formatKeyValue,
  formatValue,
} from './formatValues';
import {
  describeExclusions,
  describePeriod,
  describeReading,
  describeSpread,
  describeWeeklyChange,
} from './sentences';

const DID_ACTIVITY = /^(did|have) i (meditate|exercise|work(ed)? out|(\w+ )?any)/;

/** The Dashboard shows the morning value and Insights the all-day one, so each is given beside the other. */
function describeCounterpart({ week, metric, period }: MetricQuery): string {
  const counterpart = metric === 'averageStress' ? 'stress' : ALL_DAY_METRICS[metric];
  const average =
    counterpart && !period.isNight ? computeAverage(week, counterpart, period) : undefined;
  if (average === undefined) {
    return '';
  }
  const value = formatValue(week, metric, average);
  return counterpart === 'stress'
    ? `That counts the whole day, as Insights does. Your morning score ${isSingleDay(period) ? 'was' : 'averaged'} ${value}.`
    : `The all-day average in Insights is ${value}.`;
}

/** "How did I sleep yesterday?" can mean the night that ended then or the one that began then. */
function describeLastNight({ question, week, metric, period }: MetricQuery): string {
  const isYesterday =
    question.text.includes('yesterday') && period.offsets[0] === 1 && !period.isNight;
  return isYesterday && METRICS[metric].kind === 'sleep'
    ? (describePeriod(week, metric, TODAY) ?? '')
    : '';
}

/** "Average steps over the last 3 days" may be meant to include today's unfinished total. */
function describeAverageWithToday({ week, metric, period }: MetricQuery): string {
  const average = mean(listReadings(week, metric, period), reading => reading.value);
  const isDailyTotal = METRICS[metric].kind === 'total';
  return isDailyTotal && isUnfinishedPartOfWeek(week, metric, period) && average !== undefined
    ? `With today so far, the average is ${formatKeyValue(week, metric, average)}.`
    : '';
}

/** States a single day's value or a longer period's average, with its context. */
function describeLookup(query: MetricQuery): string[] | undefined {
  const { question, week, metric, period } = query;
  const headline = describePeriod(week, metric, period);
  if (!headline) {
    return undefined;
  }
  if (isSingleDay(period)) {
    const review = describeReview(query, headline);
    if (review) {
      return [...review, describeLastNight(query)];
    }
    const value = listReadings(week, metric, period)[0]?.value;
    return [
      joinSentences(
        DID_ACTIVITY.test(question.text) && formatVerdict(question, value !== 0),
        headline,
        describeInUnit(metric, value, question.requestedUnit),
      ),
      joinSentences(describeCounterpart(query), describeLastNight(query)),
    ];
  }
  return [
    joinSentences(
      headline,
      describeInUnit(metric, computeAverage(week, metric, period), question.requestedUnit),
      isWholeWeek(period) && describeWeeklyChange(week, metric),
    ),
    joinSentences(
      describeSpread(week, metric, period),
      describeExclusions(week, metric, period),
      describeAverageWithToday(query),
      describeCounterpart(query),
    ),
  ];
}

export function describeTotal(query: MetricQuery): string[] | undefined {
  const { question, week, metric, period } = query;
  const { name } = METRICS[metric];
  if (isSingleDay(period)) {
    return describeLookup(query);
  }
  if (!isSummable(metric)) {
    const paragraphs = describeLookup(query);
    return (
      paragraphs && [
        `A total of your ${name} wouldn’t mean much, so here is the average.`,
        ...paragraphs,
      ]
    );
  }
  const total = computeTotal(week, metric, period);
  if (total === undefined) {
    return undefined;
  }
  const readings = listReadings(week, metric, period);
  const average = computeAverage(week, metric, period);
  const unfinished = readings.find(reading => reading.status === 'unfinishedDay');
  const todayPart = unfinished
    ? `, including ${formatValue(week, metric, unfinished.value)} so far today`
    : '';
  return [
    `Your ${name} adds up to ${formatKeyValue(week, metric, total)} ${formatPeriod(week, metric, period)}${todayPart}.`,
    joinSentences(
      describeInUnit(metric, total, question.requestedUnit),
      average !== undefined &&
        `${unfinished ? 'Before today, you' : 'You'} averaged ${formatValue(week, metric, average)} a ${getDayNoun(metric)}.`,
      readings.some(reading => reading.status === 'partialNight') &&
        'The total includes a partial recording.',
      describeExclusions(week, metric, period, []),
    ),
  ];
}

function describeMedian(query: MetricQuery): string[] | undefined {
  const { week, metric, period } = query;
  const readings = listReadings(week, metric, period).filter(isComplete);
  const value = median(readings, reading => reading.value);
  if (value === undefined) {
    return undefined;
  }
  const dayCount = formatCount(readings.length, getDayNoun(metric));
  return [
    `Your median ${METRICS[metric].name} was ${formatKeyValue(week, metric, value)} ${formatPeriod(week, metric, period)}, across ${dayCount}.`,
    joinSentences(
      describePeriod(week, metric, period),
      value % 1 === 0.5 &&
        METRICS[metric].kind === 'morning' &&
        `Before rounding, the median is ${formatAmount(week, metric, value)}.`,
      describeSpread(week, metric, period),
      describeExclusions(week, metric, period),
    ),
  ];
}

/** "My steps this week" can mean the total or the average, so it gets both, the likelier first. */
function describeValue(query: MetricQuery): string[] | undefined {
  const { question, week, metric, period } = query;
  const latest =
    hasCue(question, 'latest') && isSingleDay(period) && listReadings(week, metric).at(-1);
  if (latest) {
    return [describeReading(week, metric, latest)];
  }
  if (period.offsets.length <= 1 || !isSummable(metric)) {
    return describeLookup(query);
  }
  const isTotalLikelier =
    METRICS[metric].kind === 'total' &&
    (hasCue(question, 'amount') || (question.text.includes('overall') && !hasCue(question, 'how')));
  const total = describeTotal(query);
  const [average, ...context] = describeLookup(query) ?? [];
  return isTotalLikelier || !average ? total : [average, total?.[0] ?? '', ...context];
}

/** "My normal HRV" can mean the baseline or the week's average, so it gets both. */
function describeAverage(query: MetricQuery): string[] | undefined {
  const { question, week, metric } = query;
  const average = describeLookup(query);
  if (!average || hasPeriod(question) || findBaseline(week, metric) === undefined) {
    return average;
  }
  const [baseline = ''] = describeBaseline(query);
  if (/\b(normal|usual|regular)\b/.test(question.text)) {
    return [baseline, ...average];
  }
  return /\b(average|mean)/.test(question.text) ? average : [...average, baseline];
}

function describeBaseline({ week, metric }: MetricQuery): string[] {
  const { name } = METRICS[metric];
  const baseline = findBaseline(week, metric);
  const reading = findReading(week, metric, 0);
  if (baseline === undefined) {
    return [
      `I don’t have a baseline for your ${name}.`,
      METRICS[metric].kind === 'morning'
        ? 'I get one with each day’s score, once the app has 3 days of your HRV.'
        : 'You can ask for this week’s average instead.',
    ];
  }
  return [
    `Your usual ${name} is **${formatValue(week, metric, baseline)}**. That’s your baseline: the average of the days before today.`,
    reading ? describeReading(week, metric, reading) : '',
  ];
}

export const writeValue = createMetricWriter(describeValue, ({ periods }) =>
  periods.length > 0 ? periods : [TODAY],
);
export const writeAverage = createMetricWriter(describeAverage);
export const writeTotal = createMetricWriter(describeTotal);
export const writeMedian = createMetricWriter(describeMedian);
export const writeBaseline = createMetricWriter(describeBaseline, () => [TODAY]);
