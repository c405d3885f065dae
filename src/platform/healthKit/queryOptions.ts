import type { FilterForSamples, GenericQueryOptions } from '@kingstinct/react-native-healthkit';

import type { TimeRange } from '../../domain/dates/time';

const NO_LIMIT = 0;

/** Matches every sample that overlaps `range`. */
export function createDateFilter(range: TimeRange): FilterForSamples {
  return { date: { startDate: new Date(range.startMs), endDate: new Date(range.endMs) } };
}

export function createSampleQueryOptions(range: TimeRange): GenericQueryOptions {
  return { filter: createDateFilter(range), limit: NO_LIMIT };
}
