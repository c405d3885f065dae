import { Q } from '@nozbe/watermelondb';

import type { LocalDate } from '../domain/dates/localDate';
import type { AppDatabase } from './AppDatabase';
import { prepareDelete } from './changes';
import type { TableLayout } from './table';
import { ALL_TABLES, HISTORY_TABLES } from './tables';

/** Deletes the rows of `tables` that match `clauses`, in one transaction. */
export function deleteRows(
  database: AppDatabase,
  tables: readonly TableLayout[],
  clauses: Q.Clause[] = [],
): Promise<void> {
  return database.writeChanges(async () => {
    const changesByTable = tables.map(async table => {
      const ids = await database.queryIds(table, clauses);
      return ids.map(id => prepareDelete(table, id));
    });
    return (await Promise.all(changesByTable)).flat();
  });
}

export function deleteHistoryBefore(database: AppDatabase, date: LocalDate): Promise<void> {
  return deleteRows(database, HISTORY_TABLES, [Q.where('date', Q.lt(date))]);
}

export function deleteAllRows(database: AppDatabase): Promise<void> {
  return deleteRows(database, ALL_TABLES);
}
