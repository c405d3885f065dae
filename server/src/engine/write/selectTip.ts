import type { CoachMetric } from '../../../../contracts/coach';
import { findReference } from '../compute/factors';
import { computeAverage } from '../compute/statistics';
import type { Week } from '../compute/week';
import { ADVICE_BY_METRIC } from '../content/advice';
import { GUIDELINES } from '../content/guidelines';
import { getDirectionSign, METRICS } from '../metrics';
import { type Period, THIS_WEEK } from '../period';
import { formatTip } from './answer';

/** A morning value must be worse than the user's usual by this fraction to call for a tip. */
const MIN_SHORTFALL_FRACTION = 0.05;

export function missesGuideline(week: Week, metric: CoachMetric, period: Period): boolean {
  const { min = 0, max = Infinity } = GUIDELINES[metric];
  const value = computeAverage(week, metric, period);
  return (
    value !== undefined &&
    (METRICS[metric].better === 'higher' ? Math.round(value) < min : Math.round(value) > max)
  );
}

/** Returns a tip on `metric`, or undefined if `period` shows nothing to improve. */
export function selectTip(week: Week, metric: CoachMetric, period: Period): string | undefined {
  const value = computeAverage(week, metric, period);
  if (value === undefined || period.kind !== 'days') {
    return undefined;
  }
  const { kind } = METRICS[metric];
  const usual = findReference(week, metric, 0)?.value ?? value;
  const isWorseThanUsual =
    kind === 'morning' &&
    (value - usual) * getDirectionSign(metric, 'worse') > MIN_SHORTFALL_FRACTION * usual;
  // One quiet day in an active week needs no advice.
  const isOffTarget =
    missesGuideline(week, metric, period) &&
    (kind !== 'total' || missesGuideline(week, metric, THIS_WEEK));
  const { heading, tips } = ADVICE_BY_METRIC[metric];
  // The server keeps no history, so the value's parity varies the tip between questions.
  return isWorseThanUsual || isOffTarget
    ? formatTip(heading, Math.round(value) % 2 === 0 ? tips[0] : tips[1])
    : undefined;
}
