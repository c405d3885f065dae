import type { LocalDate } from '../dates/localDate';
import type { TimedValue, TimeRange } from '../dates/time';
import type { SleepStage } from '../health/samples';

export interface SleepSegment extends TimeRange {
  stage: SleepStage | 'unspecified';
}

/** A period asleep, or in bed, as recorded by one source. */
export interface SleepSession extends TimeRange {
  date: LocalDate;
  /** The wall-clock start, in minutes after the midnight that begins `date`: -48 is 23:12. */
  startMinute: number;
  /** The union of the session's samples, without gaps and time awake. */
  durationMin: number;
  /** Null when the source recorded no core, deep or REM sample. */
  stageMinutes: Record<SleepStage, number> | null;
  segments: SleepSegment[];
}

export interface SleepNight {
  date: LocalDate;
  mainSleep: SleepSession | null;
  inBed: SleepSession | null;
  naps: SleepSession[];
  /** Mean heart rates during the main sleep, or during the time in bed without one. */
  heartRates: TimedValue[];
}

export interface SleepTotals {
  sleepMin: number | null;
  coreMin: number | null;
  deepMin: number | null;
  remMin: number | null;
  awakeMin: number | null;
  inBedMin: number | null;
  /** `startMinute` of the main sleep, or of the time in bed without one. */
  bedtimeMinute: number | null;
}

/** Returns the main sleep, or the time in bed without one. */
export function getNightSession(night: SleepNight | null | undefined): SleepSession | null {
  return night?.mainSleep ?? night?.inBed ?? null;
}

export function getSleepTotals(night: SleepNight | undefined): SleepTotals {
  const stageMinutes = night?.mainSleep?.stageMinutes;
  return {
    sleepMin: night?.mainSleep?.durationMin ?? null,
    coreMin: stageMinutes?.core ?? null,
    deepMin: stageMinutes?.deep ?? null,
    remMin: stageMinutes?.rem ?? null,
    awakeMin: stageMinutes?.awake ?? null,
    inBedMin: night?.inBed?.durationMin ?? null,
    bedtimeMinute: getNightSession(night)?.startMinute ?? null,
  };
}

/** A main sleep under half the time in bed is incomplete, as when the watch's battery runs out. */
export function isPartialSleep({
  sleepMin,
  inBedMin,
}: Pick<SleepTotals, 'sleepMin' | 'inBedMin'>): boolean {
  return sleepMin !== null && inBedMin !== null && sleepMin < inBedMin / 2;
}

/** Returns null without stages, and for a partial night. */
export function getCompleteDeepMinutes(night: SleepNight): number | null {
  const totals = getSleepTotals(night);
  return isPartialSleep(totals) ? null : totals.deepMin;
}
