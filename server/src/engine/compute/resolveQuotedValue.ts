import type { Amount } from '../parse/extractThreshold';
import { comparesWithQuotedValue, type Question } from '../parse/parseMessage';
import { createDay, TODAY } from '../period';
import { findUnitFactor } from './thresholds';
import { getDisplayValue, listReadings, type Week } from './week';

/** "2 coffees" and "6 hours" are the user's estimates for today, not values that the app shows. */
function isEstimate({ value, unit }: Amount): boolean {
  return unit === 'hours'
    ? Number.isInteger(value)
    : ['coffees', 'cups', 'glasses', 'liters'].some(serving => serving === unit);
}

/**
 * Dates "It says 41 ms. Is that good?" to the latest day with that value. Returns undefined if the
 * question quotes an undated value that no day has.
 */
export function resolveQuotedValue(question: Question, week: Week): Question | undefined {
  const { quotedAmount, metrics, periods } = question;
  const [metric] = metrics;
  const isReference = comparesWithQuotedValue(question);
  const isDated = !isReference && periods.some(period => !period.isReference);
  if (!quotedAmount || !metric || isDated) {
    return question;
  }
  if (isEstimate(quotedAmount)) {
    return isReference ? question : { ...question, periods: [TODAY, ...periods] };
  }
  const factor = quotedAmount.unit && findUnitFactor(metric, quotedAmount.unit);
  const quotedValue = getDisplayValue(week, metric, quotedAmount.value * (factor ?? 1));
  const reading = listReadings(week, metric).findLast(
    ({ value }) => getDisplayValue(week, metric, value) === quotedValue,
  );
  return (
    reading && { ...question, periods: [{ ...createDay(reading.offset), isReference }, ...periods] }
  );
}
