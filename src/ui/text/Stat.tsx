import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Quantity } from '../../domain/format/formatNumber';
import { Row } from '../layout/Row';
import { Caption } from './Caption';
import { QuantityText } from './QuantityText';

interface StatProps {
  label: string;
  quantities: readonly Quantity[];
  note?: string | null;
  /** A legend mark before the label. */
  swatch?: ReactNode;
}

/** A labelled number. Place several in a wrapping Row. */
export function Stat({ label, quantities, note, swatch }: StatProps) {
  return (
    <View accessible style={{ flexGrow: 1 }}>
      <Row gap={5}>
        {swatch}
        <Caption>{label}</Caption>
      </Row>
      <QuantityText variant="heading" quantities={quantities} />
      {note ? <Caption>{note}</Caption> : null}
    </View>
  );
}
