import { filterByDateRange } from '../dates/localDate';
import { deriveHealthDays } from './deriveHealthDays';
import { reconcileIntakeLogs } from './deriveIntake';
import { deriveOvernightVitals } from './deriveOvernightVitals';
import { deriveSleepNights } from './deriveSleepNights';
import { deriveStress, selectWindowsToStore } from './deriveStress';
import type { History, SyncInput } from './history';

/** Returns all the rows that the dates of `input.range` should have. */
export function deriveHistory(input: SyncInput): History {
  const sleepNights = deriveSleepNights(input);
  const stress = deriveStress(input, sleepNights);
  return {
    dateStarts: filterByDateRange(input.dateStarts, input.range),
    stressSamples: filterByDateRange(stress.stressSamples, input.range),
    scoreWindows: selectWindowsToStore(input, stress),
    dailyScores: stress.dailyScores,
    sleepNights,
    overnightVitals: deriveOvernightVitals(input, sleepNights, stress.stressSamples),
    healthDays: deriveHealthDays(input, sleepNights, stress),
    intakeLogs: reconcileIntakeLogs(input),
  };
}
