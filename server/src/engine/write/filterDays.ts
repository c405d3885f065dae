import partition from 'lodash/partition';

import type { CoachMetric } from '../../../../contracts/coach';
import { getGrade } from '../../../../src/domain/stress/grade';
import { resolveCondition } from '../compute/resolveCondition';
import { type Condition, partitionReadings } from '../compute/thresholds';
import { listReadings, type Reading, type Week } from '../compute/week';
import { METRICS } from '../metrics';
import type { MetricQuery } from './createMetricWriter';
import { formatValue } from './formatValues';

export interface FilteredDays extends Record<'matching' | 'failing' | 'undecided', Reading[]> {
  /** What is true of the matching days: "your sleep was under 7 h". */
  statement: string;
}

const OPERATOR_WORDS = {
  above: 'above',
  atLeast: 'at least',
  below: 'under',
  atMost: 'at most',
  between: 'between',
  exactly: 'exactly',
};

/** "under 7 h" */
export function formatCondition(
  week: Week,
  metric: CoachMetric,
  { operator, limit, upperLimit }: Condition,
): string {
  const upperPart = operator === 'between' ? ` and ${formatValue(week, metric, upperLimit)}` : '';
  return `${OPERATOR_WORDS[operator]} ${formatValue(week, metric, limit)}${upperPart}`;
}

function describeCondition(week: Week, metric: CoachMetric, condition: Condition): string {
  const { name } = METRICS[metric];
  const { operator, limit } = condition;
  return limit === 0 && (operator === 'above' || operator === 'atMost')
    ? `you logged ${operator === 'above' ? 'some' : 'no'} ${name}`
    : `your ${name} was ${formatCondition(week, metric, condition)}`;
}

/** Applies the question's grades or condition. Returns undefined if it has none that fits `metric`. */
export function filterDays({
  question,
  week,
  metric,
  period,
}: MetricQuery): FilteredDays | undefined {
  const readings = listReadings(week, metric, period);
  const { grades, threshold } = question;
  if (metric === 'stress' && grades.length > 0 && !threshold) {
    const [matching, failing] = partition(readings, ({ value }) =>
      grades.includes(getGrade(value)),
    );
    return {
      matching,
      failing,
      undecided: [],
      statement: `your morning score was ${grades.join(' or ')}`,
    };
  }
  const condition = resolveCondition(question, week, metric);
  return (
    condition && {
      ...partitionReadings(week, metric, readings, condition),
      statement: describeCondition(week, metric, condition),
    }
  );
}
