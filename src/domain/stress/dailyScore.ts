import {
  filterByDateRange,
  getLocalDate,
  getRangeBefore,
  getTimeOnDate,
  type LocalDate,
  shiftDate,
} from '../dates/localDate';
import { getLocalHour } from '../dates/time';
import { computeMean } from '../math/numbers';
import { type Baseline, BASELINE_DATE_COUNT, computeBaselineMean } from './baseline';
import type { StressSample } from './stressSample';

export const SCORE_START_HOUR = 5;
export const MIN_SCORE_SAMPLE_COUNT = 3;

const EVENING_START_HOUR = 20;

/** The grade, baseline stress, debrief and Bio Age are derived from these rows when they are read. */
export interface DailyScore extends Baseline {
  date: LocalDate;
  stress: number;
  hrvMs: number;
  restingHr: number | null;
  sampleIds: string[];
  isFromLastEvening: boolean;
}

/** The instants that select a date's samples. They are stored, so a time zone change keeps them. */
export interface ScoreWindow {
  date: LocalDate;
  /** 20:00 on the previous date. */
  eveningStartMs: number;
  /** The date's first sync at or after 05:00, or 05:00 if it had none. */
  cutoffMs: number;
}

/** Returns the date whose score is current: yesterday until 05:00, then today. */
export function getScoreDate(nowMs: number): LocalDate {
  const today = getLocalDate(nowMs);
  return getLocalHour(nowMs) < SCORE_START_HOUR ? shiftDate(today, -1) : today;
}

/** Returns the window of a date that is first synced at `nowMs`; null for today before 05:00. */
export function createScoreWindow(date: LocalDate, nowMs: number): ScoreWindow | null {
  const scoreStartMs = getTimeOnDate(date, SCORE_START_HOUR);
  if (nowMs < scoreStartMs) {
    return null;
  }
  return {
    date,
    eveningStartMs: getTimeOnDate(shiftDate(date, -1), EVENING_START_HOUR),
    cutoffMs: date === getLocalDate(nowMs) ? nowMs : scoreStartMs,
  };
}

function selectScoreSamples(
  samples: readonly StressSample[],
  { date, eveningStartMs, cutoffMs }: ScoreWindow,
): StressSample[] {
  const dateSamples = samples.filter(sample => sample.date === date);
  if (dateSamples.length === 0) {
    return samples.filter(sample => sample.date < date && sample.atMs >= eveningStartMs).slice(-1);
  }
  const countUntilCutoff = dateSamples.filter(sample => sample.atMs <= cutoffMs).length;
  return dateSamples.slice(0, Math.max(countUntilCutoff, MIN_SCORE_SAMPLE_COUNT));
}

interface DailyScoreInput {
  window: ScoreWindow;
  /** In time order, and including the previous date. */
  samples: readonly StressSample[];
  mainSleepEndMs: number | null;
  baseline: Baseline;
}

export function computeDailyScore({
  window,
  samples,
  mainSleepEndMs,
  baseline,
}: DailyScoreInput): DailyScore | null {
  const cutoffMs = Math.max(window.cutoffMs, mainSleepEndMs ?? window.cutoffMs);
  const scoreSamples = selectScoreSamples(samples, { ...window, cutoffMs });
  const meanStress = computeMean(scoreSamples.map(sample => sample.stress));
  const hrvMs = computeMean(scoreSamples.map(sample => sample.hrvMs));
  if (meanStress === null || hrvMs === null) {
    return null;
  }
  return {
    date: window.date,
    stress: Math.round(meanStress),
    hrvMs,
    restingHr: computeMean(scoreSamples.map(sample => sample.restingHr)),
    sampleIds: scoreSamples.map(sample => sample.id),
    isFromLastEvening: scoreSamples.every(sample => sample.date !== window.date),
    ...baseline,
  };
}

/** Returns the mean score of the 7 dates before `date`, or null with fewer than 3 scores. */
export function computeBaselineStress(
  scores: readonly DailyScore[],
  date: LocalDate,
): number | null {
  const previousScores = filterByDateRange(scores, getRangeBefore(date, BASELINE_DATE_COUNT));
  return computeBaselineMean(previousScores.map(score => score.stress));
}
