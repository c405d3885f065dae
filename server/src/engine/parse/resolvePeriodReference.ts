import type { LocalDate } from '../../../../src/domain/dates/localDate';
import { isOvernight, METRICS } from '../metrics';
import {
  createDay,
  createNight,
  createRange,
  excludeDays,
  isOngoing,
  isSingleDay,
  mergeSingleDays,
  OLDER,
  type Period,
  THIS_WEEK,
} from '../period';
import { applyBound } from './combineMentions';
import {
  type Clause,
  hasCue,
  hasMetric,
  hasPeriod,
  hasSuperlative,
  parseClause,
} from './parseClause';

const SINCE_THEN =
  /(?<!\b(?:long|days)\b.{0,20}) (?:ever )?since(?: then\b|(?: that| it| this| (?:i|we) \w+(?: \w+)?)?(?= \?|$))|(?<=better|worse) for it(?= \?|$)/;
const BEFORE_THEN = / (?:before (?:then|that|it)|beforehand|(?<=was it |it like )before)(?= \?|$)/;
const AFTER_THEN = / (?:(?<!day |morning |night )after(?: that| it)?|afterwards?)(?= \?|$)/;
const DAY_BEFORE = /\bthe (?:day|night) before(?: that)?(?= \?|$)/;
const DAY_AFTER = /\b(?:was|did)\b.*\bthe (?:(?:day|morning) after|next (?:day|morning))(?= \?|$)/;
const WITHOUT_THAT =
  / (?:excluding|without|apart from|not counting) (?:that|it)(?: day| night)?(?= \?|$)/;
const THAT_DAY = /\bthat (?:day|night|morning)\b/;
const THOSE_DAYS =
  /\b(?:those|both)(?: 2)? (?:days|nights|mornings)\b|\b(?:across|over|between) them\b|\bon (?:each|both)(?= \?|$)/;
const THAT_PERIOD =
  /\bthat (?:stretch|period|time|trip)\b|\b(?:for|during|(?<=says? )about) (?:it|that)(?= \?|$)|(?<=\b(?:was|were|did)\b.{1,60})\b(?:back then|then|there|at the time)(?= \?|$)/;
const VISIBLE_EFFECT =
  /\b(?:shows?|showing|visible|reflected|(?:see|tell|notice)(?: it| that)?) (?:in|on|from) my\b/;

function getPeriodSince(period: Period): Period {
  if (period.kind === 'previousWeek') {
    return OLDER;
  }
  return isOngoing(period) ? period : applyBound(isSingleDay(period) ? 'since' : 'after', period);
}

/** Returns the day after `period`, or all the later days for a question in the present tense. */
function getPeriodAfter(period: Period, clause: Clause): Period {
  const lastOffset = period.offsets.at(-1);
  if (lastOffset === undefined) {
    return OLDER;
  }
  return hasCue(clause, 'past') && !hasCue(clause, 'average', 'total')
    ? createDay(lastOffset - 1)
    : createRange(lastOffset - 1, Math.min(lastOffset - 1, 0));
}

/** Counts "the day before" from `anchor`, or from today unless `previous` asks which day is meant. */
function listPrecedingPeriods(
  clause: Clause,
  previous: Clause,
  anchor: Period | undefined,
): readonly Period[] {
  if (!anchor) {
    return hasSuperlative(previous) ? [] : clause.periods;
  }
  const [offset = 0] = anchor.offsets;
  // After "How did I sleep on Monday?", "the night before" is the one that ended on Sunday.
  const namesSleep = previous.metrics.some(metric => METRICS[metric].kind === 'sleep');
  const isNight = anchor.isNight ?? (clause.text.includes('night before') && !namesSleep);
  const preceding = isNight ? createNight(offset + 1) : createDay(offset + 1);
  return isSingleDay(anchor)
    ? [{ ...preceding, isReference: hasCue(clause, 'comparison', 'change') }]
    : [];
}

/** Gives "since then", "before that" and "those days" the periods that `earlierClauses` name. */
export function resolvePeriodReference(
  clause: Clause,
  earlierClauses: readonly Clause[],
  today: LocalDate,
): Clause {
  const periods = earlierClauses.findLast(hasPeriod)?.periods ?? [];
  const [period] = periods;
  const previous = earlierClauses.at(-1);
  if (previous && DAY_BEFORE.test(clause.text) && clause.periods.length === 1) {
    // Without "night", the clause implies no metric and inherits the previous one.
    const dayClause = parseClause(clause.text.replace(DAY_BEFORE, 'the day before'), today);
    return {
      ...(hasMetric(previous) ? dayClause : clause),
      periods: listPrecedingPeriods(clause, previous, period),
    };
  }
  if (!period || hasPeriod(clause) || hasCue(clause, 'howTo', 'decision')) {
    return clause;
  }
  const allPeriods = earlierClauses.flatMap(earlierClause => earlierClause.periods);
  const rules: [RegExp, readonly Period[]][] = [
    [SINCE_THEN, [getPeriodSince(period)]],
    [BEFORE_THEN, [period.kind === 'days' ? applyBound('before', period) : OLDER]],
    [AFTER_THEN, [getPeriodAfter(period, clause)]],
    // "Higher on those days" compares them with the other days, not with each other.
    [THOSE_DAYS, clause.comparative ? mergeSingleDays(allPeriods) : allPeriods],
    [WITHOUT_THAT, [periods.reduce(excludeDays, THIS_WEEK)]],
    [THAT_PERIOD, periods],
  ];
  const [pattern, referencedPeriods] = rules.find(([rule]) => rule.test(clause.text)) ?? [];
  if (pattern && referencedPeriods) {
    return { ...parseClause(clause.text.replace(pattern, ''), today), periods: referencedPeriods };
  }
  return VISIBLE_EFFECT.test(clause.text)
    ? {
        ...clause,
        periods: periods.flatMap(eventPeriod => listAffectedPeriods(eventPeriod, clause)),
      }
    : clause;
}

/** An event can show in its own day's values or, for an overnight metric, in the next morning's. */
function listAffectedPeriods(period: Period, clause: Clause): Period[] {
  const [offset = 0] = period.offsets;
  return isSingleDay(period) && !period.isNight && offset > 0 && clause.metrics.some(isOvernight)
    ? [period, createDay(offset - 1)]
    : [period];
}

/** True for "How did I sleep that night?" if the completed `clause` still has no such night. */
export function hasUnresolvedReference(clause: Clause): boolean {
  if (clause.selector) {
    return false;
  }
  if ([THAT_DAY, DAY_BEFORE, DAY_AFTER].some(pattern => pattern.test(clause.text))) {
    return !clause.periods.some(isSingleDay) && !hasSuperlative(clause) && !clause.threshold;
  }
  return (
    !hasPeriod(clause) &&
    [SINCE_THEN, BEFORE_THEN, AFTER_THEN, THOSE_DAYS, THAT_PERIOD].some(pattern =>
      pattern.test(clause.text),
    )
  );
}
