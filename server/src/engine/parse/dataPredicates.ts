import { METRICS } from '../metrics';
import { isSingleDay, isWholeWeek } from '../period';
import { hasSubject } from './findSubjects';
import { type Clause, hasCalculation, hasCue, hasMetric, hasPeriod } from './parseClause';

const ONGOING_COMPARISON =
  /^(am|is|are|have|has)\b.*\b(more|less|better|worse|higher|lower|longer|up|down)\b/;
const WHAT_CHANGED = /^(what|anything|has anything).* (changed|different)/;

function hasSuperlative(clause: Clause): boolean {
  return clause.superlatives.length > 0;
}

/** False for "How many steps are in the Eiffel Tower?" and "What is the best pizza?" */
export function isAboutOwnData(clause: Clause): boolean {
  if (clause.unmatchedWordCount === 0) {
    return true;
  }
  const isNearlyMatched = clause.unmatchedWordCount === 1;
  if (hasMetric(clause)) {
    return (
      hasCue(clause, 'self', 'day', 'count') ||
      hasPeriod(clause) ||
      (hasCalculation(clause) && isNearlyMatched)
    );
  }
  if (hasCue(clause, 'summary')) {
    return isNearlyMatched || hasPeriod(clause);
  }
  const asksAboutDays = hasCue(clause, 'trend', 'why', 'comparison')
    ? hasPeriod(clause)
    : hasCue(clause, 'day') && hasCalculation(clause);
  return asksAboutDays && isNearlyMatched;
}

export function asksForExplanation(clause: Clause): boolean {
  const hasTarget =
    hasMetric(clause) ||
    hasPeriod(clause) ||
    clause.grades.length > 0 ||
    hasSuperlative(clause) ||
    hasCue(clause, 'change');
  return hasCue(clause, 'why', 'influence') && hasTarget;
}

export function asksForSleepStages(clause: Clause): boolean {
  const isAboutSleep =
    hasMetric(clause) && clause.metrics.every(metric => METRICS[metric].kind === 'sleep');
  const asksForShare = hasCue(clause, 'share') && !hasCue(clause, 'change', 'comparison', 'count');
  const asksForBreakdown = /\bbreak ?down\b/.test(clause.text) && clause.periods.every(isSingleDay);
  return (
    clause.terms.includes('sleepStages') ||
    (isAboutSleep && !clause.threshold && (asksForShare || asksForBreakdown))
  );
}

/** "How many Poor days did I have?" */
export function asksForGradeCount(clause: Clause): boolean {
  const hasOtherCriterion = hasSuperlative(clause) || clause.threshold !== undefined;
  const isAboutScore = clause.metrics.every(metric => metric === 'stress');
  return (
    clause.grades.length > 0 &&
    isAboutScore &&
    hasCue(clause, 'count', 'whichDay') &&
    !hasOtherCriterion
  );
}

/** "Is my average sleep over 7 hours?" */
export function asksForAggregateCheck(clause: Clause): boolean {
  return (
    clause.threshold !== undefined &&
    (clause.text.includes('averag') || hasCue(clause, 'total')) &&
    !hasCue(clause, 'count')
  );
}

export function asksForCount(clause: Clause): boolean {
  if (clause.threshold) {
    const isOwnReport = /^i\b[^?]*$/.test(clause.text) && !hasCue(clause, 'count');
    return !isOwnReport && (hasMetric(clause) || hasCue(clause, 'day', 'self'));
  }
  const asksForUnusualDays =
    hasCue(clause, 'whichDay') &&
    hasMetric(clause) &&
    clause.comparative !== undefined &&
    clause.periods.length < 2 &&
    !clause.periods[0]?.hasEndpoints;
  const asksAboutEveryDay = clause.isYesNo && hasCue(clause, 'everyDay');
  return (
    !hasSuperlative(clause) && (hasCue(clause, 'count') || asksForUnusualDays || asksAboutEveryDay)
  );
}

export function asksForLargestChange(clause: Clause): boolean {
  return (
    clause.superlatives.length === 1 &&
    hasCue(clause, 'change') &&
    /\b(biggest|largest|greatest|most)\b/.test(clause.text)
  );
}

export function asksForComparison(clause: Clause): boolean {
  const [period, ...otherPeriods] = clause.periods;
  const hasDirection = clause.comparative !== undefined;
  if (otherPeriods.length > 0) {
    return (
      otherPeriods.length === 1 &&
      (hasDirection || hasCue(clause, 'comparison', 'change')) &&
      !clause.text.includes('add up')
    );
  }
  if (
    hasCue(clause, 'usual') ||
    (hasCue(clause, 'baseline') && (hasDirection || hasCue(clause, 'comparison')))
  ) {
    return true;
  }
  if (!period) {
    return hasMetric(clause)
      ? clause.isYesNo && /\b(high|low|elevated)\b/.test(clause.text)
      : WHAT_CHANGED.test(clause.text);
  }
  // A change within the week or within "the last 3 days" is a trend.
  const isRecentRange =
    period.offsets.length > 2 && period.offsets.at(-1) === 0 && period.label?.includes('last');
  if (
    (isWholeWeek(period) && !period.hasEndpoints) ||
    (hasCue(clause, 'trend') && period.offsets.length > 2)
  ) {
    return false;
  }
  const impliesReference =
    hasCue(clause, 'change') || (hasDirection && hasMetric(clause) && clause.isYesNo);
  return hasCue(clause, 'comparison') || (impliesReference && !isRecentRange);
}

export function asksForTrend(clause: Clause): boolean {
  const isOngoing = clause.metrics.length === 1 && ONGOING_COMPARISON.test(clause.text);
  return (hasCue(clause, 'trend', 'change') || isOngoing) && !clause.periods.some(isSingleDay);
}

export function asksForSummary(clause: Clause): boolean {
  const asksAboutPeriod =
    hasPeriod(clause) && !/\b(day|date|time) is\b|\bthe date\b/.test(clause.text);
  return !hasSubject(clause) && (hasCue(clause, 'summary', 'average') || asksAboutPeriod);
}
