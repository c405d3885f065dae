import { getLocalHour } from '../../domain/dates/time';
import { formatHour } from '../../domain/format/formatDate';
import { getGrade, MAX_STRESS_BY_GRADE } from '../../domain/stress/grade';
import type { StressTrend } from '../../domain/trends/stressTrend';
import { createDateTicks, getIndexRange } from '../../ui/charts/axes';
import type { AxisTick, ColorStop } from '../../ui/charts/chartTypes';
import type { Theme } from '../../ui/theme/themes';

const HOURS_PER_TICK = 6;
/** Two grades' colors blend over this distance on each side of their boundary. */
const BLEND_POINTS = 4;
/** Leaves room for the label below the calmest marker. */
const BOTTOM_MARGIN_POINTS = 20;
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
  const values = GRADE_BOUNDARIES.concat(
    trend.points.flatMap(point => point.meanStress ?? []),
    trend.calmest?.sample.stress ?? [],
  );
  return {
    xRange: getIndexRange(trend.points.length),
    xTicks:
      trend.period === 'day'
        ? createHourTicks(trend)
        : createDateTicks(trend.points.map(point => point.date)),
    yRange: {
      min: Math.min(...values) - BOTTOM_MARGIN_POINTS,
      max: Math.max(...values) + BLEND_POINTS,
    },
    yTicks: GRADE_BOUNDARIES.map(stress => ({ position: stress, label: String(stress) })),
  };
}

export function createGradeColorStops({ tones }: Theme): ColorStop[] {
  return GRADE_BOUNDARIES.flatMap(stress => [stress - BLEND_POINTS, stress + BLEND_POINTS])
    .reverse()
    .map(value => ({ value, color: tones[getGrade(value)].fill }));
}
