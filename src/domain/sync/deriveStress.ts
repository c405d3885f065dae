import { extendDateRange, filterByDateRange, listDates } from '../dates/localDate';
import {
  PLAUSIBLE_HEART_RATE,
  PLAUSIBLE_HRV_MS,
  selectHeartSamples,
} from '../health/selectSamples';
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

function restoreRestingHr(
  days: readonly DailyHeartValues[],
  storedDays: readonly DailyHeartValues[],
): DailyHeartValues[] {
  const dates = new Set([...days, ...storedDays].map(day => day.date));
  return [...dates].sort().map(date => {
    const storedDay = storedDays.find(day => day.date === date);
    return {
      date,
      hrvMs: days.find(day => day.date === date)?.hrvMs ?? null,
      restingHr: storedDay?.restingHr ?? null,
      restingHrSampleId: storedDay?.restingHrSampleId ?? null,
    };
  });
}

export function deriveStress(input: SyncInput, nights: readonly SleepNight[]): StressHistory {
  const { range, measurements, stored } = input;
  const scoreWindows = deriveScoreWindows(input);
  if (measurements.hrv.length === 0) {
    const dailyScores = filterByDateRange(stored.dailyScores, range);
    return {
      stressSamples: stored.stressSamples,
      dailyHeartValues: stored.healthDays,
      scoreWindows,
      dailyScores,
    };
  }

  const hrvSamples = selectHeartSamples(measurements.hrv, PLAUSIBLE_HRV_MS, stored.stressSamples);
  const restingHrSamples = selectHeartSamples(
    measurements.restingHeartRate,
    PLAUSIBLE_HEART_RATE,
    stored.healthDays.map(day => ({ id: day.restingHrSampleId, date: day.date })),
  );
  const measuredValues = computeDailyHeartValues(hrvSamples, restingHrSamples);
  const dailyHeartValues =
    restingHrSamples.length === 0
      ? restoreRestingHr(measuredValues, stored.healthDays)
      : measuredValues;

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
