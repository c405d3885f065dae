import { MS_PER_MINUTE } from '../../src/domain/dates/time';
import { type FakeSampleType, type TypedFakeSample, WATCH_SOURCE_ID } from '../fakes/fakeSamples';

export function createSample<Type extends FakeSampleType>(
  type: Type,
  value: TypedFakeSample<Type>['value'],
  startMs: number,
  { durationMin = 0, sourceId = WATCH_SOURCE_ID } = {},
): TypedFakeSample<Type> {
  const roundedStartMs = Math.round(startMs);
  return {
    type,
    value,
    startMs: roundedStartMs,
    endMs: roundedStartMs + Math.round(durationMin * MS_PER_MINUTE),
    sourceId,
  };
}
