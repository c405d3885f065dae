import type { TimedValue, TimeRange } from '../domain/dates/time';
import type {
  HeartRateStatistic,
  IntakeSample,
  QuantitySample,
  QuantityType,
  SleepSample,
  StandHourSample,
  TotalType,
} from '../domain/health/samples';
import type { IntakeKind, IntakeLog } from '../domain/intake/intakeLog';
import type { Unsubscribe } from './Unsubscribe';

/**
 * Apple Health. Sample reads return everything that overlaps `range`, in no particular order.
 * A read resolves empty when access is denied, and rejects while the phone is locked.
 */
export interface HealthStore {
  isAvailable(): boolean;
  /** Shows the permission sheet. HealthKit does not report which reads were granted. */
  requestAccess(): Promise<void>;
  getQuantitySamples(type: QuantityType, range: TimeRange): Promise<QuantitySample[]>;
  getSleepSamples(range: TimeRange): Promise<SleepSample[]>;
  getStandHourSamples(range: TimeRange): Promise<StandHourSample[]>;
  getMindfulSessions(range: TimeRange): Promise<TimeRange[]>;
  /**
   * Returns one sum per calendar day that has data, with the start of the day as `atMs`.
   * Each day starts at the local time of `range.startMs`.
   */
  getDailyTotals(type: TotalType, range: TimeRange): Promise<TimedValue[]>;
  /** Returns one statistic per source and non-empty interval, anchored at `range.startMs`. */
  getHeartRateStatistics(range: TimeRange, intervalMin: number): Promise<HeartRateStatistic[]>;
  getIntakeSamples(kind: IntakeKind, range: TimeRange): Promise<IntakeSample[]>;
  /** HealthKit reports write access, unlike read access. */
  canWriteIntake(kind: IntakeKind): boolean;
  /** Writes a sample at `log.atMs` that carries `log.id`, and returns the sample's ID. */
  saveIntakeSample(log: Pick<IntakeLog, 'id' | 'kind' | 'amount' | 'atMs'>): Promise<string>;
  /** Resolves when the sample no longer exists, also if it was already deleted. */
  deleteIntakeSample(kind: IntakeKind, sampleId: string): Promise<void>;
  /**
   * Calls `listener` when HRV, resting heart rate or sleep changes, in the background too.
   * Requires an earlier `requestAccess`, in this or a previous launch.
   */
  subscribeToChanges(listener: () => Promise<void>): Promise<Unsubscribe>;
}
