import { type DirtyRaw, type TableSchema, tableSchema } from '@nozbe/watermelondb';

type ColumnType<Value> = [Value] extends [string | null]
  ? 'string'
  : [Value] extends [number | null]
    ? 'number'
    : [Value] extends [boolean]
      ? 'boolean'
      : 'json';

/** Maps a plain record type to a table. Each field is the column of the same name. */
export interface Table<Row> {
  name: string;
  columns: { [Field in Exclude<keyof Row, 'id'>]: ColumnType<Row[Field]> };
  /** The field that identifies a row, or null for a table with a single row. */
  primaryKey: Extract<keyof Row, 'id' | 'date'> | null;
}

export const SINGLE_ROW_ID = 'current';

/** The part of a Table that does not depend on its row type. */
export interface TableLayout {
  name: string;
  columns: Record<string, 'string' | 'number' | 'boolean' | 'json'>;
}

export function createTableSchema({ name, columns }: TableLayout): TableSchema {
  return tableSchema({
    name,
    columns: Object.entries(columns).map(([columnName, type]) => ({
      name: columnName,
      type: type === 'json' ? 'string' : type,
      // WatermelonDB stores null as 0 or '' in a column that is not optional.
      isOptional: true,
      isIndexed: columnName === 'date' || columnName === 'atMs',
    })),
  });
}

export function getRowId<Row>({ primaryKey }: Table<Row>, row: Row): string {
  return primaryKey === null ? SINGLE_ROW_ID : String(row[primaryKey]);
}

export function encodeRow<Row extends object>(table: Table<Row>, row: Row): DirtyRaw {
  const fields: DirtyRaw = row;
  const raw: Record<string, unknown> = { id: getRowId(table, row) };
  for (const [column, type] of Object.entries(table.columns)) {
    raw[column] = type === 'json' ? JSON.stringify(fields[column]) : fields[column];
  }
  return raw;
}

function decodeValue(type: unknown, value: unknown): unknown {
  if (type === 'json') {
    return JSON.parse(String(value));
  }
  // SQLite returns booleans as 0 and 1.
  return type === 'boolean' ? Boolean(value) : value;
}

export function decodeRow<Row>(table: Table<Row>, raw: Record<string, unknown>): Row {
  const row: Record<string, unknown> = table.primaryKey === 'id' ? { id: raw.id } : {};
  for (const [column, type] of Object.entries(table.columns)) {
    row[column] = decodeValue(type, raw[column]);
  }
  return row as Row;
}
