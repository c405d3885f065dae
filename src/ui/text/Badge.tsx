import { StyleSheet } from 'react-native';

import { Row } from '../layout/Row';
import type { Icon } from '../theme/Icon';
import type { ToneName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone: ToneName;
  icon?: Icon;
  isOnBackdrop?: boolean;
  variant?: 'caption' | 'body';
}

export function Badge({
  label,
  tone,
  icon: BadgeIcon,
  isOnBackdrop,
  variant = 'caption',
}: BadgeProps) {
  const theme = useTheme();
  const { tint, text } = theme.tones[tone];
  return (
    <Row
      gap={4}
      style={[styles.badge, { backgroundColor: isOnBackdrop ? theme.backdropControl : tint }]}
    >
      {BadgeIcon && <BadgeIcon color={text} size={14} strokeWidth={2.5} />}
      <AppText variant={variant} weight="bold" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 18, paddingHorizontal: 12, paddingVertical: 5, flexShrink: 1 },
});
