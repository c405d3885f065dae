import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_GAP } from '../theme/tokens';
import { Row } from './Row';
import { useIsLargeText } from './useIsLargeText';

/** Two columns of cards, or one with large text. */
export function CardGrid({ children }: { children: ReactNode }) {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <Row isWrapping gap={CARD_GAP} align="stretch">
      {Children.map(children, child => (
        <View style={{ flexBasis, flexGrow: 1 }}>{child}</View>
      ))}
    </Row>
  );
}
