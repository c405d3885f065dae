import { createScore, createSeries } from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { computeBioAge, describeBioAgeDelta } from './bioAge';

describe('computeBioAge', () => {
  const scores = [createScore(TODAY, 50, { baselineHrv: 70, baselineRestingHr: 55 })];

  it.each([
    [30.5, 34],
    [31.5, 35],
  ])('estimates %d at age %d', (estimatedAge, age) => {
    expect(computeBioAge(age, scores, TODAY)).toMatchObject({ estimatedAge, deltaYears: -3.5 });
  });

  it('lists what each input adds', () => {
    expect(computeBioAge(34, scores, TODAY).contributions).toEqual([
      { input: 'hrv', value: 70, years: -3 },
      { input: 'restingHr', value: 55, years: -1 },
      { input: 'stress', value: 50, years: 0.5 },
    ]);
  });

  it.each([
    ['rounds to one decimal', 52.2, 60, 33.7],
    ['clamps at 15 years younger', 200, 45, 19],
    ['clamps at 15 years older', 10, 110, 49],
    ['adds nothing for a missing resting heart rate', 50, null, 34],
  ])('%s', (_, baselineHrv, baselineRestingHr, expectedAge) => {
    expect(
      computeBioAge(34, [createScore(TODAY, 40, { baselineHrv, baselineRestingHr })], TODAY)
        .estimatedAge,
    ).toBe(expectedAge);
  });

  it('averages the scores of the last 7 dates', () => {
    expect(
      computeBioAge(34, createSeries(TODAY, [0, 30, 40, 50, 60, 70, 80, 90], createScore), TODAY)
        .deltaYears,
    ).toBe(1);
  });

  it('uses the baselines of the latest score when the date has none', () => {
    const earlierScores = [
      createScore('2027-01-03', 40, { baselineHrv: 30 }),
      createScore('2027-01-05', 40, { baselineHrv: 70 }),
    ];

    expect(computeBioAge(34, earlierScores, TODAY).deltaYears).toBe(-3);
  });

  it('returns null after 7 dates without a score', () => {
    expect(computeBioAge(34, [createScore('2027-01-01', 40)], TODAY)).toBeNull();
  });

  it('is calibrating while the latest score is', () => {
    expect(
      computeBioAge(34, [createScore(TODAY, 40, { baselineDateCount: 2 })], TODAY).isCalibrating,
    ).toBe(true);
  });
});

describe('describeBioAgeDelta', () => {
  it.each([
    [-2.8, '2.8 yrs younger'],
    [3, '3.0 yrs older'],
    [0, 'same as you'],
  ])('describes %d as "%s"', (deltaYears, expectedText) => {
    expect(describeBioAgeDelta(deltaYears)).toBe(expectedText);
  });
});
