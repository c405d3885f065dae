import type { CoachMetric } from '../../../../contracts/coach';
import { computeAverage } from '../compute/statistics';
import type { Week } from '../compute/week';
import { ADVICE_BY_METRIC } from '../content/advice';
import { GUIDELINES } from '../content/guidelines';
import { getDirectionSign } from '../metrics';
import type { Period } from '../period';
import { formatTip } from './answer';

/** Returns a tip on `metric`, as encouragement if `period` already went well. */
export function selectTip(week: Week, metric: CoachMetric, period: Period): string {
  const { heading, tips } = ADVICE_BY_METRIC[metric];
  const { min = 0, max = Infinity } = GUIDELINES[metric];
  const value = computeAverage(week, metric, period);
  const average = computeAverage(week, metric);
  const isGoingWell =
    value !== undefined &&
    average !== undefined &&
    value >= min &&
    value <= max &&
    (value - average) * getDirectionSign(metric, 'better') > 0;
  return formatTip(isGoingWell ? 'To keep it going' : heading, tips[0]);
}
