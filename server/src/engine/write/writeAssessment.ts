import { findReference } from '../compute/factors';
import { computeAverage } from '../compute/statistics';
import { listReadings } from '../compute/week';
import { GUIDELINES } from '../content/guidelines';
import { METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, type Period, THIS_WEEK, TODAY } from '../period';
import { formatVerdict, joinSentences } from './answer';
import { createMetricWriter, type MetricQuery } from './createMetricWriter';
import { formatReadingDays } from './formatPeriods';
import { formatValue } from './formatValues';
import { describeMissingData, describePeriod } from './sentences';

/** A value within this fraction of the user's usual counts as usual. */
const USUAL_FRACTION = 0.1;

function describeStanding({ week, metric, period }: MetricQuery): string {
  const { min, max } = GUIDELINES[metric];
  const value = computeAverage(week, metric, period);
  if (value === undefined) {
    return '';
  }
  if (min === undefined && max === undefined) {
    const usual = findReference(week, metric, 0)?.value;
    if (usual === undefined || usual === value) {
      return '';
    }
    const side = value > usual ? 'above' : 'below';
    return `That’s ${Math.abs(value - usual) <= USUAL_FRACTION * usual ? 'in line with' : side} your usual.`;
  }
  if (Math.round(value) < (min ?? 0)) {
    return 'That’s less than the usual guidance.';
  }
  return Math.round(value) > (max ?? Infinity)
    ? 'That’s more than the usual guidance.'
    : 'That’s in a good range.';
}

function describeSufficiency({ question, week, metric, period }: MetricQuery): string {
  const { min } = GUIDELINES[metric];
  const value = computeAverage(week, metric, period);
  const isAnswerable =
    min !== undefined && value !== undefined && /^(?!.*\bnot\b).*enough/.test(question.text);
  return isAnswerable ? formatVerdict(question, Math.round(value) >= min) : '';
}

/** An average within the limit can hide single days above it. */
function describeDaysOverLimit({ week, metric, period }: MetricQuery): string {
  const { max = Infinity } = GUIDELINES[metric];
  const readings = listReadings(week, metric, period).filter(
    ({ value }) => Math.round(value) > max,
  );
  return readings.length === 0 || isSingleDay(period)
    ? ''
    : `It went above ${formatValue(week, metric, max)} ${formatReadingDays(week, metric, readings)}.`;
}

function listAssessedPeriods(question: Question): readonly Period[] {
  const isAboutToday =
    hasCue(question, 'past') ||
    question.metrics.every(metric => METRICS[metric].kind === 'morning');
  const periods = question.periods.filter(period => period.kind !== 'future');
  return periods.length > 0 ? periods : [isAboutToday ? TODAY : THIS_WEEK];
}

/** "Do I sleep enough?" leads with the user's number, and "How much sleep is enough?" with the guideline. */
export const writeAssessment = createMetricWriter(query => {
  const { question, week, metric, period } = query;
  const guideline = GUIDELINES[metric].text;
  const evidence =
    describePeriod(week, metric, period) ?? describeMissingData(week, metric, period);
  const isAboutOwnValue = hasCue(question, 'self') && !/\d|^(how|what)\b/.test(question.text);
  return isAboutOwnValue
    ? [
        joinSentences(
          describeSufficiency(query),
          evidence,
          describeStanding(query),
          describeDaysOverLimit(query),
        ),
        guideline,
      ]
    : [guideline, evidence];
}, listAssessedPeriods);
