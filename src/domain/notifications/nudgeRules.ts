import { median, sum } from 'd3-array';

import {
  containsTime,
  getLocalHour,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type TimeRange,
} from '../dates/time';
import type { QuantitySample, SleepSample } from '../health/samples';
import type { Settings } from '../settings/settings';
import { getNightSession, type SleepNight, type SleepSession } from '../sleep/sleepNight';
import { getGrade } from '../stress/grade';
import type { StressSample } from '../stress/stressSample';
import type { NudgeContext } from './nudgeLog';

const NUDGE_COOLDOWN_MS = 4 * MS_PER_HOUR;

const MAX_SAMPLE_AGE_MS = 2 * MS_PER_HOUR;
const MIN_WORKOUT_MIN = 10;
const MAX_EARLY_WAKE_MIN = 3 * 60;

const CONTEXT_HOURS = [
  { context: 'morning', startHour: 5, endHour: 11 },
  { context: 'midday', startHour: 11, endHour: 17 },
  { context: 'evening', startHour: 17, endHour: 23 },
] as const;

/** Returns null during the quiet hours, from 23:00 to 05:00. */
export function getNudgeContext(nowMs: number): NudgeContext | null {
  const hour = getLocalHour(nowMs);
  return (
    CONTEXT_HOURS.find(({ startHour, endHour }) => startHour <= hour && hour < endHour)?.context ??
    null
  );
}

export function shouldSendNudge(
  sample: Pick<StressSample, 'atMs' | 'stress'>,
  { nudgesEnabled, lastNudgeAtMs }: Pick<Settings, 'nudgesEnabled' | 'lastNudgeAtMs'>,
  nowMs: number,
): boolean {
  const isCooldownOver = lastNudgeAtMs === null || nowMs - lastNudgeAtMs >= NUDGE_COOLDOWN_MS;
  const isRecent = nowMs - sample.atMs <= MAX_SAMPLE_AGE_MS;
  return nudgesEnabled && getGrade(sample.stress) === 'Poor' && isRecent && isCooldownOver;
}

/** Returns the time whose sleep and exercise samples can explain a sample at `atMs`. */
export function getExplanationRange(atMs: number): TimeRange {
  return { startMs: atMs - 2 * MS_PER_HOUR, endMs: atMs + MS_PER_MINUTE };
}

/** True if, at some time in the hour before `atMs`, the preceding hour had 10 exercise minutes. */
export function isAfterExercise(atMs: number, exerciseSamples: readonly QuantitySample[]): boolean {
  const getSamplesInHourBefore = (endMs: number) =>
    exerciseSamples.filter(sample => sample.startMs < endMs && sample.endMs >= endMs - MS_PER_HOUR);
  return getSamplesInHourBefore(atMs).some(
    ({ endMs }) => sum(getSamplesInHourBefore(endMs), sample => sample.value) >= MIN_WORKOUT_MIN,
  );
}

/** Time in bed counts as sleep, because many people have no other record of the night. */
export function isDuringRecordedSleep(atMs: number, sleepSamples: readonly SleepSample[]): boolean {
  return sleepSamples.some(sample => sample.value !== 'awake' && containsTime(sample, atMs));
}

function getEndMinute({ startMinute, startMs, endMs }: SleepSession): number {
  return startMinute + (endMs - startMs) / MS_PER_MINUTE;
}

/**
 * The watch delivers a night only after it ends. Until then, a sample between the usual bedtime
 * and the usual wake time of `recentNights` counts as taken asleep. A session that ends more than
 * 3 hours before the usual wake time is only the first part of a split night.
 */
export function isDuringUnrecordedSleep(
  sample: Pick<StressSample, 'atMs' | 'date'>,
  recentNights: readonly SleepNight[],
): boolean {
  const sessions = recentNights.flatMap(night => getNightSession(night) ?? []);
  const bedtimeMinute = median(sessions, session => session.startMinute);
  const wakeMinute = median(sessions, getEndMinute);
  if (bedtimeMinute === undefined || wakeMinute === undefined) {
    return false;
  }
  const minute = getMinuteOfDay(sample.atMs);
  const isLastNightRecorded = sessions.some(
    session =>
      session.date === sample.date && getEndMinute(session) >= wakeMinute - MAX_EARLY_WAKE_MIN,
  );
  const isInLastNight = !isLastNightRecorded && minute >= bedtimeMinute && minute < wakeMinute;
  const isInNextNight = minute - MINUTES_PER_DAY >= bedtimeMinute;
  return isInLastNight || isInNextNight;
}
