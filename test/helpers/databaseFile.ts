import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSqliteAdapter } from '../../dev/createSqliteAdapter';
import { createMemoryDatabaseAdapter } from '../../dev/fakes/createMemoryDatabaseAdapter';

const temporaryDirectories = [];

afterAll(() => {
  temporaryDirectories.forEach(directory => rmSync(directory, { recursive: true }));
});

export function createSqliteFilePath() {
  const directory = mkdtempSync(join(tmpdir(), 'stress-recovery-'));
  temporaryDirectories.push(directory);
  return join(directory, 'test.db');
}

/**
 * Returns an adapter factory whose later calls reopen the same database, as a restart does.
 * The database is SQLite under `npm run test:sqlite`, and LokiJS in memory otherwise.
 */
export function createDatabaseFile() {
  if (process.env.DATABASE_ADAPTER === 'sqlite') {
    const filePath = createSqliteFilePath();
    return definition => createSqliteAdapter(definition, filePath);
  }
  let adapter;
  return async definition => {
    adapter ??= await createMemoryDatabaseAdapter(definition);
    // The adapter returns only the ID of a record that it has already sent to the previous Database.
    adapter._clearCachedRecords();
    return adapter;
  };
}
