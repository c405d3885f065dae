import { Q } from '@nozbe/watermelondb';

import { type DateRange, filterByDateRange, type LocalDate } from '../domain/dates/localDate';
import type { History } from '../domain/sync/history';
import { INITIAL_SYNC_STATE, type SyncState } from '../domain/sync/syncPlan';
import type { AppDatabase } from './AppDatabase';
import { prepareReplace, type RowChange } from './changes';
import { SINGLE_ROW_ID, type Table } from './table';
import {
  dailyScoresTable,
  dateStartsTable,
  healthDaysTable,
  intakeLogsTable,
  overnightVitalsTable,
  scoreWindowsTable,
  sleepNightsTable,
  stressSamplesTable,
  syncStateTable,
} from './tables';

export async function getSyncState(database: AppDatabase): Promise<SyncState> {
  return (await database.getRow(syncStateTable, SINGLE_ROW_ID)) ?? INITIAL_SYNC_STATE;
}

export async function getHistory(database: AppDatabase, range: DateRange): Promise<History> {
  return {
    dateStarts: await database.getRows(dateStartsTable, range),
    stressSamples: await database.getRows(stressSamplesTable, range),
    scoreWindows: await database.getRows(scoreWindowsTable, range),
    dailyScores: await database.getRows(dailyScoresTable, range),
    sleepNights: await database.getRows(sleepNightsTable, range),
    overnightVitals: await database.getRows(overnightVitalsTable, range),
    healthDays: await database.getRows(healthDaysTable, range),
    intakeLogs: await database.getRows(intakeLogsTable, range),
  };
}

export async function getOldestDate<Row extends { date: LocalDate }>(
  database: AppDatabase,
  table: Table<Row>,
): Promise<LocalDate | null> {
  const [row] = await database.queryRows(table, [Q.sortBy('date'), Q.take(1)]);
  return row?.date ?? null;
}

/** Returns the changes that replace the rows of `range` in `stored` with those of `next`. */
export function prepareHistoryChanges(
  range: DateRange,
  stored: History,
  next: History,
): RowChange[] {
  function prepareTable<Row extends { date: LocalDate }>(
    table: Table<Row>,
    selectRows: (history: History) => Row[],
  ): RowChange[] {
    return prepareReplace(table, filterByDateRange(selectRows(stored), range), selectRows(next));
  }
  return [
    ...prepareTable(dateStartsTable, history => history.dateStarts),
    ...prepareTable(stressSamplesTable, history => history.stressSamples),
    ...prepareTable(scoreWindowsTable, history => history.scoreWindows),
    ...prepareTable(dailyScoresTable, history => history.dailyScores),
    ...prepareTable(sleepNightsTable, history => history.sleepNights),
    ...prepareTable(overnightVitalsTable, history => history.overnightVitals),
    ...prepareTable(healthDaysTable, history => history.healthDays),
    ...prepareTable(intakeLogsTable, history => history.intakeLogs),
  ];
}
