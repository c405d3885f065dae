import type { Unsubscribe } from './Unsubscribe';

export interface NetworkMonitor {
  /** Returns true until the system reports that there is no connection. */
  isOnline(): boolean;
  subscribeToChanges(listener: () => void): Unsubscribe;
}
