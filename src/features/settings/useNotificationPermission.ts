import noop from 'lodash/noop';
import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

/** Reads the permission without prompting, and again on each return from iOS Settings. */
export function useNotificationPermission() {
  const { appLifecycle, notifier } = useServices();
  const [hasPermission, setHasPermission] = useState(true);
  useEffect(() => {
    function readPermission() {
      notifier.hasPermission().then(setHasPermission, noop);
    }
    readPermission();
    return appLifecycle.subscribeToForeground(isForeground => {
      if (isForeground) {
        readPermission();
      }
    });
  }, [appLifecycle, notifier]);
  return { hasPermission, setHasPermission };
}
