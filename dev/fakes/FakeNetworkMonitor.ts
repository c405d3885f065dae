import type { NetworkMonitor } from '../../src/services/NetworkMonitor';
import { Emitter } from './Emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly changes = new Emitter();
  private isConnected = true;

  subscribeToChanges = this.changes.addListener;

  isOnline(): boolean {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.changes.emitEvent();
  }
}
