import {
  findRecentRun,
  getChangeSign,
  MIN_DECISIVE_CHANGE_COUNT,
  type RecentRun,
} from '../compute/recentRun';
import { computeDifference, computeMeanOfReadings, computeRatio } from '../compute/statistics';
import { isComplete, listReadings, type Reading, type Week } from '../compute/week';
import { getDirectionSign, METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isWholeWeek } from '../period';
import type { Direction } from '../vocabulary/cues';
import { type Answer, formatVerdict, joinSentences } from './answer';
import { createMetricWriter, type MetricQuery } from './createMetricWriter';
import { getDayNoun } from './formatPeriods';
import { formatAmount, formatPercent, formatValue } from './formatValues';
import {
  describeExclusions,
  describePeriod,
  describeWeeklyChange,
  formatEndpoints,
} from './sentences';

function describeDirection(
  { question, metric }: MetricQuery,
  sign: number,
  halvesSign: number,
  run: RecentRun | undefined,
): string {
  const subject = `Your ${METRICS[metric].name} has`;
  const isMoving = (direction: Direction) => sign === getDirectionSign(metric, direction);
  const verdict = question.comparative && formatVerdict(question, isMoving(question.comparative));
  if (sign === 0) {
    return joinSentences(verdict, `${subject} **held steady**${run ? ' overall' : ''}.`);
  }
  const movement = `${subject} **trended ${sign > 0 ? 'up' : 'down'}**`;
  const judgement = `a change for the ${isMoving('better') ? 'better' : 'worse'}`;
  if (halvesSign === -sign) {
    return joinSentences(
      verdict,
      `${movement} lately, ${judgement}, though it is ${sign > 0 ? 'down' : 'up'} overall.`,
    );
  }
  return run?.sign === -sign
    ? joinSentences(
        verdict === 'Yes.' ? 'Yes, but not lately.' : verdict,
        `${movement} overall, but that has reversed.`,
      )
    : joinSentences(verdict, `${movement}, ${judgement}.`);
}

function describeRun(
  { week, metric }: MetricQuery,
  { first, last, changeCount, sign }: RecentRun,
): string {
  return `It has ${sign > 0 ? 'risen' : 'fallen'} ${changeCount} times in a row, ${formatEndpoints(week, metric, first, last)}.`;
}

function describeEndpoints(
  { question, week, metric }: MetricQuery,
  first: Reading,
  last: Reading,
): string {
  const difference = computeDifference(week, metric, last.value, first.value);
  const ratio = computeRatio(week, metric, last.value, first.value);
  const percent =
    hasCue(question, 'share') && ratio !== undefined
      ? ` (${formatPercent(Math.abs(ratio - 1))})`
      : '';
  const change = `, ${difference > 0 ? 'up' : 'down'} ${formatAmount(week, metric, difference)}${percent}`;
  return `It went ${formatEndpoints(week, metric, first, last)}${difference === 0 ? '' : change}.`;
}

/** The direction is that of a long recent run, or else of the means of the period's two halves. */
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
  const run = findRecentRun(readings);
  const halvesSign = getChangeSign(earlier, later);
  const sign = run && run.changeCount >= MIN_DECISIVE_CHANGE_COUNT ? run.sign : halvesSign;
  const halves =
    halfCount > 1 &&
    `${sign === halvesSign ? 'It' : 'Across the whole period, it'} averaged ${formatValue(week, metric, earlier)} over the first ${halfCount} ${getDayNoun(metric)}s and ${formatValue(week, metric, later)} over the last ${halfCount}.`;
  const weeklyChange = isWholeWeek(period) ? describeWeeklyChange(week, metric) : '';
  return [
    joinSentences(
      describeDirection(query, sign, halvesSign, run),
      run && halfCount > 1 && describeRun(query, run),
      halves,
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
