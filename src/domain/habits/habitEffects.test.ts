import { createDay, createScore, createSeries, YESTERDAY } from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { applyHolmCorrection, computeHabitEffects } from './habitEffects';

/** The arguments are the next morning's scores of the days with and without `tags`. */
function computeAlcoholEffect(scoresWith, scoresWithout, tags = ['alcohol']) {
  const values = [...scoresWith, ...scoresWithout];
  const days = createSeries(YESTERDAY, values, date => createDay(date));
  return computeHabitEffects({
    days,
    scores: createSeries(TODAY, values, createScore).filter(score => score.stress !== null),
    taggedDays: days.slice(0, scoresWith.length).map(({ date }) => ({ date, tags })),
  }).find(effect => effect.habit === 'alcohol');
}

describe('applyHolmCorrection', () => {
  it.each([
    [[0.05], [0.05]],
    [[], [0.051]],
    [
      [0.01, 0.02, 0.04],
      [0.04, 0.01, 0.02],
    ],
    [[0.01], [0.01, 0.03, 0.04]],
    [[], [0.02, 0.02, 0.02]],
  ])('keeps %j of %j', (expectedValues, pValues) => {
    expect(
      applyHolmCorrection(pValues.map(pValue => ({ pValue }))).map(test => test.pValue),
    ).toEqual(expectedValues);
  });
});

describe('computeHabitEffects', () => {
  // Two such groups have a standard error of 2. With 8 degrees of freedom, the critical t is 2.31
  // for one test and 2.75 for two.
  const scoresWithout = [46, 48, 50, 52, 54];

  it('reports a significant difference in the next morning’s score', () => {
    expect(computeAlcoholEffect([51, 53, 55, 57, 59], scoresWithout)).toEqual({
      habit: 'alcohol',
      withCount: 5,
      withoutCount: 5,
      stressDifference: 5,
    });
  });

  it('reports a lower score as a negative difference', () => {
    expect(computeAlcoholEffect([41, 43, 45, 47, 49], scoresWithout).stressDifference).toBe(-5);
  });

  it('reports no difference when t is 2', () => {
    expect(computeAlcoholEffect([50, 52, 54, 56, 58], scoresWithout).stressDifference).toBeNull();
  });

  it('reports no difference when t is 2.5 and two habits are tested', () => {
    expect(
      computeAlcoholEffect([51, 53, 55, 57, 59], scoresWithout, ['alcohol', 'lateMeal'])
        .stressDifference,
    ).toBeNull();
  });

  it('needs 5 days with the habit that have a next score', () => {
    expect(computeAlcoholEffect([90, 91, 92, 93, null], scoresWithout)).toMatchObject({
      withCount: 4,
      stressDifference: null,
    });
  });

  it('needs 5 days without the habit', () => {
    expect(
      computeAlcoholEffect([90, 91, 92, 93, 94], [46, 48, 50, 52]).stressDifference,
    ).toBeNull();
  });

  it('reports no difference when every score is the same', () => {
    expect(
      computeAlcoholEffect([50, 50, 50, 50, 50], [50, 50, 50, 50, 50]).stressDifference,
    ).toBeNull();
  });
});
