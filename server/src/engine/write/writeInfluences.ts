import { listFactors } from '../compute/factors';
import type { Week } from '../compute/week';
import { COMMON_INFLUENCES } from '../content/guidelines';
import { METRICS } from '../metrics';
import type { Question } from '../parse/parseMessage';
import { TODAY } from '../period';
import { type Answer, joinSentences } from './answer';
import { describeFactors } from './describeFactors';
import { selectTip } from './selectTip';
import { describeMissingData, describePeriod } from './sentences';

/** Answers "What affects my HRV?" in general, then with today's numbers. */
export function writeInfluences(question: Question, week: Week): Answer {
  const [metric = 'stress'] = question.metrics;
  const { name, kind } = METRICS[metric];
  return {
    paragraphs: [
      joinSentences(
        question.isYesNo && 'I can’t tell that from your data.',
        `Your ${name} mostly responds to **${COMMON_INFLUENCES[kind]}**. I can only check what’s in your daily numbers.`,
      ),
      describePeriod(week, metric, TODAY) ?? describeMissingData(week, metric, TODAY),
      ...describeFactors(week, listFactors(week, metric, 0), 0),
    ],
    tip: selectTip(week, metric, TODAY),
  };
}
