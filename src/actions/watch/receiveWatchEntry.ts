import {
  isDeletedByReset,
  type WatchBreathingEntry,
  type WatchEntry,
  type WatchIntakeEntry,
} from '../../../contracts/watch';
import type { AppDatabase } from '../../database/AppDatabase';
import { prepareSave, type RowChange } from '../../database/changes';
import { getResetTime } from '../../database/resetQueries';
import { breathingSessionsTable, intakeLogsTable } from '../../database/tables';
import { getLocalDate } from '../../domain/dates/localDate';
import { createPendingIntakeLog } from '../../domain/intake/intakeLog';
import type { AppServices } from '../AppServices';
import { writePendingIntakeLogs } from '../intake/writeIntakeLog';

async function prepareIntakeLog(
  database: AppDatabase,
  entry: WatchIntakeEntry,
): Promise<RowChange[]> {
  const storedLog = await database.getRow(intakeLogsTable, entry.id);
  return storedLog
    ? []
    : [prepareSave(intakeLogsTable, createPendingIntakeLog({ ...entry, device: 'watch' }))];
}

async function prepareBreathingSession(
  database: AppDatabase,
  { id, pattern, durationSec, startedAtMs, completed }: WatchBreathingEntry,
): Promise<RowChange[]> {
  if (await database.getRow(breathingSessionsTable, id)) {
    return [];
  }
  const date = getLocalDate(startedAtMs);
  return [
    prepareSave(breathingSessionsTable, {
      id,
      date,
      pattern,
      durationSec,
      startedAtMs,
      completed,
      device: 'watch',
    }),
  ];
}

/** Stores `entry` once and acknowledges it. If this rejects, the watch sends the entry again. */
export async function receiveWatchEntry(services: AppServices, entry: WatchEntry): Promise<void> {
  const { database, watchSession } = services;
  await database.writeChanges(async () => {
    if (isDeletedByReset(entry, await getResetTime(database))) {
      return [];
    }
    return entry.type === 'intake'
      ? prepareIntakeLog(database, entry)
      : prepareBreathingSession(database, entry);
  });
  watchSession.acknowledgeEntries([entry.id]);
  await writePendingIntakeLogs(services);
}
