import { sort } from 'd3-array';

import { getLocalDate, type LocalDate } from '../dates/localDate';
import { isInRange, type NumberRange } from '../math/numbers';
import type { QuantitySample } from './samples';

export const PLAUSIBLE_HRV_MS: NumberRange = { min: 1, max: 500 };
export const PLAUSIBLE_HEART_RATE: NumberRange = { min: 25, max: 250 };

export interface DatedSample extends QuantitySample {
  id: string;
  date: LocalDate;
}

/** Exact duplicates have the same ID. */
function getSampleId({ startMs, endMs, value, sourceId }: QuantitySample): string {
  return `${startMs}_${endMs - startMs}_${value}_${sourceId}`;
}

export function removeDuplicateSamples(samples: readonly QuantitySample[]): QuantitySample[] {
  return [...new Map(samples.map(sample => [getSampleId(sample), sample])).values()];
}

/**
 * Returns the plausible, distinct samples in order of start time. On a date with Apple Watch
 * samples other sources are dropped, because some apps store RMSSD under the SDNN type.
 * A sample in `storedSamples` keeps its date, which may be from another time zone.
 */
export function selectHeartSamples(
  samples: readonly QuantitySample[],
  plausibleRange: NumberRange,
  storedSamples: readonly { id: string | null; date: LocalDate }[] = [],
): DatedSample[] {
  const storedDatesById = new Map(storedSamples.map(sample => [sample.id, sample.date]));
  const datedSamples = removeDuplicateSamples(samples)
    .filter(sample => isInRange(sample.value, plausibleRange))
    .map(sample => {
      const id = getSampleId(sample);
      return { ...sample, id, date: storedDatesById.get(id) ?? getLocalDate(sample.startMs) };
    });
  const watchDates = new Set(
    datedSamples.filter(sample => sample.isAppleWatch).map(sample => sample.date),
  );
  return sort(
    datedSamples.filter(sample => sample.isAppleWatch || !watchDates.has(sample.date)),
    sample => sample.startMs,
    sample => sample.id,
  );
}
