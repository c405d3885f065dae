import { sum } from 'd3-array';

import type { CoachMetric } from '../../../../contracts/coach';
import { formatDuration } from '../../../../src/domain/format/formatNumber';
import { listReadingPairs } from '../compute/correlation';
import { isComplete, listOffsets, listReadings, type Week } from '../compute/week';
import { RECOMMENDED_SLEEP_MIN } from '../content/guidelines';
import { METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, type Period, THIS_WEEK, TODAY } from '../period';
import { type Answer, joinSentences } from './answer';
import { formatPeriod } from './formatPeriods';
import { formatCount, formatValue } from './formatValues';
import { selectTip } from './selectTip';
import { describeExclusions, describeMissingData, describePeriod } from './sentences';

const STAGES: readonly CoachMetric[] = ['coreMin', 'deepMin', 'remMin'];

/** Uses only the nights that have both metrics. */
function describeShare(week: Week, part: CoachMetric, whole: CoachMetric, period: Period): string {
  const offsets = listOffsets(part, period);
  const pairs = listReadingPairs(week, part, whole).filter(pair =>
    offsets.includes(pair.input.offset),
  );
  const partMin = sum(pairs, pair => pair.input.value);
  const wholeMin = sum(pairs, pair => pair.outcome.value);
  if (wholeMin < 1) {
    return describeMissingData(
      week,
      listReadings(week, part, period).some(isComplete) ? whole : part,
      period,
    );
  }
  const amount = `${isSingleDay(period) ? 'was' : 'averaged'} ${formatValue(week, part, partMin / pairs.length)}`;
  return `Your ${METRICS[part].name} ${amount} ${formatPeriod(week, part, period)}, **${Math.round((100 * partMin) / wholeMin)}%** of your ${METRICS[whole].name}.`;
}

export function writeSleepStages(question: Question, week: Week): Answer {
  const [period = hasCue(question, 'average', 'habitual') ? THIS_WEEK : TODAY] = question.periods;
  const askedStages = question.metrics.filter(metric => STAGES.includes(metric));
  const tip = selectTip(week, askedStages[0] ?? 'sleepMin', period);
  if (question.metrics.includes('awakeMin')) {
    return { paragraphs: [describeShare(week, 'awakeMin', 'inBedMin', period)], tip };
  }
  if (question.metrics.includes('inBedMin') || question.text.includes('efficien')) {
    return { paragraphs: [describeShare(week, 'sleepMin', 'inBedMin', period)], tip };
  }
  const stages = askedStages.length > 0 ? askedStages : STAGES;
  return {
    paragraphs: [
      ...stages.map(stage => describeShare(week, stage, 'sleepMin', period)),
      describePeriod(week, 'sleepMin', period) ?? '',
    ],
    tip,
  };
}

export function writeSleepDebt(_: Question, week: Week): Answer {
  const nights = listReadings(week, 'sleepMin').filter(isComplete);
  if (nights.length === 0) {
    return { paragraphs: [describeMissingData(week, 'sleepMin', THIS_WEEK)] };
  }
  const shortNights = nights.filter(night => night.value < RECOMMENDED_SLEEP_MIN);
  const shortfallMin = sum(shortNights, night => RECOMMENDED_SLEEP_MIN - night.value);
  const recommended = formatDuration(RECOMMENDED_SLEEP_MIN);
  return {
    paragraphs: [
      shortNights.length === 0
        ? `You have **no sleep debt** this week: every complete night reached ${recommended}.`
        : `You fell short of ${recommended} on ${formatCount(shortNights.length, 'night')} this week, by **${formatDuration(shortfallMin)}** in all.`,
      joinSentences(
        describePeriod(week, 'sleepMin', THIS_WEEK),
        describeExclusions(week, 'sleepMin', THIS_WEEK),
      ),
    ],
    tip: selectTip(week, 'sleepMin', THIS_WEEK),
  };
}
