import { Text, type TextProps } from 'react-native';

import type { Theme, ToneName } from '../theme/themes';
import {
  FONTS,
  type FontWeight,
  MAX_FONT_SCALES,
  TEXT_STYLES,
  type TextVariant,
} from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export type TextColor = 'primary' | 'secondary' | 'onAccent' | ToneName;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: TextColor;
  align?: 'center' | 'right';
  /** Gives all digits one width, so that a changing number does not move. */
  isTabular?: boolean;
}

export function getTextColor(theme: Theme, color: TextColor): string {
  switch (color) {
    case 'primary':
      return theme.text;
    case 'secondary':
      return theme.secondaryText;
    case 'onAccent':
      return theme.onAccent;
    default:
      return theme.tones[color].text;
  }
}

export function AppText({
  variant = 'body',
  weight,
  color = 'primary',
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: getTextColor(theme, color), textAlign: align, flexShrink: 1 },
        weight && { fontFamily: FONTS[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
