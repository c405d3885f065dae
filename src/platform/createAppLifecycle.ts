import noop from 'lodash/noop';
import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import type { AppLifecycle } from '../services/AppLifecycle';
import type { Unsubscribe } from '../services/Unsubscribe';

/** A lower bound. iOS chooses the actual interval from how the app is used. */
const MINIMUM_REFRESH_INTERVAL_MIN = 15;

function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  let wasForeground = AppState.currentState === 'active';
  const subscription = AppState.addEventListener('change', state => {
    const isForeground = state === 'active';
    // Leaving the app emits both 'inactive' and 'background'.
    if (isForeground !== wasForeground) {
      wasForeground = isForeground;
      listener(isForeground);
    }
  });
  return () => subscription.remove();
}

function registerBackgroundRefresh(task: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    // finish accepts no failure result, and iOS throttles an app that does not call it.
    await task().catch(noop);
    BackgroundFetch.finish(taskId);
  }

  // configure rejects when Background App Refresh is off in Settings.
  BackgroundFetch.configure(
    { minimumFetchInterval: MINIMUM_REFRESH_INTERVAL_MIN },
    taskId => void runTask(taskId),
    expiredTaskId => BackgroundFetch.finish(expiredTaskId),
  ).catch(noop);
}

export function createAppLifecycle(): AppLifecycle {
  return { subscribeToForeground, registerBackgroundRefresh };
}
