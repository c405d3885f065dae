import { flatGroup, max, rollups, sum } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import uniqBy from 'lodash/uniqBy';

import { MS_PER_MINUTE, type TimedValue } from '../../src/domain/dates/time';
import type { HeartRateStatistic } from '../../src/domain/health/samples';
import type { NumericSampleType, TypedFakeSample } from './fakeSamples';

type NumericSample = TypedFakeSample<NumericSampleType>;

/** Unlike date-fns's `startOfHour`, this keeps the two repeated hours of a clock change apart. */
function getHourStart(atMs: number): number {
  return atMs - (atMs % MS_PER_MINUTE) - new Date(atMs).getMinutes() * MS_PER_MINUTE;
}

/** Approximates HealthKit's merge of overlapping sources: the largest source's sum in each hour. */
export function mergeHourlyTotals(samples: readonly NumericSample[]): TimedValue[] {
  const sumsByHour = rollups(
    uniqBy(
      samples,
      ({ startMs, endMs, value, sourceId }) => `${startMs} ${endMs} ${value} ${sourceId}`,
    ),
    sourceSamples => sum(sourceSamples, sample => sample.value),
    sample => getHourStart(sample.startMs),
    sample => sample.sourceId,
  );
  return sumsByHour.map(([atMs, sourceSums]) => ({
    atMs,
    value: max(sourceSums, ([, total]) => total) ?? 0,
  }));
}

/** Each day starts at the local time of `anchorMs`. */
export function sumValuesByDay(values: readonly TimedValue[], anchorMs: number): TimedValue[] {
  return rollups(
    values,
    dayValues => sum(dayValues, ({ value }) => value),
    ({ atMs }) => differenceInDays(atMs, anchorMs),
  ).map(([dayIndex, value]) => ({ atMs: addDays(anchorMs, dayIndex).getTime(), value }));
}

export function computeHeartRateStatistics(
  samples: readonly NumericSample[],
  anchorMs: number,
  intervalMin: number,
): HeartRateStatistic[] {
  const intervalMs = intervalMin * MS_PER_MINUTE;
  return flatGroup(
    samples,
    sample => Math.floor((sample.startMs - anchorMs) / intervalMs),
    sample => sample.sourceId,
  ).map(([intervalIndex, , intervalSamples]) => {
    const values = intervalSamples.map(sample => sample.value);
    return {
      startMs: anchorMs + intervalIndex * intervalMs,
      average: sum(values) / values.length,
      minimum: Math.min(...values),
      maximum: Math.max(...values),
    };
  });
}
