import {
  type BaseSample,
  CategoryValueAppleStandHour,
  CategoryValueSleepAnalysis,
  queryCategorySamples,
  queryQuantitySamples,
  type SourceRevision,
} from '@kingstinct/react-native-healthkit';

import type { TimeRange } from '../../domain/dates/time';
import type {
  HealthSample,
  QuantitySample,
  QuantityType,
  SleepSample,
  StandHourSample,
} from '../../domain/health/samples';
import { CATEGORY_IDENTIFIERS, QUANTITY_TYPES } from './healthKitTypes';
import { createSampleQueryOptions } from './queryOptions';

const SLEEP_VALUES = new Map<CategoryValueSleepAnalysis, SleepSample['value']>([
  [CategoryValueSleepAnalysis.inBed, 'inBed'],
  [CategoryValueSleepAnalysis.asleepUnspecified, 'unspecified'],
  [CategoryValueSleepAnalysis.awake, 'awake'],
  [CategoryValueSleepAnalysis.asleepCore, 'core'],
  [CategoryValueSleepAnalysis.asleepDeep, 'deep'],
  [CategoryValueSleepAnalysis.asleepREM, 'rem'],
]);

/**
 * The watch writes as `com.apple.health.<UUID>` with a product type such as `Watch7,1`. Neither is
 * sufficient alone: the iPhone shares the prefix, and third-party watch apps the product type.
 */
function isAppleWatchSource({ source, productType = '' }: SourceRevision): boolean {
  return source.bundleIdentifier.startsWith('com.apple.') && productType.startsWith('Watch');
}

function getTimeRange(sample: BaseSample): TimeRange {
  return { startMs: sample.startDate.getTime(), endMs: sample.endDate.getTime() };
}

function convertSample<Value>(sample: BaseSample, value: Value): HealthSample<Value> {
  const { startMs, endMs } = getTimeRange(sample);
  return {
    startMs,
    endMs,
    value,
    sourceId: sample.sourceRevision.source.bundleIdentifier,
    isAppleWatch: isAppleWatchSource(sample.sourceRevision),
  };
}

export async function getQuantitySamples(
  type: QuantityType,
  range: TimeRange,
): Promise<QuantitySample[]> {
  const { identifier, unit } = QUANTITY_TYPES[type];
  const samples = await queryQuantitySamples(identifier, {
    ...createSampleQueryOptions(range),
    unit,
  });
  return samples.map(sample => convertSample(sample, sample.quantity));
}

/** Omits samples whose value is not in SLEEP_VALUES, which a later iOS version can add. */
export async function getSleepSamples(range: TimeRange): Promise<SleepSample[]> {
  const samples = await queryCategorySamples(
    CATEGORY_IDENTIFIERS.sleep,
    createSampleQueryOptions(range),
  );
  return samples.flatMap(sample => {
    const value = SLEEP_VALUES.get(sample.value);
    return value ? [convertSample(sample, value)] : [];
  });
}

export async function getStandHourSamples(range: TimeRange): Promise<StandHourSample[]> {
  const samples = await queryCategorySamples(
    CATEGORY_IDENTIFIERS.standHour,
    createSampleQueryOptions(range),
  );
  return samples.map(sample =>
    convertSample(sample, sample.value === CategoryValueAppleStandHour.stood ? 'stood' : 'idle'),
  );
}

export async function getMindfulSessions(range: TimeRange): Promise<TimeRange[]> {
  const samples = await queryCategorySamples(
    CATEGORY_IDENTIFIERS.mindfulSession,
    createSampleQueryOptions(range),
  );
  return samples.map(getTimeRange);
}
