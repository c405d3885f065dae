import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** Calls `listener` when the app becomes active or stops being active. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Runs `task` on each background refresh, and reports completion to iOS when it settles. */
  registerBackgroundRefresh(task: () => Promise<void>): void;
}
