import type { DeviceServices } from '../services/DeviceServices';
import { createAppLifecycle } from './createAppLifecycle';
import { createClock } from './createClock';
import { createDatabaseAdapter } from './createDatabaseAdapter';
import { createHaptics } from './createHaptics';
import { createHealthStore } from './createHealthStore';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotifier } from './createNotifier';
import { createSystemUi } from './createSystemUi';
import { createUuid } from './createUuid';

/** Call once per launch: some services register native listeners that are never removed. */
export function createDeviceServices(): DeviceServices {
  return {
    appLifecycle: createAppLifecycle(),
    clock: createClock(),
    createDatabaseAdapter,
    createUuid,
    haptics: createHaptics(),
    healthStore: createHealthStore(),
    networkMonitor: createNetworkMonitor(),
    notifier: createNotifier(),
    systemUi: createSystemUi(),
  };
}
