import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { HISTORY_DATE_COUNT } from '../../domain/sync/syncPlan';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { Button } from '../../ui/controls/Button';
import { Notice } from '../../ui/layout/Notice';
import { Screen } from '../../ui/layout/Screen';
import { useTheme } from '../../ui/theme/useTheme';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { tones } = useTheme();
  return (
    <Screen backdropColor={tones.Great.backdrop}>
      <Notice
        icon={EyeOff}
        tone="Great"
        title="We collect nothing"
        message="There’s no account, no analytics, no ads and no crash reporting."
      />
      <Notice
        icon={Smartphone}
        tone="accent"
        title="Your history stays here"
        message={`Scores are worked out on this iPhone, kept for ${HISTORY_DATE_COUNT} days, and left out of iCloud backups.`}
      />
      <Notice
        icon={MessageCircle}
        tone="noise"
        title="Only the coach goes online"
        message="A question is sent with a week of daily totals, your averages and a random ID for the daily limit. Our server answers and keeps neither your question nor your numbers."
      >
        <Button
          variant="secondary"
          label="See exactly what is sent"
          onPress={() => navigation.navigate('CoachData')}
        />
      </Notice>
      <Notice
        icon={Trash2}
        tone="Poor"
        title="Yours to take or delete"
        message="Export your history or delete everything in Settings. Apple Health keeps its own records."
      />
    </Screen>
  );
}
