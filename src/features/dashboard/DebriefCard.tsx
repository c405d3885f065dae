import Sparkles from 'lucide-react-native/icons/sparkles';

import { getQuantities, joinQuantities } from '../../domain/format/formatNumber';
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
    {
      label: 'HRV',
      quantities: getQuantities(score.hrvMs, 'ms'),
      note: describeBaseline(score, 'baselineHrv'),
    },
    {
      label: 'Resting HR',
      quantities: getQuantities(score.restingHr, 'bpm'),
      note: describeBaseline(score, 'baselineRestingHr'),
    },
    {
      label: 'Deep sleep',
      quantities: getQuantities(deepMin, 'min'),
      note: `Goal ${deepSleepGoalMin}`,
    },
  ];
  const spokenStats = stats.map(({ label, quantities, note }) =>
    [label, joinQuantities(quantities), note].join(', '),
  );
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
        {stats.map(stat => (
          <Stat key={stat.label} {...stat} />
        ))}
      </Row>
    </TouchableCard>
  );
}
