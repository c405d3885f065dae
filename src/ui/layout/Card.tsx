import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable, type TouchableProps } from '../controls/Touchable';
import { CARD_PADDING, CARD_RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

function useCardStyle(): StyleProp<ViewStyle> {
  const theme = useTheme();
  return [styles.card, { backgroundColor: theme.card, boxShadow: theme.cardShadow }];
}

export function Card({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const cardStyle = useCardStyle();
  return <View style={[cardStyle, style]}>{children}</View>;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps) {
  const cardStyle = useCardStyle();
  return <Touchable {...touchableProps} style={[cardStyle, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, borderCurve: 'continuous', padding: CARD_PADDING, gap: 10 },
});
