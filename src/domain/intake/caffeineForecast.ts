import { range as listSteps, sort, sum } from 'd3-array';

import { getStartOfDate, getTimeOnDate, type LocalDate, shiftDate } from '../dates/localDate';
import { containsTime, MS_PER_HOUR, MS_PER_MINUTE, type TimedValue } from '../dates/time';
import type { DailyMetrics } from '../metrics/dailyMetrics';
import { computeUsualSleepValue } from '../sleep/usualSleep';
import { QUICK_LOG_AMOUNT } from './intakeLog';

export const CAFFEINE_HALF_LIFE_HOURS = 5;
export const CUP_MG = QUICK_LOG_AMOUNT.caffeine;
export const BEDTIME_LIMIT_MG = CUP_MG / 2;

const HALF_LIFE_MS = CAFFEINE_HALF_LIFE_HOURS * MS_PER_HOUR;
/** 23:00, in minutes after the next midnight. */
const DEFAULT_BEDTIME_MINUTE = -60;
const CURVE_STEP_MS = 30 * MS_PER_MINUTE;
const CURVE_END_MARGIN_MS = 2 * MS_PER_HOUR;

export interface CaffeineForecast {
  /** From the start of today until after bedtime. */
  curve: TimedValue[];
  currentMg: number;
  bedtimeMs: number;
  /** False when there are too few nights, and 23:00 is assumed. */
  isUsualBedtime: boolean;
  /** Once bedtime has passed this is `currentMg`, so that a later drink counts. */
  bedtimeMg: number;
  /** The latest time at which another cup leaves at most BEDTIME_LIMIT_MG; null if that has passed. */
  lastCupAtMs: number | null;
}

/** Treats each dose as absorbed at once. */
export function computeCaffeineMg(caffeineDoses: readonly TimedValue[], atMs: number): number {
  return sum(caffeineDoses, dose =>
    dose.atMs <= atMs ? dose.value * 0.5 ** ((atMs - dose.atMs) / HALF_LIFE_MS) : 0,
  );
}

function findLastCupTime(bedtimeMs: number, bedtimeMg: number, nowMs: number): number | null {
  const allowanceMg = BEDTIME_LIMIT_MG - bedtimeMg;
  if (allowanceMg <= 0) {
    return null;
  }
  const lastCupAtMs = bedtimeMs - HALF_LIFE_MS * Math.log2(CUP_MG / allowanceMg);
  return lastCupAtMs >= nowMs ? lastCupAtMs : null;
}

/** `days` covers the 14 dates that end with `today`. */
export function computeCaffeineForecast(
  days: readonly DailyMetrics[],
  today: LocalDate,
  nowMs: number,
): CaffeineForecast {
  const tomorrow = shiftDate(today, 1);
  const usualBedtimeMinute = computeUsualSleepValue(days, tomorrow, 'bedtimeMinute');
  const bedtimeMinute = usualBedtimeMinute ?? DEFAULT_BEDTIME_MINUTE;
  // For someone who goes to bed after midnight, today's night can still lie ahead.
  const todayBedtimeMs = getTimeOnDate(today, 0, bedtimeMinute);
  const bedtimeMs =
    todayBedtimeMs > nowMs ? todayBedtimeMs : getTimeOnDate(tomorrow, 0, bedtimeMinute);
  const sleepStartMs = Math.max(bedtimeMs, nowMs);

  const caffeineDoses = days.flatMap(day => day.caffeineDoses);
  const curveRange = {
    startMs: getStartOfDate(today),
    endMs: sleepStartMs + CURVE_END_MARGIN_MS,
  };
  const doseTimes = caffeineDoses
    .map(dose => dose.atMs)
    .filter(atMs => containsTime(curveRange, atMs));
  const curveTimes = new Set([
    ...listSteps(curveRange.startMs, curveRange.endMs, CURVE_STEP_MS),
    ...doseTimes,
    bedtimeMs,
  ]);
  const bedtimeMg = computeCaffeineMg(caffeineDoses, sleepStartMs);
  return {
    curve: sort(curveTimes).map(atMs => ({ atMs, value: computeCaffeineMg(caffeineDoses, atMs) })),
    currentMg: computeCaffeineMg(caffeineDoses, nowMs),
    bedtimeMs,
    isUsualBedtime: usualBedtimeMinute !== null,
    bedtimeMg,
    lastCupAtMs: findLastCupTime(bedtimeMs, bedtimeMg, nowMs),
  };
}
