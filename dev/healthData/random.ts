import { randomLcg, randomNormal, randomUniform } from 'd3-random';

import { countDaysBetween, type LocalDate } from '../../src/domain/dates/localDate';

export type Random = ReturnType<typeof createRandom>;

/** Returns a generator that depends only on `date` and `seed`, so any date can be generated alone. */
export function createRandom(date: LocalDate, seed: number) {
  const dayNumber = countDaysBetween('2000-01-01', date);
  // Consecutive seeds give correlated sequences, so the seed is scattered first.
  const source = randomLcg(Math.abs(Math.sin(dayNumber * 12.9898 + seed * 78.233) * 43758.5) % 1);
  return {
    drawNormal: (mean: number, deviation: number) => randomNormal.source(source)(mean, deviation)(),
    drawUniform: (min: number, max: number) => randomUniform.source(source)(min, max)(),
    drawBoolean: (probability: number) => source() < probability,
  };
}
