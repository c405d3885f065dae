import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { formatVitalNames } from '../../domain/vitals/formatVitals';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { TouchableCard } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { AppText } from '../../ui/text/AppText';
import type { Dashboard } from './loadDashboard';

const TITLE = 'Your body worked harder overnight';

export function VitalsAlertCard({
  dashboard: { alertVitals, scoreDate },
}: {
  dashboard: Dashboard;
}) {
  const navigation = useAppNavigation();
  if (alertVitals.length === 0) {
    return null;
  }
  const message = `${formatVitalNames(alertVitals)} were outside your usual range. Alcohol, hard training or being run down can do this. An easy day may help.`;
  return (
    <TouchableCard
      label={`${TITLE}. ${message}`}
      onPress={() => navigation.navigate('ScoreDetail', { date: scoreDate })}
    >
      <CardHeader icon={HeartPulse} tone="hrv" title={TITLE} hasChevron />
      <AppText variant="callout">{message}</AppText>
    </TouchableCard>
  );
}
