import type { CoachMetric } from '../../../../contracts/coach';
import { formatDuration } from '../../../../src/domain/format/formatNumber';
import { getGrade } from '../../../../src/domain/stress/grade';
import type { Reference } from '../compute/factors';
import { computeDifference } from '../compute/statistics';
import { findUnitFactor } from '../compute/thresholds';
import { getDisplayValue, type Reading, type Week } from '../compute/week';
import { METRICS } from '../metrics';
import type { Unit } from '../parse/extractThreshold';

// The app's formatNumber follows the host's locale, which on a server is not the reader's.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

const STATUS_SUFFIXES = {
  complete: '',
  unfinishedDay: ' so far',
  partialNight: ', a partial night',
};

export function formatCount(count: number, noun: string): string {
  return `${NUMBER_FORMAT.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(100 * fraction)}%`;
}

/** "**2.6 times** as much" or "**62%** as much" */
export function formatRatio(ratio: number): string {
  return `**${ratio < 1 ? formatPercent(ratio) : `${NUMBER_FORMAT.format(ratio)} times`}** as much`;
}

/** Formats the size of a displayed amount or difference, always with a unit: "18 points". */
export function formatAmount(week: Week, metric: CoachMetric, displayAmount: number): string {
  const { unit } = METRICS[metric];
  const size = Math.abs(displayAmount);
  switch (unit) {
    case 'duration':
      return formatDuration(size);
    case 'points':
      return formatCount(size, 'point');
    case 'steps':
      return formatCount(size, 'step');
    case 'ml':
      return `${NUMBER_FORMAT.format(size)} ${week.units ?? unit}`;
    default:
      return `${NUMBER_FORMAT.format(size)} ${unit}`;
  }
}

/** Formats `value` as the app's screens do: "38", "8,653", "56 ms", "7 h 32 min". */
export function formatValue(week: Week, metric: CoachMetric, value: number): string {
  const { unit } = METRICS[metric];
  const displayValue = getDisplayValue(week, metric, value);
  return unit === 'points' || unit === 'steps'
    ? NUMBER_FORMAT.format(displayValue)
    : formatAmount(week, metric, displayValue);
}

/** Formats the number that answers the question. A morning score gets its grade. */
export function formatKeyValue(week: Week, metric: CoachMetric, value: number): string {
  const grade = metric === 'stress' ? ` (${getGrade(value)})` : '';
  return `**${formatValue(week, metric, value)}**${grade}`;
}

export function formatReading(week: Week, metric: CoachMetric, { value, status }: Reading): string {
  return formatValue(week, metric, value) + STATUS_SUFFIXES[status];
}

/** "Your sleep averaged", or "Your average stress was" */
export function formatAverageSubject(metric: CoachMetric): string {
  return `Your ${METRICS[metric].name} ${metric === 'averageStress' ? 'was' : 'averaged'}`;
}

/** Returns the stem of "higher" and "highest", or of their counterparts for a time. */
export function getSizeAdjective(metric: CoachMetric, sign: number): string {
  const isTime = ['duration', 'min', 'h'].includes(METRICS[metric].unit);
  if (sign > 0) {
    return isTime ? 'long' : 'high';
  }
  return isTime ? 'short' : 'low';
}

/** "18 points above", "5 ms below" or "level with" */
export function formatGap(
  week: Week,
  metric: CoachMetric,
  value: number,
  reference: number,
): string {
  const difference = computeDifference(week, metric, value, reference);
  const side = difference > 0 ? 'above' : 'below';
  return difference === 0 ? 'level with' : `${formatAmount(week, metric, difference)} ${side}`;
}

/** "18 points above your week’s average of 43" */
export function formatAgainstReference(
  week: Week,
  metric: CoachMetric,
  value: number,
  reference: Reference,
): string {
  const name = reference.kind === 'baseline' ? 'usual' : 'week’s average of';
  return `${formatGap(week, metric, value, reference.value)} your ${name} ${formatValue(week, metric, reference.value)}`;
}

/** Restates `value` in a unit that the question asks for and the app does not show. */
export function describeInUnit(
  metric: CoachMetric,
  value: number | undefined,
  unit: Unit | undefined,
): string {
  const factor = unit && findUnitFactor(metric, unit);
  const isShown = METRICS[metric].unit === 'duration' ? unit === 'hours' : factor === 1;
  if (!unit || !factor || value === undefined || isShown) {
    return '';
  }
  const serving = ['glasses', 'cups', 'coffees'].includes(unit)
    ? ` of ${factor} ${METRICS[metric].unit}`
    : '';
  return `In ${unit}${serving}, that’s **${NUMBER_FORMAT.format(value / factor)}**.`;
}
