import { decodeWatchMessage, type WatchEntry } from '../../contracts/watch';
import type { PhoneState, WatchSession, WatchStatus } from '../../src/services/WatchSession';
import { Emitter } from './Emitter';

export class FakeWatchSession implements WatchSession {
  readonly publishedStates: PhoneState[] = [];
  /** Contains an ID once for each acknowledgement of it. */
  readonly acknowledgedEntryIds: string[] = [];

  private status: WatchStatus = 'appInstalled';
  private readonly entries = new Emitter<WatchEntry>();
  private readonly stateRequests = new Emitter();
  private readonly statusChanges = new Emitter();

  subscribeToEntries = this.entries.addListener;
  subscribeToStateRequests = this.stateRequests.addListener;
  subscribeToStatusChanges = this.statusChanges.addListener;

  publishState(state: PhoneState): Promise<void> {
    if (this.status === 'appInstalled') {
      this.publishedStates.push(state);
    }
    return Promise.resolve();
  }

  acknowledgeEntries(entryIds: readonly string[]): void {
    this.acknowledgedEntryIds.push(...entryIds);
  }

  getStatus(): Promise<WatchStatus> {
    return Promise.resolve(this.status);
  }

  /** Delivers `message` from the watch. An invalid one is dropped, as on the phone. */
  deliverMessage(message: unknown): void {
    const decodedMessage = decodeWatchMessage({ json: JSON.stringify(message) });
    if (decodedMessage?.type === 'stateRequest') {
      this.requestState();
    } else if (decodedMessage) {
      this.entries.emitEvent(decodedMessage);
    }
  }

  /** Simulates a session activation or a state request from the watch. */
  requestState(): void {
    this.stateRequests.emitEvent();
  }

  setStatus(status: WatchStatus): void {
    this.status = status;
    this.statusChanges.emitEvent();
    if (status === 'appInstalled') {
      this.requestState();
    }
  }
}
