import type { Icon } from '../theme/Icon';
import { TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: Icon;
  variant?: 'plain' | 'control' | 'backdrop' | 'accent';
  size?: number;
}

export function IconButton({
  icon: ButtonIcon,
  variant = 'plain',
  size = TOUCH_TARGET,
  ...touchableProps
}: IconButtonProps) {
  const theme = useTheme();
  const { backgroundColor, color } = {
    plain: { backgroundColor: 'transparent', color: theme.secondaryText },
    control: { backgroundColor: theme.control, color: theme.text },
    backdrop: { backgroundColor: theme.backdropControl, color: theme.accent },
    accent: { backgroundColor: theme.accent, color: theme.onAccent },
  }[variant];
  return (
    <Touchable
      {...touchableProps}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <ButtonIcon color={color} size={size * 0.45} strokeWidth={2.2} />
    </Touchable>
  );
}
