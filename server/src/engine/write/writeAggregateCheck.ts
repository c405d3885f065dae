import { sum } from 'd3-array';

import { computeAverage } from '../compute/statistics';
import { partitionReadings, resolveThreshold } from '../compute/thresholds';
import { listReadings } from '../compute/week';
import { METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import { formatVerdict, joinSentences } from './answer';
import { createMetricWriter } from './createMetricWriter';
import { formatPeriod } from './formatPeriods';
import { formatGap, formatKeyValue, formatValue } from './formatValues';
import { describeExclusions } from './sentences';

/** Answers "Is my average sleep over 7 hours?" and "Did I reach 50,000 steps in total?" */
export const writeAggregateCheck = createMetricWriter(({ question, week, metric, period }) => {
  const isTotal = hasCue(question, 'total') && ['total', 'sleep'].includes(METRICS[metric].kind);
  const readings = listReadings(week, metric, period);
  const total = readings.length > 0 ? sum(readings, reading => reading.value) : undefined;
  const value = isTotal ? total : computeAverage(week, metric, period);
  if (value === undefined) {
    return undefined;
  }
  const statement = `Your ${isTotal ? 'total' : 'average'} ${METRICS[metric].name} ${formatPeriod(week, metric, period)} is ${formatKeyValue(week, metric, value)}`;
  const exclusions = describeExclusions(week, metric, period, isTotal ? [] : undefined);
  const condition = question.threshold && resolveThreshold(week, metric, question.threshold);
  if (!condition) {
    return [`${statement}.`, exclusions];
  }
  const { matching } = partitionReadings(
    week,
    metric,
    [{ offset: 0, value, status: 'complete' }],
    condition,
  );
  const gap = `${formatGap(week, metric, value, condition.limit)} ${formatValue(week, metric, condition.limit)}`;
  return [
    joinSentences(formatVerdict(question, matching.length > 0), `${statement}, which is ${gap}.`),
    exclusions,
  ];
});
