import { shiftDate } from '../../../../src/domain/dates/localDate';
import { formatShortDate } from '../../../../src/domain/format/formatDate';
import { computeAverage, computeDifference, rankReadings } from '../compute/statistics';
import { isComplete, listReadings } from '../compute/week';
import { getDirectionSign, METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, type Period, THIS_WEEK, TODAY } from '../period';
import type { Direction } from '../vocabulary/cues';
import { capitalizeText, formatVerdict, joinSentences } from './answer';
import { createMetricWriter, listCalculationPeriods, type MetricQuery } from './createMetricWriter';
import { formatPeriod, formatReadingDays, getDayName } from './formatPeriods';
import {
  formatAmount,
  formatGap,
  formatKeyValue,
  formatReading,
  formatValue,
  getSizeAdjective,
} from './formatValues';
import { describeExclusions, describePeriod, formatReadingList } from './sentences';

/** "How much lower is my HRV than its peak?" is about today. */
const GAP_TO_EXTREME =
  /\b(is my|am i) (?!\w*(st|peak)\b).*\b(than|below|above|off) (my|its) (peak|\w+st)\b/;
const RANK_PREFIXES = ['', 'second ', 'third ', 'fourth ', 'fifth ', 'sixth ', 'seventh '];

function findRankedReadings({ question, week, metric, period }: MetricQuery, direction: Direction) {
  return (
    rankReadings(week, metric, period, getDirectionSign(metric, direction))[question.rankIndex] ??
    []
  );
}

export function describeExtreme(query: MetricQuery, direction: Direction): string {
  const { question, week, metric, period } = query;
  const readings = findRankedReadings(query, direction);
  const [reading] = readings;
  if (!reading) {
    return '';
  }
  const sign = getDirectionSign(metric, direction);
  const rank = RANK_PREFIXES[question.rankIndex] ?? '';
  const value =
    formatKeyValue(week, metric, reading.value) +
    (reading.status === 'unfinishedDay' ? ' so far' : '');
  const date =
    readings.length === 1 ? ` (${formatShortDate(shiftDate(week.today, -reading.offset))})` : '';
  const when = formatPeriod(week, metric, period);
  const days = `**${formatReadingDays(week, metric, readings)}**${date}`;
  return metric === 'stress'
    ? `Your ${rank}${sign < 0 ? 'calmest' : 'most stressed'} morning ${when} was ${days}, with a score of ${value}.`
    : `Your ${rank}${getSizeAdjective(metric, sign)}est ${METRICS[metric].name} ${when} was ${value}, ${days}.`;
}

/** Answers "Was Monday my best day?" and "What was my highest stress on Monday?" */
function describeDayRank(query: MetricQuery, direction: Direction): string[] | undefined {
  const { question, week, metric, period } = query;
  const [reading] = listReadings(week, metric, period);
  const day = describePeriod(week, metric, period);
  if (!reading || !day) {
    return undefined;
  }
  if (!question.isYesNo && !hasCue(question, 'ranking', 'comparison', 'remaining')) {
    return ['I don’t have the highs and lows within a day, only one number for it.', day];
  }
  const weekQuery = { ...query, period: THIS_WEEK };
  const sign = getDirectionSign(metric, direction);
  const ranks = rankReadings(week, metric, THIS_WEEK, sign);
  const rankIndex = ranks.findIndex(readings =>
    readings.some(({ offset }) => offset === reading.offset),
  );
  const [extreme] = findRankedReadings(weekQuery, direction);
  const rank = `${capitalizeText(getDayName(week, metric, reading.offset))}’s ${formatReading(week, metric, reading)} is your **${RANK_PREFIXES[rankIndex] ?? ''}${getSizeAdjective(metric, sign)}est** ${METRICS[metric].name} this week`;
  const gap =
    extreme && rankIndex !== question.rankIndex
      ? `, ${formatGap(week, metric, reading.value, extreme.value)} the ${formatValue(week, metric, extreme.value)} you had ${formatReadingDays(week, metric, [extreme])}`
      : '';
  return rankIndex < 0
    ? [day, describeExtreme(weekQuery, direction)]
    : [joinSentences(formatVerdict(question, rankIndex === question.rankIndex), `${rank}${gap}.`)];
}

function describeGap(query: MetricQuery): string {
  const { week, metric } = query;
  const [highest] = findRankedReadings(query, 'higher');
  const [lowest] = findRankedReadings(query, 'lower');
  return highest && lowest
    ? `That is a spread of ${formatAmount(week, metric, computeDifference(week, metric, highest.value, lowest.value))}.`
    : '';
}

function describeExtremes(query: MetricQuery): string[] | undefined {
  const { question, week, metric, period } = query;
  const directions: Direction[] =
    question.superlatives.length > 0 ? question.superlatives : ['lower', 'higher'];
  if (isSingleDay(period)) {
    return describeDayRank(query, question.superlatives[0] ?? question.comparative ?? 'better');
  }
  const headline = joinSentences(
    ...new Set(directions.map(direction => describeExtreme(query, direction))),
  );
  const average = computeAverage(week, metric, period);
  const [extreme] = directions.flatMap(direction => findRankedReadings(query, direction));
  const evidence = joinSentences(
    directions.length > 1 && describeGap(query),
    average !== undefined &&
      (extreme && directions.length === 1
        ? `That is ${formatGap(week, metric, extreme.value, average)} your average of ${formatValue(week, metric, average)}.`
        : `Your average was ${formatValue(week, metric, average)}.`),
    directions.some(direction => getDirectionSign(metric, direction) < 0)
      ? describeExclusions(week, metric, period)
      : describeExclusions(week, metric, period, []),
  );
  return headline ? [headline, evidence] : undefined;
}

function describeList({ question, week, metric, period }: MetricQuery): string[] | undefined {
  const isRanked = hasCue(question, 'ranking');
  const sign = getDirectionSign(metric, question.superlatives[0] ?? 'better');
  const allReadings = listReadings(week, metric, period);
  const readings = isRanked ? rankReadings(week, metric, period, sign).flat() : allReadings;
  if (readings.length === 0) {
    return undefined;
  }
  const order = isRanked ? `, ${getSizeAdjective(metric, sign)}est first` : '';
  const omitted =
    readings.length < allReadings.length ? allReadings.filter(reading => !isComplete(reading)) : [];
  return [
    `Your ${METRICS[metric].name} ${formatPeriod(week, metric, period)}${order}:`,
    formatReadingList(week, metric, readings),
    describeExclusions(week, metric, period, omitted),
  ];
}

/** In "Was Monday my best day this week?", the week only restates the default. */
function listRankedPeriods(question: Question): readonly Period[] {
  const day =
    question.isYesNo || hasCue(question, 'ranking', 'comparison', 'remaining')
      ? question.periods.find(isSingleDay)
      : undefined;
  if (question.periods.length === 0 && GAP_TO_EXTREME.test(question.text)) {
    return [TODAY];
  }
  return day ? [day] : listCalculationPeriods(question);
}

export const writeExtreme = createMetricWriter(describeExtremes, listRankedPeriods);
export const writeList = createMetricWriter(describeList);
