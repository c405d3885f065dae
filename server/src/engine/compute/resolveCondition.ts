import type { CoachMetric } from '../../../../contracts/coach';
import { GUIDELINES } from '../content/guidelines';
import { getDirectionSign, METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import type { Period } from '../period';
import { computeAverage } from './statistics';
import { type Condition, resolveThreshold } from './thresholds';
import { findBaseline, type Week } from './week';

/** In "How many days had a higher HRV than today?", today sets the limit and is not the period. */
export function findComparedPeriod(question: Question): Period | undefined {
  const isComparison =
    hasCue(question, 'comparison') && !hasCue(question, 'usual', 'baseline') && !question.threshold;
  return isComparison ? question.periods.find(period => period.isReference) : undefined;
}

/** Without a number, the limit is the baseline, the average, a guideline or zero, as the wording implies. */
export function resolveCondition(
  question: Question,
  week: Week,
  metric: CoachMetric,
): Condition | undefined {
  if (question.threshold) {
    return resolveThreshold(week, metric, question.threshold);
  }
  const { min, max } = GUIDELINES[metric];
  const isNegated = /\b(no|not|didnt|skip|skipped|miss|missed|without)\b/.test(question.text);
  let operator: Condition['operator'] = isNegated ? 'atMost' : 'above';
  let limit = METRICS[metric].kind === 'total' ? 0 : undefined;
  if (question.comparative) {
    operator = getDirectionSign(metric, question.comparative) > 0 !== isNegated ? 'above' : 'below';
    limit = hasCue(question, 'baseline')
      ? findBaseline(week, metric)
      : computeAverage(week, metric, findComparedPeriod(question));
  } else if (hasCue(question, 'guideline') && min !== undefined) {
    operator = isNegated ? 'below' : 'atLeast';
    limit = min;
  } else if (hasCue(question, 'guideline') || metric === 'stress') {
    limit = max;
  }
  return limit === undefined ? undefined : { operator, limit, upperLimit: limit };
}
