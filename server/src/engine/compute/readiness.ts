import { getGrade } from '../../../../src/domain/stress/grade';
import { findCompleteValue, type Week } from './week';

const SHORT_NIGHT_MIN = 6 * 60;

export type Readiness = 'hard' | 'normal' | 'easy' | 'rest' | 'unknown';

export function hasShortNight(week: Week): boolean {
  return (findCompleteValue(week, 'sleepMin', 0) ?? Infinity) < SHORT_NIGHT_MIN;
}

/** Returns the training that today's grade supports. A short night lowers it. */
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
  return grade === 'Fair' ? 'normal' : 'hard';
}
