import { Rect, Text } from 'react-native-svg';

import { clampToRange } from '../../domain/math/numbers';
import { FONTS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const FONT_SIZE = 12;
const MEAN_CHARACTER_WIDTH = 6.6;
const PILL_HEIGHT = 19;
const PILL_PADDING = 7;

export function estimateLabelWidth(label: string): number {
  return label.length * MEAN_CHARACTER_WIDTH;
}

interface ChartLabelProps {
  label: string;
  /** The label's start, or its center if `centerWithin` is set. */
  x: number;
  /** The label's vertical center. */
  y: number;
  /** The chart's width. A centered label moves inward to stay inside it. */
  centerWithin?: number;
  isEmphasized?: boolean;
  /** Draws a pill behind the label, which keeps it legible on top of a curve. */
  backgroundColor?: string;
}

export function ChartLabel({
  label,
  x,
  y,
  centerWithin,
  isEmphasized,
  backgroundColor,
}: ChartLabelProps) {
  const theme = useTheme();
  const halfWidth = estimateLabelWidth(label) / 2 + (backgroundColor ? PILL_PADDING : 0);
  const anchorX =
    centerWithin === undefined
      ? x
      : clampToRange(x, { min: halfWidth, max: centerWithin - halfWidth });
  return (
    <>
      {backgroundColor ? (
        <Rect
          x={anchorX - halfWidth}
          y={y - PILL_HEIGHT / 2}
          width={2 * halfWidth}
          height={PILL_HEIGHT}
          rx={PILL_HEIGHT / 2}
          fill={backgroundColor}
        />
      ) : null}
      <Text
        x={anchorX}
        y={y + FONT_SIZE * 0.35}
        textAnchor={centerWithin === undefined ? 'start' : 'middle'}
        fontFamily={isEmphasized ? FONTS.bold : FONTS.medium}
        // On iOS, react-native-svg prefers the weight to the one in the font's name.
        fontWeight={isEmphasized ? '700' : '500'}
        fontSize={FONT_SIZE}
        fill={isEmphasized ? theme.text : theme.secondaryText}
      >
        {label}
      </Text>
    </>
  );
}
