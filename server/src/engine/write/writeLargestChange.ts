import { greatest, pairs } from 'd3-array';

import { computeDifference } from '../compute/statistics';
import { isComplete, listReadings, type Reading } from '../compute/week';
import { getDirectionSign, METRICS } from '../metrics';
import { createMetricWriter } from './createMetricWriter';
import { formatPeriod, formatReadingDays } from './formatPeriods';
import { formatAmount, formatValue } from './formatValues';
import { describeExclusions } from './sentences';

/** Answers "When did my HRV drop the most?" from the changes between consecutive days. */
export const writeLargestChange = createMetricWriter(({ question, week, metric, period }) => {
  const { name } = METRICS[metric];
  const sign = question.comparative && getDirectionSign(metric, question.comparative);
  const changes = pairs(listReadings(week, metric, period).filter(isComplete))
    .filter(([earlier, later]) => earlier.offset - later.offset === 1)
    .map(([earlier, later]) => {
      const difference = computeDifference(week, metric, later.value, earlier.value);
      return { earlier, later, difference, size: sign ? sign * difference : Math.abs(difference) };
    });
  const largest = greatest(changes, change => change.size);
  if (!largest) {
    return undefined;
  }
  const when = formatPeriod(week, metric, period);
  if (largest.size <= 0) {
    return [`Your ${name} didn’t move that way from one day to the next ${when}.`];
  }
  const formatEndpoint = (reading: Reading) =>
    `${formatValue(week, metric, reading.value)} ${formatReadingDays(week, metric, [reading])}`;
  return [
    `The biggest ${largest.difference > 0 ? 'rise' : 'drop'} in your ${name} ${when} was **${formatAmount(week, metric, largest.difference)}**, from ${formatEndpoint(largest.earlier)} to ${formatEndpoint(largest.later)}.`,
    describeExclusions(week, metric, period),
  ];
});
