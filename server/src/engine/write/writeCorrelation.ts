import type { CoachMetric } from '../../../../contracts/coach';
import {
  computeCorrelation,
  isLagged,
  listReadingPairs,
  MIN_NOTABLE_CORRELATION,
  MIN_PAIR_COUNT,
  type ReadingPair,
} from '../compute/correlation';
import { computeMeanOfReadings } from '../compute/statistics';
import type { Week } from '../compute/week';
import { FACTOR_TIPS } from '../content/factorTips';
import { COMMON_INFLUENCES } from '../content/guidelines';
import { ALL_DAY_METRICS, getDirectionSign, METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { type Period, THIS_WEEK } from '../period';
import { type Answer, capitalizeText, formatTip } from './answer';
import { formatPeriod, getDayNoun } from './formatPeriods';
import { formatAverageSubject, formatCount, formatValue, getSizeAdjective } from './formatValues';
import { selectTip } from './selectTip';
import { describeMissingData } from './sentences';

const SAME_DAY_WORDING = /\bdays (i|when|that|with|where)\b|\bsame day\b|\bon (\w+ ){1,3}days\b/;

/** In a question that names no direction, the earlier kind is taken as the input. */
const KIND_ORDER = ['total', 'level', 'sleep', 'morning'];

/** Exertion can help or hinder the next night, so neither direction of a link is unexpected. */
const EXERTION_METRICS: readonly CoachMetric[] = ['steps', 'activeKcal', 'exerciseMin'];

type MetricPair = [input: CoachMetric, outcome: CoachMetric];

function orderMetrics(question: Question): MetricPair {
  const [first = 'sleepMin', second = 'stress'] = question.metrics;
  const isInOrder =
    hasCue(question, 'influence') ||
    KIND_ORDER.indexOf(METRICS[first].kind) <= KIND_ORDER.indexOf(METRICS[second].kind);
  const isPassive = /ed by\b/.test(question.text);
  return isInOrder && !isPassive ? [first, second] : [second, first];
}

/** "Will coffee hurt my sleep tonight?" is answered from this week. */
function selectPeriod({ periods }: Question): Period {
  return periods.find(({ kind }) => kind !== 'future') ?? THIS_WEEK;
}

/** Returns the sign of the correlation if a better input goes with a better outcome. */
function getExpectedSign([input, outcome]: MetricPair): number {
  return getDirectionSign(input, 'better') * getDirectionSign(outcome, 'better');
}

function describeLink([input, outcome]: MetricPair, correlation: number, when: string): string {
  const names = `your ${METRICS[input].name} and ${METRICS[outcome].name}`;
  if (Math.abs(correlation) < MIN_NOTABLE_CORRELATION) {
    return `I see **no consistent link** between ${names} ${when}: they didn’t move together from one day to the next, even if the averages differ.`;
  }
  const finding = `${getSizeAdjective(input, 1)}er ${METRICS[input].name} went with ${outcome === 'stress' ? 'a ' : ''}${getSizeAdjective(outcome, correlation)}er ${METRICS[outcome].name}`;
  return correlation * getExpectedSign([input, outcome]) < 0 && !EXERTION_METRICS.includes(input)
    ? `**It’s too early to say.** ${capitalizeText(when)}, ${finding}, but that link usually runs the other way.`
    : `**There may be a link.** ${capitalizeText(when)}, ${finding}.`;
}

function describeHalves(
  week: Week,
  [input, outcome]: MetricPair,
  pairs: readonly ReadingPair[],
): string {
  const halfCount = Math.floor(pairs.length / 2);
  const formatMean = (half: readonly ReadingPair[]) => {
    const readings = half.map(pair => pair.outcome);
    return formatValue(week, outcome, computeMeanOfReadings(week, outcome, readings) ?? 0);
  };
  const isNextDay = pairs.some(pair => pair.input.offset !== pair.outcome.offset);
  const days = `${isNextDay ? 'after' : 'for'} the ${formatCount(halfCount, getDayNoun(input))}`;
  return (
    `${formatAverageSubject(outcome)} ${formatMean(pairs.slice(-halfCount))} ${days} with the ${getSizeAdjective(input, 1)}est ${METRICS[input].name}, ` +
    `and ${formatMean(pairs.slice(0, halfCount))} ${days} with the ${getSizeAdjective(input, -1)}est.`
  );
}

/** "Am I calmer on days I meditate?" is about the same day, which the all-day metric covers best. */
function findSameDayOutcome(
  question: Question,
  week: Week,
  [input, outcome]: MetricPair,
): CoachMetric | undefined {
  const asksAboutSameDay = SAME_DAY_WORDING.test(question.text) && !hasCue(question, 'after');
  if (!asksAboutSameDay || !isLagged(input, outcome) || METRICS[outcome].kind !== 'morning') {
    return undefined;
  }
  return [ALL_DAY_METRICS[outcome] ?? outcome, outcome].find(
    candidate =>
      listReadingPairs(week, input, candidate, selectPeriod(question), 0).length >= MIN_PAIR_COUNT,
  );
}

export function writeCorrelation(question: Question, week: Week): Answer {
  const askedMetrics = orderMetrics(question);
  const [input, askedOutcome] = askedMetrics;
  const period = selectPeriod(question);
  if (period.kind === 'previousWeek') {
    return { paragraphs: [describeMissingData(week, input, period)] };
  }
  const when = formatPeriod(week, input, period);
  const sameDayOutcome = findSameDayOutcome(question, week, askedMetrics);
  const outcome = sameDayOutcome ?? askedOutcome;
  const metrics: MetricPair = [input, outcome];
  const defaultPairs = listReadingPairs(week, input, askedOutcome, period);
  const pairs = sameDayOutcome
    ? listReadingPairs(week, input, sameDayOutcome, period, 0)
    : defaultPairs;
  if (pairs.length < MIN_PAIR_COUNT) {
    return {
      paragraphs: [
        `I don’t have enough days with both your ${METRICS[input].name} and ${METRICS[outcome].name} to look for a link ${when}. It takes ${MIN_PAIR_COUNT}, and I have ${pairs.length}.`,
        `In general, your ${METRICS[outcome].name} responds to ${COMMON_INFLUENCES[METRICS[outcome].kind]}.`,
      ],
      tip: selectTip(week, input, THIS_WEEK),
    };
  }
  const correlation = computeCorrelation(pairs);
  const linkTip =
    correlation * getExpectedSign(metrics) >= MIN_NOTABLE_CORRELATION && FACTOR_TIPS[input];
  const hasVariation = pairs[0]?.input.value !== pairs.at(-1)?.input.value;
  return {
    paragraphs: [
      describeLink(metrics, correlation, when),
      hasVariation ? describeHalves(week, metrics, pairs) : '',
      sameDayOutcome && hasVariation && defaultPairs.length >= MIN_PAIR_COUNT
        ? `**The next morning:** ${describeHalves(week, askedMetrics, defaultPairs)}`
        : '',
      `With only ${pairs.length} days, a pattern can be chance, and it can’t prove a cause. Habit effects in Insights looks at up to 90 days.`,
    ],
    tip: linkTip ? formatTip('Try this week', linkTip) : selectTip(week, input, THIS_WEEK),
  };
}
