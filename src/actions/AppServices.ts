import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppDatabase } from '../database/AppDatabase';
import { migrations, schema } from '../database/schema';
import type { DeviceServices } from '../services/DeviceServices';

export interface SyncStatus {
  /** The number of syncs that have started reading since launch. */
  startedCount: number;
  /** The failure of the latest sync, or null if it succeeded. */
  error: unknown;
}

/** The device's services, the open database, and the state that actions share. */
export interface AppServices extends DeviceServices {
  database: AppDatabase;
  /** Serializes sync batches, Apple Health writes and the deletion of all data. */
  dataMutex: Mutex;
  /** Serializes the updates of notifications and the watch, so that the last one has the latest data. */
  outputMutex: Mutex;
  syncStatus: StoreApi<SyncStatus>;
}

export async function openAppServices(deviceServices: DeviceServices): Promise<AppServices> {
  return {
    ...deviceServices,
    database: new AppDatabase(await deviceServices.createDatabaseAdapter({ schema, migrations })),
    dataMutex: new Mutex(),
    outputMutex: new Mutex(),
    syncStatus: createStore<SyncStatus>(() => ({ startedCount: 0, error: null })),
  };
}
