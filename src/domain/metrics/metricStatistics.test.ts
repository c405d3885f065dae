import { createDay, createMetricDays, YESTERDAY } from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import {
  computeMetricAverage,
  computeUsualRange,
  selectSleepMetric,
  summarizeMetric,
} from './metricStatistics';

describe('computeMetricAverage', () => {
  it('skips missing values and today’s unfinished total', () => {
    expect(
      computeMetricAverage(
        createMetricDays(TODAY, 'steps', [6000, null, 8000, 100]),
        'steps',
        TODAY,
      ),
    ).toBe(7000);
  });

  it('includes today’s HRV, which is not a total', () => {
    expect(computeMetricAverage(createMetricDays(TODAY, 'hrvMs', [40, 60]), 'hrvMs', TODAY)).toBe(
      50,
    );
  });

  it('skips a partial night', () => {
    const days = [
      createDay(YESTERDAY, { sleepMin: 100, inBedMin: 480 }),
      createDay(TODAY, { sleepMin: 420 }),
    ];

    expect(computeMetricAverage(days, 'sleepMin', TODAY)).toBe(420);
  });

  it('uses the duration-weighted energy mean for noise', () => {
    const days = [
      createDay(YESTERDAY, { noiseDb: 40, noiseDurationMin: 900 }),
      createDay(TODAY, { noiseDb: 80, noiseDurationMin: 100 }),
    ];

    expect(computeMetricAverage(days, 'noiseDb', TODAY)).toBeCloseTo(70);
  });
});

describe('summarizeMetric', () => {
  const summarizeSteps = values =>
    summarizeMetric(createMetricDays(TODAY, 'steps', values), 'steps', TODAY);

  it('does not make an unfinished total the lowest', () => {
    expect(summarizeSteps([8000, 6000, 100]).lowest).toEqual({ date: YESTERDAY, value: 6000 });
  });

  it('lets an unfinished total be the highest', () => {
    expect(summarizeSteps([8000, 6000, 9000]).highest).toEqual({ date: TODAY, value: 9000 });
  });

  it('returns null with only an unfinished total', () => {
    expect(summarizeSteps([100])).toBeNull();
  });
});

describe('computeUsualRange', () => {
  const values = [0, 10, 20, 30, 40, 50, 60];

  it('returns the 10th to 90th percentile from 7 values on', () => {
    expect(
      computeUsualRange(createMetricDays(YESTERDAY, 'exerciseMin', values), 'exerciseMin', TODAY),
    ).toEqual({ min: expect.closeTo(6), max: expect.closeTo(54) });
  });

  it('counts the 60th date before', () => {
    expect(
      computeUsualRange(
        createMetricDays('2026-11-15', 'exerciseMin', values),
        'exerciseMin',
        TODAY,
      ),
    ).not.toBeNull();
  });

  it.each([
    ['the date itself', TODAY],
    ['the 61st date before', '2026-11-14'],
  ])('does not count %s as the 7th value', (_, lastDate) => {
    expect(
      computeUsualRange(createMetricDays(lastDate, 'hrvMs', values), 'hrvMs', TODAY),
    ).toBeNull();
  });
});

describe('selectSleepMetric', () => {
  it.each([
    ['sleepMin', [480]],
    ['inBedMin', [480, 480]],
  ])('returns %s for one night asleep and in-bed-only nights of %j', (expectedMetric, values) => {
    expect(
      selectSleepMetric([
        ...createMetricDays(YESTERDAY, 'inBedMin', values),
        createDay(TODAY, { sleepMin: 420, inBedMin: 480 }),
      ]),
    ).toBe(expectedMetric);
  });

  it('returns inBedMin when every night is partial', () => {
    expect(selectSleepMetric([createDay(TODAY, { sleepMin: 100, inBedMin: 480 })])).toBe(
      'inBedMin',
    );
  });

  it('returns sleepMin without data', () => {
    expect(selectSleepMetric([])).toBe('sleepMin');
  });
});
