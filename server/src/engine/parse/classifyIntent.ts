import { isSingleDay } from '../period';
import type { Cue } from '../vocabulary/cues';
import * as advice from './advicePredicates';
import * as count from './countPredicates';
import * as data from './dataPredicates';
import * as general from './generalPredicates';
import { type Clause, hasCue, hasMetric, hasPeriod, hasSuperlative } from './parseClause';

type IntentRule = readonly [intent: string, matches: (clause: Clause) => boolean];

function hasMetricWithCue(clause: Clause, cue: Cue): boolean {
  return hasMetric(clause) && hasCue(clause, cue);
}

/** The first rule that matches decides. */
const GENERAL_RULES = [
  ['help', general.asksForHelp],
  ['smallTalk', general.isSmallTalk],
  ['situation', advice.asksAboutSituation],
  ['betterDirection', general.asksForBetterDirection],
  ['definition', general.asksForDefinition],
  ['untracked', general.asksForUntracked],
  ['unknown', general.isUnrelated],
  ['otherPerson', general.asksAboutOtherPerson],
  ['jointCount', count.asksForJointCount],
  ['selectedDays', general.asksForSelectedDays],
  ['explanation', clause => general.asksForCorrelation(clause) && clause.periods.some(isSingleDay)],
  ['correlation', general.asksForCorrelation],
  ['sleepDebt', clause => hasCue(clause, 'sleepDebt')],
  ['influences', general.asksForInfluences],
  ['assessment', advice.asksForAssessment],
  ['advice', advice.asksForAdvice],
  ['unknownMetric', general.asksForUnknownMetric],
] as const satisfies readonly IntentRule[];

/** Tried next, for a clause about the user's own data. */
const DATA_RULES = [
  ['prediction', clause => hasMetricWithCue(clause, 'prediction')],
  ['explanation', data.asksForExplanation],
  ['unknownPeriod', clause => hasMetric(clause) && clause.hasUnknownPeriod],
  ['timeOfDay', clause => hasMetricWithCue(clause, 'timeOfDay')],
  ['coverage', clause => hasCue(clause, 'coverage')],
  ['metricArithmetic', data.asksForMetricArithmetic],
  ['periodShare', data.asksForPeriodShare],
  ['sleepStages', data.asksForSleepStages],
  ['deviation', clause => hasCue(clause, 'deviation')],
  ['distance', clause => hasCue(clause, 'nearest', 'farthest')],
  ['median', clause => hasMetricWithCue(clause, 'median') && !hasCue(clause, 'count')],
  [
    'summary',
    clause =>
      !hasMetric(clause) &&
      /\b(metric|number|stat|area|habit)\b/.test(clause.text) &&
      hasCue(clause, 'summary'),
  ],
  ['changeCount', count.asksForChangeCount],
  [
    'trimmedAverage',
    clause => hasCue(clause, 'exclusion') && hasCue(clause, 'average') && hasSuperlative(clause),
  ],
  ['gradeTally', clause => hasCue(clause, 'gradeTally')],
  ['ties', clause => hasCue(clause, 'tie')],
  ['topDays', clause => clause.rankCount !== undefined],
  ['aggregateCheck', count.asksForAggregateCheck],
  ['count', count.asksForCount],
  ['extreme', clause => hasCue(clause, 'ranking') && clause.periods.some(isSingleDay)],
  ['list', clause => hasCue(clause, 'ranking')],
  ['largestChange', count.asksForLargestChange],
  ['extreme', clause => hasSuperlative(clause) || hasCue(clause, 'range')],
  ['comparison', data.asksForComparison],
  ['baseline', clause => hasCue(clause, 'baseline')],
  ['trend', data.asksForTrend],
  ['list', clause => hasMetricWithCue(clause, 'whichDay')],
  [
    'list',
    clause =>
      hasMetricWithCue(clause, 'list') &&
      !hasCue(clause, 'sum') &&
      !/\b(average|do i)\b/.test(clause.text),
  ],
  ['average', clause => hasMetricWithCue(clause, 'average')],
  ['total', clause => hasMetricWithCue(clause, 'total')],
  [
    'total',
    clause =>
      hasMetricWithCue(clause, 'amount') && /\b(did|have) i\b.*\boverall\b/.test(clause.text),
  ],
  ['average', clause => hasMetricWithCue(clause, 'habitual') && !hasPeriod(clause)],
  ['value', clause => hasMetric(clause) && (hasPeriod(clause) || clause.unmatchedWordCount <= 1)],
  ['summary', data.asksForSummary],
] as const satisfies readonly IntentRule[];

export type Intent = (typeof GENERAL_RULES | typeof DATA_RULES)[number][0];

export function classifyIntent(clause: Clause): Intent {
  const rules = data.isAboutOwnData(clause) ? [...GENERAL_RULES, ...DATA_RULES] : GENERAL_RULES;
  return rules.find(([, matches]) => matches(clause))?.[0] ?? 'unknown';
}
