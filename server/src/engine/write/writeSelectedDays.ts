import type { CoachMetric } from '../../../../contracts/coach';
import { computeAverage, rankReadings } from '../compute/statistics';
import { listReadings, type Reading, type Week } from '../compute/week';
import { getDirectionSign, isOvernight, METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, type Period, THIS_WEEK } from '../period';
import { type Answer, capitalizeText, joinSentences } from './answer';
import type { MetricQuery } from './createMetricWriter';
import { filterDays, type FilteredDays } from './filterDays';
import { formatReadingDays } from './formatPeriods';
import { formatKeyValue, formatReading, getSizeAdjective } from './formatValues';
import {
  describeExclusions,
  describeMissingData,
  describePeriod,
  formatReadingList,
} from './sentences';
import { OUT_OF_RANGE_REPLY, UNKNOWN_PERIOD_REPLY } from './writeConversation';
import { describeExtreme } from './writeRankings';
import { describeTotal } from './writeValues';

function selectDays(query: MetricQuery): FilteredDays | undefined {
  const { question, week, metric, period } = query;
  const direction = question.superlatives.at(-1);
  if (question.threshold || !direction || (metric === 'stress' && question.grades.length > 0)) {
    return filterDays(query);
  }
  const sign = getDirectionSign(metric, direction);
  const ranks = rankReadings(week, metric, period, sign);
  const matching = question.rankCount
    ? ranks.flat().slice(0, question.rankCount)
    : (ranks[question.rankIndex] ?? []);
  return {
    matching: matching.toSorted((first, second) => second.offset - first.offset),
    failing: [],
    undecided: [],
    statement: `your ${METRICS[metric].name} was ${getSizeAdjective(metric, sign)}est`,
  };
}

/** A night and the day after it share a date, so "after" and "before" do not always move it. */
function getOffsetShift(question: Question, selector: CoachMetric, target: CoachMetric): number {
  if (hasCue(question, 'after')) {
    return METRICS[selector].kind === 'sleep' ? 0 : -1;
  }
  // The night that follows a daytime total is recorded on the next date.
  if (question.text.includes('that night') && !isOvernight(selector) && isOvernight(target)) {
    return -1;
  }
  return hasCue(question, 'before') && !isOvernight(target) ? 1 : 0;
}

function describeTarget(query: MetricQuery): string | undefined {
  const { question, week, metric, period } = query;
  const [direction] = question.superlatives;
  // With a threshold to select the days, the superlative applies to the target.
  if (direction && question.threshold && !isSingleDay(period)) {
    return (
      describeExtreme({ ...query, period: { ...period, label: 'on those days' } }, direction) ||
      undefined
    );
  }
  return hasCue(question, 'total')
    ? describeTotal(query)?.[0]
    : describePeriod(week, metric, period);
}

function describeSelectedDays(question: Question, week: Week): Answer {
  const { selector = 'stress' } = question;
  const target = question.metrics.find(metric => metric !== selector) ?? selector;
  const [period = THIS_WEEK] = question.periods.filter(({ isReference }) => !isReference);
  const selection = selectDays({ question, week, metric: selector, period });
  if (listReadings(week, selector, period).length === 0) {
    return { paragraphs: [describeMissingData(week, selector, period)] };
  }
  if (!selection) {
    return { paragraphs: [UNKNOWN_PERIOD_REPLY] };
  }
  const { matching, failing, statement } = selection;
  if (!matching[0]) {
    return { paragraphs: [`I don’t have a day on which ${statement}.`] };
  }
  const shift = getOffsetShift(question, selector, target);
  const createTargetPeriod = (readings: readonly Reading[]): Period => ({
    kind: 'days',
    offsets: readings
      .map(reading => reading.offset + shift)
      .filter(offset => THIS_WEEK.offsets.includes(offset)),
  });
  const days = createTargetPeriod(matching);
  const value = matching.length === 1 ? ` (${formatReading(week, selector, matching[0])})` : '';
  const evidence = `${capitalizeText(statement)} ${formatReadingDays(week, selector, matching)}${value}.`;
  if (days.offsets.length === 0) {
    return { paragraphs: [OUT_OF_RANGE_REPLY, evidence] };
  }
  const headline = describeTarget({ question, week, metric: target, period: days });
  const otherAverage = computeAverage(week, target, createTargetPeriod(failing));
  // "That night" refers to the day that the previous answer named.
  const isAlreadyNamed = hasCue(question, 'sameDay') && !question.text.includes('same');
  const hasSeveralDays = days.offsets.length > 1;
  return {
    paragraphs: [
      joinSentences(
        headline ?? describeMissingData(week, target, days),
        otherAverage !== undefined &&
          `On the other days it averaged ${formatKeyValue(week, target, otherAverage)}.`,
      ),
      hasSeveralDays ? formatReadingList(week, target, listReadings(week, target, days)) : '',
      joinSentences(
        !isAlreadyNamed && evidence,
        hasSeveralDays && describeExclusions(week, target, days),
      ),
    ],
  };
}

/** Answers "What was my HRV on the day I slept least?" and "… on my best and worst nights?" */
export function writeSelectedDays(question: Question, week: Week): Answer {
  const { superlatives } = question;
  const questions =
    superlatives.length > 1
      ? superlatives.map(direction => ({ ...question, superlatives: [direction] }))
      : [question];
  return { paragraphs: questions.flatMap(part => describeSelectedDays(part, week).paragraphs) };
}
