import type { CoachMetric } from '../../../../contracts/coach';
import { getGrade, MAX_STRESS_BY_GRADE } from '../../../../src/domain/stress/grade';
import { isLagged } from '../compute/correlation';
import { findReference, listFactors } from '../compute/factors';
import { isStrained } from '../compute/readiness';
import { computeDifference, rankReadings } from '../compute/statistics';
import { findReading, isComplete, listReadings, type Reading, type Week } from '../compute/week';
import { ADVICE } from '../content/advice';
import { COMMON_INFLUENCES } from '../content/guidelines';
import { getDirectionSign, METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { createDay, createNight, isSingleDay, type Period, THIS_WEEK, TODAY } from '../period';
import { type Answer, joinSentences } from './answer';
import { describeFactors } from './describeFactors';
import { formatReadingDays, getDayName } from './formatPeriods';
import { formatGap, formatValue, getSizeAdjective } from './formatValues';
import { selectFactorTip, selectTip } from './selectTip';
import { describeMissingData, describePeriod, describeReading } from './sentences';
import { asksForPeriodDifference, writePeriodDifference } from './writePeriodDifference';

/** In "Did coffee hurt my sleep?", the metric to explain is the one measured last. */
function selectOutcomeMetric(question: Question): CoachMetric {
  const findKind = (kind: string) => question.metrics.find(metric => METRICS[metric].kind === kind);
  const outcome = /^why (is|was|did|do|does|has|am|are|were)\b/.test(question.text)
    ? undefined
    : (findKind('morning') ?? findKind('sleep'));
  // "Did coffee wreck Sunday?" names only the cause.
  const isCause = question.isYesNo || !hasCue(question, 'why');
  return outcome ?? (isCause ? undefined : question.metrics[0]) ?? 'stress';
}

/** "Why is it high?" is about today, and "What caused the spike?" about any day of the week. */
function selectPeriod(question: Question, metric: CoachMetric): Period {
  const isAnyDay =
    question.periods.length === 0 &&
    (question.superlatives.length > 0 ||
      /\b(the|that|a) (\w+ )?(spike|dip|drop|poor)\b/.test(question.text));
  const periods = question.isYesNo ? question.periods.toReversed() : question.periods;
  const period = periods.find(
    ({ isReference }) => !isReference || !hasCue(question, 'comparison', 'change'),
  );
  // "Did Saturday's coffee hurt my sleep?" is about the night that ended on Sunday.
  const [offset = 0] = period && isSingleDay(period) ? period.offsets : [];
  if (
    offset > 0 &&
    question.metrics.length > 1 &&
    isLagged(question.metrics[0] ?? metric, metric)
  ) {
    return createNight(offset);
  }
  return period ?? (isAnyDay ? THIS_WEEK : TODAY);
}

/** Over several days, the day to explain is the one that best fits the question's wording. */
function selectReading(
  question: Question,
  week: Week,
  metric: CoachMetric,
  period: Period,
): Reading | undefined {
  const direction = question.superlatives[0] ?? question.comparative ?? 'worse';
  return isSingleDay(period)
    ? listReadings(week, metric, period)[0]
    : rankReadings(week, metric, period, getDirectionSign(metric, direction))[0]?.[0];
}

/** Returns the earlier reading that "why did it drop?" compares `reading` with. */
function findComparedReading(
  question: Question,
  week: Week,
  metric: CoachMetric,
  reading: Reading,
): Reading | undefined {
  const otherPeriod = question.periods.find(period => period.isReference);
  const comparedReading =
    otherPeriod && isSingleDay(otherPeriod)
      ? listReadings(week, metric, otherPeriod)[0]
      : findReading(week, metric, reading.offset + 1);
  const asksAboutChange =
    hasCue(question, 'change', 'comparison') && !hasCue(question, 'usual', 'baseline');
  return asksAboutChange && comparedReading && isComplete(comparedReading)
    ? comparedReading
    : undefined;
}

/** Checks "why did it drop?" against the day before, and "why is it high?" against the usual. */
function describePremise(
  question: Question,
  week: Week,
  metric: CoachMetric,
  reading: Reading,
): string {
  const comparedReading = findComparedReading(question, week, metric, reading);
  if (comparedReading) {
    return `That is ${formatGap(week, metric, reading.value, comparedReading.value)} the ${formatValue(week, metric, comparedReading.value)} you had ${formatReadingDays(week, metric, [comparedReading])}.`;
  }
  const reference = findReference(week, metric, reading.offset);
  const difference = reference
    ? computeDifference(week, metric, reading.value, reference.value)
    : 0;
  if (!question.comparative || difference * getDirectionSign(metric, question.comparative) >= 0) {
    return '';
  }
  if (metric !== 'stress') {
    return `So it’s actually ${getSizeAdjective(metric, difference)}er than usual for you.`;
  }
  return difference < 0
    ? 'So it’s actually calmer than usual for you.'
    : 'A higher score means more stress.';
}

function describeScoreContext(week: Week, { offset, value }: Reading): string {
  const grade = getGrade(value);
  if (grade === 'Great' || grade === 'Good') {
    return 'A lower score is calmer: it falls when HRV is up and resting heart rate is down.';
  }
  if (grade === 'Fair' && !isStrained(week, offset)) {
    return 'Fair is a typical day. It means your body is close to its usual.';
  }
  const recovery = listReadings(week, 'stress').find(
    later => later.offset < offset && Math.round(later.value) <= MAX_STRESS_BY_GRADE.Good,
  );
  return recovery
    ? `You were back to ${getGrade(recovery.value)} by ${getDayName(week, 'stress', recovery.offset)}.`
    : 'The score reflects strain on your body, so it can differ from how you feel. Alcohol, illness or a tense day can push your score up too.';
}

export function writeExplanation(question: Question, week: Week): Answer {
  const metric = selectOutcomeMetric(question);
  if (asksForPeriodDifference(question, week)) {
    return writePeriodDifference(question, week, metric);
  }
  const period = selectPeriod(question, metric);
  const reading = selectReading(question, week, metric, period);
  if (!reading) {
    return { paragraphs: [describeMissingData(week, metric, period)] };
  }
  const day = createDay(reading.offset);
  const headline = describeReading(week, metric, reading, isSingleDay(period) ? period : day);
  if (!isComplete(reading)) {
    return {
      paragraphs: [headline, 'That number is incomplete, so I wouldn’t read much into it.'],
    };
  }
  const factors = listFactors(week, metric, reading.offset);
  const comparedReading = findComparedReading(question, week, metric, reading);
  // A return to usual values is explained by the day before, not by the usual.
  const isUsualDay = factors.every(({ effect }) => effect === 'neutral');
  if (comparedReading && isUsualDay) {
    const periods = [day, { ...createDay(comparedReading.offset), isReference: true }];
    return writePeriodDifference({ ...question, periods }, week, metric);
  }
  const usual = findReference(week, metric, reading.offset)?.value ?? reading.value;
  const isWorse = (reading.value - usual) * getDirectionSign(metric, 'worse') > 0;
  return {
    paragraphs: [
      question.topics.includes('alcohol') ? ADVICE.alcohol.answer : '',
      isSingleDay(period) ? '' : (describePeriod(week, metric, period) ?? ''),
      joinSentences(headline, describePremise(question, week, metric, reading)),
      ...describeFactors(
        week,
        factors,
        reading.offset,
        question.metrics,
        isWorse ? 'unfavorable' : 'favorable',
      ),
      metric === 'stress'
        ? describeScoreContext(week, reading)
        : `I can’t be sure of the cause. It usually comes down to ${COMMON_INFLUENCES[METRICS[metric].kind]}.`,
    ],
    tip: isWorse
      ? (selectFactorTip(factors, reading.offset) ?? selectTip(week, metric, day))
      : undefined,
  };
}
