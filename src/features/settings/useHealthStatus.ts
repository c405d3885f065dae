import { getSyncState } from '../../database/historyQueries';
import { formatTimeAgo } from '../../domain/format/formatDate';
import { useClock } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useHasSyncFailed } from '../../hooks/useHasSyncFailed';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

/** Returns the state of the Apple Health connection, as text for the screen. */
export function useHealthStatus(): string {
  const { healthStore } = useServices();
  const { healthAccessRequested } = useSettings();
  const hasSyncFailed = useHasSyncFailed();
  const { lastSyncAtMs = null, isHealthReadable } = useDatabaseQuery(getSyncState) ?? {};
  const ageText = useClock(nowMs => formatTimeAgo(lastSyncAtMs ?? nowMs, nowMs));
  if (!healthStore.isAvailable()) {
    return 'Not available on this iPhone';
  }
  if (!healthAccessRequested) {
    return 'Not connected';
  }
  if (hasSyncFailed) {
    return 'The last update failed';
  }
  if (lastSyncAtMs === null) {
    return 'Checking…';
  }
  return isHealthReadable ? `Updated ${ageText}` : 'No data, access may be off';
}
