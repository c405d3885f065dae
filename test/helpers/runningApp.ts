import { screen } from '@testing-library/react-native';

import { waitForServices } from '../../dev/waitForServices';
import { createStartup } from '../../src/app/startup';
import { runTimersUntilSettled } from './fakeTimers';
import { runAction } from './rendering';
import { parseTime } from './samples';
import { createTestServices, terminateApp, waitUntilIdle } from './testServices';

let runningServices;

/** Returns the fakes of a phone whose user has completed onboarding. */
export function createOnboardedDevice(options) {
  return runTimersUntilSettled(createTestServices(options));
}

/** Starts the app on `device` with no screen, and waits for the launch sync. */
export async function launchAppInBackground(device) {
  const startup = createStartup(device);
  runningServices = await runTimersUntilSettled(waitForServices(startup));
  await runTimersUntilSettled(waitUntilIdle(runningServices));
  return { startup, services: runningServices };
}

/** Ends the running app, and returns the device for the next launch. */
export async function closeApp() {
  await screen.unmount();
  return terminateApp(runningServices);
}

/** Moves the device's clock to `time`, in the format of `parseTime`. */
export function setClockTime(time) {
  return runAction(() => runningServices.clock.setNowMs(parseTime(time)));
}

/** Moves the clock to the end of the last of `samples`, and delivers them as HealthKit does. */
export function deliverSamples(...samples) {
  return runAction(() => {
    runningServices.clock.setNowMs(samples.at(-1).endMs);
    return runningServices.healthStore.deliverSamples(samples);
  });
}

export function deliverWatchMessage(message) {
  return runAction(() => runningServices.watchSession.deliverMessage(message));
}

export function setForeground(isForeground) {
  return runAction(() => runningServices.appLifecycle.setForeground(isForeground));
}

export function setOnline(isOnline) {
  return runAction(() => runningServices.networkMonitor.setOnline(isOnline));
}

/** Makes the next database write reject, as it does when the storage is full. */
export function failNextDatabaseWrite() {
  jest
    .spyOn(runningServices.database, 'writeChanges')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
}
