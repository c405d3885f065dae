import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '../text/AppText';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const theme = useTheme();
  const segmentPercent = 100 / options.length;
  const offsetPercent = segmentPercent * options.findIndex(option => option.value === value);
  const offsetStyle = useAnimatedStyle(() => ({
    left: withTiming(`${offsetPercent}%` as const, { duration: 200 }),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: theme.background }]}
    >
      <Animated.View style={[styles.thumbSlot, { width: `${segmentPercent}%` }, offsetStyle]}>
        <View
          style={[styles.thumb, { backgroundColor: theme.isDark ? theme.control : theme.card }]}
        />
      </Animated.View>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            accessibilityHint={label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <AppText
              variant="callout"
              weight="semibold"
              color={isSelected ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.6}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: 14 },
  thumbSlot: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  thumb: { flex: 1, borderRadius: 11, boxShadow: '0 1px 4px rgba(0, 0, 0, 0.12)' },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
