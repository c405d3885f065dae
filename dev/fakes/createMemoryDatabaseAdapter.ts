import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import logger from '@nozbe/watermelondb/utils/common/logger';

import type { DatabaseAdapterFactory } from '../../src/services/DatabaseAdapterFactory';

// WatermelonDB reports each setup step on standard output, which `npm run replay` reserves for JSON.
logger.silence();

export const createMemoryDatabaseAdapter: DatabaseAdapterFactory = definition =>
  Promise.resolve(
    new LokiJSAdapter({
      ...definition,
      dbName: 'memory',
      useWebWorker: false,
      useIncrementalIndexedDB: false,
      extraLokiOptions: { autosave: false },
    }),
  );
