import Sparkles from 'lucide-react-native/icons/sparkles';

import { formatNumber, getQuantities } from '../../domain/format/formatNumber';
import { describeBaseline } from '../../domain/stress/scoreLabels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { TouchableCard } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { Row } from '../../ui/layout/Row';
import { Separator } from '../../ui/layout/Separator';
import { AppText } from '../../ui/text/AppText';
import { Stat } from '../../ui/text/Stat';
import type { Dashboard } from './loadDashboard';

export function DebriefCard({
  dashboard: { score, debrief, deepMin, today },
}: {
  dashboard: Dashboard;
}) {
  const navigation = useAppNavigation();
  const { deepSleepGoalMin } = useSettings();
  if (!score || !debrief) {
    return null;
  }
  const { prefix, comparison, suffix } = debrief;
  const title = score.date === today ? 'Your morning debrief' : 'Yesterday’s debrief';
  const stats = [
    { label: 'HRV', value: score.hrvMs, unit: 'ms', note: describeBaseline(score, 'baselineHrv') },
    {
      label: 'Resting HR',
      value: score.restingHr,
      unit: 'bpm',
      note: describeBaseline(score, 'baselineRestingHr'),
    },
    { label: 'Deep sleep', value: deepMin, unit: 'min', note: `Goal ${deepSleepGoalMin}` },
  ];
  const spokenStats = stats.map(({ label, value, unit, note }) => {
    const spokenValue = value === null ? 'no data' : `${formatNumber(value)} ${unit}`;
    return [label, spokenValue, note].filter(Boolean).join(', ');
  });
  return (
    <TouchableCard
      aria-valuetext={spokenStats.join('. ')}
      label={`${title}. ${prefix}${comparison}${suffix}`}
      onPress={() => navigation.navigate('ScoreDetail', { date: score.date })}
    >
      <CardHeader icon={Sparkles} tone="accent" title={title} hasChevron />
      <AppText>
        {prefix}
        <AppText weight="bold">{comparison}</AppText>
        {suffix}
      </AppText>
      <Separator />
      <Row isWrapping align="flex-start">
        {stats.map(({ label, value, unit, note }) => (
          <Stat key={label} label={label} quantities={getQuantities(value, unit)} note={note} />
        ))}
      </Row>
    </TouchableCard>
  );
}
