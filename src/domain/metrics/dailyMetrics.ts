import { group, sort, sum } from 'd3-array';

import type { BreathingSession } from '../breathing/breathingSession';
import { type DateRange, listDates, type LocalDate } from '../dates/localDate';
import { computeUnionMinutes, MS_PER_SECOND, type TimedValue, type TimeRange } from '../dates/time';
import type { IntakeLog } from '../intake/intakeLog';
import { getSleepTotals, type SleepTotals } from '../sleep/sleepNight';
import type { DailyHeartValues } from '../stress/baseline';

/** What Apple Health holds for one date, apart from this app's own entries. */
export interface HealthDay extends DailyHeartValues, SleepTotals {
  /** The mean stress of all of the date's samples. */
  averageStress: number | null;
  activeKcal: number | null;
  exerciseMin: number | null;
  standH: number | null;
  steps: number | null;
  daylightMin: number | null;
  noiseDb: number | null;
  /** The weight of `noiseDb` in a mean across dates. */
  noiseDurationMin: number | null;
  mindfulSessions: TimeRange[];
  otherWaterMl: number | null;
  otherCaffeineMg: number | null;
  otherCaffeineDoses: TimedValue[];
}

/** A HealthDay combined with the drinks and breathing sessions that were logged in this app. */
export interface DailyMetrics extends HealthDay {
  mindfulMin: number | null;
  waterMl: number | null;
  caffeineMg: number | null;
  caffeineDoses: TimedValue[];
}

export function createEmptyHealthDay(date: LocalDate): HealthDay {
  return {
    date,
    hrvMs: null,
    restingHr: null,
    restingHrSampleId: null,
    averageStress: null,
    ...getSleepTotals(undefined),
    activeKcal: null,
    exerciseMin: null,
    standH: null,
    steps: null,
    daylightMin: null,
    noiseDb: null,
    noiseDurationMin: null,
    mindfulSessions: [],
    otherWaterMl: null,
    otherCaffeineMg: null,
    otherCaffeineDoses: [],
  };
}

function computeIntakeTotal(otherAmount: number | null, logs: readonly IntakeLog[]): number | null {
  return logs.length === 0 ? otherAmount : (otherAmount ?? 0) + sum(logs, log => log.amount);
}

function computeMindfulMinutes(
  healthSessions: readonly TimeRange[],
  breathingSessions: readonly BreathingSession[],
): number | null {
  const breathingRanges = breathingSessions
    .filter(session => session.completed)
    .map(({ startedAtMs, durationSec }) => ({
      startMs: startedAtMs,
      endMs: startedAtMs + durationSec * MS_PER_SECOND,
    }));
  const ranges = [...healthSessions, ...breathingRanges];
  return ranges.length === 0 ? null : Math.round(computeUnionMinutes(ranges));
}

interface MetricSources {
  healthDays: readonly HealthDay[];
  /** Without deleted entries. */
  intakeLogs: readonly IntakeLog[];
  breathingSessions: readonly BreathingSession[];
}

/** Returns one row for every date of `range`, in order, with null for each missing value. */
export function combineDailyMetrics(
  range: DateRange,
  { healthDays, intakeLogs, breathingSessions }: MetricSources,
): DailyMetrics[] {
  const healthDayByDate = new Map(healthDays.map(day => [day.date, day]));
  const logsByDateAndKind = group(
    intakeLogs,
    log => log.date,
    log => log.kind,
  );
  const sessionsByDate = group(breathingSessions, session => session.date);
  return listDates(range).map(date => {
    const day = healthDayByDate.get(date) ?? createEmptyHealthDay(date);
    const waterLogs = logsByDateAndKind.get(date)?.get('water') ?? [];
    const caffeineLogs = logsByDateAndKind.get(date)?.get('caffeine') ?? [];
    const loggedDoses = caffeineLogs.map(log => ({ atMs: log.atMs, value: log.amount }));
    return {
      ...day,
      mindfulMin: computeMindfulMinutes(day.mindfulSessions, sessionsByDate.get(date) ?? []),
      waterMl: computeIntakeTotal(day.otherWaterMl, waterLogs),
      caffeineMg: computeIntakeTotal(day.otherCaffeineMg, caffeineLogs),
      caffeineDoses: sort([...day.otherCaffeineDoses, ...loggedDoses], dose => dose.atMs),
    };
  });
}
