import { clampToRange, computeMean, getRangePosition } from './numbers';

const RANGE = { min: 1, max: 5 };

describe('clampToRange', () => {
  it.each([
    [0, 1],
    [3, 3],
    [6, 5],
  ])('clamps %d to %d', (value, expectedValue) => {
    expect(clampToRange(value, RANGE)).toBe(expectedValue);
  });
});

describe('getRangePosition', () => {
  it.each([
    ['below', 0.9],
    ['within', 1],
    ['within', 5],
    ['above', 5.1],
  ])('returns %s for %d', (expectedPosition, value) => {
    expect(getRangePosition(value, RANGE)).toBe(expectedPosition);
  });
});

describe('computeMean', () => {
  it('skips null and counts 0', () => {
    expect(computeMean([0, null, 10])).toBe(5);
  });

  it('returns null when every value is null', () => {
    expect(computeMean([null])).toBeNull();
  });
});
