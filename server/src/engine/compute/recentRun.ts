import { pairs } from 'd3-array';
import takeRightWhile from 'lodash/takeRightWhile';

import type { Reading } from './week';

/** A run with this many changes decides a trend's direction. */
export const MIN_DECISIVE_CHANGE_COUNT = 3;
const MIN_CHANGE_COUNT = 2;
const STEADY_FRACTION = 0.03;

export interface RecentRun {
  first: Reading;
  last: Reading;
  changeCount: number;
  /** 1 for a rise, -1 for a fall. */
  sign: number;
}

/** Returns 1 for a rise, -1 for a fall, and 0 for a change within STEADY_FRACTION. */
export function getChangeSign(earlier: number, later: number): number {
  return Math.abs(later - earlier) <= STEADY_FRACTION * earlier ? 0 : Math.sign(later - earlier);
}

/** Returns the changes in one direction that end `readings`, unless they are too few or too small. */
export function findRecentRun(readings: readonly Reading[]): RecentRun | undefined {
  const signs = pairs(readings, (earlier, later) => Math.sign(later.value - earlier.value));
  const changeCount = takeRightWhile(signs, sign => sign === signs.at(-1)).length;
  const first = readings.at(-changeCount - 1);
  const last = readings.at(-1);
  if (!first || !last || changeCount < MIN_CHANGE_COUNT) {
    return undefined;
  }
  const sign = getChangeSign(first.value, last.value);
  return sign === 0 ? undefined : { first, last, changeCount, sign };
}
