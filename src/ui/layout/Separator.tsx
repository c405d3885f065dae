import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';

export function Separator() {
  return <View style={{ height: 1, backgroundColor: useTheme().separator }} />;
}
