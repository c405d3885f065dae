import { View, type ViewProps, type ViewStyle } from 'react-native';

interface ColumnProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 0, align, isFlexible, style, ...viewProps }: ColumnProps) {
  return (
    <View {...viewProps} style={[{ gap, alignItems: align }, isFlexible && { flex: 1 }, style]} />
  );
}
