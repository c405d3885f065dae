import { bisector, group, max, sort } from 'd3-array';

import type { TimeRange } from '../../src/domain/dates/time';
import type { FakeSample, FakeSampleType, TypedFakeSample } from './fakeSamples';

const startBisector = bisector((sample: FakeSample) => sample.startMs);

/** Finds samples by type and time at a cost that, like HealthKit's, depends on the result's size. */
export class SampleIndex {
  private readonly seriesByType = new Map<
    FakeSampleType,
    { samples: FakeSample[]; maxDurationMs: number }
  >();

  addSamples(addedSamples: readonly FakeSample[]): void {
    for (const [type, typeSamples] of group(addedSamples, sample => sample.type)) {
      const samples = sort(
        typeSamples.concat(this.seriesByType.get(type)?.samples ?? []),
        sample => sample.startMs,
      );
      const maxDurationMs = max(samples, sample => sample.endMs - sample.startMs) ?? 0;
      this.seriesByType.set(type, { samples, maxDurationMs });
    }
  }

  removeSamples(isMatch: (sample: FakeSample) => boolean): void {
    for (const series of this.seriesByType.values()) {
      series.samples = series.samples.filter(sample => !isMatch(sample));
    }
  }

  /** Returns the samples that overlap `range`. */
  findSamples<Type extends FakeSampleType>(type: Type, range: TimeRange): TypedFakeSample<Type>[] {
    const { samples = [], maxDurationMs = 0 } = this.seriesByType.get(type) ?? {};
    return samples
      .slice(
        startBisector.left(samples, range.startMs - maxDurationMs),
        startBisector.left(samples, range.endMs),
      )
      .filter(sample => sample.endMs >= range.startMs) as TypedFakeSample<Type>[];
  }
}
