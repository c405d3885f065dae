import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { runTimersUntilSettled } from './fakeTimers';

// Longer than the 32 ms after which the tab navigator ends a transition.
const IDLE_INTERVAL_MS = 40;

let commitCount = 0;

// React Native's mock components record every instance, which keeps each test's tree in memory.
beforeEach(() => {
  jest.clearAllMocks();
});

function countCommit() {
  commitCount += 1;
}

/** Returns the number of React commits so far. */
export function getCommitCount() {
  return commitCount;
}

/** Advances the fake timers until an interval passes with no React commit. */
async function waitForRenders() {
  let previousCommitCount;
  do {
    previousCommitCount = commitCount;
    await act(() =>
      runTimersUntilSettled(new Promise(resolve => setTimeout(resolve, IDLE_INTERVAL_MS))),
    );
  } while (commitCount > previousCommitCount);
}

export async function renderElement(element) {
  await render(
    <Profiler id="root" onRender={countCommit}>
      {element}
    </Profiler>,
  );
  await waitForRenders();
}

/** Runs `action`, and waits for the work and the renders that it causes. */
export async function runAction(action) {
  await act(() => runTimersUntilSettled(action()));
  await waitForRenders();
}

/** Advances the timers, but not the device's clock. React renders after each `stepMs`. */
export async function advanceTimers(durationMs, stepMs = 1000) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTime(stepMs));
  }
  await waitForRenders();
}
