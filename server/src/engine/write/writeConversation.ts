import { getGrade } from '../../../../src/domain/stress/grade';
import type { Week } from '../compute/week';
import { HELP_REPLIES, UNTRACKED_REPLIES } from '../content/conversation';
import { METRIC_DEFINITIONS, TERM_DEFINITIONS } from '../content/definitions';
import { GUIDELINES } from '../content/guidelines';
import { GENERAL_SUGGESTIONS, SUGGESTIONS_BY_METRIC } from '../content/suggestions';
import { ALL_DAY_METRICS, METRICS } from '../metrics';
import { hasSubject } from '../parse/findSubjects';
import type { Question } from '../parse/parseMessage';
import { REQUEST_OPENER } from '../parse/splitClauses';
import { isSingleDay, TODAY } from '../period';
import { type Answer, formatBullets, joinSentences } from './answer';
import { formatList } from './formatPeriods';
import { describeCurrentScore, describeMissingData, describePeriod } from './sentences';

export const OUT_OF_RANGE_REPLY =
  'I don’t have that far back: I only see your last 7 days. Ask me about “this week”, or open Insights for longer trends.';
export const UNKNOWN_PERIOD_REPLY =
  'I can’t tell which days you mean. Try naming one, such as “Monday” or “yesterday”.';
export const UNKNOWN_METRIC_REPLY =
  'I don’t have anything by that name. Ask me about your stress, HRV, resting heart rate, sleep, activity, daylight, mindful time, noise, water and caffeine.';
export const FUTURE_REPLY = 'I can’t tell what’s ahead, only what your last 7 days show.';
export const NO_DATA_REPLY =
  'I don’t have any health data from you yet. Wear your watch overnight and ask me again in the morning.';
export const TIME_OF_DAY_REPLY =
  'I don’t have times of day, only one number for each day. The Day view in Insights shows your stress hour by hour.';
export const OTHER_PERSON_REPLY =
  'I don’t have anyone else’s numbers, only yours. People differ a lot, so your own usual is the fairest comparison.';

export function writeDefinition({ terms, metrics, periods }: Question, week: Week): Answer {
  const quotedMetrics = terms.includes('grades') ? (['stress'] as const) : metrics;
  const [period = TODAY] = periods;
  // An all-day metric's definition already contrasts it with the morning one.
  const definedMetrics = metrics.filter(
    metric => !metrics.some(other => ALL_DAY_METRICS[metric] === other),
  );
  return {
    paragraphs: [
      ...terms.map(term => TERM_DEFINITIONS[term]),
      ...(terms.length > 0 ? [] : definedMetrics.map(metric => METRIC_DEFINITIONS[metric])),
      joinSentences(...quotedMetrics.map(metric => describePeriod(week, metric, period))),
    ],
  };
}

export function writeBetterDirection({ metrics }: Question, week: Week): Answer {
  return {
    paragraphs: metrics.flatMap(metric => [
      `For your ${METRICS[metric].name}, **${METRICS[metric].better} is generally better**. ${GUIDELINES[metric].text}`,
      describePeriod(week, metric, TODAY) ?? '',
    ]),
  };
}

/** Names the recognized metrics and offers exact questions about the first, without a number. */
export function writeClarification({ metrics }: Question): Answer {
  const [metric = 'stress'] = metrics;
  const { name } = METRICS[metric];
  const suggestions = [
    `What was my ${name} ${METRICS[metric].kind === 'sleep' ? 'last night' : 'today'}?`,
    `What was my ${metric === 'averageStress' ? '' : 'average '}${name} this week?`,
    `How is my ${name} trending?`,
  ];
  const names = formatList(metrics.map(recognizedMetric => METRICS[recognizedMetric].name));
  return {
    paragraphs: [
      `I can see this is about your ${names}, but I didn’t follow the rest, and I’d rather not give you the wrong number. Try one of these:`,
      formatBullets(suggestions),
    ],
    suggestions,
  };
}

/** Answers a question about a quoted value that no day has, without giving another day's. */
export function writeUnmatchedValue({ metrics, quotedAmount }: Question): Answer {
  const [metric = 'stress'] = metrics;
  const score = metric === 'stress' ? quotedAmount?.value : undefined;
  return {
    paragraphs: [
      joinSentences(
        score !== undefined && score <= 100 && `A score of ${score} is **${getGrade(score)}**.`,
        GUIDELINES[metric].text,
      ),
      `I don’t see that exact number in your ${METRICS[metric].name} for the last 7 days. Name a day and I’ll look it up.`,
    ],
  };
}

export function writeHelp({ helpTopic = 'capabilities', periods }: Question, week: Week): Answer {
  const [period = TODAY] = periods.filter(isSingleDay);
  const score =
    helpTopic === 'missingScore' && !describePeriod(week, 'stress', period)
      ? describeMissingData(week, 'stress', period)
      : '';
  return { paragraphs: [score, HELP_REPLIES[helpTopic]] };
}

export function writeUntracked(
  { untrackedSubject = 'body', metrics, periods }: Question,
  week: Week,
): Answer {
  const { name, hint = 'The app doesn’t track that.' } = UNTRACKED_REPLIES[untrackedSubject];
  // The user knows their goal, and can check the day's value against it.
  const value =
    untrackedSubject === 'goals' &&
    metrics[0] &&
    describePeriod(week, metrics[0], periods[0] ?? TODAY);
  return { paragraphs: [joinSentences(`I don’t have your ${name}.`, hint, value)] };
}

export function writeSmallTalk({ smallTalk = 'greeting' }: Question, week: Week): Answer {
  const replies = {
    greeting: joinSentences('Hi!', describeCurrentScore(week), 'What would you like to know?'),
    complaint:
      'I’m sorry I missed the mark. I understand one short question best, and you can check my numbers in Insights.',
    thanks: 'You’re welcome! Ask me any time.',
    farewell: 'Take care, and see you soon.',
    acknowledgement: 'Anything else you’d like to know?',
  };
  return { paragraphs: [replies[smallTalk]] };
}

/** Gives no number, and offers questions on the metric that was recognized, if any. */
export function writeUnknown(question: Question): Answer {
  const [metric] = question.metrics;
  const isFollowUp =
    question.unmatchedWordCount === 0 && /\b(that|it|why|more)\b/.test(question.text);
  const isOffTopic =
    REQUEST_OPENER.test(question.text) && question.unmatchedWordCount > 0 && !hasSubject(question);
  const examples = Object.values(metric ? SUGGESTIONS_BY_METRIC[metric] : GENERAL_SUGGESTIONS)
    .slice(0, 2)
    .map(example => `“${example}”`);
  return {
    paragraphs: [
      joinSentences(
        isOffTopic ? 'Sorry, I can’t help with that one.' : 'Sorry, I didn’t get that.',
        isFollowUp
          ? 'I read each message on its own, so I need the whole question.'
          : 'I’m best with your stress, HRV, sleep and activity over the last 7 days.',
        `Try ${examples.join(' or ')}`,
      ),
    ],
  };
}
