import { createSample, parseTime } from '../../../test/helpers/samples';
import { computeSampleStress, findRestingHr } from './stressSample';

describe('computeSampleStress against 50 ms and 60 bpm', () => {
  const baseline = { baselineHrv: 50, baselineRestingHr: 60 };

  it.each([
    [50, 50, 60],
    [70, 25, 60],
    [30, 75, 60],
    [60, 50, 65],
    [52, 40, 57],
    [51, 49, 60],
    [70, 25, null],
    [0, 200, 60],
    [100, 10, 90],
  ])('returns %d for %d ms and %s bpm', (expectedStress, hrvMs, restingHr) => {
    expect(computeSampleStress(hrvMs, restingHr, baseline).stress).toBe(expectedStress);
  });

  it('returns both terms unclamped', () => {
    expect(computeSampleStress(200, 63, baseline)).toEqual({
      stress: 0,
      hrvPoints: -120,
      restingHrPoints: 6,
    });
  });

  it('omits the resting heart rate term without its baseline', () => {
    expect(computeSampleStress(50, 90, { ...baseline, baselineRestingHr: null }).stress).toBe(50);
  });
});

describe('findRestingHr at 07:00', () => {
  const atMs = parseTime('07:00');

  it.each([
    [58, '07:00'],
    [null, '07:01'],
    [58, '2027-01-06 07:00'],
    [null, '2027-01-06 06:59'],
  ])('returns %s for a sample that ends at %s', (expectedRate, end) => {
    expect(
      findRestingHr([createSample('restingHeartRate', 58, '2027-01-06 00:00', end)], atMs),
    ).toBe(expectedRate);
  });

  it('returns the sample that ends last', () => {
    const samples = [
      createSample('restingHeartRate', 58, '00:00', '06:00'),
      createSample('restingHeartRate', 64, '01:00', '02:00'),
    ];

    expect(findRestingHr(samples, atMs)).toBe(58);
  });
});
