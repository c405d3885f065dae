import { sort } from 'd3-array';

import { filterByDateRange } from '../dates/localDate';
import { containsTime, type TimeRange } from '../dates/time';
import type { QuantitySample } from '../health/samples';
import { removeDuplicateSamples } from '../health/selectSamples';
import { computeMean } from '../math/numbers';
import { getSleepTotals, isPartialSleep, type SleepNight } from '../sleep/sleepNight';
import type { StressSample } from '../stress/stressSample';
import { type OvernightVitals, VITAL_KEYS } from '../vitals/overnightVitals';
import type { SyncInput } from './history';

/** A floating-point sum depends on its order, and a different result would rewrite the stored row. */
function computeSortedMean(values: readonly number[]): number | null {
  return computeMean(sort(values));
}

/** Returns `storedValue` when the type has no samples at all. Zeros are failed measurements. */
function computeSessionMean(
  samples: readonly QuantitySample[],
  session: TimeRange,
  storedValue: number | null = null,
): number | null {
  if (samples.length === 0) {
    return storedValue;
  }
  const sessionSamples = samples.filter(
    ({ startMs, endMs, value }) =>
      startMs <= session.endMs && endMs >= session.startMs && value > 0,
  );
  return computeSortedMean(removeDuplicateSamples(sessionSamples).map(sample => sample.value));
}

export function deriveOvernightVitals(
  { range, measurements, stored }: SyncInput,
  nights: readonly SleepNight[],
  stressSamples: readonly StressSample[],
): OvernightVitals[] {
  if (measurements.sleep.length === 0) {
    return filterByDateRange(stored.overnightVitals, range);
  }
  const oxygenPercentSamples = measurements.oxygenSaturation.map(sample => ({
    ...sample,
    value: sample.value * 100,
  }));
  return nights
    .filter(night => !isPartialSleep(getSleepTotals(night)))
    .flatMap(({ date, mainSleep, heartRates }) => {
      if (!mainSleep) {
        return [];
      }
      const storedVitals = stored.overnightVitals.find(vitals => vitals.date === date);
      const sleepingSamples = stressSamples.filter(sample => containsTime(mainSleep, sample.atMs));
      return {
        date,
        hrvMs: computeSortedMean(sleepingSamples.map(sample => sample.hrvMs)),
        heartRate: computeMean(heartRates.map(heartRate => heartRate.value)),
        respiratoryRate: computeSessionMean(
          measurements.respiratoryRate,
          mainSleep,
          storedVitals?.respiratoryRate,
        ),
        wristTemperatureC: computeSessionMean(
          measurements.wristTemperature,
          mainSleep,
          storedVitals?.wristTemperatureC,
        ),
        oxygenPercent: computeSessionMean(
          oxygenPercentSamples,
          mainSleep,
          storedVitals?.oxygenPercent,
        ),
      };
    })
    .filter(vitals => VITAL_KEYS.some(vitalKey => vitals[vitalKey] !== null));
}
