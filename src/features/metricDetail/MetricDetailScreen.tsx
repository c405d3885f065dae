import { useCallback } from 'react';

import type { MetricPeriod } from '../../domain/trends/metricTrend';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePeriodSelection } from '../../hooks/usePeriodSelection';
import { PeriodControls } from '../../ui/controls/PeriodControls';
import { Card } from '../../ui/layout/Card';
import { EmptyState } from '../../ui/layout/EmptyState';
import { Notice } from '../../ui/layout/Notice';
import { Screen } from '../../ui/layout/Screen';
import { METRIC_STYLES } from '../../ui/theme/metricStyles';
import { useTheme } from '../../ui/theme/useTheme';
import { loadMetricDetail } from './loadMetricDetail';
import { MetricChart } from './MetricChart';
import { METRIC_EXPLANATIONS } from './metricExplanations';
import { MetricStats } from './MetricStats';

const PERIODS: MetricPeriod[] = ['week', 'month', 'year'];

export function MetricDetailScreen({ route }: ScreenProps<'MetricDetail'>) {
  const { metric } = route.params;
  const { icon, tone } = METRIC_STYLES[metric];
  const { tones } = useTheme();
  const periodSelection = usePeriodSelection<MetricPeriod>('week');
  const { period, range, today } = periodSelection;
  const detail = useDatabaseQuery(
    useCallback(
      database => loadMetricDetail(database, { metric, period, range, today }),
      [metric, period, range, today],
    ),
  );
  if (!detail) {
    return null;
  }
  const { trend, hasEarlier } = detail;
  return (
    <Screen backdropColor={tones[tone].backdrop}>
      <Card>
        <PeriodControls periods={PERIODS} selection={periodSelection} hasEarlier={hasEarlier} />
        {trend.points.some(point => point.value !== null) ? (
          <MetricChart trend={trend} />
        ) : (
          <EmptyState
            title={`Nothing for this ${trend.period}`}
            message="This fills in as soon as there’s data in Apple Health."
          />
        )}
      </Card>
      <MetricStats trend={trend} />
      <Notice
        icon={icon}
        tone={tone}
        title="What this shows"
        message={METRIC_EXPLANATIONS[metric]}
      />
    </Screen>
  );
}
