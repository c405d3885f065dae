import type { LocalDate } from '../../../../src/domain/dates/localDate';
import { isOvernight } from '../metrics';
import { createDay, createRange, isOngoing, isSingleDay, OLDER, type Period } from '../period';
import { applyBound } from './combineMentions';
import { type Clause, hasCue, hasPeriod, hasSuperlative, parseClause } from './parseClause';

const SINCE_THEN =
  /(?<!\b(?:long|days)\b.{0,20}) (?:ever )?since(?: then\b|(?: that| it| this)?(?= \?|$))/;
const BEFORE_THEN = / (?:before (?:then|that|it)|beforehand)(?= \?|$)/;
const AFTER_THEN = / (?:after (?:that|it)|afterwards?)(?= \?|$)/;
const THAT_DAY = /\bthat (?:day|night|morning)\b/;
const THOSE_DAYS = /\b(?:those|both)(?: 2)? (?:days|nights|mornings)\b/;
const THAT_PERIOD =
  /\bthat (?:stretch|period|time|trip)\b|\b(?:for|during) (?:it|that)(?= \?|$)|(?<=\b(?:was|were|did)\b.{1,60})\b(?:back then|then|there|at the time)(?= \?|$)/;
const VISIBLE_EFFECT =
  /\b(?:shows?|showing|visible|reflected|(?:see|tell|notice)(?: it| that)?)(?: up)? (?:in|on|from) my\b/;

function getPeriodSince(period: Period): Period {
  if (period.kind === 'previousWeek') {
    return OLDER;
  }
  return isOngoing(period) ? period : applyBound('since', period);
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

/** Gives "since then", "before that" and "those days" the periods that `earlierClauses` name. */
export function resolvePeriodReference(
  clause: Clause,
  earlierClauses: readonly Clause[],
  today: LocalDate,
): Clause {
  const periods = earlierClauses.findLast(hasPeriod)?.periods ?? [];
  const [period] = periods;
  if (!period || hasPeriod(clause) || hasCue(clause, 'howTo', 'decision')) {
    return clause;
  }
  const rules: [RegExp, readonly Period[]][] = [
    [SINCE_THEN, [getPeriodSince(period)]],
    [BEFORE_THEN, [period.kind === 'days' ? applyBound('before', period) : OLDER]],
    [AFTER_THEN, [getPeriodAfter(period, clause)]],
    [THOSE_DAYS, earlierClauses.flatMap(earlierClause => earlierClause.periods)],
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
  if (THAT_DAY.test(clause.text)) {
    return !clause.periods.some(isSingleDay) && !hasSuperlative(clause) && !clause.threshold;
  }
  return (
    !hasPeriod(clause) &&
    [SINCE_THEN, BEFORE_THEN, AFTER_THEN, THOSE_DAYS, THAT_PERIOD].some(pattern =>
      pattern.test(clause.text),
    )
  );
}
