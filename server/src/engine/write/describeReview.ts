import type { CoachMetric } from '../../../../contracts/coach';
import { getGrade, type Grade } from '../../../../src/domain/stress/grade';
import { isStrained, SHORT_NIGHT_MIN } from '../compute/readiness';
import { computeAverage } from '../compute/statistics';
import { listOffsets } from '../compute/week';
import { METRICS } from '../metrics';
import { capitalizeText, formatBullets, formatVerdict, joinSentences } from './answer';
import type { MetricQuery } from './createMetricWriter';
import { formatValue } from './formatValues';
import { missesGuideline } from './selectTip';

const ASKS_ABOUT_NIGHT = /\bhow (well )?(did|was|is|i)\b/;
const ASKS_ABOUT_STATE = /^(?:am|was|have) i (?:\w+ )?(stressed|recovered|rested|relaxed|calm)\b/;

const NIGHT_DETAILS: readonly CoachMetric[] = ['sleepQuality', 'deepMin', 'remMin', 'awakeMin'];

const STATE_BY_GRADE: Record<Grade, string> = {
  Great: 'That’s a very calm morning.',
  Good: 'That’s a calm morning.',
  Fair: 'That’s a typical, steady morning.',
  Poor: 'That points to a body under strain.',
};

function describeNightVerdict({ week, period }: MetricQuery, sleepMin: number): string {
  if (sleepMin < SHORT_NIGHT_MIN) {
    return 'It was a short night.';
  }
  if (missesGuideline(week, 'sleepMin', period)) {
    return 'A little on the short side.';
  }
  return missesGuideline(week, 'sleepQuality', period)
    ? 'Long enough, but not your most restful.'
    : 'You had a good night.';
}

/**
 * Adds a judgement to `headline` for "How did I sleep?" and "Am I recovered?", which ask for more
 * than the number. `query.period` is a single day.
 */
export function describeReview(query: MetricQuery, headline: string): string[] | undefined {
  const { question, week, metric, period } = query;
  const value = computeAverage(week, metric, period);
  if (value === undefined || question.metrics.length > 1) {
    return undefined;
  }
  if (metric === 'sleepMin' && ASKS_ABOUT_NIGHT.test(question.text)) {
    const details = NIGHT_DETAILS.flatMap(detail => {
      const amount = computeAverage(week, detail, period);
      const scale = detail === 'sleepQuality' ? ' out of 100' : '';
      return amount === undefined
        ? []
        : `${capitalizeText(METRICS[detail].name)}: **${formatValue(week, detail, amount)}**${scale}`;
    });
    return [joinSentences(describeNightVerdict(query, value), headline), formatBullets(details)];
  }
  const state = metric === 'stress' ? ASKS_ABOUT_STATE.exec(question.text)?.[1] : undefined;
  if (!state) {
    return undefined;
  }
  const grade = getGrade(value);
  if (grade === 'Fair' && listOffsets(metric, period).some(offset => isStrained(week, offset))) {
    return [
      joinSentences(state === 'stressed' ? 'More than usual.' : 'Less than usual.', headline),
    ];
  }
  const typicalVerdict = state === 'stressed' ? 'Not especially.' : 'Mostly.';
  const verdict =
    grade === 'Fair'
      ? typicalVerdict
      : formatVerdict(question, (grade === 'Poor') === (state === 'stressed'));
  return [joinSentences(verdict, headline, STATE_BY_GRADE[grade])];
}
