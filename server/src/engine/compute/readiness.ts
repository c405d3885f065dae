import { getGrade } from '../../../../src/domain/stress/grade';
import { findReference } from './factors';
import { findCompleteValue, type Week } from './week';

export const SHORT_NIGHT_MIN = 6 * 60;
const STRAINED_EXCESS_POINTS = 12;

export type Readiness = 'hard' | 'normal' | 'strained' | 'easy' | 'rest' | 'unknown';

export function hasShortNight(week: Week): boolean {
  return (findCompleteValue(week, 'sleepMin', 0) ?? Infinity) < SHORT_NIGHT_MIN;
}

/** Returns whether the score is so far above the user's usual that Fair is not typical for them. */
export function isStrained(week: Week, offset: number): boolean {
  const stress = findCompleteValue(week, 'stress', offset) ?? 0;
  return (
    stress - (findReference(week, 'stress', offset)?.value ?? Infinity) >= STRAINED_EXCESS_POINTS
  );
}

/** Returns the training that today's grade supports. A short night or an unusual score lowers it. */
export function assessReadiness(week: Week): Readiness {
  const stress = findCompleteValue(week, 'stress', 0);
  const grade = stress === undefined ? undefined : getGrade(stress);
  if (grade === 'Poor') {
    return 'rest';
  }
  if (hasShortNight(week)) {
    return 'easy';
  }
  if (grade === undefined) {
    return 'unknown';
  }
  if (grade !== 'Fair') {
    return 'hard';
  }
  return isStrained(week, 0) ? 'strained' : 'normal';
}

export function needsRecovery(week: Week): boolean {
  return ['strained', 'easy', 'rest'].includes(assessReadiness(week));
}
