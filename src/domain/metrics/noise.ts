import { sum } from 'd3-array';

interface NoiseLevel {
  levelDb: number;
  weight: number;
}

/** Returns the weighted energy mean of `levels`. An arithmetic mean of decibels is 10–13 dB too low. */
export function computeMeanNoiseDb(levels: readonly NoiseLevel[]): number | null {
  const totalWeight = sum(levels, level => level.weight);
  const totalEnergy = sum(levels, level => level.weight * 10 ** (level.levelDb / 10));
  return totalWeight === 0 ? null : 10 * Math.log10(totalEnergy / totalWeight);
}
