import type { ReactNode } from 'react';

import type { Quantity } from '../../domain/format/formatNumber';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Caption } from '../text/Caption';
import { QuantityText } from '../text/QuantityText';
import { TOUCH_TARGET } from '../theme/tokens';

interface ChartHeadlineProps {
  title: string;
  quantities: readonly Quantity[];
  /** A badge or a button beside the value. */
  children?: ReactNode;
}

/** The large value above a chart. */
export function ChartHeadline({ title, quantities, children }: ChartHeadlineProps) {
  return (
    <Column>
      <Caption>{title}</Caption>
      <Row isWrapping justify="space-between" style={{ minHeight: TOUCH_TARGET }}>
        <QuantityText variant="display" quantities={quantities} />
        {children}
      </Row>
    </Column>
  );
}
