import type { CoachMetric } from '../../../../contracts/coach';
import { type Clause, hasCue, hasMetric, hasSuperlative } from './parseClause';

/** From these amounts on, a limit for several days means their total. */
const MIN_WEEKLY_AMOUNTS: Partial<Record<CoachMetric, number>> = {
  steps: 30_000,
  activeKcal: 2000,
  exerciseMin: 120,
  mindfulMin: 45,
  caffeineMg: 800,
};

/** "How many days in a row did my stress go up?" */
export function asksForChangeCount(clause: Clause): boolean {
  const asksAboutDays =
    hasCue(clause, 'count', 'streak') ||
    (clause.isYesNo && hasCue(clause, 'everyDay', 'occurrence'));
  return (
    (hasCue(clause, 'change') ||
      /\bthan the (previous \w+|(day|night) before)\b/.test(clause.text)) &&
    asksAboutDays &&
    !hasCue(clause, 'usual', 'baseline', 'ratio') &&
    (clause.threshold?.isRelative ?? true) &&
    !asksForLargestChange(clause)
  );
}

/** "On which days did I sleep under 7 hours and score over 60?" or "… were both above average?" */
export function asksForJointCount(clause: Clause): boolean {
  return clause.secondThreshold
    ? hasMetric(clause) &&
        !clause.text.includes('averag') &&
        !hasCue(clause, 'comparison', 'decision')
    : clause.metrics.length === 2 && hasCue(clause, 'count') && clause.text.includes('both');
}

/** "Is my average sleep over 7 hours?" and "Have I reached 150 minutes of exercise this week?" */
export function asksForAggregateCheck(clause: Clause): boolean {
  const [metric] = clause.metrics;
  const amount = clause.threshold?.amounts[0]?.value;
  if (amount === undefined || clause.threshold?.isRelative || hasCue(clause, 'count')) {
    return false;
  }
  const isWeeklyAmount =
    metric !== undefined &&
    amount >= (MIN_WEEKLY_AMOUNTS[metric] ?? Infinity) &&
    clause.periods.some(period => period.offsets.length > 1) &&
    !hasCue(clause, 'day', 'occurrence');
  return clause.text.includes('averag') || hasCue(clause, 'total') || isWeeklyAmount;
}

/** "How many Poor days did I have?" and "Have I had a Good score this week?" */
function asksForGradeCount(clause: Clause): boolean {
  return (
    clause.grades.length > 0 &&
    clause.metrics.every(metric => metric === 'stress') &&
    !clause.threshold &&
    (hasCue(clause, 'streak') ||
      (hasCue(clause, 'count', 'whichDay', 'occurrence', 'lastMatch') && !hasSuperlative(clause)))
  );
}

export function asksForCount(clause: Clause): boolean {
  if (
    clause.threshold &&
    (!clause.threshold.isRelative || hasCue(clause, 'count', 'occurrence', 'everyDay'))
  ) {
    const isOwnReport = /^i\b[^?]*$/.test(clause.text) && !hasCue(clause, 'count');
    return !isOwnReport && (hasMetric(clause) || hasCue(clause, 'day', 'self'));
  }
  if (hasCue(clause, 'ratio')) {
    return false;
  }
  if (asksForGradeCount(clause) || hasCue(clause, 'streak')) {
    return !asksForLargestChange(clause);
  }
  const asksForUnusualDays =
    hasCue(clause, 'whichDay') &&
    hasMetric(clause) &&
    clause.comparative !== undefined &&
    clause.periods.length < 2 &&
    !clause.periods[0]?.hasEndpoints;
  const asksAboutEveryDay =
    clause.isYesNo &&
    (hasCue(clause, 'everyDay') || (hasMetric(clause) && /\bever\b/.test(clause.text)));
  return (
    !hasSuperlative(clause) &&
    (hasCue(clause, 'count', 'lastMatch') || asksForUnusualDays || asksAboutEveryDay)
  );
}

export function asksForLargestChange(clause: Clause): boolean {
  return (
    clause.superlatives.length === 1 &&
    hasCue(clause, 'change') &&
    /\b(biggest|largest|greatest|sharpest|steepest|most)\b/.test(clause.text)
  );
}
