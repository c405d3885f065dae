import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { waitForServices } from '../../dev/waitForServices';
import { App } from '../../src/app/App';
import { createStartup } from '../../src/app/startup';
import { createTestServices, terminateApp, waitUntilIdle } from './testServices';

// The tab navigator updates its state 32 ms after each transition.
const NAVIGATION_DELAY_MS = 50;

let runningServices;

async function waitForRenders() {
  await act(() => waitUntilIdle(runningServices));
  await act(() => new Promise(resolve => setTimeout(resolve, NAVIGATION_DELAY_MS)));
  await act(() => waitUntilIdle(runningServices));
}

/** Runs `action`, and waits for the work and the renders that it causes. */
export async function runAction(action) {
  await act(async () => {
    await action();
    await waitUntilIdle(runningServices);
  });
  await waitForRenders();
}

/** Starts the whole app on `device`, and returns its services after the launch sync. */
export async function launchApp(device) {
  const startup = createStartup(device);
  runningServices = await waitForServices(startup);
  await waitUntilIdle(runningServices);
  await render(<App startup={startup} />);
  await waitForRenders();
  return runningServices;
}

/** Starts the whole app for a user who has completed onboarding. */
export async function renderApp(options) {
  return launchApp(await createTestServices(options));
}

export async function restartApp() {
  await screen.unmount();
  return launchApp(terminateApp(runningServices));
}

export function pressControl(name, role = 'button') {
  return runAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function openTab(name) {
  return pressControl(new RegExp(`^${name}, tab`));
}
