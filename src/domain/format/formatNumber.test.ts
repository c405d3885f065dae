import {
  formatCount,
  formatDuration,
  formatNumber,
  formatSignedNumber,
  formatTimer,
  getQuantities,
} from './formatNumber';

describe('formatNumber', () => {
  it.each([
    [8240, 0, '8,240'],
    [2.5, 0, '3'],
    [3, 1, '3.0'],
    [0.25, 1, '0.3'],
    [-0.3, 0, '0'],
  ])('formats %d with %d decimals as "%s"', (value, fractionDigits, expectedText) => {
    expect(formatNumber(value, fractionDigits)).toBe(expectedText);
  });
});

describe('formatSignedNumber', () => {
  it.each([
    [3, 0, '+3'],
    [-1.7, 1, '−1.7'],
    [0, 0, '0'],
    [-0.04, 1, '0.0'],
  ])('formats %d with %d decimals as "%s"', (value, fractionDigits, expectedText) => {
    expect(formatSignedNumber(value, fractionDigits)).toBe(expectedText);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 points'],
    [1, '1 point'],
    [1.2, '1 point'],
    [14, '14 points'],
  ])('formats %d as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'point')).toBe(expectedText);
  });
});

describe('getQuantities', () => {
  it('returns a dash without the unit for null', () => {
    expect(getQuantities(null, 'ms')).toEqual([{ value: '—', unit: '' }]);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 min'],
    [59, '59 min'],
    [59.6, '1 h'],
    [452, '7 h 32 min'],
    [479.5, '8 h'],
  ])('formats %d minutes as "%s"', (durationMin, expectedText) => {
    expect(formatDuration(durationMin)).toBe(expectedText);
  });
});

describe('formatTimer', () => {
  it.each([
    [0, '0:00'],
    [64, '1:04'],
    [300, '5:00'],
  ])('formats %d seconds as "%s"', (durationSec, expectedText) => {
    expect(formatTimer(durationSec)).toBe(expectedText);
  });
});
