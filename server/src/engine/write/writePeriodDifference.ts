import type { CoachMetric } from '../../../../contracts/coach';
import { resolveComparedPeriods } from '../compute/comparison';
import { listDifferingFactors } from '../compute/factors';
import { computeAverage } from '../compute/statistics';
import type { Week } from '../compute/week';
import { COMMON_INFLUENCES } from '../content/guidelines';
import { METRICS } from '../metrics';
import { hasCue, hasSuperlative } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, isWholeWeek, type Period, PREVIOUS_WEEK, TODAY } from '../period';
import { type Answer, formatBullets } from './answer';
import { compareMetric, writeComparison } from './writeComparison';

const RELATIVE_WORD =
  /\b(better|worse|higher|lower|longer|shorter|calmer|more|less|up|down|different)\b/;

/** "Why is this week worse than last week?" and "Why has my HRV dropped since Saturday?" */
export function asksForPeriodDifference(question: Question, week: Week): boolean {
  const [period, otherPeriod] = question.periods;
  if (!period || question.periods.length > 2 || !hasCue(question, 'why')) {
    return false;
  }
  if (otherPeriod) {
    // With two metrics, one period may date the cause: "Did Monday's coffee hurt Tuesday's HRV?"
    return hasCue(question, 'comparison') || (question.metrics.length < 2 && !question.isYesNo);
  }
  if (isSingleDay(period) || hasSuperlative(question)) {
    return false;
  }
  const impliesPreviousWeek =
    (period.kind === 'previousWeek' || isWholeWeek(period)) &&
    week.previousWeek !== undefined &&
    RELATIVE_WORD.test(question.text);
  return (
    impliesPreviousWeek ||
    hasCue(question, 'comparison') ||
    (period.hasEndpoints === true && hasCue(question, 'change'))
  );
}

/** Adds the side that "worse this week" and "higher than at the weekend" leave unsaid. */
function listComparedPeriods(question: Question): readonly Period[] {
  const [period, otherPeriod] = question.periods;
  if (
    period?.kind !== 'days' ||
    otherPeriod ||
    period.hasEndpoints ||
    hasCue(question, 'usual', 'baseline')
  ) {
    return question.periods;
  }
  if (isWholeWeek(period) && !period.isReference) {
    return [period, PREVIOUS_WEEK];
  }
  return period.isReference ? [TODAY, period] : [period];
}

/** Compares `metric` between the two periods, then each factor that differs notably between them. */
export function writePeriodDifference(question: Question, week: Week, metric: CoachMetric): Answer {
  const comparison = {
    ...question,
    metrics: [metric],
    periods: listComparedPeriods(question),
    isYesNo: false,
  };
  const { paragraphs } = writeComparison(comparison, week);
  const [subject, reference] = resolveComparedPeriods(comparison, week, metric);
  if (
    reference === 'baseline' ||
    [subject, reference].some(period => computeAverage(week, metric, period) === undefined)
  ) {
    return { paragraphs };
  }
  const factorComparison = { ...comparison, metrics: [], periods: [subject, reference] };
  const factorLines = listDifferingFactors(week, metric, subject, reference).flatMap(
    factor => compareMetric(factorComparison, week, factor)?.[0] ?? [],
  );
  return {
    paragraphs: [
      ...paragraphs,
      factorLines.length > 0 ? 'What else was different:' : '',
      formatBullets(factorLines),
      `I can’t be sure of the cause. It usually comes down to ${COMMON_INFLUENCES[METRICS[metric].kind]}.`,
    ],
  };
}
