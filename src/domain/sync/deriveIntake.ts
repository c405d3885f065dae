import { group, sort, sum } from 'd3-array';

import { filterByDateRange, getLocalDate, type LocalDate } from '../dates/localDate';
import type { TimedValue } from '../dates/time';
import type { IntakeLog } from '../intake/intakeLog';
import type { IntakeReadings, SyncInput } from './history';

interface OtherIntake {
  total: number | null;
  doses: TimedValue[];
}

/**
 * Aligns each log with Apple Health. A log whose sample exists is written, even if the app was
 * killed before it recorded that. A written log without its sample was deleted in the Health app.
 */
export function reconcileIntakeLogs({ range, intake, stored }: SyncInput): IntakeLog[] {
  const sampleIdByLogId = new Map(
    [...intake.water.samples, ...intake.caffeine.samples].map(sample => [
      sample.intakeLogId,
      sample.sampleId,
    ]),
  );
  return filterByDateRange(stored.intakeLogs, range).map(log => {
    const healthSampleId = sampleIdByLogId.get(log.id);
    if (healthSampleId !== undefined) {
      return { ...log, syncState: 'written', healthSampleId };
    }
    return log.syncState === 'written'
      ? { ...log, syncState: 'deleted', healthSampleId: null }
      : log;
  });
}

/**
 * Returns, by date, the part of HealthKit's total that no log accounts for. Screens add the logs to
 * it, so an entry counts once whether or not it has been written yet.
 */
export function deriveOtherIntake(
  { dailyTotals, samples }: IntakeReadings,
  logs: readonly IntakeLog[],
): Map<LocalDate, OtherIntake> {
  const logIds = new Set<string | null>(logs.map(log => log.id));
  const samplesByDate = group(samples, sample => getLocalDate(sample.atMs));
  return new Map(
    dailyTotals.map(({ atMs, value }) => {
      const date = getLocalDate(atMs);
      const dateSamples = samplesByDate.get(date) ?? [];
      const loggedSamples = dateSamples.filter(sample => logIds.has(sample.intakeLogId));
      const otherSamples = dateSamples.filter(sample => !logIds.has(sample.intakeLogId));
      const total = Math.round(value - sum(loggedSamples, sample => sample.amount));
      const doses = otherSamples.map(sample => ({ atMs: sample.atMs, value: sample.amount }));
      return [date, { total: total > 0 ? total : null, doses: sort(doses, dose => dose.atMs) }];
    }),
  );
}
