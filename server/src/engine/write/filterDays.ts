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

function describeCondition(
  week: Week,
  metric: CoachMetric,
  { operator, limit, upperLimit }: Condition,
): string {
  const { name } = METRICS[metric];
  if (limit === 0 && (operator === 'above' || operator === 'atMost')) {
    return `you logged ${operator === 'above' ? 'some' : 'no'} ${name}`;
  }
  const upperPart = operator === 'between' ? ` and ${formatValue(week, metric, upperLimit)}` : '';
  return `your ${name} was ${OPERATOR_WORDS[operator]} ${formatValue(week, metric, limit)}${upperPart}`;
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
