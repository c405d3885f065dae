import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { AppText } from '../text/AppText';
import { Caption } from '../text/Caption';
import type { Icon } from '../theme/Icon';
import type { ToneName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { Row } from './Row';

interface CardHeaderProps {
  title: string;
  icon: Icon;
  tone: ToneName;
  detail?: string | null;
  hasChevron?: boolean;
}

export function CardHeader({ title, icon: HeaderIcon, tone, detail, hasChevron }: CardHeaderProps) {
  const theme = useTheme();
  return (
    <Row gap={6}>
      <HeaderIcon color={theme.tones[tone].fill} size={17} strokeWidth={2.2} />
      <Row isWrapping justify="space-between" gap={0} style={{ flex: 1, columnGap: 8 }}>
        <AppText role="heading" variant="callout" weight="semibold" color="secondary">
          {title}
        </AppText>
        {detail ? <Caption>{detail}</Caption> : null}
      </Row>
      {hasChevron && <ChevronRight color={theme.secondaryText} size={17} />}
    </Row>
  );
}
