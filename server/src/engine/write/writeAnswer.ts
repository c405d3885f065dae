import type { Week } from '../compute/week';
import type { Intent } from '../parse/classifyIntent';
import type { Question } from '../parse/parseMessage';
import type { Answer, AnswerWriter } from './answer';
import { writeAdvice } from './writeAdvice';
import { writeAggregateCheck } from './writeAggregateCheck';
import { writeAssessment } from './writeAssessment';
import { writeComparison } from './writeComparison';
import {
  FUTURE_REPLY,
  NO_DATA_REPLY,
  OTHER_PERSON_REPLY,
  OUT_OF_RANGE_REPLY,
  TIME_OF_DAY_REPLY,
  UNKNOWN_PERIOD_REPLY,
  writeDefinition,
  writeHelp,
  writeSmallTalk,
  writeUnknown,
  writeUntracked,
} from './writeConversation';
import { writeCorrelation } from './writeCorrelation';
import { writeCount } from './writeCounts';
import { writeExplanation } from './writeExplanation';
import { writeGradeCount } from './writeGradeCount';
import { writeInfluences } from './writeInfluences';
import { writeLargestChange } from './writeLargestChange';
import { writeExtreme, writeList } from './writeRankings';
import { writeSelectedDays } from './writeSelectedDays';
import { writeSleepDebt, writeSleepStages } from './writeSleep';
import { writeSummary } from './writeSummary';
import { writeTrend } from './writeTrend';
import { writeAverage, writeBaseline, writeMedian, writeTotal, writeValue } from './writeValues';

const WRITERS: Record<Intent, AnswerWriter> = {
  advice: writeAdvice,
  aggregateCheck: writeAggregateCheck,
  assessment: writeAssessment,
  average: writeAverage,
  baseline: writeBaseline,
  comparison: writeComparison,
  correlation: writeCorrelation,
  count: writeCount,
  definition: writeDefinition,
  explanation: writeExplanation,
  extreme: writeExtreme,
  gradeCount: writeGradeCount,
  help: writeHelp,
  influences: writeInfluences,
  largestChange: writeLargestChange,
  list: writeList,
  median: writeMedian,
  otherPerson: () => ({ paragraphs: [OTHER_PERSON_REPLY] }),
  prediction: () => ({ paragraphs: [FUTURE_REPLY] }),
  selectedDays: writeSelectedDays,
  sleepDebt: writeSleepDebt,
  sleepStages: writeSleepStages,
  smallTalk: writeSmallTalk,
  summary: writeSummary,
  timeOfDay: () => ({ paragraphs: [TIME_OF_DAY_REPLY] }),
  total: writeTotal,
  trend: writeTrend,
  unknown: writeUnknown,
  unknownPeriod: () => ({ paragraphs: [UNKNOWN_PERIOD_REPLY] }),
  untracked: writeUntracked,
  value: writeValue,
};

/** These have an answer whatever the period and the data. */
const GENERAL_INTENTS: readonly Intent[] = [
  'advice',
  'definition',
  'help',
  'otherPerson',
  'smallTalk',
  'unknown',
  'untracked',
];

function findLimitation({ intent, periods }: Question, week: Week): string | undefined {
  if (GENERAL_INTENTS.includes(intent)) {
    return undefined;
  }
  if (periods.some(period => period.kind === 'older')) {
    return OUT_OF_RANGE_REPLY;
  }
  // "How long should I sleep tonight?" and "Will coffee hurt my sleep tonight?" ask for no prediction.
  if (intent === 'assessment' || intent === 'correlation') {
    return undefined;
  }
  if (periods.some(period => period.kind === 'future')) {
    return FUTURE_REPLY;
  }
  return week.dayByOffset.size === 0 ? NO_DATA_REPLY : undefined;
}

export function writeAnswer(question: Question, week: Week): Answer {
  const limitation = findLimitation(question, week);
  return limitation ? { paragraphs: [limitation] } : WRITERS[question.intent](question, week);
}
