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

  it('returns 16:15 for 15:00, 16:00, 16:30 and 16:40, which count from different dates', () => {
    expect(computeMedianBedtime([900, 960, -450, -440])).toBe(975);
  });
});
