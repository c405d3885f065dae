import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  getNowMs(): number;
  /** Calls `listener` at the start of each minute while JavaScript runs. */
  subscribeToMinutes(listener: () => void): Unsubscribe;
}
