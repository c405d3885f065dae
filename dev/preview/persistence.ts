import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeSample } from '../fakes/fakeSamples';

const DATABASE_NAME_KEY = 'databaseName';
const AUTOSAVE_INTERVAL_MS = 50;

interface DeviceState {
  clockOffsetMs: number;
  appSamples: FakeSample[];
  notificationPermission: FakeServices['notifier']['permission'];
}

/** Makes a page reload act as an app restart: the database, the clock and written samples remain. */
export function enablePersistence(fakes: FakeServices): void {
  const dbName = localStorage.getItem(DATABASE_NAME_KEY) ?? `preview-${fakes.createUuid()}`;
  localStorage.setItem(DATABASE_NAME_KEY, dbName);
  fakes.createDatabaseAdapter = definition =>
    Promise.resolve(
      new LokiJSAdapter({
        ...definition,
        dbName,
        useWebWorker: false,
        // The incremental adapter logs a blocked deletion when it first creates the database.
        useIncrementalIndexedDB: false,
        extraLokiOptions: { autosaveInterval: AUTOSAVE_INTERVAL_MS },
      }),
    );

  const {
    clockOffsetMs = 0,
    appSamples = [],
    notificationPermission = 'undetermined',
  } = JSON.parse(localStorage.getItem(dbName) ?? '{}') as Partial<DeviceState>;
  fakes.clock.setNowMs(Date.now() + clockOffsetMs);
  fakes.healthStore.addSamples(appSamples);
  fakes.notifier.permission = notificationPermission;
  addEventListener('pagehide', () => {
    const state: DeviceState = {
      clockOffsetMs: Math.max(0, fakes.clock.getNowMs() - Date.now()),
      appSamples: fakes.healthStore.getAppSamples(),
      notificationPermission: fakes.notifier.permission,
    };
    localStorage.setItem(dbName, JSON.stringify(state));
  });
}

/** Makes the next page load a fresh install. */
export function resetPersistence(): void {
  localStorage.removeItem(DATABASE_NAME_KEY);
}
