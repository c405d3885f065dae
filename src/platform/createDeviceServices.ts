import { createCoachClient } from '../services/createCoachClient';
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
import { createWatchSession } from './createWatchSession';
import { getCoachUrl } from './getCoachUrl';

/** Call once per launch: some services register native listeners that are never removed. */
export function createDeviceServices(): DeviceServices {
  const clock = createClock();
  return {
    appLifecycle: createAppLifecycle(),
    clock,
    coachClient: createCoachClient(getCoachUrl({ isRelease: !__DEV__ })),
    createDatabaseAdapter,
    createUuid,
    haptics: createHaptics(),
    healthStore: createHealthStore(),
    networkMonitor: createNetworkMonitor(),
    notifier: createNotifier(),
    systemUi: createSystemUi(),
    watchSession: createWatchSession(clock),
  };
}
