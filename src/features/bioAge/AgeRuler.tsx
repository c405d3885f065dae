import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { MAX_BIO_AGE_DELTA_YEARS } from '../../domain/bioAge/bioAge';
import { ChartLabel } from '../../ui/charts/ChartLabel';
import { useLayoutWidth } from '../../ui/charts/useLayoutWidth';
import type { ToneName } from '../../ui/theme/themes';
import { useTheme } from '../../ui/theme/useTheme';

const HEIGHT = 86;
const CENTER_Y = HEIGHT / 2;
const INSET = 14;

function Tick({
  x,
  length,
  width,
  color,
  opacity,
}: {
  x: number;
  length: number;
  width: number;
  color: string;
  opacity?: number;
}) {
  return (
    <Line
      x1={x}
      x2={x}
      y1={CENTER_Y - length / 2}
      y2={CENTER_Y + length / 2}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      opacity={opacity}
    />
  );
}

/** Marks the real and the estimated age on the scale that the estimate can span. */
export function AgeRuler({
  age,
  deltaYears,
  tone,
}: {
  age: number;
  deltaYears: number;
  tone: ToneName;
}) {
  const theme = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const maxDeltaYears = MAX_BIO_AGE_DELTA_YEARS;
  const getX = scaleLinear([-maxDeltaYears, maxDeltaYears], [INSET, width - INSET]);
  const { fill } = theme.tones[tone];
  return (
    <View aria-hidden onLayout={onLayout} style={{ height: HEIGHT }}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Rect
            x={getX(Math.min(0, deltaYears))}
            y={CENTER_Y - 10}
            width={Math.abs(getX(deltaYears) - getX(0))}
            height={20}
            fill={fill}
            opacity={0.28}
          />
          {range(-maxDeltaYears, maxDeltaYears + 1).map(years => (
            <Tick
              key={years}
              x={getX(years)}
              length={years % 5 === 0 ? 22 : 11}
              width={2}
              color={theme.secondaryText}
              opacity={0.35}
            />
          ))}
          <Tick x={getX(0)} length={36} width={4} color={theme.text} />
          <Tick x={getX(deltaYears)} length={36} width={5} color={fill} />
          <ChartLabel
            label="Bio Age"
            x={getX(deltaYears)}
            y={10}
            centerWithin={width}
            isEmphasized
          />
          {[-maxDeltaYears, 0, maxDeltaYears].map(years => (
            <ChartLabel
              key={years}
              label={years === 0 ? `You are ${age}` : String(age + years)}
              x={getX(years)}
              y={HEIGHT - 10}
              centerWithin={width}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
