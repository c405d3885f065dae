import type { CoachMetric } from '../../../../contracts/coach';
import { type Factor, findReference } from '../compute/factors';
import { isStrained } from '../compute/readiness';
import { computeAverage } from '../compute/statistics';
import { listOffsets, type Week } from '../compute/week';
import { ADVICE_BY_METRIC } from '../content/advice';
import { FACTOR_TIPS } from '../content/factorTips';
import { GUIDELINES } from '../content/guidelines';
import { getDirectionSign, METRICS } from '../metrics';
import { isSingleDay, type Period, THIS_WEEK } from '../period';
import { formatTip } from './answer';

/** HRV or resting heart rate must be worse than the user's usual by this fraction to call for a tip. */
const MIN_SHORTFALL_FRACTION = 0.05;
const MAX_FACTOR_TIP_COUNT = 2;

export function missesGuideline(week: Week, metric: CoachMetric, period: Period): boolean {
  const { min = 0, max = Infinity } = GUIDELINES[metric];
  const value = computeAverage(week, metric, period);
  return (
    value !== undefined &&
    (METRICS[metric].better === 'higher' ? Math.round(value) < min : Math.round(value) > max)
  );
}

/** Returns a tip on `metric`, or undefined if `period` ended before today or shows nothing to improve. */
export function selectTip(week: Week, metric: CoachMetric, period: Period): string | undefined {
  const value = computeAverage(week, metric, period);
  if (value === undefined || !listOffsets(metric, period).includes(0)) {
    return undefined;
  }
  const { kind } = METRICS[metric];
  const usual = findReference(week, metric, 0)?.value ?? value;
  const isWorseThanUsual =
    metric === 'stress'
      ? isStrained(week, 0)
      : kind === 'morning' &&
        (value - usual) * getDirectionSign(metric, 'worse') > MIN_SHORTFALL_FRACTION * usual;
  // One quiet day in an active week needs no advice.
  const isOffTarget =
    missesGuideline(week, metric, period) &&
    (kind !== 'total' || missesGuideline(week, metric, THIS_WEEK));
  const { heading, tips } = ADVICE_BY_METRIC[metric];
  // The tips alternate daily, and a day and a longer period get different ones.
  const rotation = Number(week.today.slice(-2)) + (isSingleDay(period) ? 0 : 1);
  const tip = rotation % 2 === 0 ? tips[0] : tips[1];
  return isWorseThanUsual || isOffTarget ? formatTip(heading, tip) : undefined;
}

/** Returns the tips for the unfavorable `factors`, or undefined if none has one. */
export function selectFactorTip(
  factors: readonly Factor[],
  explainedOffset: number,
): string | undefined {
  const tips = factors
    .filter(factor => factor.effect === 'unfavorable')
    .flatMap(factor => FACTOR_TIPS[factor.metric] ?? [])
    .slice(0, MAX_FACTOR_TIP_COUNT);
  const heading = explainedOffset === 0 ? 'Try today' : 'Next time';
  return tips.length > 0 ? formatTip(heading, tips.join(' ')) : undefined;
}
