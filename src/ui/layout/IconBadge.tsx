import { View } from 'react-native';

import type { Icon } from '../theme/Icon';
import type { ToneName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

interface IconBadgeProps {
  icon: Icon;
  tone: ToneName;
  shape?: 'square' | 'circle';
}

export function IconBadge({ icon: BadgeIcon, tone, shape = 'square' }: IconBadgeProps) {
  const { fill, tint } = useTheme().tones[tone];
  const size = shape === 'circle' ? 40 : 34;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: shape === 'circle' ? size / 2 : 10,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <BadgeIcon color={fill} size={19} strokeWidth={2.1} />
    </View>
  );
}
