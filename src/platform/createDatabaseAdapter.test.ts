import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { FileSystem } from 'react-native-file-access';

import { createDatabaseAdapter } from './createDatabaseAdapter';

jest.mock('@nozbe/watermelondb/adapters/sqlite', () => jest.fn());
jest.mock('react-native-file-access', () => ({
  Dirs: { LibraryDir: '/container/Library' },
  FileSystem: { mkdir: jest.fn() },
}));

const schema = { version: 1, tables: {} };
const migrations = { sortedMigrations: [] };

beforeEach(() => {
  jest.resetAllMocks();
});

describe('createDatabaseAdapter', () => {
  it('opens the database without JSI in the directory that is excluded from backup', async () => {
    await createDatabaseAdapter({ schema, migrations });

    expect(SQLiteAdapter).toHaveBeenCalledWith({
      dbName: '/container/Library/Application Support/Database/stress-recovery.db',
      schema,
      migrations,
      jsi: false,
    });
  });

  it('resolves with the initialized adapter', async () => {
    const adapter = { initializingPromise: Promise.resolve() };
    SQLiteAdapter.mockImplementation(() => adapter);

    expect(await createDatabaseAdapter({ schema, migrations })).toBe(adapter);
  });

  it('rejects when initialization fails', async () => {
    SQLiteAdapter.mockImplementation(() => ({
      initializingPromise: Promise.reject(new Error('Migration failed')),
    }));

    await expect(createDatabaseAdapter({ schema, migrations })).rejects.toThrow('Migration failed');
  });

  it('rejects when the directory cannot be created', async () => {
    FileSystem.mkdir.mockRejectedValue(new Error('No space left'));

    await expect(createDatabaseAdapter({ schema, migrations })).rejects.toThrow('No space left');
  });
});
