import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export interface DatabaseDefinition {
  schema: AppSchema;
  migrations: SchemaMigrations;
}

/** Resolves once the database is open and migrated; rejects if either step fails. */
export type DatabaseAdapterFactory = (definition: DatabaseDefinition) => Promise<DatabaseAdapter>;
