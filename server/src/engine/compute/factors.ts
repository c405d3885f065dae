import type { CoachMetric } from '../../../../contracts/coach';
import { getDirectionSign, METRICS } from '../metrics';
import { isSingleDay, type Period } from '../period';
import { isLagged } from './correlation';
import { computeAverage } from './statistics';
import { findBaseline, findCompleteValue, isComplete, listReadings, type Week } from './week';

const MIN_AVERAGED_READING_COUNT = 3;

/** The distance from the reference at which a value is worth mentioning, in the metric's unit. */
const NOTABLE_DIFFERENCES = {
  hrvMs: 3,
  restingHr: 2,
  sleepMin: 30,
  deepMin: 15,
  awakeMin: 15,
  caffeineMg: 60,
  daylightMin: 30,
  exerciseMin: 40,
  averageStress: 10,
};

type FactorMetric = keyof typeof NOTABLE_DIFFERENCES;

export interface Reference {
  kind: 'baseline' | 'average';
  value: number;
}

export interface Factor {
  metric: CoachMetric;
  offset: number;
  value: number;
  reference: Reference;
  effect: 'favorable' | 'unfavorable' | 'neutral';
}

/** The baselines belong to today's score, so other days are compared with the week's average. */
export function findReference(
  week: Week,
  metric: CoachMetric,
  offset: number,
): Reference | undefined {
  const baseline = offset === 0 ? findBaseline(week, metric) : undefined;
  if (baseline !== undefined) {
    return { kind: 'baseline', value: baseline };
  }
  const average = computeAverage(week, metric);
  const readingCount = listReadings(week, metric).filter(isComplete).length;
  return average === undefined || readingCount < MIN_AVERAGED_READING_COUNT
    ? undefined
    : { kind: 'average', value: average };
}

function listCandidates(metric: CoachMetric): FactorMetric[] {
  if (metric === 'stress' || metric === 'averageStress') {
    return ['hrvMs', 'restingHr', 'sleepMin', 'caffeineMg', 'exerciseMin'];
  }
  const candidatesByKind: Record<string, FactorMetric[]> = {
    morning: ['sleepMin', 'deepMin', 'caffeineMg', 'exerciseMin'],
    sleep: ['sleepMin', 'awakeMin', 'caffeineMg', 'averageStress', 'daylightMin'],
    total: ['sleepMin', 'hrvMs'],
  };
  return candidatesByKind[METRICS[metric].kind]?.filter(candidate => candidate !== metric) ?? [];
}

/** Returns the metrics that bear on `explainedMetric` and whose averages differ notably between two periods. */
export function listDifferingFactors(
  week: Week,
  explainedMetric: CoachMetric,
  subject: Period,
  reference: Period,
): CoachMetric[] {
  const periods = [subject, reference];
  return listCandidates(explainedMetric).filter(metric => {
    const [value, referenceValue] = periods.map(period => computeAverage(week, metric, period));
    // A single day's caffeine or exercise comes after that morning's values.
    const isMeasuredLater =
      isLagged(metric, explainedMetric) &&
      periods.some(period => isSingleDay(period) && !period.isNight);
    return (
      !isMeasuredLater &&
      value !== undefined &&
      referenceValue !== undefined &&
      Math.abs(value - referenceValue) >= NOTABLE_DIFFERENCES[metric]
    );
  });
}

/** Returns how the metrics that bear on `explainedMetric` stood when it was measured. */
export function listFactors(
  week: Week,
  explainedMetric: CoachMetric,
  explainedOffset: number,
): Factor[] {
  return listCandidates(explainedMetric).flatMap(metric => {
    const offset = explainedOffset + (isLagged(metric, explainedMetric) ? 1 : 0);
    const value = findCompleteValue(week, metric, offset);
    const reference = findReference(week, metric, offset);
    if (value === undefined || !reference) {
      return [];
    }
    const gain = (value - reference.value) * getDirectionSign(metric, 'better');
    const effect = gain > 0 ? 'favorable' : 'unfavorable';
    return {
      metric,
      offset,
      value,
      reference,
      effect: Math.abs(gain) < NOTABLE_DIFFERENCES[metric] ? 'neutral' : effect,
    };
  });
}
