import { group, rollup, sum } from 'd3-array';
import isEqual from 'fast-deep-equal';

import { listDates, type LocalDate } from '../dates/localDate';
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
import { INTAKE_KINDS, type IntakeKind } from '../intake/intakeLog';
import { computeMean, roundToTenth } from '../math/numbers';
import { createEmptyHealthDay, type HealthDay } from '../metrics/dailyMetrics';
import { computeMeanNoiseDb } from '../metrics/noise';
import { getSleepTotals, type SleepNight } from '../sleep/sleepNight';
import { type DateStart, findDate } from './dateStarts';
import { deriveOtherIntake, isIntakeAccessRevoked } from './deriveIntake';
import type { StressHistory } from './deriveStress';
import type { SyncInput } from './history';

/** Returns the fields of a date that one health type determines. */
type FieldReader = (date: LocalDate) => Partial<HealthDay>;

/** A type without any sample determines no field, so revoked access keeps the stored values. */
function createSampleReader<Sample extends Pick<TimeRange, 'startMs'>>(
  dateStarts: readonly DateStart[],
  samples: readonly Sample[],
  getFields: (dateSamples: Sample[]) => Partial<HealthDay>,
): FieldReader {
  const samplesByDate = group(samples, sample => findDate(dateStarts, sample.startMs));
  return date => (samples.length === 0 ? {} : getFields(samplesByDate.get(date) ?? []));
}

function createTotalReader(
  dateStarts: readonly DateStart[],
  totals: readonly TimedValue[],
  field: 'steps' | 'activeKcal' | 'exerciseMin' | 'daylightMin',
): FieldReader {
  // A date that a time zone change lengthened has two totals.
  return createSampleReader(
    dateStarts,
    totals.map(({ atMs, value }) => ({ startMs: atMs, value })),
    dateTotals => ({
      [field]: dateTotals.length === 0 ? null : Math.round(sum(dateTotals, total => total.value)),
    }),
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

/** An empty result clears the total, because the last drink can be deleted. */
function createIntakeReader(input: SyncInput, kind: IntakeKind): FieldReader {
  if (isIntakeAccessRevoked(input.intake[kind])) {
    return () => ({});
  }
  const intakeByDate = deriveOtherIntake(input, kind);
  return date => {
    const { total = null, timedAmounts = [] } = intakeByDate.get(date) ?? {};
    return kind === 'water'
      ? { otherWaterMl: total }
      : { otherCaffeineMg: total, otherCaffeineDoses: timedAmounts };
  };
}

/** Returns a row for each date of the range that has at least one value. */
export function deriveHealthDays(
  input: SyncInput,
  nights: readonly SleepNight[],
  { stressSamples, dailyHeartValues }: StressHistory,
): HealthDay[] {
  const { range, measurements, stored, dateStarts } = input;
  const fieldReaders = [
    createTotalReader(dateStarts, measurements.steps, 'steps'),
    createTotalReader(dateStarts, measurements.activeEnergy, 'activeKcal'),
    createTotalReader(dateStarts, measurements.exercise, 'exerciseMin'),
    createTotalReader(dateStarts, measurements.daylight, 'daylightMin'),
    createSampleReader(dateStarts, measurements.standHours, getStandFields),
    createSampleReader(dateStarts, measurements.noise, getNoiseFields),
    createSampleReader(dateStarts, measurements.mindfulSessions, sessions => ({
      mindfulSessions: mergeTimeRanges(sessions),
    })),
    ...INTAKE_KINDS.map(kind => createIntakeReader(input, kind)),
  ];
  const averageStressByDate = rollup(
    stressSamples,
    samples => computeMean(samples.map(sample => sample.stress)),
    sample => sample.date,
  );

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
      };
    })
    .filter(day => !isEqual(day, createEmptyHealthDay(day.date)));
}
