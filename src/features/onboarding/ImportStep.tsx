import { useEffect, useEffectEvent } from 'react';

import { getSyncState } from '../../database/historyQueries';
import { getImportProgress } from '../../domain/sync/syncPlan';
import { useToday } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useHasSyncFailed } from '../../hooks/useHasSyncFailed';
import { useSettingsUpdate } from '../../hooks/useSettings';
import { MascotHeading } from '../../ui/layout/MascotHeading';
import { ProgressCard } from '../../ui/layout/ProgressCard';
import { SERENE_MASCOT } from '../../ui/mascot/mascotAppearance';
import { StepLayout } from './StepLayout';

/** Ends onboarding when the recent days are stored. The Dashboard reports a failure and the rest. */
export function ImportStep() {
  const today = useToday();
  const syncState = useDatabaseQuery(getSyncState);
  const progress = syncState ? getImportProgress(syncState, today) : 0;
  const isFinished = useHasSyncFailed() || progress > 0;
  const updateSettings = useSettingsUpdate();
  const completeOnboarding = useEffectEvent(() => updateSettings({ onboardingCompleted: true }));
  useEffect(() => {
    if (isFinished) {
      completeOnboarding();
    }
  }, [isFinished]);

  return (
    <StepLayout stepNumber={3}>
      <MascotHeading
        appearance={SERENE_MASCOT}
        title="Getting to know you"
        message="I’m reading your last two weeks first. The rest loads while you look around."
      />
      <ProgressCard title="Reading Apple Health" progress={progress} />
    </StepLayout>
  );
}
