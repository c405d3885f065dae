import { getSettings } from '../../database/settingsQueries';
import { getLocalDate } from '../../domain/dates/localDate';
import { getScoreDate } from '../../domain/stress/dailyScore';
import type { AppServices } from '../AppServices';
import { syncHealthData } from './syncHealthData';

/** Calls `listener` at midnight and at 05:00. */
function subscribeToRollover({ clock }: AppServices, listener: () => void): void {
  const getCurrentDates = () =>
    [getLocalDate(clock.getNowMs()), getScoreDate(clock.getNowMs())].join();
  let previousDates = getCurrentDates();
  clock.subscribeToMinutes(() => {
    const currentDates = getCurrentDates();
    if (currentDates !== previousDates) {
      previousDates = currentDates;
      listener();
    }
  });
}

/** Syncs on each HealthKit delivery, once access has been requested. */
export async function subscribeToHealthChanges(services: AppServices): Promise<void> {
  try {
    if ((await getSettings(services.database)).healthAccessRequested) {
      await services.healthStore.subscribeToChanges(() => syncHealthData(services));
    }
  } catch (error) {
    services.syncStatus.setState({ error });
  }
}

/** Syncs now, and on every later trigger for the life of the process. */
export async function startSyncTriggers(services: AppServices): Promise<void> {
  services.appLifecycle.registerBackgroundRefresh(() => syncHealthData(services));
  services.appLifecycle.subscribeToForeground(isForeground => {
    if (isForeground) {
      void syncHealthData(services);
    }
  });
  subscribeToRollover(services, () => void syncHealthData(services));
  await Promise.all([syncHealthData(services), subscribeToHealthChanges(services)]);
}
