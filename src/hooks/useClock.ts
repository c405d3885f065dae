import { useCallback, useSyncExternalStore } from 'react';

import { getLocalDate, type LocalDate } from '../domain/dates/localDate';
import { MS_PER_MINUTE } from '../domain/dates/time';
import { useServices } from './useServices';

/** Returns `selectValue` of the current time, and renders again only when that value changes. */
export function useClock<Value extends string | number>(
  selectValue: (nowMs: number) => Value,
): Value {
  const { appLifecycle, clock } = useServices();
  const subscribeToTime = useCallback(
    (listener: () => void) => {
      // Timers do not run while the app is suspended.
      const subscriptions = [
        clock.subscribeToMinutes(listener),
        appLifecycle.subscribeToForeground(listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [appLifecycle, clock],
  );
  return useSyncExternalStore(subscribeToTime, () => selectValue(clock.getNowMs()));
}

export function useToday(): LocalDate {
  return useClock(getLocalDate);
}

/** Returns the last millisecond of the current minute, so that nothing logged so far lies after it. */
export function useCurrentMinute(): number {
  return useClock(nowMs => (Math.floor(nowMs / MS_PER_MINUTE) + 1) * MS_PER_MINUTE - 1);
}
