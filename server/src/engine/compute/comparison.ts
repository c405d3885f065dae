import type { CoachMetric } from '../../../../contracts/coach';
import { METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import {
  createDay,
  createNight,
  isSingleDay,
  isWholeWeek,
  type Period,
  PREVIOUS_WEEK,
  THIS_WEEK,
  TODAY,
} from '../period';
import { findBaseline, type Week } from './week';

type ComparedPeriods = [subject: Period, reference: Period | 'baseline'];

function orderPeriods(question: Question, first: Period, second: Period): ComparedPeriods {
  const isFirstOlder = (first.offsets[0] ?? Infinity) > (second.offsets[0] ?? Infinity);
  const isReversed = hasCue(question, 'change')
    ? isFirstOlder
    : first.isReference && !second.isReference;
  return isReversed ? [second, first] : [first, second];
}

/** Fills in the side of a comparison that the question leaves unsaid. */
export function resolveComparedPeriods(
  question: Question,
  week: Week,
  metric: CoachMetric,
): ComparedPeriods {
  const [period = TODAY, secondPeriod] = question.periods;
  const createSingle = period.isNight ? createNight : createDay;
  const [firstOffset = 0] = period.offsets;
  if (secondPeriod) {
    return orderPeriods(question, period, secondPeriod);
  }
  const asksForNormal =
    period.offsets[0] === 0 &&
    /\b(normal|usual)|^(?!.*\b(average|week)).*\b(high|low|elevated)\b/.test(question.text) &&
    findBaseline(week, metric) !== undefined;
  if (hasCue(question, 'baseline') || asksForNormal) {
    return [period, 'baseline'];
  }
  if (period.kind === 'previousWeek') {
    return period.isReference || !question.isYesNo || !hasCue(question, 'past')
      ? [THIS_WEEK, period]
      : [period, THIS_WEEK];
  }
  if (period.hasEndpoints && !hasCue(question, 'usual')) {
    // Today's total is unfinished, so "since Monday" ends yesterday for it.
    const minOffset = METRICS[metric].kind === 'total' && firstOffset > 1 ? 1 : 0;
    const lastOffset = Math.max(period.offsets.at(-1) ?? 0, minOffset);
    return [createSingle(lastOffset), createSingle(firstOffset)];
  }
  if (isWholeWeek(period)) {
    return [period, findBaseline(week, metric) === undefined ? PREVIOUS_WEEK : 'baseline'];
  }
  if (!isSingleDay(period)) {
    const offsets = THIS_WEEK.offsets.filter(offset => !period.offsets.includes(offset));
    return [period, { kind: 'days', offsets, label: 'on the other days' }];
  }
  if (period.isReference && firstOffset > 0 && !hasCue(question, 'usual')) {
    return [TODAY, period];
  }
  return [
    period,
    hasCue(question, 'change') && !hasCue(question, 'usual')
      ? createSingle(firstOffset + 1)
      : THIS_WEEK,
  ];
}
