import {
  extendDateRange,
  filterByDateRange,
  getLocalDate,
  listDates,
  type LocalDate,
  shiftDate,
} from '../dates/localDate';
import type { QuantitySample } from '../health/samples';
import {
  type DatedSample,
  PLAUSIBLE_HEART_RATE,
  PLAUSIBLE_HRV_MS,
  selectHeartSamples,
} from '../health/selectSamples';
import type { NumberRange } from '../math/numbers';
import type { SleepNight } from '../sleep/sleepNight';
import { computeBaseline, type DailyHeartValues } from '../stress/baseline';
import {
  computeDailyScore,
  createScoreWindow,
  type DailyScore,
  type ScoreWindow,
} from '../stress/dailyScore';
import { computeDailyHeartValues, scoreSamples } from '../stress/scoreSamples';
import type { StressSample } from '../stress/stressSample';
import { type DateStart, findDate } from './dateStarts';
import type { SyncInput } from './history';

export interface StressHistory {
  /** Includes the date before the range. */
  stressSamples: StressSample[];
  dailyHeartValues: DailyHeartValues[];
  scoreWindows: ScoreWindow[];
  dailyScores: DailyScore[];
}

function deriveScoreWindows({ range, stored, nowMs }: SyncInput): ScoreWindow[] {
  const storedWindowByDate = new Map(stored.scoreWindows.map(window => [window.date, window]));
  return listDates(range).flatMap(
    date => storedWindowByDate.get(date) ?? createScoreWindow(date, nowMs) ?? [],
  );
}

/** Takes each date's HRV from `hrvDays` and its resting heart rate from `restingHrDays`. */
function mergeHeartValues(
  hrvDays: readonly DailyHeartValues[],
  restingHrDays: readonly DailyHeartValues[],
): DailyHeartValues[] {
  const dates = new Set([...hrvDays, ...restingHrDays].map(day => day.date));
  return [...dates].sort().map(date => {
    const restingHrDay = restingHrDays.find(day => day.date === date);
    return {
      date,
      hrvMs: hrvDays.find(day => day.date === date)?.hrvMs ?? null,
      restingHr: restingHrDay?.restingHr ?? null,
      restingHrSampleId: restingHrDay?.restingHrSampleId ?? null,
    };
  });
}

/** Dates a new sample by `dateStarts`, so that a move west does not add it to a finished date. */
function selectDatedSamples(
  samples: readonly QuantitySample[],
  plausibleRange: NumberRange,
  storedSamples: readonly { id: string | null; date: LocalDate }[],
  dateStarts: readonly DateStart[],
): DatedSample[] {
  const storedIds = new Set(storedSamples.map(sample => sample.id));
  const datedSamples = selectHeartSamples(samples, plausibleRange, storedSamples).map(sample =>
    storedIds.has(sample.id) ? sample : { ...sample, date: findDate(dateStarts, sample.startMs) },
  );
  // Another source's sample can have moved to a date that has Apple Watch samples.
  return selectHeartSamples(datedSamples, plausibleRange, datedSamples);
}

export function deriveStress(input: SyncInput, nights: readonly SleepNight[]): StressHistory {
  const { range, measurements, stored, dateStarts } = input;
  const scoreWindows = deriveScoreWindows(input);
  const hrvSamples = selectDatedSamples(
    measurements.hrv,
    PLAUSIBLE_HRV_MS,
    stored.stressSamples,
    dateStarts,
  );
  const restingHrSamples = selectDatedSamples(
    measurements.restingHeartRate,
    PLAUSIBLE_HEART_RATE,
    stored.healthDays.map(day => ({ id: day.restingHrSampleId, date: day.date })),
    dateStarts,
  );
  const measuredValues = computeDailyHeartValues(hrvSamples, restingHrSamples);
  const dailyHeartValues = mergeHeartValues(
    measurements.hrv.length === 0 ? stored.healthDays : measuredValues,
    measurements.restingHeartRate.length === 0 ? stored.healthDays : measuredValues,
  );
  if (measurements.hrv.length === 0) {
    const dailyScores = filterByDateRange(stored.dailyScores, range);
    return { stressSamples: stored.stressSamples, dailyHeartValues, scoreWindows, dailyScores };
  }

  const stressSamples = scoreSamples({
    hrvSamples: filterByDateRange(hrvSamples, extendDateRange(range, 1, 0)),
    restingHrSamples,
    dailyHeartValues,
    storedSamples: stored.stressSamples,
  });
  const dailyScores = scoreWindows.flatMap(
    window =>
      computeDailyScore({
        window,
        samples: stressSamples,
        mainSleepEndMs: nights.find(night => night.date === window.date)?.mainSleep?.endMs ?? null,
        baseline: computeBaseline(dailyHeartValues, window.date),
      }) ?? [],
  );
  return { stressSamples, dailyHeartValues, scoreWindows, dailyScores };
}

/**
 * Omits the new window of a past date that has no sample to select. A clock that is wrongly set
 * ahead would otherwise fix the cutoff of every skipped date at 05:00.
 */
export function selectWindowsToStore(
  { stored, nowMs }: SyncInput,
  { scoreWindows, stressSamples }: StressHistory,
): ScoreWindow[] {
  const today = getLocalDate(nowMs);
  const storedDates = new Set(stored.scoreWindows.map(window => window.date));
  const sampleDates = new Set(stressSamples.map(sample => sample.date));
  return scoreWindows.filter(
    ({ date }) =>
      date === today ||
      storedDates.has(date) ||
      sampleDates.has(date) ||
      sampleDates.has(shiftDate(date, -1)),
  );
}
