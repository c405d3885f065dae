import { App } from '../../src/app/App';
import { renderElement } from './rendering';
import { closeApp, createOnboardedDevice, launchAppInBackground } from './runningApp';

/** Starts the whole app on `device`, and returns its services after the launch sync. */
export async function launchApp(device) {
  const { startup, services } = await launchAppInBackground(device);
  await renderElement(<App startup={startup} />);
  return services;
}

/** Starts the whole app for a user who has completed onboarding. */
export async function renderApp(options) {
  return launchApp(await createOnboardedDevice(options));
}

export async function restartApp() {
  return launchApp(await closeApp());
}
