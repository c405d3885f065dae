import type { ReactNode } from 'react';

import { AppText } from '../text/AppText';
import { Paragraph } from '../text/Paragraph';
import type { Icon } from '../theme/Icon';
import type { ToneName } from '../theme/themes';
import { Card } from './Card';
import { Column } from './Column';
import { IconBadge } from './IconBadge';
import { Row } from './Row';

interface NoticeProps {
  icon: Icon;
  tone: ToneName;
  title: string;
  message: string;
  /** Buttons or details below the message. */
  children?: ReactNode;
}

/** A card that explains a state and what to do next. */
export function Notice({ icon, tone, title, message, children }: NoticeProps) {
  return (
    <Card>
      <Row gap={12} align="flex-start">
        <IconBadge icon={icon} tone={tone} shape="circle" />
        <Column accessible isFlexible gap={2}>
          <AppText weight="bold">{title}</AppText>
          <Paragraph>{message}</Paragraph>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
