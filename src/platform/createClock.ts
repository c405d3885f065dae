import { MS_PER_MINUTE } from '../domain/dates/time';
import type { Clock } from '../services/Clock';
import type { Unsubscribe } from '../services/Unsubscribe';

function subscribeToMinutes(listener: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout>;

  // The delay is recomputed for each minute, because setInterval drifts after a suspension.
  function scheduleNextMinute(): void {
    const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
    timeoutId = setTimeout(() => {
      scheduleNextMinute();
      listener();
    }, delayMs);
  }

  scheduleNextMinute();
  return () => clearTimeout(timeoutId);
}

/** A time zone change needs no handling here: ReactNativeHost.swift restarts JavaScript. */
export function createClock(): Clock {
  return { getNowMs: () => Date.now(), subscribeToMinutes };
}
