import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { CoachClient } from './CoachClient';
import type { DatabaseAdapterFactory } from './DatabaseAdapterFactory';
import type { Haptics } from './Haptics';
import type { HealthStore } from './HealthStore';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { SystemUi } from './SystemUi';
import type { WatchSession } from './WatchSession';

/** Everything outside JavaScript that the app uses. The entry point passes it to `startApp`. */
export interface DeviceServices {
  appLifecycle: AppLifecycle;
  clock: Clock;
  coachClient: CoachClient;
  createDatabaseAdapter: DatabaseAdapterFactory;
  /** Returns a random, lowercase version 4 UUID. */
  createUuid: () => string;
  haptics: Haptics;
  healthStore: HealthStore;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  systemUi: SystemUi;
  watchSession: WatchSession;
}
