import { hasAdviceTopic } from './generalPredicates';
import { type Clause, hasCalculation, hasCue, hasMetric, hasPeriod } from './parseClause';

const HOW_MUCH_IS_NEEDED =
  /\b(how (much|many|long)\b.*\b(should|need|needs|can i)|what should my|do i need (to (\w+ ){1,2})?more)\b/;
const IMPERATIVE_REQUEST =
  /^(help(?! me (understand|see|find|figure|compare))|improve|increase|boost|raise|reduce|lower my|better)\b|\b(help|work|matter|worth it)( \?)?$/;
const OPEN_REQUEST =
  /\b((should|can|could|do) i|i (should|can|could)) (be )?(do|focus|work|improve|change|try|feel better|get better|healthier|prioriti[sz]e)(ing)?\b/;
const BARE_TIP_REQUEST =
  /\b(tips?|advice|suggest\w*|recommend\w*|plan)( for| me| today| tonight| tomorrow| the day| this week| based on my \w+| \?)*$/;

/** "Do ice baths help?" asks for advice, but "How did I sleep after my flight?" asks for a number. */
export function asksAboutSituation(clause: Clause): boolean {
  const asksForData =
    (hasCalculation(clause) && !clause.superlatives.includes('better')) ||
    hasCue(clause, 'past', 'why', 'comparison') ||
    /\b(how (much|many|long) (\w+ )?(do|have|am) i|(what|how|when) (is|are|has) my|when i|^(am|have) i .*(less|down|back))\b/.test(
      clause.text,
    );
  return (
    clause.situation !== undefined &&
    !(clause.situation === 'workload' && hasAdviceTopic(clause)) &&
    (hasCue(clause, 'howTo', 'decision') || !asksForData) &&
    !clause.periods.some(period => period.kind === 'previousWeek')
  );
}

/** "Is my HRV good?" and "How much water should I drink?" */
export function asksForAssessment(clause: Clause): boolean {
  const isAboutTraining = clause.topics.includes('training');
  if (
    !hasMetric(clause) ||
    hasAdviceTopic(clause) ||
    hasCue(clause, 'count', 'why', 'occurrence', 'lastMatch', 'streak') ||
    (clause.threshold && /\b(did|have) i\b/.test(clause.text))
  ) {
    return false;
  }
  if (HOW_MUCH_IS_NEEDED.test(clause.text)) {
    return (
      !clause.threshold && !hasCue(clause, 'comparison') && !(isAboutTraining && hasPeriod(clause))
    );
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
  const asksForResult = hasCue(clause, 'effectiveness') && hasPeriod(clause);
  if (
    (asksForResult || clause.text.includes('so far')) &&
    hasMetric(clause) &&
    !hasAdviceTopic(clause) &&
    !hasCue(clause, 'decision')
  ) {
    return false;
  }
  if (!hasMetric(clause) && clause.topics.length === 0) {
    return (
      clause.unmatchedWordCount <= 1 &&
      ([OPEN_REQUEST, BARE_TIP_REQUEST].some(pattern => pattern.test(clause.text)) ||
        (clause.unmatchedWordCount === 0 &&
          hasCue(clause, 'howTo') &&
          !hasCue(clause, 'summary', 'comparison')))
    );
  }
  if (hasCue(clause, 'howTo', 'decision') || IMPERATIVE_REQUEST.test(clause.text)) {
    return !(
      (clause.threshold ?? hasCue(clause, 'comparison')) &&
      /\bhow (many|much)\b.*\b(more|need)\b/.test(clause.text)
    );
  }
  if (hasAdviceTopic(clause)) {
    if (hasCue(clause, 'why') && clause.topics.includes('alcohol') && hasPeriod(clause)) {
      return false;
    }
    return (
      !hasMetric(clause) ||
      hasCue(clause, 'feeling', 'influence') ||
      !(
        hasCalculation(clause) ||
        (hasCue(clause, 'past') && (hasPeriod(clause) || hasCue(clause, 'amount')))
      )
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
