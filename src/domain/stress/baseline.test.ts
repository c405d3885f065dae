import {
  createDay,
  createMetricDays,
  createSeries,
  YESTERDAY,
} from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { computeBaseline, isCalibrating } from './baseline';

function createHeartDays(lastDate, dateCount, hrvMs, restingHr) {
  return createSeries(lastDate, Array(dateCount).fill({ hrvMs, restingHr }), createDay);
}

describe('computeBaseline', () => {
  it('averages the 7 dates before the date', () => {
    const days = createMetricDays(TODAY, 'hrvMs', [500, 10, 20, 30, 40, 50, 60, 70, 500]);

    expect(computeBaseline(days, TODAY)).toMatchObject({ baselineHrv: 40, baselineDateCount: 7 });
  });

  it('ignores older dates when 3 of the 7 have HRV', () => {
    const days = [
      ...createHeartDays('2026-12-20', 2, 80, 50),
      ...createHeartDays(YESTERDAY, 3, 40, 60),
    ];

    expect(computeBaseline(days, TODAY)).toEqual({
      baselineHrv: 40,
      baselineRestingHr: 60,
      baselineDateCount: 3,
    });
  });

  it('uses 30 dates for both baselines when 2 of the 7 have HRV', () => {
    const days = [
      ...createHeartDays('2026-12-20', 2, 80, 50),
      ...createHeartDays(YESTERDAY, 2, 40, 60),
    ];

    expect(computeBaseline(days, TODAY)).toEqual({
      baselineHrv: 60,
      baselineRestingHr: 55,
      baselineDateCount: 4,
    });
  });

  it('counts the 30th date before, and not the 31st', () => {
    expect(computeBaseline(createHeartDays('2026-12-09', 2, 80, 50), TODAY).baselineDateCount).toBe(
      1,
    );
  });

  it('uses both population defaults with 2 dates of HRV', () => {
    const days = [
      ...createHeartDays('2027-01-05', 5, null, 50),
      ...createHeartDays(YESTERDAY, 2, 80, 50),
    ];

    expect(computeBaseline(days, TODAY)).toEqual({
      baselineHrv: 45,
      baselineRestingHr: 62,
      baselineDateCount: 2,
    });
  });

  it('has no resting heart rate baseline from 2 dates once HRV is calibrated', () => {
    const days = [
      ...createHeartDays('2027-01-05', 1, 40, null),
      ...createHeartDays(YESTERDAY, 2, 40, 50),
    ];

    expect(computeBaseline(days, TODAY).baselineRestingHr).toBeNull();
  });
});

describe('isCalibrating', () => {
  it.each([
    [true, 2],
    [false, 3],
  ])('returns %s with %d dates', (expected, baselineDateCount) => {
    expect(isCalibrating({ baselineDateCount })).toBe(expected);
  });
});
