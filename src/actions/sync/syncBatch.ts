import { prepareSave } from '../../database/changes';
import { getHistory, prepareHistoryChanges } from '../../database/historyQueries';
import { syncStateTable } from '../../database/tables';
import { type DateRange, filterByDateRange } from '../../domain/dates/localDate';
import { deriveHistory } from '../../domain/sync/deriveHistory';
import { getContextRange } from '../../domain/sync/history';
import { type BatchResult, listFoundTypes, type SyncState } from '../../domain/sync/syncPlan';
import type { AppServices } from '../AppServices';
import { readHealthData } from './readHealthData';

interface Batch {
  range: DateRange;
  nowMs: number;
  getNextState: (result: BatchResult) => SyncState;
}

/**
 * Rereads `range` and writes its changed rows with the next sync state in one transaction, so an
 * interrupted import resumes at this batch. The caller holds `dataMutex`.
 */
export async function syncBatch(
  { database, healthStore }: AppServices,
  { range, nowMs, getNextState }: Batch,
): Promise<void> {
  const [readings, stored] = await Promise.all([
    readHealthData(healthStore, range),
    getHistory(database, getContextRange(range)),
  ]);
  const history = deriveHistory({ ...readings, range, stored, nowMs });
  const nextState = getNextState({
    foundTypes: listFoundTypes(readings),
    hadStoredData: filterByDateRange(stored.healthDays, range).length > 0,
  });
  await database.writeChanges(() => [
    ...prepareHistoryChanges(range, stored, history),
    prepareSave(syncStateTable, nextState),
  ]);
}
