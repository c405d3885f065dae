import { createNight } from '../../../test/helpers/domainRows';
import { getCompleteDeepMinutes, getSleepTotals, isPartialSleep } from './sleepNight';

describe('getSleepTotals', () => {
  it('has only time in bed and its bedtime for an in-bed-only night', () => {
    expect(getSleepTotals(createNight(['inBed', '2027-01-07 23:00', '07:00']))).toEqual({
      sleepMin: null,
      coreMin: null,
      deepMin: null,
      remMin: null,
      awakeMin: null,
      inBedMin: 480,
      bedtimeMinute: -60,
    });
  });

  it('takes the bedtime from the main sleep when there is one', () => {
    const night = createNight(['inBed', '00:00', '07:00'], ['core', '00:20', '07:00']);

    expect(getSleepTotals(night).bedtimeMinute).toBe(20);
  });
});

describe('isPartialSleep', () => {
  it.each([
    [true, 239, 480],
    [false, 240, 480],
    [false, 100, null],
    [false, null, 480],
  ])('returns %s for sleepMin %s and inBedMin %s', (expected, sleepMin, inBedMin) => {
    expect(isPartialSleep({ sleepMin, inBedMin })).toBe(expected);
  });
});

describe('getCompleteDeepMinutes', () => {
  it('returns the deep sleep of a complete night', () => {
    expect(
      getCompleteDeepMinutes(createNight(['deep', '00:00', '00:50'], ['core', '00:50', '07:00'])),
    ).toBe(50);
  });

  it('returns null for a partial night', () => {
    expect(
      getCompleteDeepMinutes(createNight(['deep', '00:00', '00:50'], ['inBed', '00:00', '07:00'])),
    ).toBeNull();
  });
});
