import type { AppLifecycle } from '../../src/services/AppLifecycle';
import { Emitter } from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly foregroundChanges = new Emitter<boolean>();
  private backgroundTask: (() => Promise<void>) | null = null;

  subscribeToForeground = this.foregroundChanges.addListener;

  registerBackgroundRefresh(task: () => Promise<void>): void {
    this.backgroundTask = task;
  }

  setForeground(isForeground: boolean): void {
    this.foregroundChanges.emitEvent(isForeground);
  }

  async runBackgroundRefresh(): Promise<void> {
    await this.backgroundTask?.();
  }
}
