import type { SharedReading, StateMessage, WatchEntry } from '../../contracts/watch';
import type { Unsubscribe } from './Unsubscribe';

/** Everything that the watch knows about the phone. Each published state replaces the last. */
export interface PhoneState {
  reading: SharedReading | null;
  units: StateMessage['units'];
  /** The time of the latest "Delete all app data", or null if there was none. */
  resetAtMs: number | null;
}

export type WatchStatus = 'notPaired' | 'appNotInstalled' | 'appInstalled';

/** The connection to the watch app. Messages can be lost, repeated and reordered. */
export interface WatchSession {
  /** Does nothing until the session is active and the watch app is installed. */
  publishState(state: PhoneState): Promise<void>;
  /** Tells the watch to stop resending these entries. Call it after the database write. */
  acknowledgeEntries(entryIds: readonly string[]): void;
  /**
   * Calls `listener` for each valid entry, repeats included. The first subscription of any kind
   * flushes the events received since launch, so make this one first.
   */
  subscribeToEntries(listener: (entry: WatchEntry) => void): Unsubscribe;
  /**
   * Calls `listener` when the state must be published again: the session activated, the watch app
   * was installed, or the watch asked for it.
   */
  subscribeToStateRequests(listener: () => void): Unsubscribe;
  getStatus(): Promise<WatchStatus>;
  subscribeToStatusChanges(listener: () => void): Unsubscribe;
}
