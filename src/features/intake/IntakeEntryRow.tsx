import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';

import { createIntakeLog } from '../../actions/intake/createIntakeLog';
import { deleteIntakeLog } from '../../actions/intake/deleteIntakeLog';
import { writeIntakeLog } from '../../actions/intake/writeIntakeLog';
import { formatTime } from '../../domain/format/formatDate';
import { INTAKE_METRICS, type IntakeLog } from '../../domain/intake/intakeLog';
import { formatIntakeAmount, type IntakeUnit } from '../../domain/intake/intakeUnits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useFailureToast, useToast } from '../../hooks/useToast';
import { IconButton } from '../../ui/controls/IconButton';
import { ListRow } from '../../ui/layout/ListRow';
import { Row } from '../../ui/layout/Row';
import { METRIC_STYLES } from '../../ui/theme/metricStyles';

function describeEntry({ atMs, device, syncState }: IntakeLog, dateText: string | null): string {
  const time = dateText ? `${dateText}, ${formatTime(atMs)}` : formatTime(atMs);
  switch (syncState) {
    case 'failed':
      return dateText ? `${dateText} · not saved to Apple Health` : 'Not saved to Apple Health';
    case 'pending':
      return `${time} · not in Apple Health yet`;
    default:
      return device === 'watch' ? `${time} · from your watch` : time;
  }
}

interface IntakeEntryRowProps {
  log: IntakeLog;
  unit: IntakeUnit;
  /** Null for today. */
  dateText: string | null;
  /** Shared by all rows, because a deletion moves the next row's button under the finger. */
  runOncePerTap: (action: () => void) => void;
}

export function IntakeEntryRow({ log, unit, dateText, runOncePerTap }: IntakeEntryRowProps) {
  const services = useServices();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const [hasDeletionFailed, setHasDeletionFailed] = useState(false);
  const amountText = formatIntakeAmount(log.amount, unit);
  const entryName = `${amountText} at ${formatTime(log.atMs)}${dateText ? `, ${dateText}` : ''}`;
  const hasWriteFailed = log.syncState === 'failed';
  const deletionError = hasDeletionFailed ? 'Couldn’t remove it from Apple Health' : null;
  useAnnouncement(deletionError);

  function handleRetry() {
    reportFailure(
      writeIntakeLog(services, log.id),
      `Still not saved. Check that Health lets this app write ${log.kind}.`,
    );
  }

  function restoreEntry() {
    reportFailure(createIntakeLog(services, log), 'Couldn’t restore that drink. Add it again.');
  }

  async function deleteEntry() {
    setHasDeletionFailed(false);
    try {
      await deleteIntakeLog(services, log.id);
      showToast({
        message: `Deleted ${amountText}`,
        action: { label: 'Undo', onPress: restoreEntry },
      });
    } catch {
      services.haptics.playHaptic('error');
      setHasDeletionFailed(true);
    }
  }

  return (
    <ListRow
      icon={log.device === 'watch' ? Watch : METRIC_STYLES[INTAKE_METRICS[log.kind]].icon}
      tone={log.kind}
      title={amountText}
      subtitle={deletionError ?? describeEntry(log, dateText)}
      subtitleColor={hasDeletionFailed || hasWriteFailed ? 'Poor' : 'secondary'}
    >
      <Row gap={0} style={{ marginRight: -10, marginVertical: -4 }}>
        {hasWriteFailed && (
          <IconButton
            label={`Retry saving ${entryName}`}
            icon={RotateCw}
            variant="control"
            onPress={handleRetry}
          />
        )}
        <IconButton
          label={`Delete ${entryName}`}
          icon={Trash2}
          onPress={() => runOncePerTap(() => void deleteEntry())}
        />
      </Row>
    </ListRow>
  );
}
