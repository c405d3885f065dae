import { METRICS } from '../metrics';
import { hasSubject } from './findSubjects';
import { type Clause, hasCalculation, hasCue, hasMetric, hasPeriod } from './parseClause';

const MAX_FAREWELL_WORD_COUNT = 4;
const MAX_UNMATCHED_THANKS_WORD_COUNT = 3;

const HOW_IT_WORKS = /^how (does|do|is|are) (?!i\b).*\b(work|works|scored|worked out)\b(?! out)/;
const HOW_MUCH_IS_NEEDED =
  /\b(how (much|many|long)\b.*\b(should|need|needs|can i)|what should my|do i need (to \w+ )?more)\b/;
const IMPERATIVE_REQUEST =
  /^(help(?! me (understand|see|find|figure|compare))|improve|increase|boost|raise|reduce|lower my|better)\b|\b(help|work|matter|worth it)( \?)?$/;
const OPEN_REQUEST =
  /\b((should|can|could|do) i|i (should|can|could)) (be )?(do|focus|work|improve|change|try|feel better|get better|healthier|prioriti[sz]e)(ing)?\b/;
const BARE_TIP_REQUEST =
  /\b(tips?|advice|suggest\w*|recommend\w*|plan)( for| me| today| tonight| tomorrow| the day| this week| based on my \w+| \?)*$/;

/** The training topic is left out because its words are also those of the exercise metric. */
function hasAdviceTopic(clause: Clause): boolean {
  return clause.topics.some(topic => topic !== 'training');
}

export function asksForHelp(clause: Clause): boolean {
  return clause.helpTopic !== undefined || /^(can you )?help( me)?( \?)?$/.test(clause.text);
}

export function isSmallTalk(clause: Clause): boolean {
  if (clause.smallTalk === 'farewell') {
    return clause.wordCount <= MAX_FAREWELL_WORD_COUNT;
  }
  const asksForData =
    hasSubject(clause) ||
    hasCalculation(clause) ||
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

/** "What is HRV?" asks for a definition, and "What is my HRV?" does not. */
export function asksForDefinition(clause: Clause): boolean {
  if (!hasMetric(clause) && clause.terms.length === 0) {
    return false;
  }
  if (hasCue(clause, 'definition') || HOW_IT_WORKS.test(clause.text)) {
    const linksTwoSubjects = clause.isYesNo && clause.metrics.length + clause.topics.length > 1;
    return clause.terms.length > 0 || !(linksTwoSubjects || hasCue(clause, 'decision', 'howTo'));
  }
  const isPersonal = hasCue(clause, 'possessive') || hasPeriod(clause);
  // The baseline and the sleep stages are also data that can be looked up.
  if (clause.terms.some(term => term !== 'baseline' && term !== 'sleepStages')) {
    return !(isPersonal && clause.untrackedSubject) || hasCue(clause, 'howTo', 'why');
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
  const isAnotherScore = clause.unmatchedWordCount > 1 && clause.text.includes('the score');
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

export function asksAboutOtherPerson(clause: Clause): boolean {
  const isAlsoAboutUser = /\b(i|me)\b/.test(clause.text) && !hasCue(clause, 'comparison');
  return hasMetric(clause) && hasCue(clause, 'otherPerson') && !isAlsoAboutUser;
}

/** "My HRV on the day I slept least" selects days by one metric and reads another. */
export function asksForSelectedDays(clause: Clause): boolean {
  const hasSelector = clause.superlatives.length > 0 || clause.threshold !== undefined;
  return (
    clause.metrics.length === 2 &&
    hasSelector &&
    hasCue(clause, 'condition') &&
    !hasCue(clause, 'howTo', 'decision')
  );
}

export function asksForCorrelation(clause: Clause): boolean {
  const comparesStages = clause.metrics.every(metric => METRICS[metric].kind === 'sleep');
  const isLinked =
    hasCue(clause, 'relation', 'influence', 'condition') ||
    (!hasPeriod(clause) &&
      !comparesStages &&
      (hasCue(clause, 'comparison') || /^(does|do) (?!i\b)|\bdo to\b/.test(clause.text)));
  return clause.metrics.length >= 2 && isLinked && !hasCue(clause, 'howTo', 'decision');
}

/** "What affects my HRV?" and "Are cold showers good for HRV?" */
export function asksForInfluences(clause: Clause): boolean {
  const asksForMore =
    (hasCue(clause, 'why') && hasCue(clause, 'self')) ||
    hasCue(clause, 'howTo', 'decision') ||
    hasAdviceTopic(clause) ||
    hasPeriod(clause);
  const isOutcome = clause.metrics.some(metric => METRICS[metric].kind !== 'total');
  return (
    isOutcome &&
    hasCue(clause, 'influence', 'relation') &&
    !asksForMore &&
    !clause.text.includes('my age')
  );
}

/** "Is my HRV good?" and "How much water should I drink?" */
export function asksForAssessment(clause: Clause): boolean {
  const isAboutTraining = clause.topics.includes('training');
  if (!hasMetric(clause) || hasAdviceTopic(clause) || hasCue(clause, 'count', 'why')) {
    return false;
  }
  if (HOW_MUCH_IS_NEEDED.test(clause.text)) {
    return !clause.threshold && !(isAboutTraining && hasPeriod(clause));
  }
  if (
    hasCue(clause, 'howTo', 'usual', 'comparison') ||
    (isAboutTraining && hasCue(clause, 'decision'))
  ) {
    return false;
  }
  const asksForVerdict =
    (clause.isYesNo || hasCue(clause, 'alternative')) &&
    hasCue(clause, 'verdict') &&
    !hasCue(clause, 'decision');
  return hasCue(clause, 'guideline') || asksForVerdict;
}

export function asksForAdvice(clause: Clause): boolean {
  if (!hasMetric(clause) && clause.topics.length === 0) {
    return (
      clause.unmatchedWordCount <= 1 &&
      [OPEN_REQUEST, BARE_TIP_REQUEST].some(pattern => pattern.test(clause.text))
    );
  }
  if (hasCue(clause, 'howTo', 'decision') || IMPERATIVE_REQUEST.test(clause.text)) {
    return !(clause.threshold && /\bhow (many|much) more\b/.test(clause.text));
  }
  if (hasAdviceTopic(clause)) {
    return (
      !hasMetric(clause) ||
      hasCue(clause, 'feeling', 'influence') ||
      !(hasCalculation(clause) || (hasCue(clause, 'past') && hasPeriod(clause)))
    );
  }
  if (
    hasCalculation(clause) ||
    hasCue(clause, 'past', 'amount', 'why', 'comparison', 'how', 'whatIs', 'change')
  ) {
    return false;
  }
  if (clause.topics.includes('training')) {
    const isUpcoming = clause.periods.every(
      ({ kind, offsets }) => kind === 'future' || offsets[0] === 0,
    );
    const namesExerciseTime =
      /\b(exercise|minutes|time|have i)\b/.test(clause.text) && !hasCue(clause, 'alternative');
    return isUpcoming && !namesExerciseTime;
  }
  return !clause.isYesNo && hasCue(clause, 'feeling');
}
