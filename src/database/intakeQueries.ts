import { Q } from '@nozbe/watermelondb';
import { sort } from 'd3-array';

import type { DateRange } from '../domain/dates/localDate';
import type { IntakeLog } from '../domain/intake/intakeLog';
import type { AppDatabase } from './AppDatabase';
import { intakeLogsTable } from './tables';

/** Returns the entries that are not deleted, in time order. */
export async function getIntakeLogs(
  database: AppDatabase,
  range?: DateRange,
): Promise<IntakeLog[]> {
  const logs = await database.getRows(intakeLogsTable, range);
  return sort(
    logs.filter(log => log.syncState !== 'deleted'),
    log => log.atMs,
  );
}

export function getIntakeLogsByState(
  database: AppDatabase,
  syncState: IntakeLog['syncState'],
): Promise<IntakeLog[]> {
  return database.queryRows(intakeLogsTable, [Q.where('syncState', syncState), Q.sortBy('atMs')]);
}
