import type { TimeRange } from '../../src/domain/dates/time';
import type {
  QuantityType,
  SleepSample,
  StandHourSample,
  TotalType,
} from '../../src/domain/health/samples';

export const WATCH_SOURCE_ID = 'watch';
export const APP_SOURCE_ID = 'stress-recovery';

export type NumericSampleType = QuantityType | TotalType | 'heartRate';

interface ValueByType extends Record<NumericSampleType, number> {
  sleep: SleepSample['value'];
  standHour: StandHourSample['value'];
  mindfulSession: null;
}

export type FakeSampleType = keyof ValueByType;

export interface TypedFakeSample<Type extends FakeSampleType> extends TimeRange {
  type: Type;
  value: ValueByType[Type];
  sourceId: string;
  /** Set on the samples that the app writes. */
  sampleId?: string;
  intakeLogId?: string;
}

export type FakeSample = { [Type in FakeSampleType]: TypedFakeSample<Type> }[FakeSampleType];
