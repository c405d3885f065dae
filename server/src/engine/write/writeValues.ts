import { extent, median, sum } from 'd3-array';

import { computeAverage } from '../compute/statistics';
import { findBaseline, findReading, isComplete, listReadings } from '../compute/week';
import { METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import { isSingleDay, isWholeWeek, TODAY } from '../period';
import { joinSentences } from './answer';
import { createMetricWriter, type MetricQuery } from './createMetricWriter';
import { formatPeriod, getDayNoun } from './formatPeriods';
import { formatCount, formatKeyValue, formatValue } from './formatValues';
import {
  describeExclusions,
  describePeriod,
  describeReading,
  describeWeeklyChange,
} from './sentences';

function describeSpread({ week, metric, period }: MetricQuery): string {
  const readings = listReadings(week, metric, period).filter(isComplete);
  const [lowest = 0, highest = 0] = extent(readings, reading => reading.value);
  return lowest === highest
    ? ''
    : `It ranged from ${formatValue(week, metric, lowest)} to ${formatValue(week, metric, highest)}.`;
}

/** Insights labels the mean of all readings "Average stress", so both averages are given. */
function describeAllDayStress({ week, metric, period }: MetricQuery): string {
  const average = metric === 'stress' ? computeAverage(week, 'averageStress', period) : undefined;
  return average === undefined
    ? ''
    : `Across all readings, not just the morning’s, your average stress was ${formatValue(week, metric, average)}.`;
}

/** "How did I sleep yesterday?" can mean the night that ended then or the one that began then. */
function describeLastNight({ question, week, metric, period }: MetricQuery): string {
  const isYesterday =
    question.text.includes('yesterday') && period.offsets[0] === 1 && !period.isNight;
  return isYesterday && METRICS[metric].kind === 'sleep'
    ? (describePeriod(week, metric, TODAY) ?? '')
    : '';
}

function describeAverage(query: MetricQuery): string[] | undefined {
  const { question, week, metric, period } = query;
  const headline = describePeriod(week, metric, period);
  if (!headline) {
    return undefined;
  }
  if (isSingleDay(period)) {
    return [
      headline,
      hasCue(question, 'average') ? describeAllDayStress(query) : describeLastNight(query),
    ];
  }
  return [
    joinSentences(headline, isWholeWeek(period) && describeWeeklyChange(week, metric)),
    joinSentences(
      describeSpread(query),
      describeExclusions(week, metric, period),
      describeAllDayStress(query),
    ),
  ];
}

function describeTotal(query: MetricQuery): string[] | undefined {
  const { week, metric, period } = query;
  const { name, kind, unit } = METRICS[metric];
  if (isSingleDay(period) || kind === 'morning' || kind === 'level' || unit === 'points') {
    return describeAverage(query);
  }
  const readings = listReadings(week, metric, period);
  if (readings.length === 0) {
    return undefined;
  }
  const total = sum(readings, reading => reading.value);
  const average = computeAverage(week, metric, period);
  const unfinished = readings.find(reading => reading.status === 'unfinishedDay');
  const todayPart = unfinished
    ? `, including ${formatValue(week, metric, unfinished.value)} so far today`
    : '';
  return [
    `Your ${name} adds up to ${formatKeyValue(week, metric, total)} ${formatPeriod(week, metric, period)}${todayPart}.`,
    joinSentences(
      average !== undefined &&
        `Your full ${getDayNoun(metric)}s averaged ${formatValue(week, metric, average)}.`,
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
    joinSentences(describeSpread(query), describeExclusions(week, metric, period)),
  ];
}

/** "How many steps this week?" asks for a total, and "How were my steps this week?" for an average. */
function describeValue(query: MetricQuery): string[] | undefined {
  const { question, week, metric, period } = query;
  if (!hasCue(question, 'amount') || period.offsets.length <= 1) {
    return describeAverage(query);
  }
  // "How much did I sleep this week?" can mean either, so it gets the average and then the total.
  const average =
    METRICS[metric].kind === 'sleep' &&
    metric !== 'sleepQuality' &&
    describePeriod(week, metric, period);
  return average
    ? [
        joinSentences(average, describeExclusions(week, metric, period)),
        describeTotal(query)?.[0] ?? '',
      ]
    : describeTotal(query);
}

function describeBaseline({ week, metric }: MetricQuery): string[] {
  const { name } = METRICS[metric];
  const baseline = findBaseline(week, metric);
  const reading = findReading(week, metric, 0);
  if (baseline === undefined) {
    return [
      `I don’t have a baseline for your ${name}. You can ask for this week’s average instead.`,
    ];
  }
  return [
    `The baseline for your ${name} is **${formatValue(week, metric, baseline)}**, your average over the days before today.`,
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
