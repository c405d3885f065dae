import type { Week } from '../compute/week';
import { HELP_REPLIES, UNTRACKED_REPLIES } from '../content/conversation';
import { METRIC_DEFINITIONS, TERM_DEFINITIONS } from '../content/definitions';
import { SAFETY_NOTE } from '../content/referrals';
import type { Question } from '../parse/parseMessage';
import { TODAY } from '../period';
import { type Answer, joinSentences } from './answer';
import { describePeriod } from './sentences';

export const OUT_OF_RANGE_REPLY =
  'I don’t have that period: I only see your last 7 days. Insights shows longer trends.';
export const UNKNOWN_PERIOD_REPLY =
  'I can’t tell which days you mean. Try naming one, such as “Monday” or “yesterday”.';
export const FUTURE_REPLY = 'I can’t tell what’s ahead, only what your last 7 days show.';
export const NO_DATA_REPLY =
  'I don’t have any health data from you yet. Wear your watch overnight and ask me again in the morning.';
export const TIME_OF_DAY_REPLY =
  'I don’t have times of day, only one number for each day. The Day view in Insights shows your stress hour by hour.';
export const OTHER_PERSON_REPLY =
  'I don’t have anyone else’s numbers, only yours. People differ a lot, so your own baseline is the fairest comparison.';

export function writeDefinition({ terms, metrics, periods }: Question, week: Week): Answer {
  const [metric] = terms.includes('grades') ? (['stress'] as const) : metrics;
  const [period = TODAY] = periods;
  return {
    paragraphs: [
      ...terms.map(term => TERM_DEFINITIONS[term]),
      ...(terms.length > 0 ? [] : metrics.map(definedMetric => METRIC_DEFINITIONS[definedMetric])),
      (metric && describePeriod(week, metric, period)) ?? '',
    ],
  };
}

export function writeHelp({ helpTopic = 'capabilities' }: Question): Answer {
  return { paragraphs: [HELP_REPLIES[helpTopic]] };
}

export function writeUntracked({ untrackedSubject = 'body' }: Question): Answer {
  const { name, hint = 'The app doesn’t track that.' } = UNTRACKED_REPLIES[untrackedSubject];
  return { paragraphs: [`I don’t have your ${name}. ${hint}`] };
}

export function writeSmallTalk({ smallTalk = 'greeting' }: Question, week: Week): Answer {
  const replies = {
    greeting: joinSentences(
      'Hi!',
      describePeriod(week, 'stress', TODAY),
      'What would you like to know?',
    ),
    thanks: 'You’re welcome! Ask me any time.',
    farewell: 'Take care, and see you soon.',
    acknowledgement: 'Anything else you’d like to know?',
  };
  return { paragraphs: [replies[smallTalk]] };
}

export function writeUnknown(): Answer {
  return {
    paragraphs: [
      'I didn’t understand that. I read each message on its own, and can answer questions about your stress, HRV, sleep and activity over the last 7 days, such as “How did I sleep last night?”',
      SAFETY_NOTE,
    ],
  };
}
