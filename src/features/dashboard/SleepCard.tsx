import Moon from 'lucide-react-native/icons/moon';

import { formatTimeRange } from '../../domain/format/formatDate';
import {
  formatDuration,
  getDurationQuantities,
  getQuantities,
} from '../../domain/format/formatNumber';
import { describePartialNight, getNightLabel } from '../../domain/sleep/describeNight';
import { getNightSession } from '../../domain/sleep/sleepNight';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { StageBar } from '../../ui/charts/StageBar';
import { TouchableCard } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { Row } from '../../ui/layout/Row';
import { Badge } from '../../ui/text/Badge';
import { Caption } from '../../ui/text/Caption';
import { QuantityText } from '../../ui/text/QuantityText';
import type { Dashboard } from './loadDashboard';

export function SleepCard({
  dashboard: { night, sleepQuality, scoreDate, today },
}: {
  dashboard: Dashboard;
}) {
  const navigation = useAppNavigation();
  const title = scoreDate === today ? 'Sleep' : 'Yesterday’s sleep';
  const session = getNightSession(night);
  const nightLabel = night && session ? getNightLabel(night, sleepQuality) : null;
  const partialNote = night && describePartialNight(night);
  const spokenValue = session ? formatDuration(session.durationMin) : 'no data';
  const timeText = session ? formatTimeRange(session) : undefined;
  return (
    <TouchableCard
      aria-valuetext={timeText}
      label={[title, spokenValue, nightLabel, partialNote].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('SleepDetail', { date: scoreDate })}
    >
      <CardHeader icon={Moon} tone="sleep" title={title} detail={timeText} hasChevron />
      <Row isWrapping justify="space-between">
        <QuantityText
          quantities={session ? getDurationQuantities(session.durationMin) : getQuantities(null)}
        />
        {nightLabel ? (
          <Badge label={nightLabel} tone="sleep" />
        ) : (
          <Caption>No sleep recorded</Caption>
        )}
      </Row>
      {night?.mainSleep && <StageBar session={night.mainSleep} />}
      {partialNote ? <Caption>{partialNote}</Caption> : null}
    </TouchableCard>
  );
}
