import { max } from 'd3-array';

import { prepareSave } from '../../database/changes';
import { getHistory, prepareHistoryChanges } from '../../database/historyQueries';
import { syncStateTable } from '../../database/tables';
import { type DateRange, filterByDateRange } from '../../domain/dates/localDate';
import { resolveDateStarts, splitRangeAtTimeZoneChanges } from '../../domain/sync/dateStarts';
import { deriveHistory } from '../../domain/sync/deriveHistory';
import { getContextRange } from '../../domain/sync/history';
import { type BatchResult, listFoundTypes, type SyncState } from '../../domain/sync/syncPlan';
import type { AppServices } from '../AppServices';
import { readHealthData } from './readHealthData';

interface Batch {
  range: DateRange;
  nowMs: number;
  lastSyncAtMs: number | null;
  getNextState: (result: BatchResult) => SyncState;
}

/**
 * Rereads `range` and writes its changed rows with the next sync state in one transaction, so an
 * interrupted import resumes at this batch. The caller holds `dataMutex`.
 */
export async function syncBatch(
  { database, healthStore }: AppServices,
  { range, nowMs, lastSyncAtMs, getNextState }: Batch,
): Promise<void> {
  const contextRange = getContextRange(range);
  const stored = await getHistory(database, contextRange);
  const dateStarts = resolveDateStarts(contextRange, stored.dateStarts, lastSyncAtMs);
  const periods = splitRangeAtTimeZoneChanges(range, dateStarts);
  const readings = await readHealthData(healthStore, range, periods);
  const history = deriveHistory({ ...readings, range, stored, dateStarts, nowMs });
  const nextState = getNextState({
    foundTypes: listFoundTypes(readings),
    hadStoredData: filterByDateRange(stored.healthDays, range).length > 0,
    newestHrvAtMs: max(readings.measurements.hrv, sample => sample.startMs) ?? null,
  });
  await database.writeChanges(() => [
    ...prepareHistoryChanges(range, stored, history),
    prepareSave(syncStateTable, nextState),
  ]);
}
