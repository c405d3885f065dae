import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { DatabaseDefinition } from '../src/services/DatabaseAdapterFactory';

/** Opens the phone's adapter on WatermelonDB's Node driver. `filePath` must end in `.db`. */
export async function createSqliteAdapter(
  definition: DatabaseDefinition,
  filePath: string,
): Promise<SQLiteAdapter> {
  const adapter = new SQLiteAdapter({ ...definition, dbName: filePath });
  await adapter.initializingPromise;
  return adapter;
}
