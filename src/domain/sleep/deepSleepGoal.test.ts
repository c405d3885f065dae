import { createDay, createMetricDays } from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { countNightsAtGoal, suggestDeepSleepGoal } from './deepSleepGoal';

describe('suggestDeepSleepGoal', () => {
  it.each([
    [50, 52],
    [75, 77],
    [null, 78],
    [105, 104],
    [30, 8],
    [180, 220],
  ])('suggests %s in place of 90 when the usual amount is %d', (expectedMin, usualMin) => {
    expect(suggestDeepSleepGoal(usualMin, 90)).toBe(expectedMin);
  });
});

describe('countNightsAtGoal', () => {
  it('counts the nights at or above the goal among the last 7', () => {
    const days = createMetricDays(TODAY, 'deepMin', [99, 60, 59, null, 10, 10, 10, 61]);

    expect(countNightsAtGoal(days, TODAY, 60)).toBe(2);
  });

  it('skips a partial night', () => {
    expect(
      countNightsAtGoal(
        [createDay(TODAY, { deepMin: 70, sleepMin: 120, inBedMin: 480 })],
        TODAY,
        60,
      ),
    ).toBe(0);
  });
});
