import { isOvernight, METRICS } from '../metrics';
import { createDay, createNight, isOngoing, isSingleDay, THIS_WEEK } from '../period';
import { classifyIntent } from './classifyIntent';
import { hasSubject } from './findSubjects';
import { type Clause, hasCalculation, hasCue, hasPeriod, hasSuperlative } from './parseClause';
import { REQUEST_OPENER } from './splitClauses';

const NARRATIVE_WORD =
  /\b(i|me|is|are|was|were|been|had|has|did|got|feel|feels|feeling|felt|slept|went|so)\b/;
const EMBEDDED_QUESTION =
  /\?$|\b((should|can|did|do|am) i|(is|was) (that|it)|how (much|many|long)|what (is|was))\b/;
const FOLLOW_UP_OPENER = /^(what|how) about\b/;
const PRESENT_TENSE =
  /\b(is|am|are|do|does|have|has|should|can|will) (i|my|it|the|a)\b|\bwhat (is|are|does)\b|\bso far\b/;
const NEXT_DAY = /\b(next|following) (day|morning)\b|\b(day|morning) after( that)?( \?|$)/;
const SAME_NIGHT =
  /\b(that|following) night\b|\bnight after( that)?( \?|$)|\bsleep after(wards?| that| it)\b/;
const PRONOUN = /\b(it|that|this|them|mine|those)\b/;

export function isRequest(clause: Clause): boolean {
  return (
    REQUEST_OPENER.test(clause.text) ||
    EMBEDDED_QUESTION.test(clause.text) ||
    hasCue(clause, 'howTo', 'why')
  );
}

export function isStatement(clause: Clause): boolean {
  return (
    !isRequest(clause) && (NARRATIVE_WORD.test(clause.text) || classifyIntent(clause) === 'unknown')
  );
}

/** "Is that good?" and "How does it compare to Saturday?" name no subject and no period to look up. */
export function isFollowUp(clause: Clause): boolean {
  return (
    !hasSubject(clause) &&
    !hasCue(clause, 'howTo', 'summary') &&
    clause.periods.every(period => period.isReference)
  );
}

/** In "How many steps yesterday, and is that more than Saturday?", `previous` holds one side. */
function inheritComparedPeriod(clause: Clause, previous: Clause | undefined): Clause {
  const [reference, ...otherPeriods] = clause.periods;
  const hasOneSide = reference?.isReference && otherPeriods.length === 0;
  const refersBack = PRONOUN.test(clause.text) || hasCue(clause, 'past') || !hasSubject(clause);
  if (!previous || !hasOneSide || !refersBack) {
    return clause;
  }
  // The parser does not know which day "my best night" is.
  if (hasSuperlative(previous) && isRequest(previous) && PRONOUN.test(clause.text)) {
    return { ...clause, hasUnknownPeriod: true };
  }
  const subject =
    previous.periods.find(period => !period.isReference) ??
    (hasCue(previous, 'average') ? THIS_WEEK : undefined);
  return subject && subject.kind !== 'future'
    ? { ...clause, periods: [subject, reference] }
    : clause;
}

/** Completes "and on Monday?", "what about steps?" and "why?" from the clause before. */
function inheritContext(clause: Clause, previous: Clause | undefined): Clause {
  if (!previous) {
    return clause;
  }
  const hasOwnSubject = hasSubject(clause);
  const hasOwnPeriod = clause.periods.length > 0;
  const periods = hasOwnPeriod
    ? clause.periods
    : previous.periods.filter(({ kind }) => kind !== 'future' || !hasCue(clause, 'past'));
  const { metrics, topics, untrackedSubject } = hasOwnSubject ? clause : previous;
  // "How do I get out of it?" after a definition asks for advice, not for the definition again.
  const { terms } = hasOwnSubject || hasCue(clause, 'howTo') ? clause : previous;
  const completed = { ...clause, metrics, topics, terms, untrackedSubject, periods };

  if (hasOwnSubject && hasCue(clause, 'sameDay') && previous.superlatives.length > 0) {
    return {
      ...previous,
      metrics: [...metrics, ...previous.metrics],
      selector: previous.metrics[0],
      cues: new Set(['condition', 'sameDay', 'self']),
    };
  }
  // "I ran yesterday. Show my HRV" asks for the effect, which is today's value.
  const asksForEffect =
    clause.metrics.some(metric => METRICS[metric].kind === 'morning') &&
    !hasCue(clause, 'past', 'sameDay', 'why') &&
    !NEXT_DAY.test(clause.text) &&
    !periods.some(isOngoing);
  if (asksForEffect && isStatement(previous)) {
    return clause;
  }
  const isFragment = FOLLOW_UP_OPENER.test(clause.text) || !REQUEST_OPENER.test(clause.text);
  const hasOwnRequest =
    hasCalculation(clause) || hasCue(clause, 'howTo', 'decision', 'why', 'summary', 'comparison');
  if (isFragment && !hasOwnRequest && hasOwnSubject !== hasOwnPeriod && !isStatement(previous)) {
    const threshold = hasOwnSubject ? undefined : previous.threshold;
    return { ...completed, cues: previous.cues, superlatives: previous.superlatives, threshold };
  }
  if (hasOwnSubject) {
    const isSamePeriod = hasCalculation(clause)
      ? (isFragment ||
          (isStatement(previous) && (hasCue(clause, 'past') || periods.some(isOngoing)))) &&
        !periods.some(isSingleDay)
      : isFragment ||
        !PRESENT_TENSE.test(clause.text) ||
        hasCue(clause, 'past', 'sameDay') ||
        (isStatement(previous) && periods.some(isOngoing));
    return isSamePeriod ? completed : clause;
  }
  const refersBack = (hasOwnRequest || PRONOUN.test(clause.text)) && !hasCue(clause, 'summary');
  const superlatives = hasCue(clause, 'why') ? previous.superlatives : clause.superlatives;
  return refersBack ? { ...completed, superlatives } : clause;
}

/** Completes "highest" in "highest and lowest steps on weekdays" from the clause after. */
function inheritSubject(clause: Clause, next: Clause | undefined): Clause {
  if (!next || hasSubject(clause) || !hasCalculation(clause) || REQUEST_OPENER.test(next.text)) {
    return clause;
  }
  return {
    ...clause,
    metrics: next.metrics,
    periods: next.periods,
    cues: new Set([...clause.cues, 'day']),
  };
}

/** Completes "How many steps did I take?" from a later "I was hiking on Saturday". */
function inheritLaterPeriod(clause: Clause, next: Clause | undefined): Clause {
  const isUndated = !hasPeriod(clause) && hasCue(clause, 'past') && !hasCalculation(clause);
  return isUndated && next && isStatement(next)
    ? { ...clause, periods: next.periods.filter(({ kind }) => kind !== 'future') }
    : clause;
}

/** Resolves "the next morning" and "that night" against the named day, which `source` supplied if any. */
function applyRelativeDay(clause: Clause, source: Clause | undefined): Clause {
  const [period, ...otherPeriods] = clause.periods;
  const [offset] = period && isSingleDay(period) ? period.offsets : [];
  if (offset === undefined || otherPeriods.length > 0 || hasCue(clause, 'influence')) {
    return clause;
  }
  if (NEXT_DAY.test(clause.text)) {
    return { ...clause, periods: [createDay(offset - 1)] };
  }
  // Sleep is recorded on the next date, so "I had wine yesterday. How did I sleep?" means last night.
  const asksAboutSleepAfterEvent =
    source &&
    isStatement(source) &&
    clause.metrics.some(metric => METRICS[metric].kind === 'sleep');
  // After "How did I sleep on Monday?", "that night" is the one that ended on Monday.
  const isFollowingNight =
    (SAME_NIGHT.test(clause.text) || asksAboutSleepAfterEvent) &&
    !(source?.metrics.some(isOvernight) && !source.text.includes('late night'));
  return isFollowingNight ? { ...clause, periods: [createNight(offset)] } : clause;
}

/** Fills in the subject and the period that `clause` leaves to the clauses beside it. */
export function completeClause(
  clause: Clause,
  previous: Clause | undefined,
  next: Clause | undefined,
): Clause {
  const completed = inheritLaterPeriod(
    inheritContext(inheritComparedPeriod(inheritSubject(clause, next), previous), previous),
    next,
  );
  return applyRelativeDay(completed, hasPeriod(clause) ? undefined : (previous ?? next));
}
