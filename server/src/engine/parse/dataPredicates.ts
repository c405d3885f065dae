import { METRICS } from '../metrics';
import { isSingleDay, isWholeWeek } from '../period';
import { hasSubject } from './findSubjects';
import {
  type Clause,
  hasCalculation,
  hasCue,
  hasMetric,
  hasPeriod,
  hasSuperlative,
} from './parseClause';

const ONGOING_COMPARISON =
  /^(am|is|are|have|has)\b.*\b(more|less|better|worse|higher|lower|longer|up|down|back on)\b/;
const WHAT_CHANGED = /^(what|anything|has anything).* (changed|different)/;

const ANOTHER_SCORE = /\bthe \w+ score\b|\bscore (of|in) the\b|^who\b/;
const MAX_UNMATCHED_WORD_COUNT = 2;

/** False for "How many steps are in the Eiffel Tower?" and "What is the best pizza?" */
export function isAboutOwnData(clause: Clause): boolean {
  if (clause.unmatchedWordCount === 0) {
    return true;
  }
  const isNearlyMatched = clause.unmatchedWordCount === 1;
  if (hasMetric(clause) && hasCue(clause, 'self') && !clause.text.includes('near me')) {
    const isSpecific = hasPeriod(clause) || hasCalculation(clause) || hasCue(clause, 'why');
    return clause.unmatchedWordCount <= MAX_UNMATCHED_WORD_COUNT + (isSpecific ? 2 : 0);
  }
  if (hasMetric(clause)) {
    return (
      isNearlyMatched &&
      !ANOTHER_SCORE.test(clause.text) &&
      (hasCue(clause, 'day', 'count', 'why') || hasPeriod(clause) || hasCalculation(clause))
    );
  }
  if (hasCue(clause, 'summary')) {
    return (
      isNearlyMatched ||
      (hasPeriod(clause) && clause.unmatchedWordCount <= MAX_UNMATCHED_WORD_COUNT)
    );
  }
  if (hasCue(clause, 'gradeTally')) {
    return true;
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
    clause.hasUnusedNumber ||
    (clause.comparative !== undefined && clause.text.includes(' so ')) ||
    hasCue(clause, 'change');
  return hasCue(clause, 'why', 'influence') && hasTarget;
}

export function asksForSleepStages(clause: Clause): boolean {
  const isAboutSleep =
    hasMetric(clause) && clause.metrics.every(metric => METRICS[metric].kind === 'sleep');
  const asksForShare =
    hasCue(clause, 'share') &&
    !hasCue(clause, 'change', 'comparison', 'count', 'usual') &&
    !clause.comparative;
  const asksForBreakdown = /\bbreak ?down\b/.test(clause.text) && clause.periods.every(isSingleDay);
  return (
    clause.terms.includes('sleepStages') ||
    (isAboutSleep && !clause.threshold && (asksForShare || asksForBreakdown))
  );
}

/** "Deep plus REM?" and "More REM or deep sleep?" */
export function asksForMetricArithmetic(clause: Clause): boolean {
  return (
    clause.metrics.length === 2 &&
    ['min', 'duration', 'points', 'ms'].some(unit =>
      clause.metrics.every(metric => METRICS[metric].unit === unit),
    ) &&
    clause.periods.length <= 1 &&
    !clause.periods[0]?.isReference &&
    !hasCue(clause, 'count', 'usual') &&
    !hasSuperlative(clause) &&
    hasCue(clause, 'sum', 'ratio', 'comparison', 'alternative')
  );
}

/** "What share of my steps came from Saturday?" */
export function asksForPeriodShare(clause: Clause): boolean {
  return (
    hasCue(clause, 'share') &&
    hasMetric(clause) &&
    clause.metrics.every(metric => METRICS[metric].kind === 'total' || metric === 'sleepMin') &&
    clause.periods.some(period => period.kind === 'days' && !isWholeWeek(period)) &&
    !clause.threshold &&
    !clause.comparative &&
    !/efficien|in bed/.test(clause.text) &&
    !hasCue(clause, 'change', 'comparison', 'count', 'ratio')
  );
}

export function asksForComparison(clause: Clause): boolean {
  const [period, ...otherPeriods] = clause.periods;
  const hasDirection = clause.comparative !== undefined;
  if (otherPeriods.length > 0) {
    return (
      otherPeriods.length === 1 &&
      (hasDirection ||
        hasCue(clause, 'comparison', 'change', 'ratio') ||
        /\b(as \w+ .*as|minus|exceed)\b/.test(clause.text)) &&
      !clause.text.includes('add up')
    );
  }
  if (
    hasCue(clause, 'usual') ||
    (hasCue(clause, 'baseline') &&
      (hasDirection || hasCue(clause, 'comparison', 'share', 'remaining')))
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
    hasCue(clause, 'change', 'effectiveness') ||
    (period.isReference === true && /\bas \w+ .*\bas\b/.test(clause.text)) ||
    (hasDirection &&
      hasMetric(clause) &&
      (clause.isYesNo || period.kind === 'previousWeek' || hasCue(clause, 'alternative')));
  return hasCue(clause, 'comparison') || (impliesReference && !isRecentRange);
}

export function asksForTrend(clause: Clause): boolean {
  const isOngoing = clause.metrics.length === 1 && ONGOING_COMPARISON.test(clause.text);
  return (
    (hasCue(clause, 'trend', 'change') || isOngoing) &&
    !clause.text.includes('day by day') &&
    !clause.periods.some(isSingleDay)
  );
}

export function asksForSummary(clause: Clause): boolean {
  const asksAboutPeriod =
    hasPeriod(clause) && !/\b(day|date|time) is\b|\bthe date\b/.test(clause.text);
  return (
    !hasSubject(clause) &&
    (hasCue(clause, 'summary') || /\b(average|typical)/.test(clause.text) || asksAboutPeriod)
  );
}
