import { getLocalHour } from '../../domain/dates/time';
import { formatHour } from '../../domain/format/formatDate';
import { MAX_STRESS_BY_GRADE } from '../../domain/stress/grade';
import type { StressTrend } from '../../domain/trends/stressTrend';
import { createDateTicks, getIndexRange } from '../../ui/charts/axes';
import type { AxisTick } from '../../ui/charts/chartTypes';

const HOURS_PER_TICK = 6;
const GRADE_BOUNDARIES = [
  MAX_STRESS_BY_GRADE.Great,
  MAX_STRESS_BY_GRADE.Good,
  MAX_STRESS_BY_GRADE.Fair,
];

function createHourTicks({ points }: StressTrend): AxisTick[] {
  return points
    .map(({ hourStartMs }, position) => ({ position, hour: getLocalHour(hourStartMs ?? 0) }))
    .filter(({ hour }) => hour % HOURS_PER_TICK === 0)
    .map(({ position, hour }) => ({ position, label: formatHour(hour) }));
}

/** The value axis always includes the grade boundaries, which are its grid lines. */
export function createStressAxes(trend: StressTrend) {
  const values = [...GRADE_BOUNDARIES, ...trend.points.flatMap(point => point.meanStress ?? [])];
  return {
    xRange: getIndexRange(trend.points.length),
    xTicks:
      trend.period === 'day'
        ? createHourTicks(trend)
        : createDateTicks(trend.points.map(point => point.date)),
    yRange: { min: Math.min(...values) - 14, max: Math.max(...values) + 4 },
    yTicks: GRADE_BOUNDARIES.map(stress => ({ position: stress, label: String(stress) })),
  };
}
