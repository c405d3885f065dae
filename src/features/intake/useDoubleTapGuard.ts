import throttle from 'lodash/throttle';
import { useMemo } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that runs its argument, except for the second tap of a double tap. */
export function useDoubleTapGuard(): (action: () => void) => void {
  return useMemo(
    () => throttle((action: () => void) => action(), DOUBLE_TAP_INTERVAL_MS, { trailing: false }),
    [],
  );
}
