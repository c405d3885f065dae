import type { ReactNode } from 'react';

import { Card } from '../../ui/layout/Card';
import { Row } from '../../ui/layout/Row';
import { Mascot } from '../../ui/mascot/Mascot';
import { type MascotAppearance, SMILING_MASCOT } from '../../ui/mascot/mascotAppearance';

const AVATAR_SIZE = 38;
const AVATAR_GAP = 6;

export const AVATAR_COLUMN_WIDTH = AVATAR_SIZE + AVATAR_GAP;

interface CoachBubbleProps {
  children: ReactNode;
  appearance?: MascotAppearance;
  /** Makes the bubble only as wide as its content. */
  isCompact?: boolean;
}

export function CoachBubble({
  children,
  appearance = SMILING_MASCOT,
  isCompact,
}: CoachBubbleProps) {
  return (
    <Row gap={AVATAR_GAP} align="flex-end">
      <Mascot appearance={appearance} size={AVATAR_SIZE} />
      <Card style={[{ borderBottomLeftRadius: 6, gap: 8 }, !isCompact && { flex: 1 }]}>
        {children}
      </Card>
    </Row>
  );
}
