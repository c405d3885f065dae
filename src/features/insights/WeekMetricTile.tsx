import type { LocalDate } from '../../domain/dates/localDate';
import type { DailyMetrics } from '../../domain/metrics/dailyMetrics';
import { formatMetric, getMetricQuantities } from '../../domain/metrics/formatMetric';
import { computeMetricAverage, type MetricKey } from '../../domain/metrics/metricStatistics';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { MiniBars } from '../../ui/charts/MiniBars';
import { Sparkline } from '../../ui/charts/Sparkline';
import { WeekdayInitials } from '../../ui/charts/WeekdayInitials';
import { TouchableCard } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { Column } from '../../ui/layout/Column';
import { Caption } from '../../ui/text/Caption';
import { QuantityText } from '../../ui/text/QuantityText';
import { METRIC_STYLES } from '../../ui/theme/metricStyles';

interface WeekMetricTileProps {
  metric: MetricKey;
  week: readonly DailyMetrics[];
  today: LocalDate;
}

export function WeekMetricTile({ metric, week, today }: WeekMetricTileProps) {
  const navigation = useAppNavigation();
  const { units } = useSettings();
  const { name, shortName, icon, tone, chartKind } = METRIC_STYLES[metric];
  const average = computeMetricAverage(week, metric, today);
  const values = week.map(day => day[metric]);
  const Chart = chartKind === 'area' ? Sparkline : MiniBars;
  return (
    <TouchableCard
      label={`${name}, ${average === null ? 'no 7-day average' : `7-day average ${formatMetric(metric, average, units)}`}`}
      onPress={() => navigation.navigate('MetricDetail', { metric })}
      style={{ flexGrow: 1, padding: 14, gap: 5 }}
    >
      <CardHeader icon={icon} tone={tone} title={shortName} hasChevron />
      <QuantityText
        quantities={getMetricQuantities(metric, average ?? values.at(-1) ?? null, units)}
        suffix={average === null ? 'today' : 'avg'}
      />
      {values.some(value => value !== null) ? (
        <Column gap={5} style={{ marginTop: 4 }}>
          <Chart values={values} tone={tone} height={44} />
          <WeekdayInitials dates={week.map(day => day.date)} />
        </Column>
      ) : (
        <Caption>Nothing this week</Caption>
      )}
    </TouchableCard>
  );
}
