import { sort, sum } from 'd3-array';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MINUTES_PER_DAY = 24 * 60;

/** A half-open interval of epoch milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface TimedValue {
  atMs: number;
  value: number;
}

export function containsTime(range: TimeRange, atMs: number): boolean {
  return range.startMs <= atMs && atMs < range.endMs;
}

/** Returns the union of `ranges` as sorted, disjoint ranges. */
export function mergeTimeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { startMs, endMs } of sort(ranges, range => range.startMs)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startMs <= lastRange.endMs) {
      lastRange.endMs = Math.max(lastRange.endMs, endMs);
    } else {
      mergedRanges.push({ startMs, endMs });
    }
  }
  return mergedRanges;
}

/** Returns the unrounded minutes that `ranges` cover, counting overlaps once. */
export function computeUnionMinutes(ranges: readonly TimeRange[]): number {
  return sum(mergeTimeRanges(ranges), range => range.endMs - range.startMs) / MS_PER_MINUTE;
}

/** Returns the local wall-clock hour of `atMs`, from 0 to 23. */
export function getLocalHour(atMs: number): number {
  return new Date(atMs).getHours();
}

/** Returns the local wall-clock time of `atMs` in minutes, from 0 to 1439. */
export function getMinuteOfDay(atMs: number): number {
  const time = new Date(atMs);
  return time.getHours() * 60 + time.getMinutes();
}

/** Returns the parts of `ranges` that lie inside `bounds`. */
export function clipTimeRanges(ranges: readonly TimeRange[], bounds: TimeRange): TimeRange[] {
  return ranges
    .filter(range => range.startMs < bounds.endMs && range.endMs > bounds.startMs)
    .map(range => ({
      startMs: Math.max(range.startMs, bounds.startMs),
      endMs: Math.min(range.endMs, bounds.endMs),
    }));
}

/** Returns the parts of `bounds` that none of `ranges` covers. */
export function findGaps(ranges: readonly TimeRange[], bounds: TimeRange): TimeRange[] {
  const coveredRanges = mergeTimeRanges(clipTimeRanges(ranges, bounds));
  const gapStarts = [bounds.startMs, ...coveredRanges.map(range => range.endMs)];
  return gapStarts
    .map((startMs, index) => ({ startMs, endMs: coveredRanges[index]?.startMs ?? bounds.endMs }))
    .filter(gap => gap.startMs < gap.endMs);
}

/** Returns the smallest range that contains all of `ranges`, which must not be empty. */
export function getBounds(ranges: readonly TimeRange[]): TimeRange {
  return {
    startMs: ranges.reduce((startMs, range) => Math.min(startMs, range.startMs), Infinity),
    endMs: ranges.reduce((endMs, range) => Math.max(endMs, range.endMs), -Infinity),
  };
}
