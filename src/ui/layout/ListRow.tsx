import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { AppText, type TextColor } from '../text/AppText';
import { Caption } from '../text/Caption';
import { Paragraph } from '../text/Paragraph';
import type { Icon } from '../theme/Icon';
import type { ToneName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { Column } from './Column';
import { IconBadge } from './IconBadge';
import { Row } from './Row';

interface ListRowProps {
  icon: Icon;
  tone: ToneName;
  title: string;
  titleColor?: TextColor;
  subtitle?: string | null;
  subtitleColor?: TextColor;
  value?: string;
  onPress?: () => void;
  /** Marks a row whose `onPress` opens another screen. */
  hasChevron?: boolean;
  /** Controls at the end of a row without `onPress`. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondary',
  value,
  onPress,
  hasChevron,
  children,
}: ListRowProps) {
  const theme = useTheme();
  const content = (
    <Row gap={12} style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <Row accessible={!onPress} isWrapping justify="space-between" gap={0} style={styles.texts}>
        <Column style={styles.titles}>
          <AppText weight="medium" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? <Caption color={subtitleColor}>{subtitle}</Caption> : null}
        </Column>
        {value ? <Paragraph>{value}</Paragraph> : null}
      </Row>
      {children}
      {hasChevron && <ChevronRight color={theme.secondaryText} size={18} />}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable label={[title, subtitle, value].filter(Boolean).join(', ')} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, paddingVertical: 9 },
  texts: { flex: 1, columnGap: 8 },
  titles: { flexShrink: 1 },
});
