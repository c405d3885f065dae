import { deleteHistoryBefore } from '../../database/deletionQueries';
import { SINGLE_ROW_ID } from '../../database/table';
import { retentionStateTable } from '../../database/tables';
import { getLocalDate } from '../../domain/dates/localDate';
import { advanceRetention, getOldestKeptDate } from '../../domain/sync/retention';
import type { AppServices } from '../AppServices';

/** Applies the retention period, at most once per date. The caller holds `dataMutex`. */
export async function deleteExpiredHistory({ clock, database }: AppServices): Promise<void> {
  const today = getLocalDate(clock.getNowMs());
  const state = await database.getRow(retentionStateTable, SINGLE_ROW_ID);
  if (state?.lastRunDate === today) {
    return;
  }
  const nextState = advanceRetention(state, today);
  await deleteHistoryBefore(database, getOldestKeptDate(nextState));
  await database.saveRow(retentionStateTable, nextState);
}
