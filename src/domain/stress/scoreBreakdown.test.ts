import { mean } from 'd3-array';
import fc from 'fast-check';

import { createScore, createSeries } from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { computeScoreBreakdown, computeScoreRank } from './scoreBreakdown';
import { computeSampleStress } from './stressSample';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const sampleArbitrary = fc
  .record({
    hrvTenthsMs: fc.integer({ min: 10, max: 1500 }),
    restingHr: fc.option(fc.integer({ min: 45, max: 85 })),
  })
  .map(({ hrvTenthsMs, restingHr }) =>
    computeSampleStress(hrvTenthsMs / 10, restingHr, {
      baselineHrv: 47.3,
      baselineRestingHr: 61.25,
    }),
  );

const scoreArbitrary = fc
  .array(sampleArbitrary, { minLength: 1, maxLength: 12 })
  .map(samples => ({ samples, stress: Math.round(mean(samples, sample => sample.stress)) }));

describe('computeScoreBreakdown', () => {
  it('averages each term', () => {
    expect(
      computeScoreBreakdown(39, [
        { hrvPoints: -20, restingHrPoints: 4 },
        { hrvPoints: -10, restingHrPoints: 4 },
      ]),
    ).toEqual({ hrvPoints: -15, restingHrPoints: 4, clampPoints: 0 });
  });

  it.each([
    [0, -80, 4, 26],
    [100, 30, 40, -20],
  ])(
    'has a remainder for a sample clamped to %d',
    (stress, hrvPoints, restingHrPoints, clampPoints) => {
      expect(computeScoreBreakdown(stress, [{ hrvPoints, restingHrPoints }])).toEqual({
        hrvPoints,
        restingHrPoints,
        clampPoints,
      });
    },
  );

  it('has no remainder from rounding alone', () => {
    expect(computeScoreBreakdown(55, [{ hrvPoints: 2.4, restingHrPoints: 2.4 }]).clampPoints).toBe(
      0,
    );
  });

  it('always adds up to the score', () => {
    fc.assert(
      fc.property(scoreArbitrary, ({ stress, samples }) => {
        const { hrvPoints, restingHrPoints, clampPoints } = computeScoreBreakdown(stress, samples);

        expect(50 + hrvPoints + restingHrPoints + clampPoints).toBe(stress);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('always keeps hrvPoints within the rounding error of the mean term', () => {
    fc.assert(
      fc.property(scoreArbitrary, ({ stress, samples }) => {
        const { hrvPoints } = computeScoreBreakdown(stress, samples);

        expect(Math.abs(hrvPoints - mean(samples, sample => sample.hrvPoints))).toBeLessThanOrEqual(
          1.5,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computeScoreRank', () => {
  it('counts the previous scores that are strictly higher', () => {
    const scores = createSeries(TODAY, [39, 40, 41, 40], createScore);

    expect(computeScoreRank(createScore(TODAY, 40), scores)).toEqual({
      higherScoreCount: 1,
      scoreCount: 3,
    });
  });

  it('counts the 30th date before, and not the 31st', () => {
    expect(
      computeScoreRank(createScore(TODAY, 40), createSeries('2026-12-09', [60, 60], createScore))
        .scoreCount,
    ).toBe(1);
  });
});
