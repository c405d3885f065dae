import { filterByDateRange } from '../dates/localDate';
import { deriveHealthDays } from './deriveHealthDays';
import { reconcileIntakeLogs } from './deriveIntake';
import { deriveOvernightVitals } from './deriveOvernightVitals';
import { deriveSleepNights } from './deriveSleepNights';
import { deriveStress } from './deriveStress';
import type { History, SyncInput } from './history';

/** Returns all the rows that the dates of `input.range` should have. */
export function deriveHistory(input: SyncInput): History {
  const sleepNights = deriveSleepNights(input);
  const stress = deriveStress(input, sleepNights);
  return {
    stressSamples: filterByDateRange(stress.stressSamples, input.range),
    scoreWindows: stress.scoreWindows,
    dailyScores: stress.dailyScores,
    sleepNights,
    overnightVitals: deriveOvernightVitals(input, sleepNights, stress.stressSamples),
    healthDays: deriveHealthDays(input, sleepNights, stress),
    intakeLogs: reconcileIntakeLogs(input),
  };
}
