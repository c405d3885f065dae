import Svg, { Path } from 'react-native-svg';

export function Moon({ size, color }: { size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="27 27 46 46">
      <Path d="M56 28a22 22 0 1 0 16 30 19 19 0 0 1-16-30z" fill={color} />
    </Svg>
  );
}
