import type { CoachMetric } from '../../../../contracts/coach';
import { GUIDELINES } from '../content/guidelines';
import { getDirectionSign, METRICS } from '../metrics';
import type { Operator } from '../parse/extractThreshold';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import type { Period } from '../period';
import { computeAverage } from './statistics';
import { type Condition, resolveThreshold } from './thresholds';
import { findBaseline, type Week } from './week';

/** In "How many days had a higher HRV than today?", today sets the limit and is not the period. */
export function findComparedPeriod(question: Question): Period | undefined {
  const isComparison =
    hasCue(question, 'comparison') &&
    !hasCue(question, 'usual', 'baseline') &&
    (question.threshold?.isRelative ?? true);
  return isComparison ? question.periods.find(period => period.isReference) : undefined;
}

function findReferenceValue(
  question: Question,
  week: Week,
  metric: CoachMetric,
): number | undefined {
  return hasCue(question, 'baseline')
    ? findBaseline(week, metric)
    : computeAverage(week, metric, findComparedPeriod(question));
}

const MIRRORED_OPERATORS: Partial<Record<Operator, Operator>> = {
  above: 'below',
  atLeast: 'atMost',
};

/** Turns "more than 5 ms below my baseline" of 51 ms into "under 46 ms". */
function anchorCondition(
  question: Question,
  week: Week,
  metric: CoachMetric,
  { operator, limit: distance }: Condition,
): Condition | undefined {
  const reference = findReferenceValue(question, week, metric);
  if (reference === undefined) {
    return undefined;
  }
  const lowerLimit = Math.max(reference - distance, 0);
  if (question.text.includes('within')) {
    return { operator: 'between', limit: lowerLimit, upperLimit: reference + distance };
  }
  const mirroredOperator = MIRRORED_OPERATORS[operator];
  if (!question.comparative || !mirroredOperator) {
    return undefined;
  }
  return getDirectionSign(metric, question.comparative) > 0
    ? { operator, limit: reference + distance, upperLimit: reference + distance }
    : { operator: mirroredOperator, limit: lowerLimit, upperLimit: lowerLimit };
}

/** Without a number, the limit is the baseline, the average, a guideline or zero, as the wording implies. */
export function resolveCondition(
  question: Question,
  week: Week,
  metric: CoachMetric,
): Condition | undefined {
  if (question.threshold) {
    const condition = resolveThreshold(week, metric, question.threshold);
    return condition && question.threshold.isRelative
      ? anchorCondition(question, week, metric, condition)
      : condition;
  }
  const { min, max } = GUIDELINES[metric];
  const isNegated = /\b(no|not|didnt|skip|skipped|miss|missed|without)\b/.test(question.text);
  let operator: Condition['operator'] = isNegated ? 'atMost' : 'above';
  let limit = METRICS[metric].kind === 'total' ? 0 : undefined;
  if (question.comparative) {
    operator = getDirectionSign(metric, question.comparative) > 0 !== isNegated ? 'above' : 'below';
    limit = findReferenceValue(question, week, metric);
  } else if (hasCue(question, 'guideline') && min !== undefined) {
    operator = isNegated ? 'below' : 'atLeast';
    limit = min;
  } else if (hasCue(question, 'guideline') || metric === 'stress') {
    limit = max;
  }
  return limit === undefined ? undefined : { operator, limit, upperLimit: limit };
}
