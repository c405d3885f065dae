import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';

export function Separator() {
  const theme = useTheme();
  return <View style={{ height: 1, backgroundColor: theme.separator }} />;
}
