import { getSyncState } from '../../database/historyQueries';
import { getSettings } from '../../database/settingsQueries';
import { getLocalDate } from '../../domain/dates/localDate';
import {
  getStateAfterImportBatch,
  getStateAfterRecentSync,
  planImportBatch,
  planRecentSync,
} from '../../domain/sync/syncPlan';
import type { AppServices } from '../AppServices';
import { writePendingIntakeLogs } from '../intake/writeIntakeLog';
import { sendNudgeIfDue } from '../notifications/sendNudgeIfDue';
import { updateOutputs } from '../updateOutputs';
import { deleteExpiredHistory } from './deleteExpiredHistory';
import { syncBatch } from './syncBatch';

async function rereadRecentDates(services: AppServices, isRefresh: boolean): Promise<void> {
  const { clock, database } = services;
  const [settings, state] = await Promise.all([getSettings(database), getSyncState(database)]);
  // Before onboarding, and so after "Delete all app data", a sync writes nothing.
  if (settings.onboardingCompleted || settings.healthAccessRequested) {
    await deleteExpiredHistory(services);
  }
  if (settings.healthAccessRequested) {
    const nowMs = clock.getNowMs();
    const plan = planRecentSync(state, getLocalDate(nowMs), isRefresh);
    await syncBatch(services, {
      range: plan.range,
      nowMs,
      lastSyncAtMs: state.lastSyncAtMs,
      getNextState: result => getStateAfterRecentSync(state, plan, result, nowMs),
    });
  }
}

/** Resolves false if the sync failed. Calls that wait for the mutex together share one read. */
function syncRecentDates(services: AppServices, isRefresh: boolean): Promise<boolean> {
  const { dataMutex, syncStatus } = services;
  const startedCountAtCall = syncStatus.getState().startedCount;
  return dataMutex.runExclusive(async () => {
    const { startedCount, error: previousError } = syncStatus.getState();
    // A sync that started after this call has read everything that this call was made for.
    if (!isRefresh && startedCount > startedCountAtCall && previousError === null) {
      return true;
    }
    // Background syncs routinely fail on a locked phone, so only a retry keeps the error on screen.
    syncStatus.setState({
      startedCount: startedCount + 1,
      error: isRefresh ? previousError : null,
    });
    try {
      await rereadRecentDates(services, isRefresh);
      syncStatus.setState({ error: null });
      return true;
    } catch (error) {
      syncStatus.setState({ error });
      return false;
    }
  });
}

/** Resolves false if the batch failed or no older dates remain. */
function importNextBatch(services: AppServices): Promise<boolean> {
  const { clock, database, dataMutex, syncStatus } = services;
  return dataMutex.runExclusive(async () => {
    try {
      const nowMs = clock.getNowMs();
      const state = await getSyncState(database);
      const range = planImportBatch(state, getLocalDate(nowMs));
      if (range) {
        await syncBatch(services, {
          range,
          nowMs,
          lastSyncAtMs: state.lastSyncAtMs,
          getNextState: result => getStateAfterImportBatch(state, range, result),
        });
      }
      return range !== null;
    } catch (error) {
      syncStatus.setState({ error });
      return false;
    }
  });
}

/**
 * Brings the database up to date with Apple Health: the recent dates first, then any history that
 * is not imported yet. Resolves when the watch and the notifications are updated too, because iOS
 * can suspend the app then. A failure leaves stored data unchanged and is reported in `syncStatus`.
 */
export async function syncHealthData(
  services: AppServices,
  { isRefresh = false } = {},
): Promise<void> {
  if (!(await syncRecentDates(services, isRefresh))) {
    return;
  }
  // The data is current even if one of these fails, and the next sync repeats them.
  await Promise.allSettled([
    updateOutputs(services),
    sendNudgeIfDue(services),
    writePendingIntakeLogs(services),
  ]);
  // The mutex is released between batches, so a drink or a refresh does not wait for the import.
  let hasImportedBatch = true;
  while (hasImportedBatch) {
    hasImportedBatch = await importNextBatch(services);
  }
}
