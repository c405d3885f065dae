import { formatDateRange, formatLongDate } from '../../domain/format/formatDate';
import { getRangePosition } from '../../domain/math/numbers';
import { formatMetric, getMetricQuantities } from '../../domain/metrics/formatMetric';
import type { MetricPoint, MetricTrend } from '../../domain/trends/metricTrend';
import { formatPeriod } from '../../domain/trends/periods';
import { useChartSelection } from '../../hooks/useChartSelection';
import { useSettings } from '../../hooks/useSettings';
import { ChartHeadline } from '../../ui/charts/ChartHeadline';
import { getSelectedItem } from '../../ui/charts/getSelectedItem';
import { SeriesChart } from '../../ui/charts/SeriesChart';
import { Badge } from '../../ui/text/Badge';
import { Caption } from '../../ui/text/Caption';
import { METRIC_STYLES } from '../../ui/theme/metricStyles';
import { createChartLayout } from './chartLayout';

const POSITION_LABELS = {
  below: 'Below your usual',
  within: 'Usual for you',
  above: 'Above your usual',
};

interface Headline {
  title: string;
  value: number | null;
  isComplete: boolean;
}

function getPointHeadline({ range, value, isComplete }: MetricPoint): Headline {
  const title =
    range.firstDate === range.lastDate
      ? formatLongDate(range.lastDate)
      : `Daily average, ${formatDateRange(range)}`;
  return { title, value, isComplete };
}

/** Without a selection: the average, or the latest point when no value is complete yet. */
function getHeadline({ points, summary }: MetricTrend, selectedIndex: number | null): Headline {
  const fallbackPoint = summary ? undefined : points.filter(({ value }) => value !== null).at(-1);
  const point = getSelectedItem(points, selectedIndex) ?? fallbackPoint;
  return point
    ? getPointHeadline(point)
    : { title: 'Daily average', value: summary?.average ?? null, isComplete: true };
}

function getBadgeLabel(
  { value, isComplete }: Headline,
  { metric, usualRange }: MetricTrend,
): string | null {
  if (!isComplete) {
    return metric === 'sleepMin' ? 'Partly recorded' : 'So far today';
  }
  return value === null || usualRange === null
    ? null
    : POSITION_LABELS[getRangePosition(value, usualRange)];
}

export function MetricChart({ trend }: { trend: MetricTrend }) {
  const { metric, period, range, today, points, usualRange } = trend;
  const { name, tone } = METRIC_STYLES[metric];
  const { units } = useSettings();
  const selection = useChartSelection(`${range.firstDate}/${range.lastDate}`);
  const headline = getHeadline(trend, selection.selectedIndex);
  const badgeLabel = getBadgeLabel(headline, trend);
  return (
    <>
      <ChartHeadline
        title={headline.title}
        quantities={getMetricQuantities(metric, headline.value, units)}
      >
        {badgeLabel ? (
          <Badge
            label={badgeLabel}
            tone={badgeLabel === POSITION_LABELS.within ? 'neutral' : tone}
          />
        ) : null}
      </ChartHeadline>
      <SeriesChart
        {...createChartLayout(trend, units)}
        tone={tone}
        height={200}
        label={`${name} chart, ${formatPeriod(period, range, today)}`}
        selection={selection}
        selectionText={`${headline.title}, ${formatMetric(metric, headline.value, units)}`}
        points={points.map(({ value, isComplete }, x) => ({ x, value, isIncomplete: !isComplete }))}
        band={usualRange}
      />
      {period === 'year' && <Caption align="center">Each point is a week’s average</Caption>}
    </>
  );
}
