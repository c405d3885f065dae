import Activity from 'lucide-react-native/icons/activity';
import { View } from 'react-native';

import { formatTimeAgo } from '../../domain/format/formatDate';
import { formatNumber, getQuantities } from '../../domain/format/formatNumber';
import { getGrade } from '../../domain/stress/grade';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClock } from '../../hooks/useClock';
import { Sparkline } from '../../ui/charts/Sparkline';
import { TouchableCard } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { Column } from '../../ui/layout/Column';
import { Row } from '../../ui/layout/Row';
import { useIsLargeText } from '../../ui/layout/useIsLargeText';
import { Caption } from '../../ui/text/Caption';
import { QuantityText } from '../../ui/text/QuantityText';
import type { Dashboard } from './loadDashboard';

export function LatestReadingCard({
  dashboard: { latestSample, recentStress },
}: {
  dashboard: Dashboard;
}) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const ageText = useClock(nowMs => (latestSample ? formatTimeAgo(latestSample.atMs, nowMs) : ''));
  if (!latestSample) {
    return null;
  }
  const { stress, hrvMs } = latestSample;
  const detail = `HRV ${formatNumber(hrvMs)} ms · ${ageText}`;
  return (
    <TouchableCard
      label={`Latest reading, stress ${stress}, ${detail}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Insights' })}
    >
      <Row>
        <Column isFlexible gap={3}>
          <CardHeader icon={Activity} tone="accent" title="Latest reading" />
          <QuantityText quantities={getQuantities(stress, getGrade(stress))} />
          <Caption>{detail}</Caption>
        </Column>
        {recentStress.length > 1 && !isLargeText && (
          <View style={{ width: '46%' }}>
            <Sparkline values={recentStress} tone="accent" height={66} />
          </View>
        )}
      </Row>
    </TouchableCard>
  );
}
