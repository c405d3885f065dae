import { useCallback, useEffect, useState } from 'react';

import { MS_PER_SECOND } from '../../domain/dates/time';

interface Stopwatch {
  /** The elapsed time at the latest pause. */
  pausedElapsedMs: number;
  /** The `performance.now()` of the latest start; null while paused. */
  runningSinceMs: number | null;
}

function getElapsedMs({ pausedElapsedMs, runningSinceMs }: Stopwatch): number {
  return pausedElapsedMs + (runningSinceMs === null ? 0 : performance.now() - runningSinceMs);
}

/** Runs from mount, and renders once a second. It reads a monotonic clock, so late timers add no drift. */
export function useStopwatch() {
  const [stopwatch, setStopwatch] = useState<Stopwatch>(() => ({
    pausedElapsedMs: 0,
    runningSinceMs: performance.now(),
  }));
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    if (stopwatch.runningSinceMs === null) {
      return;
    }
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleTick(elapsedMs: number) {
      timeout = setTimeout(handleTick, Math.ceil(MS_PER_SECOND - (elapsedMs % MS_PER_SECOND)));
    }
    function handleTick() {
      const elapsedMs = getElapsedMs(stopwatch);
      setElapsedSec(Math.floor(elapsedMs / MS_PER_SECOND));
      scheduleTick(elapsedMs);
    }
    scheduleTick(getElapsedMs(stopwatch));
    return () => clearTimeout(timeout);
  }, [stopwatch]);

  const setPaused = useCallback((isPaused: boolean) => {
    setStopwatch(current => ({
      pausedElapsedMs: getElapsedMs(current),
      runningSinceMs: isPaused ? null : performance.now(),
    }));
  }, []);

  return { elapsedSec, isPaused: stopwatch.runningSinceMs === null, setPaused };
}
