import type { CoachMetric } from '../../../../contracts/coach';
import { QUICK_LOG_AMOUNT } from '../../../../src/domain/intake/intakeLog';
import { listFactors } from '../compute/factors';
import { assessReadiness, hasShortNight, needsRecovery } from '../compute/readiness';
import { computeAverage } from '../compute/statistics';
import { findReading, type Week } from '../compute/week';
import { ADVICE, type Advice, ADVICE_BY_METRIC } from '../content/advice';
import { MAX_DAILY_CAFFEINE_MG } from '../content/guidelines';
import { SITUATION_ADVICE } from '../content/situations';
import { TRAINING_ADVICE } from '../content/training';
import { isOvernight, METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { THIS_WEEK, TODAY } from '../period';
import { type Answer, formatBullets, formatEvidence, formatTip, joinSentences } from './answer';
import { describeFactor } from './describeFactors';
import { formatValue } from './formatValues';
import { missesGuideline } from './selectTip';
import { describeCurrentScore, describePeriod } from './sentences';
import { findWeakestHabit } from './writeSummary';

const ASKS_FOR_METHOD = /^(how (do|can|to|should)|what|which)\b/;
const ASKS_TO_TRAIN =
  /^((should|can|shall) i|am i (ready|ok|good) to|is (it ok|today a good day) to) (still |go )?(to the |for a )?(train|work out|workout|exercise|run|lift|gym)\b/;
const ASKS_TO_REST = /^(should i|do i need) (to )?(take )?(a )?(rest|day off)\b/;

/** Returns no verdict when the advice is to train lightly, which is neither yes nor no. */
function describeTrainingVerdict(question: Question, state: keyof typeof TRAINING_ADVICE): string {
  const canTrain = state === 'hard' || state === 'normal';
  const needsRest = state === 'rest' || state === 'ill';
  const asksToTrain = ASKS_TO_TRAIN.test(question.text);
  const isYesNo =
    (asksToTrain || ASKS_TO_REST.test(question.text)) && !/\b(or|tomorrow)\b/.test(question.text);
  if (!isYesNo || !(canTrain || needsRest)) {
    return '';
  }
  return asksToTrain === canTrain ? 'Yes.' : 'No.';
}

function writeTrainingAdvice(question: Question, week: Week): Answer {
  const feeling = (['ill', 'sore'] as const).find(cue => hasCue(question, cue));
  const readiness = assessReadiness(week);
  const isReturning = hasCue(question, 'recentlyIll') && readiness !== 'rest';
  const state = feeling ?? (isReturning ? 'recentlyIll' : readiness);
  const { verdict, tip } = TRAINING_ADVICE[state];
  const evidence = listFactors(week, 'stress', 0)
    .filter(factor => isOvernight(factor.metric))
    .map(factor => describeFactor(week, factor));
  return {
    paragraphs: [
      joinSentences(
        question.unmatchedWordCount > 0 &&
          ASKS_FOR_METHOD.test(question.text) &&
          'I can’t coach technique or write a program, only tell how ready you are.',
        describeTrainingVerdict(question, state),
        verdict,
        question.text.includes('tomorrow') && 'For tomorrow, check your new score in the morning.',
      ),
      describeCurrentScore(week),
      formatEvidence(evidence),
    ],
    tip: formatTip('Try today', tip),
  };
}

/** Returns the yes or no that today's numbers give to "Can I …?", or an empty string. */
function describeDecision(question: Question, week: Week, advice: Advice): string {
  const isDecision = hasCue(question, 'decision') && !/^(when|what|how)\b/.test(question.text);
  const caffeineMg = findReading(week, 'caffeineMg', 0)?.value;
  if (advice === ADVICE.caffeine) {
    if (isDecision && /\b(evening|tonight|before bed|after dinner)\b/.test(question.text)) {
      return '**That’s late for caffeine**, unless you’ll be up for another 8 hours.';
    }
    const remainingMg = MAX_DAILY_CAFFEINE_MG - Math.round(caffeineMg ?? 0);
    if (remainingMg < QUICK_LOG_AMOUNT.caffeine) {
      return '**You’ve had enough caffeine for today.**';
    }
    return isDecision && /\b(another|more|second|third|have a|now)\b/.test(question.text)
      ? joinSentences(
          '**Another cup should be fine, unless bedtime is near.**',
          caffeineMg === undefined
            ? 'You haven’t logged any today.'
            : `You’re ${remainingMg} mg below the daily limit.`,
        )
      : '';
  }
  if (advice === ADVICE.alcohol && isDecision && needsRecovery(week)) {
    return '**Today is a good day to skip it**, since your body is already catching up.';
  }
  return advice === ADVICE.nap && hasShortNight(week)
    ? '**A nap should help today**, after your short night.'
    : '';
}

function describeHabit(week: Week, habit: CoachMetric): string {
  const average = formatValue(week, habit, computeAverage(week, habit) ?? 0);
  return `The best place to start is your **${METRICS[habit].name}**, which averaged ${average} this week.`;
}

/** Leads with the user's own numbers, if any of them explains being tired. */
function writeTirednessAdvice(week: Week): Answer {
  const { answer, heading, tips } = ADVICE.tiredness;
  const causes = listFactors(week, 'stress', 0)
    .filter(factor => factor.effect === 'unfavorable' && isOvernight(factor.metric))
    .map(factor => describeFactor(week, factor));
  const shortWeek =
    missesGuideline(week, 'sleepMin', THIS_WEEK) && describePeriod(week, 'sleepMin', THIS_WEEK);
  const evidence = shortWeek && !hasShortNight(week) ? [...causes, shortWeek] : causes;
  const lastNight = describePeriod(week, 'sleepMin', TODAY);
  return {
    paragraphs:
      evidence.length > 0
        ? [
            'Your numbers may explain why you’re tired:',
            formatBullets(evidence),
            describeCurrentScore(week),
            'If it lasts for weeks, see a doctor.',
          ]
        : [lastNight ? `Your numbers show no clear cause. ${lastNight}` : '', answer],
    tip: formatTip(heading, tips.join(' ')),
  };
}

function writeTopicAdvice(
  question: Question,
  week: Week,
  advice: Advice,
  metric = advice.metric,
): Answer {
  // Short sleep outweighs the general tips for HRV, resting heart rate and stress.
  const needsSleep =
    metric !== undefined &&
    METRICS[metric].kind === 'morning' &&
    ADVICE_BY_METRIC[metric] === advice &&
    missesGuideline(week, 'sleepMin', THIS_WEEK);
  return {
    paragraphs: [
      describeDecision(question, week, advice),
      advice.answer,
      joinSentences(
        metric && (describePeriod(week, metric, TODAY) ?? describePeriod(week, metric, THIS_WEEK)),
        needsSleep && describeHabit(week, 'sleepMin'),
      ),
    ],
    tip: formatTip(advice.heading, advice.tips.join(' ')),
  };
}

function writeGeneralAdvice(question: Question, week: Week): Answer {
  if (/\b(tonight|evening|tomorrow)\b/.test(question.text)) {
    return writeTopicAdvice(question, week, ADVICE.evening);
  }
  if (needsRecovery(week)) {
    return {
      paragraphs: [
        '**Make recovery your focus today**: keep effort light and get an early night.',
        joinSentences(describeCurrentScore(week), describePeriod(week, 'sleepMin', TODAY)),
      ],
      tip: formatTip('Try today', TRAINING_ADVICE[assessReadiness(week)].tip),
    };
  }
  const habit = findWeakestHabit(week, THIS_WEEK);
  const { heading, tips } = ADVICE_BY_METRIC[habit ?? 'stress'];
  return {
    paragraphs: [
      habit
        ? describeHabit(week, habit)
        : 'The habits I can see are on track, so **keep your routine steady**.',
      joinSentences(
        describeCurrentScore(week),
        question.text.includes('today') && TRAINING_ADVICE[assessReadiness(week)].verdict,
      ),
    ],
    tip: formatTip(heading, tips[0]),
  };
}

export function writeSituationAdvice({ situation = 'workload' }: Question, week: Week): Answer {
  const { answer, metrics, tip } = SITUATION_ADVICE[situation];
  const evidence = metrics.flatMap(metric => describePeriod(week, metric, TODAY) ?? []);
  return {
    paragraphs: [answer, formatEvidence(evidence)],
    tip: formatTip('Try this', tip),
  };
}

export function writeAdvice(question: Question, week: Week): Answer {
  const topic = question.topics.find(candidate => candidate !== 'training');
  const asksHowToImprove = /^how (can|do|to)\b/.test(question.text) && question.metrics.length > 0;
  if (
    question.topics.includes('training') &&
    !asksHowToImprove &&
    (!topic ||
      topic === 'tiredness' ||
      (question.topics[0] === 'training' && hasCue(question, 'alternative')))
  ) {
    return writeTrainingAdvice(question, week);
  }
  if (topic) {
    return topic === 'tiredness'
      ? writeTirednessAdvice(week)
      : writeTopicAdvice(question, week, ADVICE[topic]);
  }
  const answers = question.metrics
    .slice(0, 2)
    .map(metric => writeTopicAdvice(question, week, ADVICE_BY_METRIC[metric], metric));
  return answers[0]
    ? { paragraphs: answers.flatMap(answer => answer.paragraphs), tip: answers[0].tip }
    : writeGeneralAdvice(question, week);
}
