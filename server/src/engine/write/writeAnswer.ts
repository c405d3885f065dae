import { resolveAverageStress } from '../compute/resolveAverageStress';
import { resolveQuotedValue } from '../compute/resolveQuotedValue';
import type { Week } from '../compute/week';
import type { Intent } from '../parse/classifyIntent';
import { hasUnclearRequest } from '../parse/hasUnclearRequest';
import type { Question } from '../parse/parseMessage';
import { findUnusedQualifier } from '../parse/qualifiers';
import { hasUnresolvedReference } from '../parse/resolvePeriodReference';
import type { Answer, AnswerWriter } from './answer';
import { writeAdvice, writeSituationAdvice } from './writeAdvice';
import { writeAggregateCheck } from './writeAggregateCheck';
import { writeAssessment } from './writeAssessment';
import { writeComparison } from './writeComparison';
import * as conversation from './writeConversation';
import { writeCorrelation } from './writeCorrelation';
import { writeCount, writeJointCount } from './writeCounts';
import { writeChangeCount, writeLargestChange } from './writeDailyChanges';
import { writeExplanation } from './writeExplanation';
import { writeInfluences } from './writeInfluences';
import { writeMetricArithmetic } from './writeMetricArithmetic';
import { writeExtreme, writeList } from './writeRankings';
import { writeSelectedDays } from './writeSelectedDays';
import { writeSleepDebt, writeSleepStages } from './writeSleep';
import * as statistics from './writeStatistics';
import { writeSummary } from './writeSummary';
import { writeTrend } from './writeTrend';
import { writeAverage, writeBaseline, writeMedian, writeTotal, writeValue } from './writeValues';

const WRITERS: Record<Intent, AnswerWriter> = {
  advice: writeAdvice,
  aggregateCheck: writeAggregateCheck,
  assessment: writeAssessment,
  average: writeAverage,
  baseline: writeBaseline,
  betterDirection: conversation.writeBetterDirection,
  changeCount: writeChangeCount,
  comparison: writeComparison,
  correlation: writeCorrelation,
  count: writeCount,
  coverage: statistics.writeCoverage,
  definition: conversation.writeDefinition,
  deviation: statistics.writeDeviation,
  distance: statistics.writeDistance,
  explanation: writeExplanation,
  extreme: writeExtreme,
  gradeTally: statistics.writeGradeTally,
  help: conversation.writeHelp,
  influences: writeInfluences,
  jointCount: writeJointCount,
  largestChange: writeLargestChange,
  list: writeList,
  median: writeMedian,
  metricArithmetic: writeMetricArithmetic,
  otherPerson: () => ({ paragraphs: [conversation.OTHER_PERSON_REPLY] }),
  periodShare: statistics.writePeriodShare,
  prediction: () => ({ paragraphs: [conversation.FUTURE_REPLY] }),
  selectedDays: writeSelectedDays,
  situation: writeSituationAdvice,
  sleepDebt: writeSleepDebt,
  sleepStages: writeSleepStages,
  smallTalk: conversation.writeSmallTalk,
  summary: writeSummary,
  ties: statistics.writeTies,
  timeOfDay: () => ({ paragraphs: [conversation.TIME_OF_DAY_REPLY] }),
  topDays: statistics.writeTopDays,
  total: writeTotal,
  trend: writeTrend,
  trimmedAverage: statistics.writeTrimmedAverage,
  unknown: conversation.writeUnknown,
  unknownMetric: () => ({ paragraphs: [conversation.UNKNOWN_METRIC_REPLY] }),
  unknownPeriod: () => ({ paragraphs: [conversation.UNKNOWN_PERIOD_REPLY] }),
  untracked: conversation.writeUntracked,
  value: writeValue,
};

/** These have an answer whatever the period and the data. */
const GENERAL_INTENTS: readonly Intent[] = [
  'advice',
  'betterDirection',
  'definition',
  'help',
  'otherPerson',
  'situation',
  'smallTalk',
  'unknown',
  'untracked',
];

/** Their writers say that the number is unavailable. */
const DECLINING_INTENTS: readonly Intent[] = [
  'otherPerson',
  'prediction',
  'timeOfDay',
  'unknownMetric',
  'unknownPeriod',
  'untracked',
];

function findLimitation(question: Question, week: Week): string | undefined {
  const { intent, periods } = question;
  if (GENERAL_INTENTS.includes(intent)) {
    return undefined;
  }
  if (hasUnresolvedReference(question)) {
    return conversation.UNKNOWN_PERIOD_REPLY;
  }
  if (periods.some(period => period.kind === 'older')) {
    return conversation.OUT_OF_RANGE_REPLY;
  }
  // "How long should I sleep tonight?" and "Will coffee hurt my sleep tonight?" ask for no prediction.
  if (intent === 'assessment' || intent === 'correlation') {
    return undefined;
  }
  if (periods.some(period => period.kind === 'future')) {
    return conversation.FUTURE_REPLY;
  }
  const qualifier = findUnusedQualifier(question, intent);
  if (qualifier) {
    return `I can’t work out ${qualifier}, and I’d rather not give you a different number. Try one step at a time, such as an average, a total or a count of days.`;
  }
  return week.dayByOffset.size === 0 ? conversation.NO_DATA_REPLY : undefined;
}

function writeAnswer(question: Question, week: Week): Answer {
  const limitation = findLimitation(question, week);
  if (limitation) {
    return { paragraphs: [limitation] };
  }
  const datedQuestion = resolveQuotedValue(question, week);
  if (!datedQuestion) {
    return conversation.writeUnmatchedValue(question);
  }
  const resolvedQuestion = resolveAverageStress(datedQuestion, week);
  if (hasUnclearRequest(question, question.intent)) {
    return conversation.writeClarification(resolvedQuestion);
  }
  const { requestedUnit } = question;
  const units = requestedUnit === 'ml' || requestedUnit === 'oz' ? requestedUnit : week.units;
  return WRITERS[question.intent](resolvedQuestion, { ...week, units });
}

function isDeclined(question: Question, week: Week): boolean {
  return (
    DECLINING_INTENTS.includes(question.intent) ||
    findLimitation(question, week) !== undefined ||
    hasUnclearRequest(question, question.intent)
  );
}

/** Skips a follow-up to a declined question, since it could only be answered with a different number. */
export function writeAnswers(questions: readonly Question[], week: Week): Answer[] {
  const answered: Question[] = [];
  for (const question of questions) {
    const previous = answered.at(-1);
    if (!(question.isFollowUp && previous && isDeclined(previous, week))) {
      answered.push(question);
    }
  }
  return answered.map(question => writeAnswer(question, week));
}
