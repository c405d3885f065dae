import { computeDifference, computeMeanOfReadings, computeRatio } from '../compute/statistics';
import { isComplete, listReadings, type Reading, type Week } from '../compute/week';
import { getDirectionSign, METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isWholeWeek } from '../period';
import type { Direction } from '../vocabulary/cues';
import { type Answer, formatVerdict, joinSentences } from './answer';
import { createMetricWriter, type MetricQuery } from './createMetricWriter';
import { formatReadingDays, getDayNoun } from './formatPeriods';
import { formatAmount, formatPercent, formatValue } from './formatValues';
import { describeExclusions, describePeriod, describeWeeklyChange } from './sentences';

/** Halves whose means differ by less than this fraction count as steady. */
const STEADY_FRACTION = 0.03;

function describeDirection(
  { question, metric }: MetricQuery,
  earlier: number,
  later: number,
): string {
  const isSteady = Math.abs(later - earlier) <= STEADY_FRACTION * earlier;
  const isMoving = (direction: Direction) =>
    !isSteady && (later - earlier) * getDirectionSign(metric, direction) > 0;
  const movement = isSteady ? 'held steady' : `trended ${isMoving('higher') ? 'up' : 'down'}`;
  return joinSentences(
    question.comparative && formatVerdict(question, isMoving(question.comparative)),
    `Your ${METRICS[metric].name} has **${movement}**${isSteady ? '' : `, a change for the ${isMoving('better') ? 'better' : 'worse'}`}.`,
  );
}

function describeEndpoints(
  { question, week, metric }: MetricQuery,
  first: Reading,
  last: Reading,
): string {
  const formatEndpoint = (reading: Reading) =>
    `${formatValue(week, metric, reading.value)} ${formatReadingDays(week, metric, [reading])}`;
  const difference = computeDifference(week, metric, last.value, first.value);
  const ratio = computeRatio(week, metric, last.value, first.value);
  const percent =
    hasCue(question, 'share') && ratio !== undefined
      ? ` (${formatPercent(Math.abs(ratio - 1))})`
      : '';
  const change = `, ${difference > 0 ? 'up' : 'down'} ${formatAmount(week, metric, difference)}${percent}`;
  return `It went from ${formatEndpoint(first)} to ${formatEndpoint(last)}${difference === 0 ? '' : change}.`;
}

/** Compares the two halves of the period, which one unusual day sways less than its endpoints. */
function describeTrend(query: MetricQuery): string[] | undefined {
  const { question, week, metric, period } = query;
  const readings = listReadings(week, metric, period).filter(isComplete);
  const [first] = readings;
  const last = readings.at(-1);
  if (!first || !last) {
    return undefined;
  }
  const halfCount = Math.floor(readings.length / 2);
  const earlier = computeMeanOfReadings(week, metric, readings.slice(0, halfCount));
  const later = computeMeanOfReadings(week, metric, readings.slice(-halfCount));
  if (earlier === undefined || later === undefined) {
    return [
      `I don’t have enough of your ${METRICS[metric].name} for a trend: that takes at least two ${getDayNoun(metric)}s.`,
    ];
  }
  const weeklyChange = isWholeWeek(period) ? describeWeeklyChange(week, metric) : '';
  return [
    joinSentences(
      describeDirection(query, earlier, later),
      halfCount > 1 &&
        `It averaged ${formatValue(week, metric, earlier)} over the first ${halfCount} ${getDayNoun(metric)}s and ${formatValue(week, metric, later)} over the last ${halfCount}.`,
    ),
    joinSentences(
      (halfCount === 1 || !question.isYesNo) && describeEndpoints(query, first, last),
      describeExclusions(week, metric, period),
    ),
    weeklyChange && joinSentences(describePeriod(week, metric, period), weeklyChange),
  ];
}

const writeMetricTrend = createMetricWriter(describeTrend);
const writeTrendHeadlines = createMetricWriter(query => {
  // Only the score's trend is answered with yes or no.
  const isYesNo = query.question.isYesNo && query.metric === 'stress';
  return describeTrend({ ...query, question: { ...query.question, isYesNo } })?.slice(0, 1);
});

export function writeTrend(question: Question, week: Week): Answer {
  return question.metrics.length > 0
    ? writeMetricTrend(question, week)
    : writeTrendHeadlines({ ...question, metrics: ['stress', 'hrvMs', 'sleepMin'] }, week);
}
