import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { connectHealth } from '../../actions/sync/connectHealth';
import { useServices } from '../../hooks/useServices';
import { useSettingsUpdate } from '../../hooks/useSettings';
import { Button } from '../../ui/controls/Button';
import { ListCard } from '../../ui/layout/ListCard';
import { ListRow } from '../../ui/layout/ListRow';
import { MascotHeading } from '../../ui/layout/MascotHeading';
import { SERENE_MASCOT, SLEEPING_MASCOT } from '../../ui/mascot/mascotAppearance';
import { StepLayout } from './StepLayout';

export function ConnectHealthStep({ onBack }: { onBack: () => void }) {
  const services = useServices();
  const updateSettings = useSettingsUpdate();
  const [requestState, setRequestState] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isAvailable = services.healthStore.isAvailable();
  const isBlocked = !isAvailable || requestState === 'failed';

  function handleConnect() {
    setRequestState('pending');
    connectHealth(services).catch(() => setRequestState('failed'));
  }

  const footer = (
    <>
      {isAvailable && (
        <Button
          label="Connect health data"
          isBusy={requestState === 'pending'}
          onPress={handleConnect}
        />
      )}
      {isBlocked && (
        <Button
          label="Continue without Health"
          variant={isAvailable ? 'plain' : 'primary'}
          onPress={() => updateSettings({ onboardingCompleted: true })}
        />
      )}
    </>
  );

  return (
    <StepLayout stepNumber={3} onBack={onBack} footer={footer}>
      {isBlocked ? (
        <MascotHeading
          appearance={SLEEPING_MASCOT}
          title={isAvailable ? 'Health didn’t respond' : 'Health isn’t available'}
          message="A work profile or Screen Time can restrict it. You can still log drinks and breathe, and connect later in Settings."
        />
      ) : (
        <>
          <MascotHeading
            appearance={SERENE_MASCOT}
            title="Connect Apple Health"
            message="Your watch already records what I need. Turn on every category for the full picture."
          />
          <ListCard>
            <ListRow
              icon={HeartPulse}
              tone="hrv"
              title="Reads heart, sleep and activity"
              subtitle="Also vitals, daylight, mindfulness and noise"
            />
            <ListRow
              icon={Droplet}
              tone="water"
              title="Writes water and caffeine"
              subtitle="Only the drinks that you log"
            />
            <ListRow
              icon={ShieldCheck}
              tone="Great"
              title="Private by design"
              subtitle="No account, no tracking, no data collected"
            />
          </ListCard>
        </>
      )}
    </StepLayout>
  );
}
