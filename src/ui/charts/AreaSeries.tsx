import { area, curveMonotoneX } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { ChartPoint, ChartScales } from './chartTypes';

const COLUMN_WIDTH = 8;

interface AreaSeriesProps {
  points: readonly ChartPoint[];
  scales: Omit<ChartScales, 'plotWidth'>;
  color: string;
  /** Marks every point. A point with no neighbor is always marked, because it has no line. */
  hasDots?: boolean;
}

/** A monotone curve, which cannot overshoot its points, above a fading area. */
export function AreaSeries({
  points,
  scales: { getX, getY, baselineY },
  color,
  hasDots,
}: AreaSeriesProps) {
  const gradientId = useId();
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
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.32} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={createArea(points) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={createArea.lineY1()(points) ?? ''}
        stroke={color}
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
            {isIsolated && (
              <Rect
                x={getX(x) - COLUMN_WIDTH / 2}
                y={getY(value)}
                width={COLUMN_WIDTH}
                height={baselineY - getY(value)}
                fill={`url(#${gradientId})`}
              />
            )}
            <Circle cx={getX(x)} cy={getY(value)} r={COLUMN_WIDTH / 2} fill={color} />
          </G>
        );
      })}
    </>
  );
}
