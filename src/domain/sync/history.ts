import { type DateRange, extendDateRange } from '../dates/localDate';
import type { TimedValue, TimeRange } from '../dates/time';
import type {
  HeartRateStatistic,
  IntakeSample,
  QuantitySample,
  SleepSample,
  StandHourSample,
} from '../health/samples';
import type { IntakeKind, IntakeLog } from '../intake/intakeLog';
import type { HealthDay } from '../metrics/dailyMetrics';
import type { SleepNight } from '../sleep/sleepNight';
import { EXTENDED_BASELINE_DATE_COUNT } from '../stress/baseline';
import type { DailyScore, ScoreWindow } from '../stress/dailyScore';
import type { StressSample } from '../stress/stressSample';
import type { OvernightVitals } from '../vitals/overnightVitals';
import type { DateStart } from './dateStarts';

/** UTC offsets differ by up to 26 hours, so a time zone change moves an instant by up to 2 dates. */
export const MAX_TIME_ZONE_SHIFT_DAYS = 2;

/** The types that the app only reads. An empty list can mean that access was revoked. */
export interface Measurements {
  hrv: QuantitySample[];
  restingHeartRate: QuantitySample[];
  sleep: SleepSample[];
  heartRate: HeartRateStatistic[];
  respiratoryRate: QuantitySample[];
  wristTemperature: QuantitySample[];
  oxygenSaturation: QuantitySample[];
  steps: TimedValue[];
  activeEnergy: TimedValue[];
  exercise: TimedValue[];
  daylight: TimedValue[];
  standHours: StandHourSample[];
  mindfulSessions: TimeRange[];
  noise: QuantitySample[];
}

export interface IntakeReadings {
  dailyTotals: TimedValue[];
  samples: IntakeSample[];
  isWritable: boolean;
}

export interface HealthReadings {
  measurements: Measurements;
  intake: Record<IntakeKind, IntakeReadings>;
}

/** The rows that a sync maintains. */
export interface History {
  dateStarts: DateStart[];
  stressSamples: StressSample[];
  scoreWindows: ScoreWindow[];
  dailyScores: DailyScore[];
  sleepNights: SleepNight[];
  overnightVitals: OvernightVitals[];
  healthDays: HealthDay[];
  intakeLogs: IntakeLog[];
}

/** Everything from which the rows of `range` are derived. */
export interface SyncInput extends HealthReadings {
  range: DateRange;
  /** The stored rows of `getContextRange(range)`. */
  stored: History;
  /** The start of each date of `getContextRange(range)`. */
  dateStarts: DateStart[];
  nowMs: number;
}

/**
 * Returns the dates whose heart samples affect `range`: the previous evening with its baseline,
 * and the next 2 dates, which can hold samples of `range` after a time zone change.
 */
export function getContextRange(range: DateRange): DateRange {
  return extendDateRange(range, EXTENDED_BASELINE_DATE_COUNT + 1, MAX_TIME_ZONE_SHIFT_DAYS);
}
