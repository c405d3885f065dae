import { getGrade } from '../../../../src/domain/stress/grade';
import { findReference } from '../compute/factors';
import { computeAverage } from '../compute/statistics';
import { isComplete, listReadings } from '../compute/week';
import { GUIDELINES } from '../content/guidelines';
import { METRICS } from '../metrics';
import { hasCue } from '../parse/parseClause';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, type Period, THIS_WEEK, TODAY } from '../period';
import { formatVerdict, joinSentences } from './answer';
import { createMetricWriter, type MetricQuery } from './createMetricWriter';
import { formatReadingDays } from './formatPeriods';
import { formatValue } from './formatValues';
import { describeExclusions, describeMissingData, describePeriod } from './sentences';

/** A value within this fraction of the user's usual counts as usual. */
const USUAL_FRACTION = 0.1;

type RangeStatus = 'low' | 'inRange' | 'high';

/** The statuses for which the answer to each wording is yes. The first match applies. */
const VERDICT_RULES: [wording: RegExp, statuses: RangeStatus[]][] = [
  [/\btoo (much|many|high|loud|long)\b|\bover the limit\b/, ['high']],
  [/\btoo (little|few|low|short)\b|\bneed .*\bmore\b|\bnot .*\benough\b/, ['low']],
  [/\benough\b/, ['inRange', 'high']],
  [/\b(good|well|ok|fine|alright|decent|normal|healthy)\b/, ['inRange']],
  [/\b(bad|unhealthy)\b/, ['low', 'high']],
];

/** Without a guideline, a value is low only if it is well below the user's usual. */
function findRangeStatus({ week, metric, period }: MetricQuery): RangeStatus | undefined {
  const { min, max } = GUIDELINES[metric];
  const value = computeAverage(week, metric, period);
  const usual = findReference(week, metric, 0)?.value;
  if (value === undefined) {
    return undefined;
  }
  if (min === undefined && max === undefined) {
    if (usual === undefined || usual === value) {
      return undefined;
    }
    return value < (1 - USUAL_FRACTION) * usual ? 'low' : 'inRange';
  }
  if (Math.round(value) < (min ?? 0)) {
    return 'low';
  }
  return Math.round(value) > (max ?? Infinity) ? 'high' : 'inRange';
}

function describeVerdict(query: MetricQuery): string {
  const { question, week, metric, period } = query;
  const status = findRangeStatus(query);
  if (!status) {
    return '';
  }
  if (metric === 'stress' && getGrade(computeAverage(week, metric, period) ?? 0) === 'Fair') {
    return 'It’s in the typical range.';
  }
  // "Is my score low enough?" has no answer in VERDICT_RULES, which reads "enough" as a minimum.
  const isInverted = METRICS[metric].better === 'lower' && question.text.includes('enough');
  const statuses = VERDICT_RULES.find(([wording]) => wording.test(question.text))?.[1];
  const position = status === 'inRange' ? 'You’re in a good range.' : `It’s on the ${status} side.`;
  if (question.isYesNo && statuses && !isInverted) {
    // A follow-up's value is already stated above, which would leave a bare "No."
    return joinSentences(
      formatVerdict(question, statuses.includes(status)),
      question.isFollowUp && position,
    );
  }
  return position;
}

function describeEvidence({ week, metric, period }: MetricQuery): string {
  const headline = describePeriod(week, metric, period);
  return headline === undefined
    ? describeMissingData(week, metric, period)
    : joinSentences(headline, !isSingleDay(period) && describeExclusions(week, metric, period));
}

/** An average within the guideline can hide single days outside it. */
function describeOutliers({ week, metric, period }: MetricQuery): string {
  const { min = 0, max = Infinity } = GUIDELINES[metric];
  const readings = isSingleDay(period) ? [] : listReadings(week, metric, period);
  const low = readings.filter(reading => isComplete(reading) && Math.round(reading.value) < min);
  const high = readings.filter(reading => Math.round(reading.value) > max);
  return joinSentences(
    low.length > 0 &&
      `It was under ${formatValue(week, metric, min)} ${formatReadingDays(week, metric, low)}.`,
    high.length > 0 &&
      `It went above ${formatValue(week, metric, max)} ${formatReadingDays(week, metric, high)}.`,
  );
}

/** Grades the 21 of "Is 21 a good score?" */
function describeStatedScore({ question, metric }: MetricQuery): string {
  const score =
    metric === 'stress' && question.hasUnusedNumber && /\b(100|\d\d?)\b/.exec(question.text)?.[0];
  if (!score) {
    return '';
  }
  const grade = getGrade(Number(score));
  return joinSentences(
    grade !== 'Fair' && question.text.includes('good') && formatVerdict(question, grade !== 'Poor'),
    `A score of ${Number(score)} is **${grade}**.`,
  );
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
  const { question, metric } = query;
  const guideline = GUIDELINES[metric].text;
  const evidence = describeEvidence(query);
  const isAboutOwnValue =
    question.quotedAmount !== undefined ||
    ((hasCue(question, 'self') || question.isFollowUp === true) &&
      !/\d|^(how|what)\b/.test(question.text));
  return isAboutOwnValue
    ? [joinSentences(describeVerdict(query), evidence, describeOutliers(query)), guideline]
    : [joinSentences(describeStatedScore(query), guideline), evidence];
}, listAssessedPeriods);
