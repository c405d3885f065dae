import { setImmediate as flushPromises } from 'node:timers/promises';

const TIMEOUT_MS = 5000;

// With fake timers no toast or animation expires because the machine is slow.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

/** Advances the fake timers until `promise` settles. WatermelonDB queues its writers on timers. */
export async function runTimersUntilSettled(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += 1) {
    await flushPromises();
    if (isSettled) {
      return promise;
    }
    jest.advanceTimersByTime(1);
  }
  throw new Error(`promise is still pending after ${TIMEOUT_MS} ms of fake time`);
}

/** Returns a promise that never settles. */
export function createPendingPromise() {
  return new Promise(() => {});
}
