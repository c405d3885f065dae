import { setTimeout as delay } from 'node:timers/promises';

import type { CoachEngine } from '../src/CoachEngine';

interface DevEngineOptions {
  delayMs: number;
  /** Every nth request throws: 1 fails all of them, 0 none. */
  failureInterval: number;
}

/** Wraps `engine` with latency and failures, to exercise the app's timeout and Retry states. */
export function createDevEngine(
  engine: CoachEngine,
  { delayMs, failureInterval }: DevEngineOptions,
): CoachEngine {
  let requestCount = 0;
  return {
    async answerQuestion(question, summary) {
      requestCount += 1;
      const shouldFail = failureInterval > 0 && requestCount % failureInterval === 0;
      await delay(delayMs);
      if (shouldFail) {
        throw new Error(`Simulated failure: failureInterval is ${failureInterval}`);
      }
      return engine.answerQuestion(question, summary);
    },
  };
}
