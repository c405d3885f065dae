import { isSingleDay } from '../period';
import type { Intent } from './classifyIntent';
import { type Clause, hasCue, hasMetric, hasPeriod } from './parseClause';
import { CALCULATION_INTENTS } from './qualifiers';

/** The limit for a question whose calculation, day or form is explicit. */
const MAX_UNMATCHED_WORD_COUNT = 2;

/** Their writers read only the first period. */
const SINGLE_PERIOD_INTENTS: readonly Intent[] = ['jointCount', 'selectedDays', 'sleepDebt'];

const STATUS_OPENER = /^how (is|are|was|were|did|has) my\b/;

/** In "How much coffee have I guzzled?" and "What score did I land on today?", the form suffices. */
function isExplicitLookup(clause: Clause): boolean {
  const comparesDays = clause.isYesNo && clause.periods.length > 1;
  const namesDays = hasPeriod(clause) && clause.periods.every(isSingleDay) && !comparesDays;
  return namesDays || hasCue(clause, 'amount') || STATUS_OPENER.test(clause.text);
}

/** A metric alone selects a lookup, so unused wording may hold the request: "Is my HRV plateauing?" */
function isUnclearLookup(clause: Clause): boolean {
  const asksForChoice =
    /\bwhich\b/.test(clause.text) ||
    (hasCue(clause, 'alternative') && clause.comparative !== undefined);
  const maxUnmatchedWordCount = isExplicitLookup(clause) ? MAX_UNMATCHED_WORD_COUNT : 0;
  return (
    asksForChoice ||
    hasCue(clause, 'partialPeriod') ||
    clause.unmatchedWordCount > maxUnmatchedWordCount
  );
}

/** Returns whether the writer of `intent` might give a number that `clause` does not ask for. */
export function hasUnclearRequest(clause: Clause, intent: Intent): boolean {
  if (intent === 'correlation') {
    return clause.metrics.length > 2;
  }
  if (!CALCULATION_INTENTS.includes(intent) || !hasMetric(clause)) {
    return false;
  }
  if (intent === 'value' || (intent === 'average' && !hasCue(clause, 'average'))) {
    return isUnclearLookup(clause);
  }
  const dropsPeriod =
    SINGLE_PERIOD_INTENTS.includes(intent) &&
    clause.periods.filter(period => !isSingleDay(period)).length > 1;
  return dropsPeriod || clause.unmatchedWordCount > MAX_UNMATCHED_WORD_COUNT;
}
