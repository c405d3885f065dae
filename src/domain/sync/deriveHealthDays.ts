import { group, rollup, sum } from 'd3-array';
import isEqual from 'fast-deep-equal';

import { getLocalDate, listDates, type LocalDate } from '../dates/localDate';
import {
  mergeTimeRanges,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  type TimedValue,
  type TimeRange,
} from '../dates/time';
import type { QuantitySample, StandHourSample } from '../health/samples';
import { removeDuplicateSamples } from '../health/selectSamples';
import { computeMean, roundToTenth } from '../math/numbers';
import { createEmptyHealthDay, type HealthDay } from '../metrics/dailyMetrics';
import { computeMeanNoiseDb } from '../metrics/noise';
import { getSleepTotals, type SleepNight } from '../sleep/sleepNight';
import { deriveOtherIntake } from './deriveIntake';
import type { StressHistory } from './deriveStress';
import type { SyncInput } from './history';

/** Returns the fields of a date that one health type determines. */
type FieldReader = (date: LocalDate) => Partial<HealthDay>;

/** A type without any sample determines no field, so revoked access keeps the stored values. */
function createSampleReader<Sample extends Pick<TimeRange, 'startMs'>>(
  samples: readonly Sample[],
  getFields: (dateSamples: Sample[]) => Partial<HealthDay>,
): FieldReader {
  const samplesByDate = group(samples, sample => getLocalDate(sample.startMs));
  return date => (samples.length === 0 ? {} : getFields(samplesByDate.get(date) ?? []));
}

function createTotalReader(
  totals: readonly TimedValue[],
  field: 'steps' | 'activeKcal' | 'exerciseMin' | 'daylightMin',
): FieldReader {
  return createSampleReader(
    totals.map(({ atMs, value }) => ({ startMs: atMs, value })),
    ([total]) => ({ [field]: total ? Math.round(total.value) : null }),
  );
}

function getStandFields(samples: readonly StandHourSample[]): Partial<HealthDay> {
  const stoodHours = samples
    .filter(sample => sample.value === 'stood')
    .map(sample => Math.floor(sample.startMs / MS_PER_HOUR));
  return { standH: samples.length === 0 ? null : new Set(stoodHours).size };
}

function getNoiseFields(samples: readonly QuantitySample[]): Partial<HealthDay> {
  // An instantaneous sample counts as 1 second.
  const levels = removeDuplicateSamples(samples).map(({ startMs, endMs, value }) => ({
    levelDb: value,
    weight: Math.max(endMs - startMs, MS_PER_SECOND),
  }));
  const noiseDb = computeMeanNoiseDb(levels);
  return noiseDb === null
    ? { noiseDb: null, noiseDurationMin: null }
    : {
        noiseDb: roundToTenth(noiseDb),
        noiseDurationMin: Math.ceil(sum(levels, level => level.weight) / MS_PER_MINUTE),
      };
}

/** Returns a row for each date of the range that has at least one value. */
export function deriveHealthDays(
  { range, measurements, intake, stored }: SyncInput,
  nights: readonly SleepNight[],
  { stressSamples, dailyHeartValues }: StressHistory,
): HealthDay[] {
  const fieldReaders = [
    createTotalReader(measurements.steps, 'steps'),
    createTotalReader(measurements.activeEnergy, 'activeKcal'),
    createTotalReader(measurements.exercise, 'exerciseMin'),
    createTotalReader(measurements.daylight, 'daylightMin'),
    createSampleReader(measurements.standHours, getStandFields),
    createSampleReader(measurements.noise, getNoiseFields),
    createSampleReader(measurements.mindfulSessions, sessions => ({
      mindfulSessions: mergeTimeRanges(sessions),
    })),
  ];
  const averageStressByDate = rollup(
    stressSamples,
    samples => computeMean(samples.map(sample => sample.stress)),
    sample => sample.date,
  );
  const otherWaterByDate = deriveOtherIntake(intake.water, stored.intakeLogs);
  const otherCaffeineByDate = deriveOtherIntake(intake.caffeine, stored.intakeLogs);

  return listDates(range)
    .map(date => {
      const storedDay =
        stored.healthDays.find(day => day.date === date) ?? createEmptyHealthDay(date);
      const heartValues = dailyHeartValues.find(day => day.date === date);
      return {
        ...fieldReaders.reduce((day, readFields) => ({ ...day, ...readFields(date) }), storedDay),
        ...getSleepTotals(nights.find(night => night.date === date)),
        hrvMs: heartValues?.hrvMs ?? null,
        restingHr: heartValues?.restingHr ?? null,
        restingHrSampleId: heartValues?.restingHrSampleId ?? null,
        averageStress: averageStressByDate.get(date) ?? null,
        otherWaterMl: otherWaterByDate.get(date)?.total ?? null,
        otherCaffeineMg: otherCaffeineByDate.get(date)?.total ?? null,
        otherCaffeineDoses: otherCaffeineByDate.get(date)?.doses ?? [],
      };
    })
    .filter(day => !isEqual(day, createEmptyHealthDay(day.date)));
}
