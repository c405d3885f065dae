import { isOvernight, METRICS } from '../metrics';
import { createDay, createNight, isOngoing, isSingleDay, mergeSingleDays, TODAY } from '../period';
import { classifyIntent } from './classifyIntent';
import { completeComparison, PRONOUN } from './completeComparison';
import { hasSubject } from './findSubjects';
import { type Clause, hasCalculation, hasCue, hasPeriod, hasSuperlative } from './parseClause';
import { REQUEST_OPENER } from './splitClauses';

const NARRATIVE_WORD =
  /\b(i|me|is|are|was|were|been|had|has|did|got|feel|feels|feeling|felt|sore|slept|went|says|said|shows|showed|used to|so)\b/;
const EMBEDDED_QUESTION =
  /\?$|\b((should|can|did|do|am) i|(is|was) (that|it)|how (much|many|long)|what (is|was))\b/;
const FOLLOW_UP_OPENER = /^(what|how) about\b/;
const PRESENT_TENSE =
  /\b(is|am|are|do|does|have|has|should|can|will) (i|my|it|the|a)\b|\bwhat (is|are|does)\b|\bso far\b/;
const NEXT_DAY = /\b(next|following) (day|morning)\b|\b(day|morning) after( that)?( \?|$)/;
const SAME_NIGHT =
  /\b(that|following) night\b|\bnight after( that)?( \?|$)|\bsleep after(wards?| that| it)\b/;
const UNDATED_EVENT =
  /\b(while (back|ago)|days (ago|back)|some point|(went|had) .*each day|birthday|anniversary|holiday|vacation|trip)\b/;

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

/** "When did I drink the most coffee, and how did I sleep?" asks about the night after that day. */
function asksAboutNextDate(clause: Clause, previous: Clause): boolean {
  const [selector = 'stress'] = previous.metrics;
  const asksAboutNight =
    SAME_NIGHT.test(clause.text) ||
    (clause.metrics.some(metric => METRICS[metric].kind === 'sleep') &&
      hasCue(clause, 'past') &&
      !hasPeriod(clause) &&
      !hasCalculation(clause) &&
      !/\b(before|that day|why)\b/.test(clause.text));
  return (
    !isStatement(previous) &&
    (NEXT_DAY.test(clause.text) || (asksAboutNight && !isOvernight(selector)))
  );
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

  // "What was my worst day? How many steps did I do?" implies "that day".
  const impliesSameDay =
    !hasOwnPeriod &&
    hasCue(clause, 'past') &&
    !hasCalculation(clause) &&
    !hasCue(clause, 'why') &&
    !/\b(before|after|next|following)/.test(clause.text) &&
    (hasCue(previous, 'day') || /\b(in it|then)\b/.test(clause.text));
  const isNextDate = asksAboutNextDate(clause, previous);
  const refersToDay = hasCue(clause, 'sameDay') || impliesSameDay || isNextDate;
  if (hasOwnSubject && refersToDay && hasSuperlative(previous)) {
    const [selector = 'stress', ...otherMetrics] = previous.metrics;
    return {
      ...previous,
      metrics: [...metrics, selector, ...otherMetrics],
      selector,
      cues: new Set(['condition', 'sameDay', 'self', ...(isNextDate ? (['after'] as const) : [])]),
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
    const sharesPeriod =
      hasCalculation(clause) && !hasCue(clause, 'usual')
        ? (isFragment ||
            (isStatement(previous) && (hasCue(clause, 'past') || periods.some(isOngoing)))) &&
          !mergeSingleDays(periods).some(isSingleDay)
        : isFragment ||
          !PRESENT_TENSE.test(clause.text) ||
          hasCue(clause, 'past', 'sameDay') ||
          (isStatement(previous) && periods.some(isOngoing));
    return sharesPeriod ? completed : clause;
  }
  const isRecap = hasCue(clause, 'past') || /\b(summary|recap)\b/.test(clause.text);
  if (hasCue(clause, 'summary') && isRecap && isStatement(previous)) {
    return { ...clause, periods };
  }
  const refersBack =
    NEXT_DAY.test(clause.text) ||
    ((hasCue(clause, 'amount') || clause.text.startsWith('how far')) &&
      clause.unmatchedWordCount === 0) ||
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
    !/\b(lie in|woke up)\b/.test(source.text) &&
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
  const withBothSides = completeComparison(inheritSubject(clause, next), previous);
  const completed = inheritLaterPeriod(inheritContext(withBothSides, previous), next);
  return applyRelativeDay(completed, hasPeriod(clause) ? undefined : (previous ?? next));
}
