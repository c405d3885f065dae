import { group, rollups, sort, sum } from 'd3-array';

import { filterByDateRange, type LocalDate } from '../dates/localDate';
import type { TimedValue } from '../dates/time';
import { INTAKE_KINDS, type IntakeKind, type IntakeLog } from '../intake/intakeLog';
import { findDate } from './dateStarts';
import type { IntakeReadings, SyncInput } from './history';

interface OtherIntake {
  total: number | null;
  timedAmounts: TimedValue[];
}

/** With write access the app's own samples are readable, so an empty result means deleted drinks. */
export function isIntakeAccessRevoked({ samples, isWritable }: IntakeReadings): boolean {
  return samples.length === 0 && !isWritable;
}

function reconcileIntakeLog(log: IntakeLog, healthSampleId: string | undefined): IntakeLog {
  if (healthSampleId === undefined) {
    // This tombstone keeps `healthSampleId`, so the entry is restored if its sample was only hidden.
    return log.syncState === 'written' ? { ...log, syncState: 'deleted' } : log;
  }
  const isDeletedInApp = log.syncState === 'deleted' && log.healthSampleId === null;
  return isDeletedInApp ? log : { ...log, syncState: 'written', healthSampleId };
}

/**
 * Aligns each log with Apple Health. A log whose sample exists is written, even if the app was
 * killed before it recorded that. A written log without its sample was deleted in the Health app.
 */
export function reconcileIntakeLogs({ range, intake, stored }: SyncInput): IntakeLog[] {
  const samples = INTAKE_KINDS.flatMap(kind => intake[kind].samples);
  const sampleIdByLogId = new Map(samples.map(sample => [sample.intakeLogId, sample.sampleId]));
  return filterByDateRange(stored.intakeLogs, range).map(log =>
    isIntakeAccessRevoked(intake[log.kind])
      ? log
      : reconcileIntakeLog(log, sampleIdByLogId.get(log.id)),
  );
}

/**
 * Returns, by date, the part of HealthKit's total that no log accounts for. Screens add the logs to
 * it, so an entry counts once whether or not it has been written yet.
 */
export function deriveOtherIntake(
  { intake, stored, dateStarts }: SyncInput,
  kind: IntakeKind,
): Map<LocalDate, OtherIntake> {
  const logIds = new Set<string | null>(stored.intakeLogs.map(log => log.id));
  const samplesByDate = group(intake[kind].samples, sample => findDate(dateStarts, sample.atMs));
  const healthTotals = rollups(
    intake[kind].dailyTotals,
    totals => sum(totals, total => total.value),
    total => findDate(dateStarts, total.atMs),
  );
  return new Map(
    healthTotals.map(([date, healthTotal]) => {
      const dateSamples = samplesByDate.get(date) ?? [];
      const loggedSamples = dateSamples.filter(sample => logIds.has(sample.intakeLogId));
      const otherSamples = dateSamples.filter(sample => !logIds.has(sample.intakeLogId));
      const total = Math.round(healthTotal - sum(loggedSamples, sample => sample.amount));
      const timedAmounts = otherSamples.map(sample => ({
        atMs: sample.atMs,
        value: sample.amount,
      }));
      return [
        date,
        { total: total > 0 ? total : null, timedAmounts: sort(timedAmounts, ({ atMs }) => atMs) },
      ];
    }),
  );
}
