import noop from 'lodash/noop';
import Heart from 'lucide-react-native/icons/heart';
import Watch from 'lucide-react-native/icons/watch';
import { useEffect, useState } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import type { WatchStatus } from '../../services/WatchSession';
import { ListCard } from '../../ui/layout/ListCard';
import { ListRow } from '../../ui/layout/ListRow';
import { useHealthStatus } from './useHealthStatus';

const WATCH_STATUS_TEXTS: Record<WatchStatus, string> = {
  notPaired: 'No watch is paired with this iPhone',
  appNotInstalled: 'Install Stress Recovery from the Watch app',
  appInstalled: 'Connected. Add your score to a watch face',
};

function useWatchStatus(): WatchStatus | null {
  const { watchSession } = useServices();
  const [status, setStatus] = useState<WatchStatus | null>(null);
  useEffect(() => {
    function readStatus() {
      watchSession.getStatus().then(setStatus, noop);
    }
    readStatus();
    return watchSession.subscribeToStatusChanges(readStatus);
  }, [watchSession]);
  return status;
}

export function ConnectionSettings() {
  const navigation = useAppNavigation();
  const healthStatus = useHealthStatus();
  const watchStatus = useWatchStatus();
  return (
    <ListCard>
      <ListRow
        icon={Heart}
        tone="hrv"
        title="Apple Health"
        subtitle={healthStatus}
        hasChevron
        onPress={() => navigation.navigate('HealthAccess')}
      />
      <ListRow
        icon={Watch}
        tone="water"
        title="Apple Watch"
        subtitle={watchStatus ? WATCH_STATUS_TEXTS[watchStatus] : 'Checking…'}
      />
    </ListCard>
  );
}
