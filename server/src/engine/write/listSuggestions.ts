import { type CoachMetric, MAX_SUGGESTIONS } from '../../../../contracts/coach';
import { listReadings, type Week } from '../compute/week';
import { METRICS } from '../metrics';
import type { Intent } from '../parse/classifyIntent';
import type { Question } from '../parse/parseMessage';
import { getSizeAdjective } from './formatValues';

const NO_DATA_QUESTIONS = [
  'What is HRV?',
  'How is the score calculated?',
  'How can I sleep better?',
];

type Suggestion = readonly [intent: Intent, text: string];

const GENERAL_SUGGESTIONS: Suggestion[] = [
  ['advice', 'Should I train today?'],
  ['summary', 'How was my week?'],
  ['value', 'How did I sleep last night?'],
  ['explanation', 'What’s behind my score today?'],
];

function listMetricSuggestions(metric: CoachMetric): Suggestion[] {
  const { name } = METRICS[metric];
  return [
    ['trend', `How is my ${name} trending?`],
    ['advice', `How can I improve my ${name}?`],
    ['extreme', `When was my ${name} ${getSizeAdjective(metric, 1)}est?`],
    ['average', `What’s my average ${name}?`],
  ];
}

/** Returns follow-up questions that the summary can answer and that were not just asked. */
export function listSuggestions(questions: readonly Question[], week: Week): string[] {
  const hasData = (metric: CoachMetric) => listReadings(week, metric).length > 1;
  const metric = questions.flatMap(question => question.metrics).find(hasData);
  if (!metric && !hasData('stress') && !hasData('sleepMin')) {
    return NO_DATA_QUESTIONS;
  }
  const isNew = ([intent]: Suggestion) => questions.every(question => question.intent !== intent);
  const metricSuggestions = metric ? listMetricSuggestions(metric).filter(isNew) : [];
  return [...metricSuggestions.slice(0, MAX_SUGGESTIONS - 1), ...GENERAL_SUGGESTIONS.filter(isNew)]
    .slice(0, MAX_SUGGESTIONS)
    .map(([, text]) => text);
}
