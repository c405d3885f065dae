import { createDay, createMetricDays, YESTERDAY } from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { computeUsualSleepValue } from './usualSleep';

describe('computeUsualSleepValue', () => {
  it('returns the median from 3 nights on', () => {
    expect(
      computeUsualSleepValue(
        createMetricDays(YESTERDAY, 'deepMin', [40, 120, 50]),
        TODAY,
        'deepMin',
      ),
    ).toBe(50);
  });

  it.each([
    ['a night without the value', createDay('2027-01-05')],
    ['the night itself', createDay(TODAY, { deepMin: 60 })],
    ['the 15th night before', createDay('2026-12-24', { deepMin: 60 })],
    ['a partial night', createDay('2027-01-05', { deepMin: 60, sleepMin: 100, inBedMin: 480 })],
  ])('does not count %s as the third', (_, day) => {
    const days = [day, ...createMetricDays(YESTERDAY, 'deepMin', [40, 50])];

    expect(computeUsualSleepValue(days, TODAY, 'deepMin')).toBeNull();
  });
});
