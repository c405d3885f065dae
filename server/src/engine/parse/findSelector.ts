import type { CoachMetric } from '../../../../contracts/coach';
import { METRICS } from '../metrics';

const SELECTOR_FIRST = /^(on|after|following|when i|when my|if|for|the (day|night|morning)s?)\b/;
const PREPOSITION = '\\b(on|after|before|during|following|for) (my |the |a )?';
const BY_GRADE = new RegExp(
  `${PREPOSITION}((great|good|fair|poor)( (or|and|vs) \\w+)? (day|morning)s?|days (graded|rated|that were|i was) (great|good|fair|poor))\\b`,
);
const BY_NIGHT = new RegExp(
  `${PREPOSITION}((\\d )?(best|worst|shortest|longest) nights?|nights (\\w+ ){1,3}[\\d.]+ hours)\\b`,
);
const BY_DAY = new RegExp(`${PREPOSITION}(\\d )?(best|worst) (day|morning)s?\\b`);
const BY_ACTIVITY = new RegExp(`${PREPOSITION}((most|least) active|busiest|laziest) days?\\b`);

/** Returns the metric that selects the days in "HRV on the day I slept least" or "steps on Poor days". */
export function findSelector(
  text: string,
  metrics: readonly CoachMetric[],
): CoachMetric | undefined {
  const [first, second] = metrics;
  if (!first || second) {
    return SELECTOR_FIRST.test(text) ? first : second;
  }
  // "Steps on my best day" asks for the most steps.
  const isByScore = BY_GRADE.test(text) || (BY_DAY.test(text) && METRICS[first].kind !== 'total');
  const candidates: [CoachMetric, boolean][] = [
    ['stress', isByScore],
    ['sleepMin', BY_NIGHT.test(text)],
    ['steps', BY_ACTIVITY.test(text)],
  ];
  return candidates.find(([metric, isImplied]) => isImplied && metric !== first)?.[0];
}
