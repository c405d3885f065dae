import { mean } from 'd3-array';

/** A closed interval. */
export interface NumberRange {
  min: number;
  max: number;
}

export function clampToRange(value: number, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns the mean of the values that are not null, or null if there are none. */
export function computeMean(values: readonly (number | null)[]): number | null {
  return mean(values) ?? null;
}

export type RangePosition = 'below' | 'within' | 'above';

export function getRangePosition(value: number, range: NumberRange): RangePosition {
  if (isInRange(value, range)) {
    return 'within';
  }
  return value < range.min ? 'below' : 'above';
}
