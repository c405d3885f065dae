import {
  createScore,
  createSeries,
  createStressSample,
  YESTERDAY,
} from '../../../test/helpers/domainRows';
import { parseTime, TODAY } from '../../../test/helpers/samples';
import {
  computeBaselineStress,
  computeDailyScore,
  createScoreWindow,
  getScoreDate,
} from './dailyScore';

describe('getScoreDate', () => {
  it.each([
    ['2027-01-07', '04:59'],
    ['2027-01-08', '05:00'],
  ])('returns %s at %s', (expectedDate, time) => {
    expect(getScoreDate(parseTime(time))).toBe(expectedDate);
  });
});

describe('createScoreWindow', () => {
  it('returns null for today before 05:00', () => {
    expect(createScoreWindow(TODAY, parseTime('04:59'))).toBeNull();
  });

  it.each([
    ['05:00', '05:00'],
    ['23:59', '23:59'],
    ['05:00', '2027-01-09 00:00'],
  ])('sets the cutoff to %s for a first sync at %s', (cutoff, time) => {
    expect(createScoreWindow(TODAY, parseTime(time)).cutoffMs).toBe(parseTime(cutoff));
  });
});

describe('computeDailyScore', () => {
  const nightSamples = [
    createStressSample('01:00', 30),
    createStressSample('03:00', 40),
    createStressSample('04:00', 50),
  ];

  function computeScore(samples, syncTime = '07:30', sleepEnd = null) {
    return computeDailyScore({
      window: createScoreWindow(TODAY, parseTime(syncTime)),
      samples,
      mainSleepEndMs: sleepEnd && parseTime(sleepEnd),
      baseline: { baselineHrv: 50, baselineRestingHr: 60, baselineDateCount: 7 },
    });
  }

  it.each([
    [50, '07:30'],
    [40, '07:31'],
    [40, '15:00'],
  ])('returns %d with a cutoff at 07:30 and a fourth sample at %s', (expectedStress, time) => {
    expect(computeScore([...nightSamples, createStressSample(time, 80)]).stress).toBe(
      expectedStress,
    );
  });

  it('covers the night when sleep continues after the first sync', () => {
    expect(
      computeScore([...nightSamples, createStressSample('07:00', 80)], '05:10', '07:30').stress,
    ).toBe(50);
  });

  it('keeps the cutoff when sleep ends before it', () => {
    expect(
      computeScore([...nightSamples, createStressSample('07:00', 80)], '07:30', '06:00').stress,
    ).toBe(50);
  });

  it('uses the first 3 samples when fewer precede the cutoff', () => {
    const samples = ['03:00', '10:00', '12:00', '14:00'].map(time => createStressSample(time, 50));

    expect(computeScore(samples).sampleIds).toEqual(['03:00', '10:00', '12:00']);
  });

  it('rounds the mean', () => {
    expect(
      computeScore([createStressSample('01:00', 65), createStressSample('02:00', 66)]).stress,
    ).toBe(66);
  });

  it('averages the HRV and resting heart rate of its samples', () => {
    const samples = [
      createStressSample('01:00', 50, { hrvMs: 30, restingHr: null }),
      createStressSample('02:00', 50, { hrvMs: 45, restingHr: 58 }),
    ];

    expect(computeScore(samples)).toMatchObject({ hrvMs: 37.5, restingHr: 58 });
  });

  it('uses the latest sample of last evening when the date has none', () => {
    expect(
      computeScore([
        createStressSample('2027-01-07 21:00', 30),
        createStressSample('2027-01-07 23:00', 70),
      ]),
    ).toMatchObject({ date: TODAY, stress: 70, isFromLastEvening: true });
  });

  it('counts 20:00 as last evening', () => {
    expect(computeScore([createStressSample('2027-01-07 20:00', 30)]).stress).toBe(30);
  });

  it('returns null when the latest sample is from 19:59', () => {
    expect(computeScore([createStressSample('2027-01-07 19:59', 30)])).toBeNull();
  });

  it('prefers one sample of the date to last evening', () => {
    expect(
      computeScore([createStressSample('2027-01-07 23:00', 70), createStressSample('11:00', 20)]),
    ).toMatchObject({ stress: 20, isFromLastEvening: false });
  });
});

describe('computeBaselineStress', () => {
  it('averages the scores of the 7 previous dates', () => {
    expect(
      computeBaselineStress(
        createSeries(TODAY, [99, 10, 20, 30, 40, 50, 60, 70, 99], createScore),
        TODAY,
      ),
    ).toBe(40);
  });

  it.each([
    [null, [30, 40]],
    [40, [30, 40, 50]],
  ])('returns %s for the scores %j', (expectedStress, values) => {
    expect(computeBaselineStress(createSeries(YESTERDAY, values, createScore), TODAY)).toBe(
      expectedStress,
    );
  });
});
