import type { CoachMetric } from '../../../../contracts/coach';
import { computeAverage, computeRatio, computeTotal } from '../compute/statistics';
import type { Week } from '../compute/week';
import { METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, THIS_WEEK, TODAY } from '../period';
import { type Answer, joinSentences } from './answer';
import { formatPeriod } from './formatPeriods';
import { formatGap, formatPercent, formatRatio, formatValue } from './formatValues';
import { describeExclusions, describeMissingData } from './sentences';

/** Adds or compares two metrics that share a unit: "Deep plus REM on Saturday?" */
export function writeMetricArithmetic(question: Question, week: Week): Answer {
  const [first = 'deepMin', second = 'remMin'] = question.metrics;
  const [period = hasCue(question, 'average', 'habitual') ? THIS_WEEK : TODAY] = question.periods;
  const isAverage =
    !isSingleDay(period) && (!hasCue(question, 'total') || hasCue(question, 'average', 'share'));
  const findValue = (metric: CoachMetric) => {
    const value = isAverage
      ? computeAverage(week, metric, period)
      : computeTotal(week, metric, period);
    return value === undefined ? undefined : Math.round(value);
  };
  const [firstValue, secondValue, sleepMin] = [first, second, 'sleepMin' as const].map(findValue);
  if (firstValue === undefined || secondValue === undefined) {
    return {
      paragraphs: [describeMissingData(week, firstValue === undefined ? first : second, period)],
    };
  }
  const firstPart = `${METRICS[first].name} (${formatValue(week, first, firstValue)})`;
  const secondPart = `${METRICS[second].name} (${formatValue(week, second, secondValue)})`;
  const when = `${isAverage ? 'on average ' : ''}${formatPeriod(week, first, period)}`;
  const ratio = computeRatio(week, first, firstValue, secondValue);
  const headline = hasCue(question, 'sum')
    ? joinSentences(
        `Your ${firstPart} and ${secondPart} add up to **${formatValue(week, first, firstValue + secondValue)}** ${when}.`,
        hasCue(question, 'share') &&
          !!sleepMin &&
          `That is **${formatPercent((firstValue + secondValue) / sleepMin)}** of your sleep.`,
      )
    : joinSentences(
        `Your ${firstPart} was **${formatGap(week, first, firstValue, secondValue)}** your ${secondPart} ${when}.`,
        hasCue(question, 'ratio', 'share') &&
          ratio !== undefined &&
          `That is ${formatRatio(ratio)}.`,
      );
  return { paragraphs: [headline, describeExclusions(week, first, period)] };
}
