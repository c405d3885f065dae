import { appSchema } from '@nozbe/watermelondb';
import {
  createTable,
  schemaMigrations,
  unsafeExecuteSql,
} from '@nozbe/watermelondb/Schema/migrations';

import { createTableSchema } from './table';
import { ALL_TABLES } from './tables';

export const schema = appSchema({ version: 2, tables: ALL_TABLES.map(createTableSchema) });

// A migration lists its columns itself, because it must not change when tables.ts does.
export const migrations = schemaMigrations({
  migrations: [
    {
      toVersion: 2,
      steps: [
        createTable({
          name: 'overnight_vitals',
          columns: [
            { name: 'date', type: 'string', isOptional: true, isIndexed: true },
            { name: 'hrvMs', type: 'number', isOptional: true },
            { name: 'heartRate', type: 'number', isOptional: true },
            { name: 'respiratoryRate', type: 'number', isOptional: true },
            { name: 'wristTemperatureC', type: 'number', isOptional: true },
            { name: 'oxygenPercent', type: 'number', isOptional: true },
          ],
        }),
        createTable({
          name: 'tagged_days',
          columns: [
            { name: 'date', type: 'string', isOptional: true, isIndexed: true },
            { name: 'tags', type: 'string', isOptional: true },
          ],
        }),
        // Restarts the import, which fills overnight_vitals for earlier nights.
        unsafeExecuteSql('update sync_state set oldestImportedDate = null;'),
      ],
    },
  ],
});
