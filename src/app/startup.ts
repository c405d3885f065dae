import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppServices, openAppServices } from '../actions/AppServices';
import { startBackgroundWork } from '../actions/startBackgroundWork';
import type { DeviceServices } from '../services/DeviceServices';

type StartupState =
  | { status: 'opening' }
  | { status: 'failed'; onRetry: () => void }
  | { status: 'ready'; services: AppServices };

export type Startup = StoreApi<StartupState>;

/** Opens the database, then starts the background work. */
export function createStartup(deviceServices: DeviceServices): Startup {
  const startup = createStore<StartupState>(() => ({ status: 'opening' }));

  function openApp() {
    startup.setState({ status: 'opening' }, true);
    openAppServices(deviceServices).then(
      services => {
        void startBackgroundWork(services);
        startup.setState({ status: 'ready', services }, true);
      },
      () => startup.setState({ status: 'failed', onRetry: openApp }, true),
    );
  }

  openApp();
  return startup;
}
