import { isOvernight, METRICS } from '../metrics';
import {
  createDay,
  createNight,
  isOngoing,
  isSamePeriod,
  isSingleDay,
  THIS_WEEK,
  TODAY,
} from '../period';
import { classifyIntent } from './classifyIntent';
import { hasSubject } from './findSubjects';
import { type Clause, hasCalculation, hasCue, hasPeriod, hasSuperlative } from './parseClause';
import { REQUEST_OPENER } from './splitClauses';

const NARRATIVE_WORD =
  /\b(i|me|is|are|was|were|been|had|has|did|got|feel|feels|feeling|felt|slept|went|says|said|shows|showed|used to|so)\b/;
const EMBEDDED_QUESTION =
  /\?$|\b((should|can|did|do|am) i|(is|was) (that|it)|how (much|many|long)|what (is|was))\b/;
const FOLLOW_UP_OPENER = /^(what|how) about\b/;
const PRESENT_TENSE =
  /\b(is|am|are|do|does|have|has|should|can|will) (i|my|it|the|a)\b|\bwhat (is|are|does)\b|\bso far\b/;
const NEXT_DAY = /\b(next|following) (day|morning)\b|\b(day|morning) after( that)?( \?|$)/;
const SAME_NIGHT =
  /\b(that|following) night\b|\bnight after( that)?( \?|$)|\bsleep after(wards?| that| it)\b/;
const COMPARATIVE_WORD = /\b(more|less|fewer|better|worse|higher|lower|longer|shorter|different)\b/;
const UNDATED_EVENT =
  /\b(while (back|ago)|days (ago|back)|some point|birthday|anniversary|holiday|vacation|trip)\b/;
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

/** "I was in Paris for my anniversary. How many steps did I walk?" is not about today. */
export function asksAboutUndatedEvent(clause: Clause, statements: readonly Clause[]): boolean {
  return (
    !hasPeriod(clause) &&
    hasCue(clause, 'past') &&
    statements.some(statement => UNDATED_EVENT.test(statement.text) && !/\d/.test(statement.text))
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

/** In "How was Monday? Was Tuesday any better?", `previous` holds the reference. */
function inheritReferencePeriod(clause: Clause, previous: Clause | undefined): Clause {
  const [period, ...otherPeriods] = clause.periods;
  const [reference] = previous?.periods ?? [];
  const hasOwnReference =
    otherPeriods.length > 0 ||
    period?.isReference === true ||
    /\bthan\b(?! that)/.test(clause.text) ||
    hasCue(clause, 'usual', 'baseline');
  if (
    !previous ||
    !period ||
    !reference ||
    hasOwnReference ||
    isSamePeriod(period, reference) ||
    hasCue(clause, 'howTo', 'decision')
  ) {
    return clause;
  }
  const continuesSubject = clause.metrics.every(metric => previous.metrics.includes(metric));
  const asksToCompare =
    hasCue(clause, 'comparison') || (continuesSubject && COMPARATIVE_WORD.test(clause.text));
  return asksToCompare && reference.kind !== 'future'
    ? {
        ...clause,
        periods: [period, { ...reference, isReference: true }],
        cues: new Set([...clause.cues, 'comparison']),
      }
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
    // An event before yesterday is too old for that to be certain, so a lookup gets both days.
    const isOldEvent =
      hasCue(previous, 'past') && periods.some(({ offsets }) => (offsets[0] ?? 0) > 1);
    const isLookup =
      !hasOwnPeriod &&
      !clause.isYesNo &&
      !hasCalculation(clause) &&
      !hasCue(clause, 'howTo', 'decision', 'habitual');
    return isOldEvent && isLookup
      ? { ...clause, periods: periods.length > 1 ? periods : [...periods, TODAY] }
      : clause;
  }
  const isFragment = FOLLOW_UP_OPENER.test(clause.text) || !REQUEST_OPENER.test(clause.text);
  const hasOwnRequest =
    hasCalculation(clause) || hasCue(clause, 'howTo', 'decision', 'why', 'summary', 'comparison');
  if (isFragment && !hasOwnRequest && hasOwnSubject !== hasOwnPeriod && !isStatement(previous)) {
    const threshold = hasOwnSubject ? undefined : previous.threshold;
    return { ...completed, cues: previous.cues, superlatives: previous.superlatives, threshold };
  }
  if (hasOwnSubject) {
    const sharesPeriod = hasCalculation(clause)
      ? (isFragment ||
          (isStatement(previous) && (hasCue(clause, 'past') || periods.some(isOngoing)))) &&
        !periods.some(isSingleDay)
      : isFragment ||
        !PRESENT_TENSE.test(clause.text) ||
        hasCue(clause, 'past', 'sameDay') ||
        (isStatement(previous) && periods.some(isOngoing));
    return sharesPeriod ? completed : clause;
  }
  const refersBack =
    (hasCue(clause, 'amount') && clause.unmatchedWordCount === 0) ||
    ((hasOwnRequest || PRONOUN.test(clause.text)) && !hasCue(clause, 'summary'));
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
  const withSubject = inheritSubject(clause, next);
  const withBothSides = inheritReferencePeriod(
    inheritComparedPeriod(withSubject, previous),
    previous,
  );
  const completed = inheritLaterPeriod(inheritContext(withBothSides, previous), next);
  return applyRelativeDay(completed, hasPeriod(clause) ? undefined : (previous ?? next));
}
