import { formatRelativeDate } from '../../domain/format/formatDate';
import { formatMetric } from '../../domain/metrics/formatMetric';
import type { MetricTrend } from '../../domain/trends/metricTrend';
import { formatPreviousPeriod } from '../../domain/trends/periods';
import { useSettings } from '../../hooks/useSettings';
import { ListCard } from '../../ui/layout/ListCard';
import { ValueRow } from '../../ui/layout/ValueRow';

export function MetricStats({ trend }: { trend: MetricTrend }) {
  const { metric, period, range, today, summary, change, usualRange, points } = trend;
  const { units } = useSettings();
  if (!summary || (!usualRange && points.filter(point => point.value !== null).length === 1)) {
    return null;
  }
  const formatValue = (value: number) => formatMetric(metric, value, units);
  const describeChange = (amount: number) =>
    amount === 0
      ? 'No change'
      : `${formatValue(Math.abs(amount))} ${amount > 0 ? 'higher' : 'lower'}`;
  const isTodayExcluded =
    metric !== 'sleepMin' && points.some(point => !point.isComplete && point.value !== null);
  return (
    <ListCard
      footnote={isTodayExcluded ? 'Today isn’t over, so it’s left out of the average.' : null}
    >
      <ValueRow title="Average" valueText={formatValue(summary.average)} />
      {change !== null && (
        <ValueRow
          title="Change"
          detail={
            period === 'year'
              ? 'Second half of the year'
              : `From ${formatPreviousPeriod(period, range, today)}`
          }
          valueText={describeChange(change)}
        />
      )}
      <ValueRow
        title="Highest day"
        detail={formatRelativeDate(summary.highest.date, today)}
        valueText={formatValue(summary.highest.value)}
      />
      <ValueRow
        title="Lowest day"
        detail={formatRelativeDate(summary.lowest.date, today)}
        valueText={formatValue(summary.lowest.value)}
      />
      {usualRange && (
        <ValueRow
          title="Usual range"
          detail="Shaded"
          valueText={`${formatValue(usualRange.min)} – ${formatValue(usualRange.max)}`}
        />
      )}
    </ListCard>
  );
}
