import { greatest } from 'd3-array';

import type { CoachMetric } from '../../../../contracts/coach';
import {
  computeCorrelation,
  listReadingPairs,
  MIN_NOTABLE_CORRELATION,
  MIN_PAIR_COUNT,
} from '../compute/correlation';
import type { Week } from '../compute/week';
import { COMMON_INFLUENCES } from '../content/guidelines';
import { METRICS } from '../metrics';
import type { Question } from '../parse/parseMessage';
import { TODAY } from '../period';
import { type Answer, joinSentences } from './answer';
import { getSizeAdjective } from './formatValues';
import { selectTip } from './selectTip';
import { describePeriod } from './sentences';

const HABITS: readonly CoachMetric[] = [
  'sleepMin',
  'caffeineMg',
  'exerciseMin',
  'steps',
  'daylightMin',
  'mindfulMin',
  'waterMl',
];

function describeStrongestLink(week: Week, outcome: CoachMetric): string {
  const links = HABITS.filter(habit => METRICS[habit].kind !== METRICS[outcome].kind).flatMap(
    habit => {
      const pairs = listReadingPairs(week, habit, outcome);
      return pairs.length < MIN_PAIR_COUNT ? [] : { habit, correlation: computeCorrelation(pairs) };
    },
  );
  const link = greatest(links, ({ correlation }) => Math.abs(correlation));
  return link && Math.abs(link.correlation) >= MIN_NOTABLE_CORRELATION
    ? `Of the habits I can see, **${METRICS[link.habit].name}** had the strongest link this week: with more of it, your ${METRICS[outcome].name} tended to be ${getSizeAdjective(outcome, link.correlation)}er. In so few days, that can be chance.`
    : 'None of the habits I can see had a clear link with it this week.';
}

/** Answers "What affects my HRV?" in general, then with the user's own week. */
export function writeInfluences(question: Question, week: Week): Answer {
  const [metric = 'stress'] = question.metrics;
  const { name, kind } = METRICS[metric];
  return {
    paragraphs: [
      joinSentences(
        question.isYesNo && 'I can’t tell that from your data.',
        question.unmatchedWordCount > 0 &&
          'For a medicine, a supplement or a condition, please ask your doctor or pharmacist.',
        `Your ${name} mostly responds to **${COMMON_INFLUENCES[kind]}**.`,
      ),
      describeStrongestLink(week, metric),
      describePeriod(week, metric, TODAY) ?? '',
    ],
    tip: selectTip(week, metric, TODAY),
  };
}
