import { least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { G, Line, Rect } from 'react-native-svg';

import type { NumberRange } from '../../domain/math/numbers';
import type { ToneName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { AreaSeries } from './AreaSeries';
import { BarSeries } from './BarSeries';
import { ChartLabel, estimateLabelWidth } from './ChartLabel';
import type { AxisTick, ChartPoint, ChartScales, ColorStop } from './chartTypes';
import { getSelectedItem } from './getSelectedItem';
import { type ChartMarker, LabelledMarker } from './LabelledMarker';
import { PointMarker } from './PointMarker';
import { type ChartDescription, type ChartSelection, ScrubbableChart } from './ScrubbableChart';

const TOP_INSET = 8;
const X_AXIS_HEIGHT = 24;
const Y_LABEL_GAP = 8;

interface SeriesChartProps extends ChartDescription {
  kind: 'area' | 'dottedArea' | 'bars';
  tone: ToneName;
  height: number;
  points: readonly ChartPoint[];
  xRange: NumberRange;
  yRange: NumberRange;
  xTicks: readonly AxisTick[];
  yTicks: readonly AxisTick[];
  selection: ChartSelection;
  /** A shaded range of values. */
  band?: NumberRange | null;
  /** The value of a dashed horizontal line. */
  referenceValue?: number | null;
  markers?: readonly ChartMarker[];
  colorStops?: readonly ColorStop[];
}

/** A chart over time with labelled axes, gaps for missing values, and scrubbing. */
export function SeriesChart({
  kind,
  tone,
  height,
  points,
  xRange,
  yRange,
  xTicks,
  yTicks,
  selection,
  band,
  referenceValue = null,
  markers = [],
  colorStops,
  label,
  selectionText,
}: SeriesChartProps) {
  const theme = useTheme();
  const color = theme.tones[tone].fill;
  const yAxisWidth =
    Y_LABEL_GAP + 3 + Math.max(0, ...yTicks.map(tick => estimateLabelWidth(tick.label)));
  const selectableIndexes = points.flatMap((point, index) => (point.value === null ? [] : index));

  function createScales(width: number): ChartScales {
    const plotWidth = width - yAxisWidth;
    const baselineY = height - X_AXIS_HEIGHT;
    return {
      getX: scaleLinear([xRange.min, xRange.max], [2, plotWidth - 2]),
      getY: scaleLinear([yRange.min, yRange.max], [baselineY, TOP_INSET]),
      plotWidth,
      baselineY,
    };
  }

  function findIndexAt(x: number, width: number) {
    const { getX } = createScales(width);
    return least(selectableIndexes, index => Math.abs(getX(points[index]?.x ?? 0) - x));
  }

  function renderContent(width: number) {
    const scales = createScales(width);
    const { getX, getY, plotWidth, baselineY } = scales;
    const selectedPoint =
      kind === 'bars' ? undefined : getSelectedItem(points, selection.selectedIndex);
    const selectedPosition = selectedPoint && {
      x: getX(selectedPoint.x),
      y: getY(selectedPoint.value ?? 0),
    };
    return (
      <>
        {band && (
          <Rect
            width={plotWidth}
            y={getY(band.max)}
            height={getY(band.min) - getY(band.max)}
            rx={6}
            fill={color}
            opacity={0.13}
          />
        )}
        {yTicks.map(tick => (
          <G key={tick.position}>
            <Line
              x2={plotWidth}
              y1={getY(tick.position)}
              y2={getY(tick.position)}
              stroke={theme.separator}
            />
            <ChartLabel label={tick.label} x={plotWidth + Y_LABEL_GAP} y={getY(tick.position)} />
          </G>
        ))}
        {xTicks.map(tick => (
          <ChartLabel
            key={tick.position}
            label={tick.label}
            x={getX(tick.position)}
            y={height - 8}
            centerWithin={width}
          />
        ))}
        {kind === 'bars' ? (
          <BarSeries
            points={points}
            scales={scales}
            color={color}
            selectedIndex={selection.selectedIndex}
          />
        ) : (
          <AreaSeries
            points={points}
            scales={scales}
            color={color}
            colorStops={colorStops}
            hasArea={!band}
            hasDots={kind === 'dottedArea'}
          />
        )}
        {referenceValue !== null && (
          <Line
            testID="chart-reference-line"
            x2={plotWidth}
            y1={getY(referenceValue)}
            y2={getY(referenceValue)}
            stroke={theme.secondaryText}
            strokeWidth={1.3}
            strokeDasharray="3 5"
          />
        )}
        {selectedPosition && (
          <>
            <Line
              x1={selectedPosition.x}
              x2={selectedPosition.x}
              y2={baselineY}
              stroke={theme.secondaryText}
              opacity={0.6}
            />
            <PointMarker {...selectedPosition} color={color} />
          </>
        )}
        {markers.map(marker => (
          <LabelledMarker key={marker.label} marker={marker} scales={scales} />
        ))}
      </>
    );
  }

  return (
    <ScrubbableChart
      label={label}
      selectionText={selectionText}
      height={height}
      selection={selection}
      selectableIndexes={selectableIndexes}
      findIndexAt={findIndexAt}
      renderContent={renderContent}
    />
  );
}
