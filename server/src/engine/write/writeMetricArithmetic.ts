import { sum } from 'd3-array';

import type { CoachMetric } from '../../../../contracts/coach';
import { computeAverage, computeRatio } from '../compute/statistics';
import { listReadings, type Week } from '../compute/week';
import { METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, THIS_WEEK, TODAY } from '../period';
import { type Answer, joinSentences } from './answer';
import { formatPeriod } from './formatPeriods';
import { formatGap, formatPercent, formatRatio, formatValue } from './formatValues';
import { describeExclusions, describeMissingData } from './sentences';

/** Adds or compares two metrics that are both in minutes: "Deep plus REM on Saturday?" */
export function writeMetricArithmetic(question: Question, week: Week): Answer {
  const [first = 'deepMin', second = 'remMin'] = question.metrics;
  const [period = hasCue(question, 'average', 'habitual') ? THIS_WEEK : TODAY] = question.periods;
  const isAverage =
    !isSingleDay(period) && (!hasCue(question, 'total') || hasCue(question, 'average', 'share'));
  const findMinutes = (metric: CoachMetric) => {
    const readings = listReadings(week, metric, period);
    const total = readings.length > 0 ? sum(readings, reading => reading.value) : undefined;
    const minutes = isAverage ? computeAverage(week, metric, period) : total;
    return minutes === undefined ? undefined : Math.round(minutes);
  };
  const [firstMin, secondMin, sleepMin] = [first, second, 'sleepMin' as const].map(findMinutes);
  if (firstMin === undefined || secondMin === undefined) {
    return {
      paragraphs: [describeMissingData(week, firstMin === undefined ? first : second, period)],
    };
  }
  const firstPart = `${METRICS[first].name} (${formatValue(week, first, firstMin)})`;
  const secondPart = `${METRICS[second].name} (${formatValue(week, second, secondMin)})`;
  const when = `${isAverage ? 'on average ' : ''}${formatPeriod(week, first, period)}`;
  const ratio = computeRatio(week, first, firstMin, secondMin);
  const headline = hasCue(question, 'sum')
    ? joinSentences(
        `Your ${firstPart} and ${secondPart} add up to **${formatValue(week, first, firstMin + secondMin)}** ${when}.`,
        hasCue(question, 'share') &&
          !!sleepMin &&
          `That is **${formatPercent((firstMin + secondMin) / sleepMin)}** of your sleep.`,
      )
    : joinSentences(
        `Your ${firstPart} was **${formatGap(week, first, firstMin, secondMin)}** your ${secondPart} ${when}.`,
        hasCue(question, 'ratio', 'share') &&
          ratio !== undefined &&
          `That is ${formatRatio(ratio)}.`,
      );
  return { paragraphs: [headline, describeExclusions(week, first, period)] };
}
