import { area, curveMonotoneX } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { ChartPoint, ChartScales, ColorStop } from './chartTypes';

const DOT_RADIUS = 4;

interface AreaSeriesProps {
  points: readonly ChartPoint[];
  scales: Omit<ChartScales, 'plotWidth'>;
  color: string;
  /** Colors the curve by its value, in descending order, instead of in `color`. */
  colorStops?: readonly ColorStop[];
  /** Marks every point. A point with no neighbor is always marked, because it has no line. */
  hasDots?: boolean;
  hasArea?: boolean;
}

/** A monotone curve, which cannot overshoot its points, above a fading area. */
export function AreaSeries({
  points,
  scales: { getX, getY, baselineY },
  color,
  colorStops,
  hasDots,
  hasArea = true,
}: AreaSeriesProps) {
  const areaId = useId();
  const lineId = useId();
  const areaPaint = `url(#${areaId})`;
  const linePaint = colorStops ? `url(#${lineId})` : color;
  const createArea = area<ChartPoint>()
    .defined(point => point.value !== null)
    .curve(curveMonotoneX)
    .x(point => getX(point.x))
    .y0(baselineY)
    .y1(point => getY(point.value ?? 0));
  const hasValue = (index: number) => (points[index]?.value ?? null) !== null;

  return (
    <>
      <Defs>
        <LinearGradient id={areaId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.28} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
        {colorStops && (
          <LinearGradient
            id={lineId}
            x1={0}
            y1={0}
            x2={0}
            y2={baselineY}
            gradientUnits="userSpaceOnUse"
          >
            {colorStops.map(stop => (
              <Stop key={stop.value} offset={getY(stop.value) / baselineY} stopColor={stop.color} />
            ))}
          </LinearGradient>
        )}
      </Defs>
      {hasArea && <Path d={createArea(points) ?? ''} fill={areaPaint} />}
      <Path
        d={createArea.lineY1()(points) ?? ''}
        stroke={linePaint}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      {points.map(({ x, value }, index) => {
        const isIsolated = !hasValue(index - 1) && !hasValue(index + 1);
        if (value === null || !(hasDots || isIsolated)) {
          return null;
        }
        return (
          <G key={x}>
            {isIsolated && hasArea && (
              <Rect
                x={getX(x) - DOT_RADIUS}
                y={getY(value)}
                width={2 * DOT_RADIUS}
                height={baselineY - getY(value)}
                fill={areaPaint}
              />
            )}
            <Circle cx={getX(x)} cy={getY(value)} r={DOT_RADIUS} fill={linePaint} />
          </G>
        );
      })}
    </>
  );
}
