import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CARD_GAP } from '../theme/tokens';
import { Row } from './Row';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Two columns of cards, or one with large text. */
export function CardGrid({ children }: { children: ReactNode }) {
  const flexBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <Row isWrapping gap={CARD_GAP} align="stretch">
      {Children.map(children, child => (
        <View style={{ flexBasis, flexGrow: 1 }}>{child}</View>
      ))}
    </Row>
  );
}
