import type { TimeRange } from '../dates/time';

export interface HealthSample<Value> extends TimeRange {
  value: Value;
  /** Identifies the device or app that wrote the sample. */
  sourceId: string;
  /** True for the watch's own measurements; false for third-party apps that run on the watch. */
  isAppleWatch: boolean;
}

export type QuantitySample = HealthSample<number>;

export const SLEEP_STAGES = ['awake', 'rem', 'core', 'deep'] as const;

export type SleepStage = (typeof SLEEP_STAGES)[number];

export type SleepSample = HealthSample<SleepStage | 'unspecified' | 'inBed'>;

export type StandHourSample = HealthSample<'stood' | 'idle'>;

/** Types that are read as individual samples. */
export type QuantityType =
  | 'hrv' // ms, SDNN
  | 'restingHeartRate' // bpm
  | 'noise' // dB(A)
  | 'exercise' // min
  | 'respiratoryRate' // breaths/min
  | 'wristTemperature' // °C
  | 'oxygenSaturation'; // fraction from 0 to 1

/** Types that are read as daily sums, which HealthKit merges across sources. */
export type TotalType =
  | 'steps' // count
  | 'activeEnergy' // kcal
  | 'exercise' // min
  | 'daylight' // min
  | 'water' // ml
  | 'caffeine'; // mg

/** One source's heart rate, in bpm, during the interval that starts at `startMs`. */
export interface HeartRateStatistic {
  startMs: number;
  average: number;
  minimum: number;
  maximum: number;
}

/** A water (ml) or caffeine (mg) sample from any app. */
export interface IntakeSample {
  sampleId: string;
  /** The ID of the IntakeLog that this app wrote the sample for; null for other apps' samples. */
  intakeLogId: string | null;
  atMs: number;
  amount: number;
}
