import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { ToneName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { AreaSeries } from './AreaSeries';
import { getPaddedRange } from './axes';
import { PointMarker } from './PointMarker';
import { useLayoutWidth } from './useLayoutWidth';

const INSET = 9;

interface SparklineProps {
  /** The last value is marked. */
  values: readonly (number | null)[];
  tone: ToneName;
  height: number;
}

/** A small area chart without axes. It fills its parent's width, and the parent describes it. */
export function Sparkline({ values, tone, height }: SparklineProps) {
  const color = useTheme().tones[tone].fill;
  const { width, onLayout } = useLayoutWidth();
  const { min, max } = getPaddedRange(values);
  const getX = scaleLinear([0, values.length - 1], [INSET, width - INSET]);
  const getY = scaleLinear([min, max], [height, INSET / 2]);
  const lastValue = values.at(-1) ?? null;
  return (
    <View onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          <AreaSeries
            points={values.map((value, x) => ({ x, value }))}
            scales={{ getX, getY, baselineY: height }}
            color={color}
          />
          {lastValue !== null && (
            <PointMarker x={getX(values.length - 1)} y={getY(lastValue)} color={color} />
          )}
        </Svg>
      )}
    </View>
  );
}
