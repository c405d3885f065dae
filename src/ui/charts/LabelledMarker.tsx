import { Line } from 'react-native-svg';

import type { ToneName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { ChartLabel } from './ChartLabel';
import type { ChartScales } from './chartTypes';
import { PointMarker } from './PointMarker';

const LABEL_OFFSET = 21;

export interface ChartMarker {
  x: number;
  value: number;
  tone: ToneName;
  label: string;
  isLabelAbove?: boolean;
  /** The curve's value at `x`, to which a dotted line leads when the marker is off the curve. */
  curveValue?: number | null;
}

export function LabelledMarker({
  marker,
  scales: { getX, getY, plotWidth },
}: {
  marker: ChartMarker;
  scales: ChartScales;
}) {
  const { fill, tint } = useTheme().tones[marker.tone];
  const x = getX(marker.x);
  const y = getY(marker.value);
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={y}
        y2={getY(marker.curveValue ?? marker.value)}
        stroke={fill}
        strokeWidth={1.5}
        strokeDasharray="2 4"
      />
      <PointMarker testID="chart-marker" x={x} y={y} color={fill} />
      <ChartLabel
        label={marker.label}
        x={x}
        y={y + (marker.isLabelAbove ? -LABEL_OFFSET : LABEL_OFFSET)}
        centerWithin={plotWidth}
        isEmphasized
        backgroundColor={tint}
      />
    </>
  );
}
