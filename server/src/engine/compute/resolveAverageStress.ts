import type { Question } from '../parse/parseMessage';
import { THIS_WEEK } from '../period';
import { computeAverage } from './statistics';
import type { Week } from './week';

const AVERAGE_STRESS =
  /(?<!\b(above|below|than) (my |the )?)\b(average|mean) (daily |weekly )?stress\b|\bstress (level )?average\b/;
const MORNING_SCORE_WORD = /\b(scores?|mornings?|grades?)\b/;

/** Reads "average stress" as the figure that Insights gives that label, if the summary holds it. */
export function resolveAverageStress(question: Question, week: Week): Question {
  const { text, intent, metrics, periods, selector } = question;
  const isNamed =
    AVERAGE_STRESS.test(text) || (intent === 'average' && /\bstress.*\baverage\b/.test(text));
  const isAvailable = () =>
    (periods.length > 0 ? periods : [THIS_WEEK]).every(
      period => computeAverage(week, 'averageStress', period) !== undefined,
    );
  if (!isNamed || selector === 'stress' || MORNING_SCORE_WORD.test(text) || !isAvailable()) {
    return question;
  }
  return {
    ...question,
    metrics: metrics.map(metric => (metric === 'stress' ? 'averageStress' : metric)),
  };
}
