import { computeMeanNoiseDb } from './noise';

describe('computeMeanNoiseDb', () => {
  it('averages energy, not decibels', () => {
    expect(
      computeMeanNoiseDb([
        { levelDb: 40, weight: 1 },
        { levelDb: 80, weight: 1 },
      ]),
    ).toBeCloseTo(76.99);
  });

  it('weights by duration', () => {
    expect(
      computeMeanNoiseDb([
        { levelDb: 40, weight: 9 },
        { levelDb: 80, weight: 1 },
      ]),
    ).toBeCloseTo(70);
  });

  it('returns null without levels', () => {
    expect(computeMeanNoiseDb([])).toBeNull();
  });
});
