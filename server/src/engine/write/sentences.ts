import { extent, max } from 'd3-array';

import type { CoachMetric } from '../../../../contracts/coach';
import { findReference } from '../compute/factors';
import { computeAverage } from '../compute/statistics';
import {
  isComplete,
  isUnfinishedPartOfWeek,
  listOffsets,
  listReadings,
  type Reading,
  type Week,
} from '../compute/week';
import { METRICS } from '../metrics';
import { createDay, excludeDays, isSingleDay, type Period, PREVIOUS_WEEK, TODAY } from '../period';
import { capitalizeText, formatBullets, joinSentences } from './answer';
import {
  formatDays,
  formatPeriod,
  formatReadingDays,
  getDayName,
  getDayNoun,
} from './formatPeriods';
import {
  formatAgainstReference,
  formatAverageSubject,
  formatGap,
  formatKeyValue,
  formatReading,
  formatValue,
} from './formatValues';

const WATCH_HINT = 'It’s recorded when you wear your watch to bed.';
const SLEEP_STAGE_HINT = 'Sleep stages need your watch on overnight, with sleep tracking on.';
const LOGGING_HINT = 'You can log it with one tap on the Dashboard.';

const MISSING_DATA_HINTS: Partial<Record<CoachMetric, string>> = {
  stress: 'Each day’s score appears from 5 AM, once your watch has an HRV reading.',
  hrvMs: WATCH_HINT,
  sleepMin: WATCH_HINT,
  deepMin: SLEEP_STAGE_HINT,
  remMin: SLEEP_STAGE_HINT,
  coreMin: SLEEP_STAGE_HINT,
  steps: 'Steps are counted while you carry your phone or wear your watch.',
  waterMl: LOGGING_HINT,
  caffeineMg: LOGGING_HINT,
};

/** "Your morning HRV was **47 ms** on Monday, 6 ms below your week’s average of 53 ms." */
export function describeReading(
  week: Week,
  metric: CoachMetric,
  reading: Reading,
  period = createDay(reading.offset),
): string {
  const { name, kind } = METRICS[metric];
  const value = formatKeyValue(week, metric, reading.value);
  const when = formatPeriod(week, metric, period);
  const reference = findReference(week, metric, reading.offset);
  if (reading.status === 'unfinishedDay') {
    return joinSentences(
      `Your ${name} is ${value} so far today.`,
      reference &&
        `Your full days this week averaged ${formatValue(week, metric, reference.value)}.`,
    );
  }
  if (reading.status === 'partialNight') {
    return `Your recorded ${name} was ${value} ${when}, but that is a partial night: it covers under half of your time in bed.`;
  }
  const verb = reading.offset === 0 && kind !== 'sleep' ? 'is' : 'was';
  const subject = metric === 'sleepMin' ? 'You slept' : `Your ${name} ${verb}`;
  const comparison = reference
    ? `, ${formatAgainstReference(week, metric, reading.value, reference)}`
    : '';
  return `${subject} ${value} ${when}${comparison}.`;
}

/** Says which days of `period` have no value, and why each of `excludedReadings` was left out. */
export function describeExclusions(
  week: Week,
  metric: CoachMetric,
  period: Period,
  excludedReadings = listReadings(week, metric, period).filter(reading => !isComplete(reading)),
): string {
  const recordedOffsets = listReadings(week, metric, period).map(reading => reading.offset);
  const oldestOffset = max(week.dayByOffset.keys()) ?? 0;
  const missingOffsets = listOffsets(metric, period).filter(
    offset => offset <= oldestOffset && !recordedOffsets.includes(offset),
  );
  const partialNights = excludedReadings.filter(reading => reading.status === 'partialNight');
  return joinSentences(
    missingOffsets.length > 0 &&
      `Nothing was recorded ${formatDays(week, metric, missingOffsets)}.`,
    partialNights.length > 0 &&
      `I left out the partial recording ${formatReadingDays(week, metric, partialNights)}.`,
    excludedReadings.length > partialNights.length && 'Today isn’t over, so I left it out.',
  );
}

/** "Your sleep averaged **7 h 9 min** a night this week." */
function describeAverage(week: Week, metric: CoachMetric, period: Period): string | undefined {
  const { kind, unit } = METRICS[metric];
  const average = computeAverage(week, metric, period);
  const rate =
    (kind === 'sleep' || kind === 'total') && unit !== 'points' ? ` a ${getDayNoun(metric)}` : '';
  // An average that omits today is not one "over the last 3 days", so it names the days it covers.
  const averagedPeriod = isUnfinishedPartOfWeek(week, metric, period)
    ? excludeDays(period, TODAY)
    : period;
  const when =
    period.kind === 'previousWeek'
      ? 'last week (7 to 13 days ago)'
      : formatPeriod(week, metric, averagedPeriod);
  return average === undefined
    ? undefined
    : `${formatAverageSubject(metric)} ${formatKeyValue(week, metric, average)}${rate} ${when}.`;
}

/** States a single day's value or a longer period's average. Returns undefined without data. */
export function describePeriod(
  week: Week,
  metric: CoachMetric,
  period: Period,
): string | undefined {
  const [reading] = listReadings(week, metric, period);
  return isSingleDay(period)
    ? reading && describeReading(week, metric, reading, period)
    : describeAverage(week, metric, period);
}

export function describeMissingData(week: Week, metric: CoachMetric, period: Period): string {
  const { name } = METRICS[metric];
  const when = formatPeriod(week, metric, period).replace(/^(on |over )?(?!from )/, 'for ');
  if (listReadings(week, metric, period).length > 0) {
    return `I don’t have a complete ${getDayNoun(metric)} of your ${name} ${when}. ${describeExclusions(week, metric, period)}`;
  }
  if (period.kind === 'previousWeek') {
    return computeAverage(week, metric, period) === undefined
      ? `I don’t have your ${name} for last week, the one before your last 7 days.`
      : `I don’t have your ${name} day by day for last week, only its average. Say “this week” for the last 7 days.`;
  }
  const timeInBed = metric === 'sleepMin' && describePeriod(week, 'inBedMin', period);
  if (timeInBed) {
    return `I don’t have your time asleep ${when}, only your time in bed. ${timeInBed}`;
  }
  const isToday = isSingleDay(period) && listOffsets(metric, period)[0] === 0;
  const latest = isToday && listReadings(week, metric).findLast(isComplete);
  if (!latest) {
    return joinSentences(`I don’t have your ${name} ${when}.`, MISSING_DATA_HINTS[metric]);
  }
  return joinSentences(
    `I don’t have your ${name} ${when}${METRICS[metric].kind === 'sleep' ? '' : ' yet'}.`,
    `${capitalizeText(getDayName(week, metric, latest.offset))}’s was ${formatKeyValue(week, metric, latest.value)}.`,
    MISSING_DATA_HINTS[metric],
  );
}

/** States today's score or, as the Dashboard does before 05:00, the latest one. Empty without any. */
export function describeCurrentScore(week: Week): string {
  return listReadings(week, 'stress').length === 0
    ? ''
    : (describePeriod(week, 'stress', TODAY) ?? describeMissingData(week, 'stress', TODAY));
}

export function describeSpread(week: Week, metric: CoachMetric, period: Period): string {
  const readings = listReadings(week, metric, period).filter(isComplete);
  const [lowest = 0, highest = 0] = extent(readings, reading => reading.value);
  return lowest === highest
    ? ''
    : `It ranged from ${formatValue(week, metric, lowest)} to ${formatValue(week, metric, highest)}.`;
}

/** Compares this week's average with the previous week's, if the summary has both. */
export function describeWeeklyChange(week: Week, metric: CoachMetric): string {
  const average = computeAverage(week, metric);
  const previous = computeAverage(week, metric, PREVIOUS_WEEK);
  return average === undefined || previous === undefined
    ? ''
    : `That is ${formatGap(week, metric, average, previous)} the week before (${formatValue(week, metric, previous)}).`;
}

export function formatReadingList(
  week: Week,
  metric: CoachMetric,
  readings: readonly Reading[],
): string {
  return formatBullets(
    readings.map(
      reading =>
        `${capitalizeText(getDayName(week, metric, reading.offset))}: ${formatReading(week, metric, reading)}`,
    ),
  );
}

/** "from 39 ms on Sunday to 56 ms today" */
export function formatEndpoints(
  week: Week,
  metric: CoachMetric,
  first: Reading,
  last: Reading,
): string {
  const formatEndpoint = (reading: Reading) =>
    `${formatValue(week, metric, reading.value)} ${formatReadingDays(week, metric, [reading])}`;
  return `from ${formatEndpoint(first)} to ${formatEndpoint(last)}`;
}
