import Heart from 'lucide-react-native/icons/heart';

import { useHealthAccessAction } from '../../hooks/useHealthAccessAction';
import { useServices } from '../../hooks/useServices';
import { Button } from '../../ui/controls/Button';
import { HealthAccessSteps } from '../../ui/layout/HealthAccessSteps';
import { Notice } from '../../ui/layout/Notice';
import { Screen } from '../../ui/layout/Screen';
import { GroupLabel } from '../../ui/text/GroupLabel';
import { useTheme } from '../../ui/theme/useTheme';
import { useHealthStatus } from './useHealthStatus';

export function HealthAccessScreen() {
  const { tones } = useTheme();
  const { healthStore } = useServices();
  const status = useHealthStatus();
  const accessAction = useHealthAccessAction();
  return (
    <Screen backdropColor={tones.hrv.backdrop} footer={<Button {...accessAction} />}>
      <Notice
        icon={Heart}
        tone="hrv"
        title={status}
        message="Stress Recovery reads your heart, sleep and activity data, and writes only the water and caffeine that you log. iOS doesn’t tell apps what you allowed, so if a card stays empty, check its switch."
      />
      {healthStore.isAvailable() && (
        <>
          <GroupLabel>To change access</GroupLabel>
          <HealthAccessSteps />
        </>
      )}
    </Screen>
  );
}
