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

/** Syncs on each HealthKit delivery. Resolves false before access is requested, and on failure. */
export async function subscribeToHealthDeliveries(services: AppServices): Promise<boolean> {
  try {
    const { healthAccessRequested } = await getSettings(services.database);
    if (healthAccessRequested) {
      await services.healthStore.subscribeToChanges(() => syncHealthData(services));
    }
    return healthAccessRequested;
  } catch {
    return false;
  }
}

/** Syncs now, and on every later trigger for the life of the process. */
export async function startSyncTriggers(services: AppServices): Promise<void> {
  let isSubscribed = false;

  async function syncAndSubscribe(): Promise<void> {
    const sync = syncHealthData(services);
    isSubscribed ||= await subscribeToHealthDeliveries(services);
    await sync;
  }

  services.appLifecycle.registerBackgroundRefresh(() => syncHealthData(services));
  services.appLifecycle.subscribeToForeground(isForeground => {
    if (isForeground) {
      void syncAndSubscribe();
    }
  });
  subscribeToRollover(services, () => void syncHealthData(services));
  await syncAndSubscribe();
}
