import { ALL_DAY_METRICS, METRICS } from '../metrics';
import { hasSubject } from './findSubjects';
import { type Clause, hasCalculation, hasCue, hasMetric, hasPeriod } from './parseClause';

const MAX_FAREWELL_WORD_COUNT = 4;
const MAX_UNMATCHED_THANKS_WORD_COUNT = 3;

const HOW_IT_WORKS = /^how (does|do|is|are) (?!i\b).*\b(work|works|scored|worked out)\b(?! out)/;
const BETTER_DIRECTION =
  /\b(want|should|supposed|better|best)\b.{0,40}\b(be|have|go) (an? )?(high|low|up|down)(er)? or\b|^is it (better|good|best) .{0,40}\b(be|have) (an? )?(high|low)|^is (an? )?(high|low)(er)? (\w+ ){1,5}(better|worse)( \?)?$/;

/** The training topic is left out because its words are also those of the exercise metric. */
export function hasAdviceTopic(clause: Clause): boolean {
  return clause.topics.some(topic => topic !== 'training');
}

/** "How much water does a tomato plant need?" has one keyword, and no user or request for advice. */
export function isUnrelated(clause: Clause): boolean {
  if (clause.hasUnrelatedSubject) {
    return !hasSubject(clause);
  }
  return (
    clause.unmatchedWordCount > 1 &&
    clause.metrics.every(metric => METRICS[metric].kind !== 'morning') &&
    !/\b(i|me)\b/.test(clause.text) &&
    !hasPeriod(clause) &&
    !(hasAdviceTopic(clause) && hasCue(clause, 'verdict', 'feeling')) &&
    !hasCue(clause, 'howTo', 'decision', 'influence', 'summary', 'average', 'alternative', 'day')
  );
}

export function asksForHelp(clause: Clause): boolean {
  // "Which days am I missing data for?" asks for the coverage.
  if (clause.helpTopic === 'missingScore' && hasCue(clause, 'count')) {
    return !hasCue(clause, 'coverage');
  }
  return clause.helpTopic !== undefined || /^(can you )?help( me)?( \?)?$/.test(clause.text);
}

export function isSmallTalk(clause: Clause): boolean {
  if (clause.smallTalk === 'farewell') {
    return (
      clause.wordCount <= MAX_FAREWELL_WORD_COUNT || /\b(see you|talk later)\b/.test(clause.text)
    );
  }
  const asksForData =
    hasSubject(clause) ||
    clause.situation !== undefined ||
    (hasCalculation(clause) && (clause.smallTalk !== 'thanks' || hasCue(clause, 'day'))) ||
    hasCue(clause, 'summary', 'why', 'howTo', 'possessive');
  const isAboutPeriod = hasPeriod(clause) && !/\byou\b/.test(clause.text);
  const maxUnmatchedWordCount = clause.smallTalk === 'thanks' ? MAX_UNMATCHED_THANKS_WORD_COUNT : 1;
  return (
    clause.smallTalk !== undefined &&
    !asksForData &&
    !isAboutPeriod &&
    clause.unmatchedWordCount <= maxUnmatchedWordCount
  );
}

/** "Do I want my HRV to be high or low?" */
export function asksForBetterDirection(clause: Clause): boolean {
  return hasMetric(clause) && clause.terms.length === 0 && BETTER_DIRECTION.test(clause.text);
}

/** "What is HRV?" asks for a definition, and "What is my HRV?" does not. */
export function asksForDefinition(clause: Clause): boolean {
  if (!hasMetric(clause) && clause.terms.length === 0) {
    return false;
  }
  if (hasCue(clause, 'definition') || HOW_IT_WORKS.test(clause.text)) {
    const linksTwoSubjects =
      clause.isYesNo &&
      clause.metrics.length + clause.topics.length > 1 &&
      !/\b(count|includ)/.test(clause.text);
    return clause.terms.length > 0 || !(linksTwoSubjects || hasCue(clause, 'decision', 'howTo'));
  }
  const contrastsWithAllDay = clause.metrics.some(metric =>
    clause.metrics.some(other => ALL_DAY_METRICS[metric] === other),
  );
  if (contrastsWithAllDay && !hasPeriod(clause)) {
    return true;
  }
  const isPersonal = hasCue(clause, 'possessive') || hasPeriod(clause);
  // The baseline and the sleep stages are also data that can be looked up.
  if (clause.terms.some(term => term !== 'baseline' && term !== 'sleepStages')) {
    const asksForOwnData = isPersonal || /\b(i|trend)\b/.test(clause.text);
    return !(asksForOwnData && clause.untrackedSubject) || hasCue(clause, 'howTo', 'why');
  }
  const asksForMore =
    hasCalculation(clause) ||
    hasAdviceTopic(clause) ||
    hasCue(
      clause,
      'guideline',
      'verdict',
      'howTo',
      'decision',
      'influence',
      'relation',
      'sleepDebt',
      'share',
    );
  const isAnotherScore =
    clause.unmatchedWordCount > 1 && /\bthe (score|stress)\b/.test(clause.text);
  return (
    (hasCue(clause, 'whatIs') || !hasMetric(clause)) &&
    !isPersonal &&
    !asksForMore &&
    !isAnotherScore
  );
}

/** "Should I run 5 miles?" names a distance, but asks for training advice. */
export function asksForUntracked(clause: Clause): boolean {
  const isIncidental =
    hasCue(clause, 'howTo', 'decision', 'influence') &&
    (hasMetric(clause) || clause.topics.length > 0);
  const statesGoal = clause.untrackedSubject === 'goals' && clause.threshold !== undefined;
  return clause.untrackedSubject !== undefined && !isIncidental && !statesGoal;
}

/** "What was my grip strength?" has the form of a lookup, but names nothing in the summary. */
export function asksForUnknownMetric(clause: Clause): boolean {
  return (
    /^((what|how) (is|was|are|were) my|how (many|much|often|long) (\w+ ){0,2}(did|have) i)\b/.test(
      clause.text,
    ) &&
    clause.unmatchedWordCount > 0 &&
    !hasSubject(clause) &&
    !hasCue(clause, 'summary', 'day')
  );
}

export function asksAboutOtherPerson(clause: Clause): boolean {
  const isAlsoAboutUser = /\b(i|me)\b/.test(clause.text) && !hasCue(clause, 'comparison');
  return (
    (hasMetric(clause) || hasCue(clause, 'comparison')) &&
    hasCue(clause, 'otherPerson') &&
    !isAlsoAboutUser
  );
}

/** "My HRV on the day I slept least" selects days by one metric and reads another. */
export function asksForSelectedDays(clause: Clause): boolean {
  const hasCriterion =
    clause.superlatives.length > 0 ||
    clause.threshold !== undefined ||
    (clause.selector === 'stress' && clause.grades.length > 0) ||
    (hasCue(clause, 'average', 'whatIs') &&
      !hasCue(clause, 'influence', 'relation') &&
      !clause.isYesNo);
  const isSelection =
    clause.metrics.length === 1 || (clause.metrics.length === 2 && hasCue(clause, 'condition'));
  return (
    clause.selector !== undefined &&
    hasCriterion &&
    !hasCue(clause, 'exclusion') &&
    isSelection &&
    !hasCue(clause, 'howTo', 'decision', 'why')
  );
}

export function asksForCorrelation(clause: Clause): boolean {
  const [metric, otherMetric] = clause.metrics;
  // "Is meditating doing anything for me?" asks about its link with the score.
  if (metric && !otherMetric) {
    return (
      METRICS[metric].kind === 'total' &&
      hasCue(clause, 'effectiveness') &&
      !hasPeriod(clause) &&
      !hasAdviceTopic(clause)
    );
  }
  const comparesStages = clause.metrics.every(metric => METRICS[metric].kind === 'sleep');
  const isLinked =
    hasCue(clause, 'relation', 'influence', 'condition', 'effectiveness') ||
    (!hasPeriod(clause) &&
      !comparesStages &&
      !hasCue(clause, 'range', 'count') &&
      (hasCue(clause, 'comparison') || /^(does|do) (?!i\b)|\bdo to\b/.test(clause.text)));
  return (
    clause.metrics.length >= 2 &&
    !(clause.metrics.length > 2 && hasCue(clause, 'alternative')) &&
    isLinked &&
    !hasCue(clause, 'howTo', 'decision')
  );
}

/** "What affects my HRV?" and "Are cold showers good for HRV?" */
export function asksForInfluences(clause: Clause): boolean {
  const asksForMore =
    (hasCue(clause, 'why') && hasCue(clause, 'self')) ||
    hasCue(clause, 'howTo', 'decision') ||
    hasAdviceTopic(clause) ||
    hasPeriod(clause) ||
    /^help\b|\b(contributing|affecting|hurting)\b/.test(clause.text);
  const isOutcome = clause.metrics.some(metric => METRICS[metric].kind !== 'total');
  return (
    isOutcome &&
    hasCue(clause, 'influence', 'relation') &&
    !asksForMore &&
    !clause.text.includes('my age')
  );
}
