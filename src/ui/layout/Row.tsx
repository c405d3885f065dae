import { View, type ViewProps, type ViewStyle } from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Moves children to the next line when large text leaves no room. */
  isWrapping?: boolean;
}

export function Row({
  gap = 8,
  align = 'center',
  justify,
  isWrapping,
  style,
  ...viewProps
}: RowProps) {
  const flexWrap = isWrapping ? 'wrap' : 'nowrap';
  return (
    <View
      {...viewProps}
      style={[
        { flexDirection: 'row', gap, alignItems: align, justifyContent: justify, flexWrap },
        style,
      ]}
    />
  );
}
