import type { DirtyRaw } from '@nozbe/watermelondb';
import isEqual from 'fast-deep-equal';

import { encodeRow, getRowId, type Table, type TableLayout } from './table';

/** An insert or replacement, or a deletion when `raw` is null. */
export interface RowChange {
  tableName: string;
  id: string;
  raw: DirtyRaw | null;
}

export function prepareSave<Row extends object>(table: Table<Row>, row: NoInfer<Row>): RowChange {
  return { tableName: table.name, id: getRowId(table, row), raw: encodeRow(table, row) };
}

export function prepareDelete(table: TableLayout, id: string): RowChange {
  return { tableName: table.name, id, raw: null };
}

/** Returns the changes that turn `storedRows` into `nextRows`. An unchanged row yields none. */
export function prepareReplace<Row extends object>(
  table: Table<Row>,
  storedRows: readonly Row[],
  nextRows: readonly Row[],
): RowChange[] {
  const storedRowById = new Map(storedRows.map(row => [getRowId(table, row), row]));
  const nextIds = new Set(nextRows.map(row => getRowId(table, row)));
  const changedRows = nextRows.filter(
    row => !isEqual(row, storedRowById.get(getRowId(table, row))),
  );
  const removedIds = [...storedRowById.keys()].filter(id => !nextIds.has(id));
  return [
    ...changedRows.map(row => prepareSave(table, row)),
    ...removedIds.map(id => prepareDelete(table, id)),
  ];
}
