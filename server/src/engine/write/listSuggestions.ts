import { type CoachMetric, MAX_SUGGESTIONS } from '../../../../contracts/coach';
import { listReadings, type Week } from '../compute/week';
import {
  CALMING_SUGGESTIONS,
  GENERAL_SUGGESTIONS,
  NO_DATA_SUGGESTIONS,
  SUGGESTIONS_BY_METRIC,
} from '../content/suggestions';
import type { Question } from '../parse/parseMessage';

/** Returns follow-up questions that the summary can answer and that were not just asked. */
export function listSuggestions(questions: readonly Question[], week: Week): string[] {
  if (
    questions.every(({ intent, smallTalk }) => intent === 'smallTalk' && smallTalk === 'farewell')
  ) {
    return [];
  }
  if (questions.some(({ intent, topics }) => intent === 'advice' && topics.includes('calming'))) {
    return CALMING_SUGGESTIONS;
  }
  const hasData = (metric: CoachMetric) => listReadings(week, metric).length > 1;
  const metric = questions
    // The "glasses" of a question on wine imply the water metric.
    .flatMap(question => (question.topics.includes('alcohol') ? [] : question.metrics))
    .find(hasData);
  if (!metric && !hasData('stress') && !hasData('sleepMin')) {
    return NO_DATA_SUGGESTIONS;
  }
  const askedIntents = new Set<string>(questions.map(question => question.intent));
  const texts = [metric ? SUGGESTIONS_BY_METRIC[metric] : {}, GENERAL_SUGGESTIONS]
    .flatMap(suggestions => Object.entries(suggestions))
    .flatMap(([intent, text]) => (askedIntents.has(intent) ? [] : text));
  return [...new Set(texts)].slice(0, MAX_SUGGESTIONS);
}
