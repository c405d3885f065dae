import { connectHealth } from '../actions/sync/connectHealth';
import { useServices } from './useServices';
import { useSettings } from './useSettings';
import { useFailureToast } from './useToast';

/** Returns the way to change Health access. iOS shows its permission sheet only once. */
export function useHealthAccessAction(): { label: string; onPress: () => void } {
  const services = useServices();
  const { healthAccessRequested } = useSettings();
  const reportFailure = useFailureToast();
  if (!services.healthStore.isAvailable()) {
    return {
      label: 'Open settings',
      onPress: () => reportFailure(services.systemUi.openAppSettings(), 'Couldn’t open Settings.'),
    };
  }
  if (healthAccessRequested) {
    return {
      label: 'Open Health settings',
      onPress: () =>
        reportFailure(services.systemUi.openHealthApp(), 'Couldn’t open the Health app.'),
    };
  }
  return {
    label: 'Connect health data',
    onPress: () =>
      reportFailure(connectHealth(services), 'Apple Health didn’t respond. Try again.'),
  };
}
