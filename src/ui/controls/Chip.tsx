import { StyleSheet } from 'react-native';

import { AppText, getTextColor } from '../text/AppText';
import type { Icon } from '../theme/Icon';
import { TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: Icon;
  role?: 'button' | 'checkbox' | 'radio';
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon: ChipIcon,
  role = 'button',
  isChecked,
  isDisabled,
}: ChipProps) {
  const theme = useTheme();
  const textColor = isChecked ? 'onAccent' : 'accent';
  const colors = isChecked
    ? { borderColor: theme.accent, backgroundColor: theme.accent }
    : { borderColor: theme.tones.accent.muted };
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, colors]}
    >
      {ChipIcon && <ChipIcon color={getTextColor(theme, textColor)} size={16} />}
      <AppText variant="callout" weight="semibold" color={textColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
});
