import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { FakeWatchSession } from '../../dev/fakes/FakeWatchSession';
import { openAppServices } from '../../src/actions/AppServices';
import { startBackgroundWork } from '../../src/actions/startBackgroundWork';
import { syncHealthData } from '../../src/actions/sync/syncHealthData';
import { getDailyMetrics } from '../../src/database/metricQueries';
import { saveSettings } from '../../src/database/settingsQueries';
import { ALL_TABLES, dailyScoresTable } from '../../src/database/tables';
import { createDatabaseFile } from './databaseFile';
import { parseTime, TODAY } from './samples';

/** Returns the fakes of a phone on which the app has never run. */
export function createTestDevice({ now = '07:30', samples = [] } = {}) {
  const device = {
    ...createFakeServices(parseTime(now)),
    createDatabaseAdapter: createDatabaseFile(),
  };
  device.healthStore.addSamples(samples);
  return device;
}

/** Returns the services of an app that has completed onboarding and has not synced yet. */
export async function createTestServices({ settings = {}, ...deviceOptions } = {}) {
  const services = await openAppServices(createTestDevice(deviceOptions));
  await saveSettings(services.database, {
    onboardingCompleted: true,
    healthAccessRequested: true,
    ...settings,
  });
  return services;
}

/** Returns the same phone without the listeners of the previous process. */
export function terminateApp(services) {
  services.clock.removeListeners();
  return {
    ...services,
    appLifecycle: new FakeAppLifecycle(),
    watchSession: new FakeWatchSession(),
  };
}

/** Resolves when no action holds a mutex. */
export async function waitUntilIdle({ dataMutex, outputMutex, database }) {
  do {
    await Promise.all([dataMutex.waitForUnlock(), outputMutex.waitForUnlock()]);
    await database.writeChanges(() => []);
    await new Promise(resolve => setTimeout(resolve));
  } while (dataMutex.isLocked() || outputMutex.isLocked());
}

/** Returns the services of an onboarded app that has finished a launch with no screen mounted. */
export async function startTestServices(options) {
  const services = await createTestServices(options);
  await startBackgroundWork(services);
  return services;
}

/** Ends the process of `services`, and returns the services of the next launch. */
export async function restartServices(services) {
  const nextServices = await openAppServices(terminateApp(services));
  await startBackgroundWork(nextServices);
  return nextServices;
}

/** Moves the clock to `time` and syncs. */
export async function syncAtTime(services, time, options) {
  services.clock.setNowMs(parseTime(time));
  await syncHealthData(services, options);
  await waitUntilIdle(services);
}

export function getStoredScore({ database }, date = TODAY) {
  return database.getRow(dailyScoresTable, date);
}

export async function getStoredDay({ database }, date = TODAY) {
  const [day] = await getDailyMetrics(database, { firstDate: date, lastDate: date });
  return day;
}

export async function listNonEmptyTables({ database }) {
  const idsByTable = await Promise.all(ALL_TABLES.map(table => database.queryIds(table, [])));
  return ALL_TABLES.filter((_, index) => idsByTable[index].length > 0).map(table => table.name);
}
