import type { ReactNode } from 'react';

import { AppText } from '../text/AppText';
import { Caption } from '../text/Caption';
import { Column } from './Column';
import { Row } from './Row';

interface ValueRowProps {
  title: string;
  detail?: string;
  valueText: string;
  /** Sets `valueText` as a remark instead of a result. */
  isMuted?: boolean;
  /** A bar below the text. */
  children?: ReactNode;
}

/** A row of a ListCard with a name on the left and its value on the right. */
export function ValueRow({ title, detail, valueText, isMuted, children }: ValueRowProps) {
  return (
    <Column accessible gap={9} style={{ paddingVertical: 13 }}>
      <Row justify="space-between" align="baseline">
        <Row isWrapping align="baseline" gap={0} style={{ flexShrink: 1, columnGap: 7 }}>
          <AppText variant="callout" weight="bold">
            {title}
          </AppText>
          {detail ? <Caption>{detail}</Caption> : null}
        </Row>
        {isMuted ? (
          <Caption align="right">{valueText}</Caption>
        ) : (
          <AppText
            variant="callout"
            weight="bold"
            align="right"
            style={{ flexShrink: 0, maxWidth: '60%' }}
          >
            {valueText}
          </AppText>
        )}
      </Row>
      {children}
    </Column>
  );
}
