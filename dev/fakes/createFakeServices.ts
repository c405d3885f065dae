import { v4 as createUuid } from 'uuid';

import type { DeviceServices } from '../../src/services/DeviceServices';
import { createMemoryDatabaseAdapter } from './createMemoryDatabaseAdapter';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeCoachClient } from './FakeCoachClient';
import { FakeHaptics } from './FakeHaptics';
import { FakeHealthStore } from './FakeHealthStore';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotifier } from './FakeNotifier';
import { FakeSystemUi } from './FakeSystemUi';
import { FakeWatchSession } from './FakeWatchSession';

export function createFakeServices(nowMs: number) {
  const clock = new FakeClock(nowMs);
  return {
    appLifecycle: new FakeAppLifecycle(),
    clock,
    coachClient: new FakeCoachClient(),
    createDatabaseAdapter: createMemoryDatabaseAdapter,
    createUuid: () => createUuid(),
    haptics: new FakeHaptics(),
    healthStore: new FakeHealthStore(clock),
    networkMonitor: new FakeNetworkMonitor(),
    notifier: new FakeNotifier(),
    systemUi: new FakeSystemUi(),
    watchSession: new FakeWatchSession(),
  } satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
