import { deleteHistoryBefore, getSyncState } from '../../database/historyQueries';
import { getSettings } from '../../database/settingsQueries';
import { getLocalDate } from '../../domain/dates/localDate';
import {
  getRetentionStart,
  getStateAfterImportBatch,
  getStateAfterRecentSync,
  planImportBatch,
  planRecentSync,
} from '../../domain/sync/syncPlan';
import type { AppServices } from '../AppServices';
import { writePendingIntakeLogs } from '../intake/writeIntakeLog';
import { sendNudgeIfDue } from '../notifications/sendNudgeIfDue';
import { updateOutputs } from '../updateOutputs';
import { syncBatch } from './syncBatch';

/** Returns true if the HRV samples continue an earlier sync, and false if they are an import. */
async function syncRecentDates(services: AppServices, isRefresh: boolean): Promise<boolean> {
  const { clock, database } = services;
  const nowMs = clock.getNowMs();
  const today = getLocalDate(nowMs);
  const [settings, state] = await Promise.all([getSettings(database), getSyncState(database)]);
  const plan = planRecentSync(state, today, isRefresh);
  if (plan.isFullSync) {
    await deleteHistoryBefore(database, getRetentionStart(today));
  }
  if (settings.healthAccessRequested) {
    await syncBatch(services, {
      range: plan.range,
      nowMs,
      getNextState: result => getStateAfterRecentSync(state, plan, result, nowMs),
    });
  }
  return state.recentTypes.includes('hrv');
}

/** Returns false when no older dates remain. */
async function importNextBatch(services: AppServices): Promise<boolean> {
  const nowMs = services.clock.getNowMs();
  const state = await getSyncState(services.database);
  const range = planImportBatch(state, getLocalDate(nowMs));
  if (range) {
    await syncBatch(services, {
      range,
      nowMs,
      getNextState: result => getStateAfterImportBatch(state, range, result),
    });
  }
  return range !== null;
}

async function importHistory(services: AppServices): Promise<void> {
  // The mutex is released between batches, so a drink or a refresh does not wait for the import.
  let hasImportedBatch = true;
  while (hasImportedBatch) {
    hasImportedBatch = await services.dataMutex.runExclusive(() => importNextBatch(services));
  }
}

/**
 * Brings the database up to date with Apple Health: the recent dates first, then any history that
 * is not imported yet. A failure leaves stored data unchanged and is reported in `syncStatus`.
 */
export async function syncHealthData(
  services: AppServices,
  { isRefresh = false } = {},
): Promise<void> {
  const { dataMutex, syncStatus } = services;
  const { startedCount } = syncStatus.getState();
  try {
    const outcome = await dataMutex.runExclusive(async () => {
      // A sync that started after this call has read everything that this call was made for.
      if (!isRefresh && syncStatus.getState().startedCount > startedCount) {
        return null;
      }
      syncStatus.setState(status => ({ startedCount: status.startedCount + 1 }));
      return { canNudge: await syncRecentDates(services, isRefresh) };
    });
    if (outcome === null) {
      return;
    }
    syncStatus.setState({ error: null });
    await updateOutputs(services);
    await writePendingIntakeLogs(services);
    if (outcome.canNudge) {
      await sendNudgeIfDue(services);
    }
    await importHistory(services);
  } catch (error) {
    syncStatus.setState({ error });
  }
}
