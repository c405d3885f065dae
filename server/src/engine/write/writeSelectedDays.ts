import type { CoachMetric } from '../../../../contracts/coach';
import { rankReadings } from '../compute/statistics';
import { partitionReadings, resolveThreshold } from '../compute/thresholds';
import { listReadings, type Reading, type Week } from '../compute/week';
import { getDirectionSign, isOvernight, METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { type Period, THIS_WEEK } from '../period';
import { type Answer, joinSentences } from './answer';
import { formatReadingDays } from './formatPeriods';
import { formatReading, getSizeAdjective } from './formatValues';
import { selectTip } from './selectTip';
import { describeExclusions, describeMissingData, describePeriod } from './sentences';
import { OUT_OF_RANGE_REPLY } from './writeConversation';
import { formatCondition } from './writeCounts';

const SELECTOR_FIRST = /^(on|after|when i|when my|if|the (day|night|morning))\b/;

interface Selection {
  readings: Reading[];
  /** Completes "Your sleep was …". */
  description: string;
}

function selectReadings(
  question: Question,
  week: Week,
  metric: CoachMetric,
  period: Period,
): Selection | undefined {
  if (question.threshold) {
    const condition = resolveThreshold(week, metric, question.threshold);
    return (
      condition && {
        readings: partitionReadings(week, metric, listReadings(week, metric, period), condition)
          .matching,
        description: formatCondition(week, metric, condition),
      }
    );
  }
  const sign = getDirectionSign(metric, question.superlatives.at(-1) ?? 'higher');
  return {
    readings: rankReadings(week, metric, period, sign)[0] ?? [],
    description: `${getSizeAdjective(metric, sign)}est`,
  };
}

/** A night and the day after it share a date, so "after" and "before" do not always move it. */
function getOffsetShift(question: Question, selector: CoachMetric, target: CoachMetric): number {
  if (hasCue(question, 'after')) {
    return METRICS[selector].kind === 'sleep' ? 0 : -1;
  }
  return hasCue(question, 'before') && !isOvernight(target) ? 1 : 0;
}

/** Answers "What was my HRV on the day I slept least?" */
export function writeSelectedDays(question: Question, week: Week): Answer {
  const [target = 'stress', selector = 'stress'] = SELECTOR_FIRST.test(question.text)
    ? question.metrics.toReversed()
    : question.metrics;
  const [period = THIS_WEEK] = question.periods;
  const { name } = METRICS[selector];
  const selection = selectReadings(question, week, selector, period);
  if (listReadings(week, selector, period).length === 0) {
    return { paragraphs: [describeMissingData(week, selector, period)] };
  }
  if (!selection) {
    return {
      paragraphs: ['I can’t tell which days you mean. Try asking about one thing at a time.'],
    };
  }
  const { readings, description } = selection;
  if (!readings[0]) {
    return { paragraphs: [`I don’t have a day on which your ${name} was ${description}.`] };
  }
  const shift = getOffsetShift(question, selector, target);
  const offsets = readings
    .map(reading => reading.offset + shift)
    .filter(offset => THIS_WEEK.offsets.includes(offset));
  const days: Period = { kind: 'days', offsets };
  const value = readings.length === 1 ? ` (${formatReading(week, selector, readings[0])})` : '';
  const evidence = `Your ${name} was ${description} ${formatReadingDays(week, selector, readings)}${value}.`;
  if (offsets.length === 0) {
    return { paragraphs: [OUT_OF_RANGE_REPLY, evidence] };
  }
  return {
    paragraphs: [
      describePeriod(week, target, days) ?? describeMissingData(week, target, days),
      joinSentences(evidence, offsets.length > 1 && describeExclusions(week, target, days)),
    ],
    tip: selectTip(week, target, days),
  };
}
