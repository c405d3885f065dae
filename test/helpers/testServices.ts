import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { FakeWatchSession } from '../../dev/fakes/FakeWatchSession';
import { openAppServices } from '../../src/actions/AppServices';
import { saveSettings } from '../../src/database/settingsQueries';
import { createDatabaseFile } from './databaseFile';
import { parseTime } from './samples';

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
