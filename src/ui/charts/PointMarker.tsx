import { Circle } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

export function PointMarker({
  x,
  y,
  color,
  testID,
}: {
  x: number;
  y: number;
  color: string;
  testID?: string;
}) {
  const theme = useTheme();
  return (
    <Circle
      testID={testID}
      cx={x}
      cy={y}
      r={5.5}
      fill={theme.card}
      stroke={color}
      strokeWidth={3}
    />
  );
}
