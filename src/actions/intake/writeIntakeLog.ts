import { getIntakeLogsByState } from '../../database/intakeQueries';
import { getSettings } from '../../database/settingsQueries';
import { intakeLogsTable } from '../../database/tables';
import { MS_PER_MINUTE } from '../../domain/dates/time';
import type { IntakeLog } from '../../domain/intake/intakeLog';
import type { HealthStore } from '../../services/HealthStore';
import type { AppServices } from '../AppServices';

/** Finds the sample of a write whose result was not recorded, as when the app was killed. */
export async function findHealthSampleId(
  healthStore: HealthStore,
  log: IntakeLog,
): Promise<string | null> {
  const range = { startMs: log.atMs - MS_PER_MINUTE, endMs: log.atMs + MS_PER_MINUTE };
  const samples = await healthStore.getIntakeSamples(log.kind, range);
  return samples.find(sample => sample.intakeLogId === log.id)?.sampleId ?? null;
}

/**
 * Writes the entry to Apple Health at most once. If the write fails, this marks the entry `failed`
 * and rejects. A locked phone fails the lookup before it, which leaves the state unchanged.
 */
export function writeIntakeLog(
  { database, dataMutex, healthStore }: AppServices,
  logId: string,
): Promise<void> {
  return dataMutex.runExclusive(async () => {
    const [log, settings] = await Promise.all([
      database.getRow(intakeLogsTable, logId),
      getSettings(database),
    ]);
    if (
      !settings.healthAccessRequested ||
      (log?.syncState !== 'pending' && log?.syncState !== 'failed')
    ) {
      return;
    }
    const existingSampleId = await findHealthSampleId(healthStore, log);
    try {
      const healthSampleId = existingSampleId ?? (await healthStore.saveIntakeSample(log));
      await database.saveRow(intakeLogsTable, { ...log, healthSampleId, syncState: 'written' });
    } catch (error) {
      await database.saveRow(intakeLogsTable, { ...log, syncState: 'failed' });
      throw error;
    }
  });
}

/** Never rejects. An entry that cannot be written now stays pending until the next sync. */
export async function writePendingIntakeLogs(services: AppServices): Promise<void> {
  const pendingLogs = await getIntakeLogsByState(services.database, 'pending').catch(() => []);
  await Promise.allSettled(pendingLogs.map(log => writeIntakeLog(services, log.id)));
}
