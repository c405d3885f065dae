import { isOvernight } from '../metrics';
import { createNight, isSamePeriod, isSingleDay, THIS_WEEK } from '../period';
import { hasSubject } from './findSubjects';
import { type Clause, hasCue, hasSuperlative } from './parseClause';
import { REQUEST_OPENER } from './splitClauses';

export const PRONOUN = /\b(it|that|this|them|mine|those)\b/;
const COMPARATIVE_WORD =
  /\b(more|less|fewer|better|worse|higher|lower|longer|shorter|quieter|louder|noisier|calmer|different)\b/;

/** In "How many steps yesterday, and is that more than Saturday?", `previous` holds one side. */
function inheritComparedPeriod(clause: Clause, previous: Clause | undefined): Clause {
  const [reference, ...otherPeriods] = clause.periods;
  const hasOneSide = reference?.isReference && otherPeriods.length === 0;
  const refersBack = PRONOUN.test(clause.text) || hasCue(clause, 'past') || !hasSubject(clause);
  if (!previous || !hasOneSide || !refersBack) {
    return clause;
  }
  // The parser does not know which day "my best night" is.
  if (hasSuperlative(previous) && REQUEST_OPENER.test(previous.text) && PRONOUN.test(clause.text)) {
    return { ...clause, hasUnknownPeriod: true };
  }
  const subject =
    previous.periods.find(period => !period.isReference) ??
    (hasCue(previous, 'average') ? THIS_WEEK : undefined);
  const [offset = 0] = subject?.offsets ?? [];
  if (
    subject &&
    isSingleDay(subject) &&
    clause.text.includes('that night') &&
    !previous.metrics.some(isOvernight)
  ) {
    return { ...clause, periods: [createNight(offset), reference] };
  }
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
    hasCue(clause, 'comparison') ||
    ((continuesSubject || /^how much \w+er\b(?<!water)/.test(clause.text)) &&
      COMPARATIVE_WORD.test(clause.text));
  return asksToCompare && reference.kind !== 'future'
    ? {
        ...clause,
        periods: [period, { ...reference, isReference: true }],
        cues: new Set([...clause.cues, 'comparison']),
      }
    : clause;
}

/** Fills in the side of a comparison that `clause` leaves to `previous`. */
export function completeComparison(clause: Clause, previous: Clause | undefined): Clause {
  if (!previous || !/\bcompare( \?|$)/.test(clause.text)) {
    return inheritReferencePeriod(inheritComparedPeriod(clause, previous), previous);
  }
  if (hasSuperlative(previous) && REQUEST_OPENER.test(previous.text)) {
    return { ...clause, hasUnknownPeriod: true };
  }
  // "Last night" implies sleep, but "How does last night compare?" keeps the previous metric.
  const keepsMetric = previous.metrics.length > 0 && /\bdoes \w+ night compare/.test(clause.text);
  return inheritReferencePeriod(
    keepsMetric ? { ...clause, metrics: previous.metrics } : clause,
    previous,
  );
}
