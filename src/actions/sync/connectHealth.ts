import { saveSettings } from '../../database/settingsQueries';
import type { AppServices } from '../AppServices';
import { subscribeToHealthDeliveries } from './startSyncTriggers';
import { syncHealthData } from './syncHealthData';

/** Requests access and starts the import, which continues after this resolves. */
export async function connectHealth(services: AppServices): Promise<void> {
  await services.healthStore.requestAccess();
  await saveSettings(services.database, { healthAccessRequested: true });
  void syncHealthData(services, { isRefresh: true });
  await subscribeToHealthDeliveries(services);
}
