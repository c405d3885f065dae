import { getSettings } from '../../database/settingsQueries';
import { intakeLogsTable } from '../../database/tables';
import type { AppServices } from '../AppServices';
import { findHealthSampleId } from './writeIntakeLog';

/** Deletes the health sample first. If that fails, this rejects and the entry stays. */
export function deleteIntakeLog(
  { database, dataMutex, healthStore }: AppServices,
  logId: string,
): Promise<void> {
  return dataMutex.runExclusive(async () => {
    const [log, settings] = await Promise.all([
      database.getRow(intakeLogsTable, logId),
      getSettings(database),
    ]);
    if (log === null) {
      return;
    }
    if (settings.healthAccessRequested) {
      const healthSampleId = log.healthSampleId ?? (await findHealthSampleId(healthStore, log));
      if (healthSampleId !== null) {
        await healthStore.deleteIntakeSample(log.kind, healthSampleId);
      }
    }
    await database.saveRow(intakeLogsTable, { ...log, healthSampleId: null, syncState: 'deleted' });
  });
}
