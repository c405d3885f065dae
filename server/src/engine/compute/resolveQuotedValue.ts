import type { Question } from '../parse/parseMessage';
import { createDay } from '../period';
import { findUnitFactor } from './thresholds';
import { getDisplayValue, listReadings, type Week } from './week';

/**
 * Dates "It says 41 ms. Is that good?" to the latest day with that value. Returns undefined if the
 * question quotes an undated value that no day has.
 */
export function resolveQuotedValue(question: Question, week: Week): Question | undefined {
  const { quotedAmount, metrics, periods } = question;
  const [metric] = metrics;
  if (!quotedAmount || !metric || periods.some(period => !period.isReference)) {
    return question;
  }
  const factor = quotedAmount.unit && findUnitFactor(metric, quotedAmount.unit);
  const quotedValue = getDisplayValue(week, metric, quotedAmount.value * (factor ?? 1));
  const reading = listReadings(week, metric).findLast(
    ({ value }) => getDisplayValue(week, metric, value) === quotedValue,
  );
  return reading && { ...question, periods: [createDay(reading.offset), ...periods] };
}
