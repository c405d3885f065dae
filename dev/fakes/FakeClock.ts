import type { Clock } from '../../src/services/Clock';
import { Emitter } from './Emitter';

/** Stands still until `setNowMs` moves it. */
export class FakeClock implements Clock {
  private readonly minutes = new Emitter();

  subscribeToMinutes = this.minutes.addListener;

  constructor(private nowMs: number) {}

  getNowMs(): number {
    return this.nowMs;
  }

  setNowMs(nowMs: number): void {
    this.nowMs = nowMs;
    this.minutes.emitEvent();
  }

  removeListeners(): void {
    this.minutes.removeListeners();
  }
}
