import { sum } from 'd3-array';

import { computeAverage, computeTotal } from '../compute/statistics';
import { meetsCondition, resolveThreshold } from '../compute/thresholds';
import { listReadings } from '../compute/week';
import { isSummable, METRICS } from '../metrics';
import { TODAY } from '../period';
import { formatVerdict, joinSentences } from './answer';
import { createMetricWriter, type MetricQuery } from './createMetricWriter';
import { formatPeriod } from './formatPeriods';
import { formatAverageSubject, formatGap, formatKeyValue, formatValue } from './formatValues';
import { describeExclusions, describePeriod } from './sentences';

/** Answers "How many steps do I need today to average 9,000?" */
function describeAmountNeeded({ question, week, metric }: MetricQuery): string[] | undefined {
  const target = question.threshold && resolveThreshold(week, metric, question.threshold)?.limit;
  const earlierDays = listReadings(week, metric).filter(({ offset }) => offset > 0);
  if (target === undefined || earlierDays.length === 0) {
    return undefined;
  }
  const dayCount = earlierDays.length + 1;
  const needed = Math.max(target * dayCount - sum(earlierDays, ({ value }) => value), 0);
  return [
    `To average ${formatValue(week, metric, target)} over these ${dayCount} days, today’s ${METRICS[metric].name} needs to reach ${formatKeyValue(week, metric, needed)}.`,
    describePeriod(week, metric, TODAY) ?? '',
  ];
}

/** Answers "Is my average sleep over 7 hours?" and "Did I reach 50,000 steps in total?" */
export const writeAggregateCheck = createMetricWriter(query => {
  const { question, week, metric, period } = query;
  if (METRICS[metric].kind === 'total' && /\bneed\b.*\baverage\b/.test(question.text)) {
    return describeAmountNeeded(query);
  }
  const isTotal = !question.text.includes('averag') && isSummable(metric);
  const value = isTotal ? computeTotal(week, metric, period) : computeAverage(week, metric, period);
  if (value === undefined) {
    return undefined;
  }
  const subject = isTotal
    ? `Your ${METRICS[metric].name} adds up to`
    : formatAverageSubject(metric);
  const statement = `${subject} ${formatKeyValue(week, metric, value)} ${formatPeriod(week, metric, period)}`;
  const exclusions = describeExclusions(week, metric, period, isTotal ? [] : undefined);
  const condition = question.threshold && resolveThreshold(week, metric, question.threshold);
  if (!condition) {
    return [`${statement}.`, exclusions];
  }
  const isMet = meetsCondition(week, metric, value, condition);
  const gap = `${formatGap(week, metric, value, condition.limit)} ${formatValue(week, metric, condition.limit)}`;
  return [
    joinSentences(formatVerdict(question, isMet), `${statement}, which is ${gap}.`),
    exclusions,
  ];
});
