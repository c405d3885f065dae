import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { Dirs, FileSystem } from 'react-native-file-access';

import type { DatabaseAdapterFactory } from '../services/DatabaseAdapterFactory';

/** Returns the directory that DatabaseDirectory.swift excludes from iCloud backup. */
function getDatabaseDirectory(): string {
  if (!Dirs.LibraryDir) {
    throw new Error('Dirs.LibraryDir must be defined on iOS');
  }
  return `${Dirs.LibraryDir}/Application Support/Database`;
}

export const createDatabaseAdapter: DatabaseAdapterFactory = async ({ schema, migrations }) => {
  const directory = getDatabaseDirectory();
  // Lets a retry succeed if the directory could not be created at launch, as on a full disk.
  await FileSystem.mkdir(directory);

  const adapter = new SQLiteAdapter({
    dbName: `${directory}/stress-recovery.db`,
    schema,
    migrations,
    // The JSI installer depends on RCTCxxBridge, which React Native 0.87 removed.
    jsi: false,
  });
  await adapter.initializingPromise;
  return adapter;
};
