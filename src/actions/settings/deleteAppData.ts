import { deleteAllRows } from '../../database/deletionQueries';
import { saveResetTime } from '../../database/resetQueries';
import type { AppServices } from '../AppServices';
import { updateOutputs } from '../updateOutputs';

/** Clears the database, the notifications and the watch's state. Apple Health is left unchanged. */
export async function deleteAppData(services: AppServices): Promise<void> {
  const { clock, database, dataMutex, notifier, syncStatus } = services;
  await dataMutex.runExclusive(async () => {
    await saveResetTime(database, clock.getNowMs());
    await deleteAllRows(database);
    syncStatus.setState({ error: null });
  });
  await updateOutputs(services);
  notifier.clearNotifications();
}
