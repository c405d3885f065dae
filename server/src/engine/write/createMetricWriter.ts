import type { CoachMetric } from '../../../../contracts/coach';
import { listReadings, type Week } from '../compute/week';
import type { Intent } from '../parse/classifyIntent';
import type { Question } from '../parse/parseMessage';
import { mergeSingleDays, type Period, THIS_WEEK } from '../period';
import type { AnswerWriter } from './answer';
import { selectTip } from './selectTip';
import { describeMissingData } from './sentences';

/** These ask how the user is doing. The other intents ask only for a figure. */
const INTENTS_WITH_TIP: readonly Intent[] = ['assessment', 'average', 'trend', 'value'];

/** One metric and one period of a question. */
export interface MetricQuery {
  question: Question;
  week: Week;
  metric: CoachMetric;
  period: Period;
}

/** Returns paragraphs, or undefined if the data that the query needs is missing. */
type MetricDescriber = (query: MetricQuery) => string[] | undefined;

function listAskedMetrics({ metrics }: Question): readonly CoachMetric[] {
  return metrics.length > 0 ? metrics : ['stress'];
}

export function listCalculationPeriods({ periods }: Question): readonly Period[] {
  return periods.length > 0 ? mergeSingleDays(periods) : [THIS_WEEK];
}

/** Creates a writer that applies `describe` to each metric and period of a question. */
export function createMetricWriter(
  describe: MetricDescriber,
  listPeriods = listCalculationPeriods,
): AnswerWriter {
  return (question, week) => {
    const queries = listAskedMetrics(question).flatMap(metric =>
      listPeriods(question).map(period => ({ question, week, metric, period })),
    );
    const answered = queries.find(
      ({ metric, period }) => listReadings(week, metric, period).length > 0,
    );
    return {
      paragraphs: queries.flatMap(
        query => describe(query) ?? describeMissingData(week, query.metric, query.period),
      ),
      tip:
        answered && INTENTS_WITH_TIP.includes(question.intent)
          ? selectTip(week, answered.metric, answered.period)
          : undefined,
    };
  };
}
