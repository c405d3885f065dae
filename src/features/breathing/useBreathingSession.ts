import { useEffect, useEffectEvent, useState } from 'react';

import { saveBreathingSession } from '../../actions/saveBreathingSession';
import {
  type BreathingDurationMin,
  getBreathingPosition,
  getSessionDurationSec,
} from '../../domain/breathing/breathingSchedule';
import type { BreathingPattern } from '../../domain/breathing/breathingSession';
import { MS_PER_SECOND } from '../../domain/dates/time';
import { useServices } from '../../hooks/useServices';
import { useFailureToast } from '../../hooks/useToast';
import { useStopwatch } from './useStopwatch';

export interface BreathingPlan {
  pattern: BreathingPattern;
  durationMin: BreathingDurationMin;
}

/** Runs one session from mount. It is saved at each pause, at the end, and on leaving early. */
export function useBreathingSession({ pattern, durationMin }: BreathingPlan, onFinish: () => void) {
  const services = useServices();
  const { appLifecycle, clock, createUuid, haptics, systemUi } = services;
  const reportFailure = useFailureToast();
  const [sessionIdentity] = useState(() => ({ id: createUuid(), startedAtMs: clock.getNowMs() }));
  const { elapsedSec, isPaused, setPaused } = useStopwatch();
  const totalSec = getSessionDurationSec(pattern, durationMin);
  const durationSec = Math.min(elapsedSec, totalSec);
  const completed = durationSec === totalSec;
  const isRunning = !isPaused && !completed;

  const saveSession = useEffectEvent(() => {
    if (durationSec > 0) {
      reportFailure(
        saveBreathingSession(services, { ...sessionIdentity, pattern, durationSec, completed }),
        'Couldn’t save your breathing session.',
      );
    }
  });
  useEffect(() => {
    if (!isRunning) {
      return;
    }
    systemUi.setKeepAwake(true);
    return () => {
      systemUi.setKeepAwake(false);
      saveSession();
    };
  }, [isRunning, systemUi]);

  const finishSession = useEffectEvent(() => {
    haptics.playHaptic('success');
    onFinish();
  });
  useEffect(() => {
    if (completed) {
      finishSession();
    }
  }, [completed]);

  useEffect(
    () =>
      appLifecycle.subscribeToForeground(isForeground => {
        if (!isForeground) {
          setPaused(true);
        }
      }),
    [appLifecycle, setPaused],
  );

  return {
    // The last second stays on screen at the end, instead of the start of another cycle.
    position: getBreathingPosition(pattern, Math.min(durationSec, totalSec - 1) * MS_PER_SECOND),
    remainingSec: totalSec - durationSec,
    isPaused,
    setPaused,
  };
}
