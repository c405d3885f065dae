import { decodeWatchMessage, type WatchEntry } from '../../contracts/watch';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { PhoneState, WatchSession, WatchStatus } from '../../src/services/WatchSession';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export class FakeWatchSession implements WatchSession {
  readonly publishedStates: PhoneState[] = [];
  /** Contains an ID once for each acknowledgement of it. */
  readonly acknowledgedEntryIds: string[] = [];

  private status: WatchStatus = 'appInstalled';
  private readonly entryListeners = new Set<(entry: WatchEntry) => void>();
  private readonly stateRequestListeners = new Set<() => void>();
  private readonly statusListeners = new Set<() => void>();

  publishState(state: PhoneState): Promise<void> {
    if (this.status === 'appInstalled') {
      this.publishedStates.push(state);
    }
    return Promise.resolve();
  }

  acknowledgeEntries(entryIds: readonly string[]): void {
    this.acknowledgedEntryIds.push(...entryIds);
  }

  subscribeToEntries(listener: (entry: WatchEntry) => void): Unsubscribe {
    return addListener(this.entryListeners, listener);
  }

  subscribeToStateRequests(listener: () => void): Unsubscribe {
    return addListener(this.stateRequestListeners, listener);
  }

  getStatus(): Promise<WatchStatus> {
    return Promise.resolve(this.status);
  }

  subscribeToStatusChanges(listener: () => void): Unsubscribe {
    return addListener(this.statusListeners, listener);
  }

  /** Delivers `message` from the watch. An invalid one is dropped, as on the phone. */
  deliverMessage(message: unknown): void {
    const decodedMessage = decodeWatchMessage({ json: JSON.stringify(message) });
    if (decodedMessage?.type === 'stateRequest') {
      this.requestState();
    } else if (decodedMessage) {
      this.entryListeners.forEach(listener => listener(decodedMessage));
    }
  }

  /** Simulates a session activation or a state request from the watch. */
  requestState(): void {
    this.stateRequestListeners.forEach(listener => listener());
  }

  setStatus(status: WatchStatus): void {
    this.status = status;
    this.statusListeners.forEach(listener => listener());
    if (status === 'appInstalled') {
      this.requestState();
    }
  }
}
