import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { AppServices } from '../../actions/AppServices';
import { clearCoachHistory } from '../../actions/coach/clearCoachHistory';
import { exportHistory } from '../../actions/exportHistory';
import { deleteAppData } from '../../actions/settings/deleteAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { useFailureToast, useToast } from '../../hooks/useToast';
import type { DestructiveConfirmation } from '../../services/SystemUi';
import { ListCard } from '../../ui/layout/ListCard';
import { ListRow } from '../../ui/layout/ListRow';

interface Deletion {
  confirmation: DestructiveConfirmation;
  deleteData: (services: AppServices) => Promise<void>;
  successMessage: string;
}

const COACH_HISTORY_DELETION: Deletion = {
  confirmation: {
    title: 'Clear coach history?',
    message: 'All your questions and the coach’s replies will be removed from this iPhone.',
    confirmLabel: 'Clear',
  },
  deleteData: clearCoachHistory,
  successMessage: 'Coach history cleared',
};

const APP_DATA_DELETION: Deletion = {
  confirmation: {
    title: 'Delete all app data?',
    message:
      'This removes your scores, logs, tags, coach history and settings from this iPhone and your watch. Entries in Apple Health remain.',
    confirmLabel: 'Delete',
  },
  deleteData: deleteAppData,
  successMessage: 'All app data deleted',
};

export function DataSettings() {
  const services = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const reportFailure = useFailureToast();

  async function confirmAndDelete({ confirmation, deleteData, successMessage }: Deletion) {
    if (await services.systemUi.confirmDestructiveAction(confirmation)) {
      await deleteData(services);
      showToast({ message: successMessage });
    }
  }

  function handleDeletion(deletion: Deletion) {
    reportFailure(confirmAndDelete(deletion), 'Couldn’t delete. Try again.');
  }

  return (
    <ListCard>
      <ListRow
        icon={ShieldCheck}
        tone="Great"
        title="Privacy"
        hasChevron
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={Share}
        tone="mindful"
        title="Export history"
        value="CSV"
        onPress={() =>
          reportFailure(exportHistory(services), 'Couldn’t export your history. Try again.')
        }
      />
      <ListRow
        icon={MessageCircle}
        tone="noise"
        title="Clear coach history"
        onPress={() => handleDeletion(COACH_HISTORY_DELETION)}
      />
      <ListRow
        icon={Trash2}
        tone="Poor"
        title="Delete all app data"
        titleColor="Poor"
        onPress={() => handleDeletion(APP_DATA_DELETION)}
      />
    </ListCard>
  );
}
