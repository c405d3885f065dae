import { formatShortMonth } from '../../domain/format/formatDate';
import { formatNumber } from '../../domain/format/formatNumber';
import { ML_PER_US_FLUID_OUNCE } from '../../domain/intake/intakeUnits';
import type { NumberRange } from '../../domain/math/numbers';
import type { WaterUnits } from '../../domain/settings/settings';
import type { MetricTrend } from '../../domain/trends/metricTrend';
import {
  createDateTicks,
  createValueTicks,
  getIndexRange,
  getPaddedRange,
} from '../../ui/charts/axes';
import type { AxisTick } from '../../ui/charts/chartTypes';
import { METRIC_STYLES } from '../../ui/theme/metricStyles';

const MONTHS_PER_TICK = 2;

function createXTicks({ period, points }: MetricTrend): AxisTick[] {
  const dates = points.map(point => point.range.lastDate);
  if (period !== 'year') {
    return createDateTicks(dates);
  }
  const ticks = dates.map((date, position) => ({ position, label: formatShortMonth(date) }));
  const monthStartTicks = ticks.filter(
    (tick, index) => index > 0 && tick.label !== ticks[index - 1]?.label,
  );
  return monthStartTicks.filter((_, index) => index % MONTHS_PER_TICK === 0);
}

function createYTicks(
  { metric }: MetricTrend,
  yRange: NumberRange,
  waterUnits: WaterUnits,
): AxisTick[] {
  if (metric === 'sleepMin' || metric === 'inBedMin') {
    return createValueTicks(yRange, hours => `${hours} h`, 60);
  }
  return createValueTicks(
    yRange,
    formatNumber,
    metric === 'waterMl' && waterUnits === 'oz' ? ML_PER_US_FLUID_OUNCE : 1,
  );
}

export function createChartLayout(trend: MetricTrend, waterUnits: WaterUnits) {
  const { points, usualRange, metric, period } = trend;
  const kind = period === 'year' ? 'area' : METRIC_STYLES[metric].chartKind;
  const values = [
    ...points.flatMap(point => point.value ?? []),
    ...(usualRange ? [usualRange.min, usualRange.max] : []),
  ];
  const yRange =
    kind === 'bars' ? { min: 0, max: 1.08 * Math.max(1, ...values) } : getPaddedRange(values);
  return {
    kind,
    xRange: getIndexRange(points.length),
    xTicks: createXTicks(trend),
    yRange,
    yTicks: createYTicks(trend, yRange, waterUnits),
  };
}
