import Sparkles from 'lucide-react-native/icons/sparkles';

import { getQuantities } from '../../domain/format/formatNumber';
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
  return (
    <TouchableCard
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
        <Stat
          label="HRV"
          quantities={getQuantities(score.hrvMs, 'ms')}
          note={describeBaseline(score, 'baselineHrv')}
        />
        <Stat
          label="Resting HR"
          quantities={getQuantities(score.restingHr, 'bpm')}
          note={describeBaseline(score, 'baselineRestingHr')}
        />
        <Stat
          label="Deep sleep"
          quantities={getQuantities(deepMin, 'min')}
          note={`Goal ${deepSleepGoalMin}`}
        />
      </Row>
    </TouchableCard>
  );
}
