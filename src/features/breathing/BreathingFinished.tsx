import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getCycleCount, getSessionDurationSec } from '../../domain/breathing/breathingSchedule';
import { formatTimer } from '../../domain/format/formatNumber';
import { Button } from '../../ui/controls/Button';
import { Column } from '../../ui/layout/Column';
import { CHEERFUL_MASCOT } from '../../ui/mascot/mascotAppearance';
import { AppText } from '../../ui/text/AppText';
import { BreathingCircle } from './BreathingCircle';
import type { BreathingPlan } from './useBreathingSession';

const AUTO_CLOSE_DELAY_MS = 4000;

export function BreathingFinished({
  plan: { pattern, durationMin },
  onClose,
}: {
  plan: BreathingPlan;
  onClose: () => void;
}) {
  const closeScreen = useEffectEvent(onClose);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility('Session complete');
    const timeout = setTimeout(() => closeScreen(), AUTO_CLOSE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <>
      <Column gap={8} style={{ flexGrow: 1, justifyContent: 'center' }}>
        <BreathingCircle size={300} appearance={CHEERFUL_MASCOT} />
        <AppText role="heading" variant="display" align="center">
          Nicely done
        </AppText>
        <AppText color="secondary" align="center">
          {getCycleCount(pattern, durationMin)} slow breaths in{' '}
          {formatTimer(getSessionDurationSec(pattern, durationMin))}.{'\n'}They count toward your
          mindful minutes.
        </AppText>
      </Column>
      <Button label="Done" onPress={onClose} />
    </>
  );
}
