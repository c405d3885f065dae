import { setImmediate } from 'node:timers/promises';

import { randomLcg } from 'd3-random';

/** Runs the app's asynchronous service calls one at a time, in a seeded random order. */
export class CallScheduler {
  pendingCalls = [];

  constructor(seed) {
    this.getRandom = randomLcg(seed);
  }

  /** Resolves when it is the caller's turn. */
  waitForTurn() {
    return new Promise(resolve => this.pendingCalls.push(resolve));
  }

  /** Stops after `maxCount` calls, or when the app is idle. Requires Jest's fake timers. */
  async runCalls(maxCount = Infinity) {
    for (let count = 0; count < maxCount; count += 1) {
      await setImmediate();
      // WatermelonDB starts a queued transaction from a timer.
      jest.advanceTimersByTime(0);
      await setImmediate();
      if (this.pendingCalls.length === 0) {
        return;
      }
      const [runCall] = this.pendingCalls.splice(
        Math.floor(this.getRandom() * this.pendingCalls.length),
        1,
      );
      runCall();
    }
  }
}
