import CloudOff from 'lucide-react-native/icons/cloud-off';
import HeartOff from 'lucide-react-native/icons/heart-off';

import { useHasSyncFailed } from '../../hooks/useHasSyncFailed';
import { Button } from '../../ui/controls/Button';
import { Notice } from '../../ui/layout/Notice';
import { ProgressCard } from '../../ui/layout/ProgressCard';
import { HealthSettingsButton, NO_HEALTH_DATA_TITLE } from './HealthSettingsButton';
import type { Dashboard } from './loadDashboard';

interface SyncNoticeProps {
  dashboard: Dashboard;
  isRetrying: boolean;
  onRetry: () => void;
}

/** Reports a failed sync, a running import, or access that was revoked after today's score. */
export function SyncNotice({
  dashboard: { importProgress, isHealthReadable, score },
  isRetrying,
  onRetry,
}: SyncNoticeProps) {
  const hasSyncFailed = useHasSyncFailed();
  if (hasSyncFailed) {
    return (
      <Notice
        icon={CloudOff}
        tone="Fair"
        title="Couldn’t refresh"
        message="Apple Health didn’t respond, so new data is missing."
      >
        <Button variant="secondary" label="Try again" isBusy={isRetrying} onPress={onRetry} />
      </Notice>
    );
  }
  if (importProgress !== null) {
    return <ProgressCard title="Importing your history" progress={importProgress} />;
  }
  if (score && !isHealthReadable) {
    return (
      <Notice
        icon={HeartOff}
        tone="hrv"
        title={NO_HEALTH_DATA_TITLE}
        message="In Health, tap your picture, then Apps, then Stress Recovery, and turn on all categories."
      >
        <HealthSettingsButton variant="secondary" />
      </Notice>
    );
  }
  return null;
}
