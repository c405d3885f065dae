import { createIntakeLog, type IntakeEntry } from '../actions/intake/createIntakeLog';
import { deleteIntakeLog } from '../actions/intake/deleteIntakeLog';
import { formatIntakeAmount, getIntakeUnit } from '../domain/intake/intakeUnits';
import { useServices } from './useServices';
import { useSettings } from './useSettings';
import { type Toast, useFailureToast, useToast } from './useToast';

/** Returns a function that logs a drink with a haptic and offers undo. It rejects if saving fails. */
export function useIntakeLogging(
  toastPosition?: Toast['position'],
): (entry: IntakeEntry) => Promise<void> {
  const services = useServices();
  const { units } = useSettings();
  const showToast = useToast();
  const reportFailure = useFailureToast();

  return async entry => {
    const { id, kind, amount } = await createIntakeLog(services, entry);
    services.haptics.playHaptic('success');
    showToast({
      message: `Added ${formatIntakeAmount(amount, getIntakeUnit(kind, units))} of ${kind}`,
      position: toastPosition,
      action: {
        label: 'Undo',
        onPress: () =>
          reportFailure(
            deleteIntakeLog(services, id),
            'Couldn’t remove it from Apple Health, so the entry stays.',
          ),
      },
    });
  };
}
