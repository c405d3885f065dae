import { Rect } from 'react-native-svg';

import type { ChartPoint, ChartScales } from './chartTypes';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 26;

interface BarSeriesProps {
  points: readonly ChartPoint[];
  scales: ChartScales;
  color: string;
  selectedIndex: number | null;
}

export function BarSeries({
  points,
  scales: { getX, getY, plotWidth, baselineY },
  color,
  selectedIndex,
}: BarSeriesProps) {
  const barWidth = Math.min(MAX_BAR_WIDTH, (0.66 * plotWidth) / points.length);
  return points.map(({ x, value, isIncomplete }, index) => {
    if (value === null) {
      return null;
    }
    const barHeight = Math.max(MIN_BAR_HEIGHT, baselineY - getY(value));
    const isEmphasized = selectedIndex === null ? !isIncomplete : selectedIndex === index;
    return (
      <Rect
        key={x}
        x={getX(x) - barWidth / 2}
        y={baselineY - barHeight}
        width={barWidth}
        height={barHeight}
        rx={Math.min(6, barWidth / 2)}
        fill={color}
        opacity={isEmphasized ? 1 : 0.38}
      />
    );
  });
}
