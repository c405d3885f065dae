import { getTimeOnDate, type LocalDate, shiftDate } from '../../src/domain/dates/localDate';
import type { TimeRange } from '../../src/domain/dates/time';
import { createRandom, type Random } from './random';

/** The hidden variables from which one date's samples are generated. */
export interface DayProfile {
  date: LocalDate;
  /** A standard score. Higher strain lowers HRV and raises heart rate. */
  strain: number;
  sleep: TimeRange;
  random: Random;
}

export function hasAlcohol(date: LocalDate, seed: number): boolean {
  return createRandom(date, seed + 0.5).drawBoolean(0.2);
}

export function createDayProfile(date: LocalDate, seed: number): DayProfile {
  const random = createRandom(date, seed);
  return {
    date,
    strain: random.drawNormal(hasAlcohol(shiftDate(date, -1), seed) ? 1.1 : -0.25, 0.7),
    sleep: {
      startMs: getTimeOnDate(date, 0, Math.round(random.drawNormal(-42, 30))),
      endMs: getTimeOnDate(date, 6, Math.round(random.drawUniform(25, 85))),
    },
    random,
  };
}
