export interface ChartPoint {
  x: number;
  /** Null leaves a gap. */
  value: number | null;
  /** Draws a lighter bar. */
  isIncomplete?: boolean;
}

export interface AxisTick {
  /** In the units of the axis. */
  position: number;
  label: string;
}

/** Maps data to the chart's coordinates. */
export interface ChartScales {
  getX: (x: number) => number;
  getY: (value: number) => number;
  plotWidth: number;
  /** The y coordinate of the bottom of the plot. */
  baselineY: number;
}

export interface ColorStop {
  value: number;
  color: string;
}
