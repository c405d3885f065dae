import type { CoachMetric } from '../../../../contracts/coach';
import { listFactors } from '../compute/factors';
import { assessReadiness, hasShortNight } from '../compute/readiness';
import { computeAverage } from '../compute/statistics';
import { findReading, type Week } from '../compute/week';
import { ADVICE, type Advice, ADVICE_BY_METRIC } from '../content/advice';
import { MAX_DAILY_CAFFEINE_MG } from '../content/guidelines';
import { TRAINING_ADVICE } from '../content/training';
import { isOvernight, METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { THIS_WEEK, TODAY } from '../period';
import { type Answer, formatBullets, formatTip, joinSentences } from './answer';
import { describeFactor } from './describeFactors';
import { formatValue } from './formatValues';
import { describePeriod } from './sentences';
import { findWeakestHabit } from './writeSummary';

function writeTrainingAdvice(question: Question, week: Week): Answer {
  const feeling = (['ill', 'sore'] as const).find(cue => hasCue(question, cue));
  const { verdict, tip } = TRAINING_ADVICE[feeling ?? assessReadiness(week)];
  const factors = listFactors(week, 'stress', 0).filter(factor => isOvernight(factor.metric));
  return {
    paragraphs: [
      joinSentences(
        verdict,
        question.text.includes('tomorrow') && 'For tomorrow, check your new score in the morning.',
      ),
      describePeriod(week, 'stress', TODAY) ?? '',
      formatBullets(factors.map(factor => describeFactor(week, factor))),
    ],
    tip: formatTip('Try today', tip),
  };
}

/** Returns what today's numbers add to the general advice, if they change it. */
function describeTodayCaveat(week: Week, advice: Advice): string {
  if (
    advice === ADVICE.caffeine &&
    (findReading(week, 'caffeineMg', 0)?.value ?? 0) >= MAX_DAILY_CAFFEINE_MG
  ) {
    return '**You’ve had enough caffeine for today.**';
  }
  return advice === ADVICE.nap && hasShortNight(week)
    ? '**A nap should help today**, after your short night.'
    : '';
}

function describeHabit(week: Week, habit: CoachMetric): string {
  const average = formatValue(week, habit, computeAverage(week, habit) ?? 0);
  return `The habit with the most room is your **${METRICS[habit].name}**, which averaged ${average} this week.`;
}

function writeTopicAdvice(week: Week, advice: Advice, metric: CoachMetric): Answer {
  // Sleep, HRV and stress respond to habits, so the user's weakest one replaces the second tip.
  const weakestHabit =
    isOvernight(metric) && ADVICE_BY_METRIC[metric] === advice
      ? findWeakestHabit(week, THIS_WEEK)
      : undefined;
  const habit =
    weakestHabit && ADVICE_BY_METRIC[weakestHabit] !== advice ? weakestHabit : undefined;
  const [firstTip, secondTip] = advice.tips;
  return {
    paragraphs: [
      joinSentences(describeTodayCaveat(week, advice), advice.answer),
      joinSentences(
        describePeriod(week, metric, TODAY) ?? describePeriod(week, metric, THIS_WEEK),
        habit && describeHabit(week, habit),
      ),
    ],
    tip: formatTip(
      advice.heading,
      `${firstTip} ${habit ? ADVICE_BY_METRIC[habit].tips[0] : secondTip}`,
    ),
  };
}

function writeGeneralAdvice(week: Week): Answer {
  const habit = findWeakestHabit(week, THIS_WEEK);
  const { heading, tips } = ADVICE_BY_METRIC[habit ?? 'stress'];
  return {
    paragraphs: [
      habit
        ? describeHabit(week, habit)
        : 'Nothing in the numbers I have needs fixing, so **keep your routine steady**.',
      joinSentences(
        describePeriod(week, 'stress', TODAY),
        TRAINING_ADVICE[assessReadiness(week)].verdict,
      ),
    ],
    tip: formatTip(heading, tips.join(' ')),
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
    return writeTopicAdvice(week, ADVICE[topic], ADVICE[topic].metric);
  }
  const answers = question.metrics
    .slice(0, 2)
    .map(metric => writeTopicAdvice(week, ADVICE_BY_METRIC[metric], metric));
  return answers[0]
    ? { paragraphs: answers.flatMap(answer => answer.paragraphs), tip: answers[0].tip }
    : writeGeneralAdvice(week);
}
