import { View } from 'react-native';

import type { ToneName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

const MIN_BAR_HEIGHT = 4;

interface MiniBarsProps {
  /** The last value is emphasized. */
  values: readonly (number | null)[];
  tone: ToneName;
  height: number;
}

/** A small bar chart without axes. It fills its parent's width, and the parent describes it. */
export function MiniBars({ values, tone, height }: MiniBarsProps) {
  const { tones, separator, isDark } = useTheme();
  const earlierOpacity = isDark ? 0.58 : 0.34;
  const maxValue = Math.max(1, ...values.map(value => value ?? 0));

  function getBarStyle(value: number | null, index: number) {
    if (value === null) {
      return { height: 2, backgroundColor: separator };
    }
    return {
      height: Math.max(MIN_BAR_HEIGHT, (height * value) / maxValue),
      backgroundColor: tones[tone].fill,
      opacity: index === values.length - 1 ? 1 : earlierOpacity,
    };
  }

  return (
    <View
      style={{
        height,
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-around',
      }}
    >
      {values.map((value, index) => (
        <View
          key={index}
          style={[{ width: `${64 / values.length}%`, borderRadius: 5 }, getBarStyle(value, index)]}
        />
      ))}
    </View>
  );
}
