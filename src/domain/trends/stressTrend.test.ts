import { createStressSample } from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { getPeriodRange } from './periods';
import { computeStressTrend, describeTrendDelta } from './stressTrend';

function computeTrend(period, samples, lastDate = TODAY) {
  return computeStressTrend(samples, period, getPeriodRange(period, lastDate, 0));
}

function getMeans({ points }) {
  return points.map(point => point.meanStress);
}

describe('computeStressTrend', () => {
  const weekSamples = [
    createStressSample('2027-01-02 03:00', 60),
    createStressSample('01:00', 10),
    createStressSample('01:59', 20),
    createStressSample('03:00', 30),
  ];

  it('plots hourly means for a day', () => {
    expect(getMeans(computeTrend('day', weekSamples)).slice(0, 4)).toEqual([null, 15, null, 30]);
  });

  it('plots daily means for a week', () => {
    expect(getMeans(computeTrend('week', weekSamples))).toEqual([
      60,
      null,
      null,
      null,
      null,
      null,
      20,
    ]);
  });

  it('plots 30 dates for a month', () => {
    expect(computeTrend('month', weekSamples).points).toHaveLength(30);
  });

  it('averages the points, not the samples', () => {
    expect(computeTrend('week', weekSamples).average).toBe(40);
  });

  it('subtracts the average of the previous period', () => {
    expect(
      computeTrend('week', [createStressSample('2026-12-26 03:00', 45), ...weekSamples]).delta,
    ).toBe(-5);
  });

  it('has no delta when the previous period is empty', () => {
    expect(
      computeTrend('week', [createStressSample('2026-12-25 03:00', 45), ...weekSamples]).delta,
    ).toBeNull();
  });

  it('has no statistics for an empty period', () => {
    expect(computeTrend('day', [createStressSample('2027-01-07 03:00', 45)])).toMatchObject({
      average: null,
      delta: null,
      calmest: null,
    });
  });

  it('marks the lowest sample as the calmest', () => {
    expect(computeTrend('week', weekSamples).calmest).toMatchObject({
      sample: { id: '01:00' },
      pointIndex: 6,
    });
  });

  it('gives a tie for the calmest to the higher HRV', () => {
    const samples = [
      createStressSample('01:00', 0, { hrvMs: 120 }),
      createStressSample('02:00', 0, { hrvMs: 150 }),
      createStressSample('03:00', 0, { hrvMs: 130 }),
    ];

    expect(computeTrend('day', samples).calmest.sample.id).toBe('02:00');
  });

  it('plots a sample from another time zone on its stored date', () => {
    const samples = [createStressSample('00:30', 40)];
    setTimeZone('America/Denver');

    expect(getMeans(computeTrend('day', samples))[0]).toBe(40);
  });

  it.each([
    [25, '2026-11-01'],
    [23, '2026-03-08'],
  ])('plots %d hours on %s, when clocks change', (expectedCount, date) => {
    expect(computeTrend('day', [], date).points).toHaveLength(expectedCount);
  });

  it('plots the repeated hour as two points', () => {
    const samples = [
      createStressSample('2026-11-01 01:30-05:00', 20),
      createStressSample('2026-11-01 01:30-06:00', 60),
    ];

    expect(getMeans(computeTrend('day', samples, '2026-11-01')).slice(0, 4)).toEqual([
      null,
      20,
      60,
      null,
    ]);
  });

  it.each(['week', 'month'])('plots the 25-hour date once in a %s', period => {
    const samples = [
      createStressSample('2026-11-01 00:00', 20),
      createStressSample('2026-11-01 23:59', 60),
    ];
    const { points } = computeTrend(period, samples, '2026-11-03');

    expect(points.filter(point => point.date === '2026-11-01')).toMatchObject([{ meanStress: 40 }]);
  });
});

describe('describeTrendDelta', () => {
  it.each([
    [-5, '5 lower than last week'],
    [3, '3 higher than last week'],
    [0, 'Same as last week'],
  ])('describes %d as "%s"', (delta, expectedText) => {
    expect(describeTrendDelta(delta, 'last week')).toBe(expectedText);
  });
});
