import {
  getLocalDate,
  getTimeOnDate,
  type LocalDate,
  shiftDate,
} from '../../src/domain/dates/localDate';
import { containsTime } from '../../src/domain/dates/time';
import { PLAUSIBLE_HRV_MS, selectHeartSamples } from '../../src/domain/health/selectSamples';
import { computeBaseline } from '../../src/domain/stress/baseline';
import { computeDailyHeartValues } from '../../src/domain/stress/scoreSamples';
import {
  computeSampleStress,
  findRestingHr,
  NEUTRAL_STRESS,
  POINTS_PER_HRV_RATIO,
} from '../../src/domain/stress/stressSample';
import {
  type FakeSample,
  type FakeSampleType,
  type NumericSampleType,
  WATCH_SOURCE_ID,
} from '../fakes/fakeSamples';
import { createSample } from '../healthData/createSample';
import type { SampleEdit } from './Scenario';

/** The offsets sum to 0. */
const SCORE_READINGS = [
  { minute: 48, stressOffset: 6 },
  { minute: 170, stressOffset: -9 },
  { minute: 286, stressOffset: -1 },
  { minute: 374, stressOffset: 4 },
];

function isInLastNight(sample: FakeSample, today: LocalDate): boolean {
  return containsTime(
    { startMs: getTimeOnDate(today, -3), endMs: getTimeOnDate(today, 7, 28) },
    sample.startMs,
  );
}

function selectSamples(samples: readonly FakeSample[], type: 'hrv' | 'restingHeartRate') {
  const typeSamples = samples.flatMap(sample =>
    sample.type === type ? { ...sample, isAppleWatch: true } : [],
  );
  return selectHeartSamples(typeSamples, PLAUSIBLE_HRV_MS);
}

/** Replaces today's HRV with readings whose mean stress is `stress`. */
export function setTodayStress(stress: number): SampleEdit {
  return (samples, today) => {
    const otherSamples = samples.filter(
      sample => sample.type !== 'hrv' || getLocalDate(sample.startMs) !== today,
    );
    const restingHrSamples = selectSamples(otherSamples, 'restingHeartRate');
    const baseline = computeBaseline(
      computeDailyHeartValues(selectSamples(otherSamples, 'hrv'), restingHrSamples),
      today,
    );
    const readings = SCORE_READINGS.map(({ minute, stressOffset }) => {
      const atMs = getTimeOnDate(today, 0, minute);
      const { restingHrPoints } = computeSampleStress(
        baseline.baselineHrv,
        findRestingHr(restingHrSamples, atMs),
        baseline,
      );
      const hrvPoints = stress + stressOffset - NEUTRAL_STRESS - restingHrPoints;
      return createSample(
        'hrv',
        baseline.baselineHrv * (1 - hrvPoints / POINTS_PER_HRV_RATIO),
        atMs,
      );
    });
    return [...otherSamples, ...readings];
  };
}

export function removeTypes(...types: FakeSampleType[]): SampleEdit {
  return samples => samples.filter(sample => !types.includes(sample.type));
}

export function removeHrvAfter(hours: number): SampleEdit {
  return (samples, today) =>
    samples.filter(sample => sample.type !== 'hrv' || sample.startMs < getTimeOnDate(today, hours));
}

export function removeWatchOn(...daysAgo: number[]): SampleEdit {
  return (samples, today) => {
    const dates = daysAgo.map(dayCount => shiftDate(today, -dayCount));
    return samples.filter(
      sample =>
        sample.sourceId !== WATCH_SOURCE_ID || !dates.includes(getLocalDate(sample.startMs)),
    );
  };
}

export function changeValues(
  type: NumericSampleType,
  getValue: (value: number) => number,
): SampleEdit {
  return samples =>
    samples.map(sample =>
      sample.type === type ? { ...sample, value: getValue(sample.value) } : sample,
    );
}

export function shiftLastNight(type: NumericSampleType, amount: number): SampleEdit {
  return (samples, today) =>
    samples.map(sample =>
      sample.type === type && isInLastNight(sample, today)
        ? { ...sample, value: sample.value + amount }
        : sample,
    );
}

export function shiftYesterdayRestingHr(amount: number): SampleEdit {
  return (samples, today) =>
    samples.map(sample =>
      sample.type === 'restingHeartRate' && getLocalDate(sample.startMs) === shiftDate(today, -1)
        ? { ...sample, value: sample.value + amount }
        : sample,
    );
}

export function removeSleepBetween(startHours: number, endHours: number): SampleEdit {
  return (samples, today) => {
    const range = {
      startMs: getTimeOnDate(today, startHours),
      endMs: getTimeOnDate(today, endHours),
    };
    return samples.filter(
      sample => sample.type !== 'sleep' || !containsTime(range, sample.startMs),
    );
  };
}

export const removeSleepStages: SampleEdit = samples =>
  samples.map(sample => (sample.type === 'sleep' ? { ...sample, value: 'unspecified' } : sample));

export const addNap: SampleEdit = (samples, today) => [
  ...samples,
  createSample('sleep', 'unspecified', getTimeOnDate(today, 14, 10), { durationMin: 35 }),
];

/** Adds an in-bed sample from the phone for each night, which the wrist temperature sample spans. */
export const addTimeInBed: SampleEdit = samples => [
  ...samples,
  ...samples
    .filter(sample => sample.type === 'wristTemperature')
    .map((night): FakeSample => ({ ...night, type: 'sleep', value: 'inBed', sourceId: 'phone' })),
];
