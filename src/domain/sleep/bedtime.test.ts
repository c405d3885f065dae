import { computeClockOffset, computeMedianBedtime } from './bedtime';

describe('computeClockOffset', () => {
  it.each([
    [90, 30, -60],
    [-90, -60, 30],
    [30, -450, 960],
    [-30, 960, -450],
  ])('returns %d for minute %d and reference %d', (expectedMin, minute, referenceMinute) => {
    expect(computeClockOffset(minute, referenceMinute)).toBe(expectedMin);
  });
});

describe('computeMedianBedtime', () => {
  it('returns undefined without bedtimes', () => {
    expect(computeMedianBedtime([])).toBeUndefined();
  });

  it('returns the ordinary median of bedtimes around midnight', () => {
    expect(computeMedianBedtime([-90, -30, 10, 120])).toBe(-10);
  });

  it('returns 16:15 for bedtimes of 16:00 and 16:30 that count from different dates', () => {
    expect(computeMedianBedtime([960, -450, 960, -450])).toBe(975);
  });
});
