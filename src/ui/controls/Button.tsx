import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, getTextColor } from '../text/AppText';
import type { Icon } from '../theme/Icon';
import { PILL_RADIUS } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
  icon?: Icon;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const theme = useTheme();
  const isPrimary = variant === 'primary';
  const textColor = isPrimary ? 'onAccent' : 'accent';
  const backgroundColors = {
    primary: theme.accent,
    secondary: theme.tones.accent.tint,
    plain: 'transparent',
  };
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        isPrimary && styles.primary,
        { backgroundColor: backgroundColors[variant] },
      ]}
    >
      {isBusy && <ActivityIndicator color={getTextColor(theme, textColor)} />}
      {ButtonIcon && !isBusy && (
        <ButtonIcon color={getTextColor(theme, textColor)} size={18} strokeWidth={2.4} />
      )}
      <AppText
        variant={isPrimary ? 'body' : 'callout'}
        weight="bold"
        color={textColor}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: PILL_RADIUS,
    paddingHorizontal: 18,
    paddingVertical: 8,
  },
  primary: { minHeight: 54, paddingHorizontal: 28 },
});
