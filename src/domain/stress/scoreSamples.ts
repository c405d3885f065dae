import { greatest, group, union } from 'd3-array';

import type { DatedSample } from '../health/selectSamples';
import { computeMean } from '../math/numbers';
import { computeBaseline, type DailyHeartValues } from './baseline';
import { computeSampleStress, findRestingHr, type StressSample } from './stressSample';

export function computeDailyHeartValues(
  hrvSamples: readonly DatedSample[],
  restingHrSamples: readonly DatedSample[],
): DailyHeartValues[] {
  const hrvByDate = group(hrvSamples, sample => sample.date);
  const restingHrByDate = group(restingHrSamples, sample => sample.date);
  return [...union(hrvByDate.keys(), restingHrByDate.keys())].sort().map(date => {
    const restingHrSample = greatest(restingHrByDate.get(date) ?? [], sample => sample.endMs);
    return {
      date,
      hrvMs: computeMean(hrvByDate.get(date)?.map(sample => sample.value) ?? []),
      restingHr: restingHrSample?.value ?? null,
      restingHrSampleId: restingHrSample?.id ?? null,
    };
  });
}

interface ScoringInput {
  hrvSamples: readonly DatedSample[];
  restingHrSamples: readonly DatedSample[];
  /** Covers the 30 dates before each of `hrvSamples`. */
  dailyHeartValues: readonly DailyHeartValues[];
  storedSamples: readonly StressSample[];
}

export function scoreSamples({
  hrvSamples,
  restingHrSamples,
  dailyHeartValues,
  storedSamples,
}: ScoringInput): StressSample[] {
  // The watch replaces its resting heart rate estimate all day, so a stored sample keeps its own.
  const storedRestingHrById = new Map(storedSamples.map(sample => [sample.id, sample.restingHr]));
  return [...group(hrvSamples, sample => sample.date)].flatMap(([date, samples]) => {
    const baseline = computeBaseline(dailyHeartValues, date);
    return samples.map(({ id, startMs: atMs, value: hrvMs }) => {
      const restingHr = storedRestingHrById.get(id) ?? findRestingHr(restingHrSamples, atMs);
      return {
        id,
        date,
        atMs,
        hrvMs,
        restingHr,
        ...computeSampleStress(hrvMs, restingHr, baseline),
      };
    });
  });
}
