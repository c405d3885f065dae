import { greatest, sum } from 'd3-array';

import type { CoachMetric } from '../../../../contracts/coach';
import { formatDuration } from '../../../../src/domain/format/formatNumber';
import { listReadingPairs } from '../compute/correlation';
import { computeAverage } from '../compute/statistics';
import { resolveThreshold } from '../compute/thresholds';
import { isComplete, listOffsets, listReadings, type Week } from '../compute/week';
import { RECOMMENDED_SLEEP_MIN } from '../content/guidelines';
import { getDirectionSign, METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { createDay, isSingleDay, type Period, THIS_WEEK, TODAY } from '../period';
import type { Direction } from '../vocabulary/cues';
import { type Answer, capitalizeText, formatBullets, joinSentences } from './answer';
import { formatPeriod } from './formatPeriods';
import { formatCount, formatPercent, formatValue } from './formatValues';
import { selectTip } from './selectTip';
import { describeExclusions, describeMissingData, describePeriod } from './sentences';

const STAGES: readonly CoachMetric[] = ['coreMin', 'deepMin', 'remMin'];

/** Uses only the nights that have both metrics. */
function describeShare(
  week: Week,
  part: CoachMetric,
  whole: CoachMetric,
  period: Period,
  isListItem = false,
): string {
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
  const amount = formatValue(week, part, partMin / pairs.length);
  const share = formatPercent(partMin / wholeMin);
  if (isListItem) {
    return `${capitalizeText(METRICS[part].name)}: **${amount}** (${share})`;
  }
  return `Your ${METRICS[part].name} ${isSingleDay(period) ? 'was' : 'averaged'} ${amount} ${formatPeriod(week, part, period)}, **${share}** of your ${METRICS[whole].name}.`;
}

/** Answers "Which night had the highest share of deep sleep?" */
function describeExtremeShare(
  week: Week,
  part: CoachMetric,
  whole: CoachMetric,
  direction: Direction,
): string {
  const sign = getDirectionSign(part, direction);
  const night = greatest(
    listReadingPairs(week, part, whole),
    ({ input, outcome }) => (sign * input.value) / outcome.value,
  );
  return night
    ? `${describeShare(week, part, whole, createDay(night.input.offset))} That is the week’s ${sign > 0 ? 'highest' : 'lowest'} share.`
    : describeShare(week, part, whole, THIS_WEEK);
}

/** Returns each part that the question names, with the whole that it is a share of. */
function listAskedShares({ metrics, text }: Question): [part: CoachMetric, whole: CoachMetric][] {
  if (metrics.includes('awakeMin')) {
    return [['awakeMin', 'inBedMin']];
  }
  return metrics.includes('inBedMin') || text.includes('efficien')
    ? [['sleepMin', 'inBedMin']]
    : metrics.filter(metric => STAGES.includes(metric)).map(stage => [stage, 'sleepMin']);
}

export function writeSleepStages(question: Question, week: Week): Answer {
  const [period = hasCue(question, 'average', 'habitual') ? THIS_WEEK : TODAY, ...otherPeriods] =
    question.periods;
  const [direction] = question.superlatives;
  const shares = listAskedShares(question);
  const tip = selectTip(week, shares[0]?.[0] ?? 'sleepMin', period);
  if (shares.length > 0) {
    const paragraphs = shares.flatMap(([part, whole]) =>
      direction
        ? describeExtremeShare(week, part, whole, direction)
        : [period, ...otherPeriods].map(askedPeriod =>
            describeShare(week, part, whole, askedPeriod),
          ),
    );
    return { paragraphs, tip };
  }
  const awakeMin = computeAverage(week, 'awakeMin', period);
  return {
    paragraphs: [
      describePeriod(week, 'sleepMin', period) ?? '',
      formatBullets([
        ...STAGES.map(stage => describeShare(week, stage, 'sleepMin', period, true)),
        ...(awakeMin === undefined
          ? []
          : [`Awake: **${formatValue(week, 'awakeMin', awakeMin)}**`]),
      ]),
    ],
    tip,
  };
}

/** Measures against the question's own nightly need, if it states one. */
export function writeSleepDebt({ threshold, periods }: Question, week: Week): Answer {
  const period = periods.find(({ offsets }) => offsets.length !== 1) ?? THIS_WEEK;
  const nights = listReadings(week, 'sleepMin', period).filter(isComplete);
  if (nights.length === 0) {
    return { paragraphs: [describeMissingData(week, 'sleepMin', period)] };
  }
  const targetMin =
    (threshold && resolveThreshold(week, 'sleepMin', threshold)?.limit) ?? RECOMMENDED_SLEEP_MIN;
  const shortNights = nights.filter(night => night.value < targetMin);
  const shortfallMin = sum(shortNights, night => targetMin - night.value);
  const netShortfallMin = sum(nights, night => targetMin - night.value);
  const target = formatDuration(targetMin);
  const when = formatPeriod(week, 'sleepMin', period);
  return {
    paragraphs: [
      shortNights.length === 0
        ? `You have **no sleep debt** ${when}: every complete night reached ${target}.`
        : joinSentences(
            `You fell short of ${target} on ${formatCount(shortNights.length, 'night')} ${when}, by **${formatDuration(shortfallMin)}** in all.`,
            netShortfallMin <= 0 && 'Your longer nights made up for it.',
            netShortfallMin > 0 &&
              netShortfallMin < shortfallMin &&
              `Counting your longer nights, you’re ${formatDuration(netShortfallMin)} behind.`,
          ),
      joinSentences(
        describePeriod(week, 'sleepMin', period),
        describeExclusions(week, 'sleepMin', period),
      ),
    ],
    tip: selectTip(week, 'sleepMin', period),
  };
}
