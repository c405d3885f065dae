import { StyleSheet, View } from 'react-native';

import { clampToRange } from '../../domain/math/numbers';
import { ValueRow } from '../layout/ValueRow';
import { useTheme } from '../theme/useTheme';
import { Track } from './Track';

interface ContributionRowProps {
  title: string;
  detail: string;
  valueText: string;
  /** From -1 to 1. A negative contribution is favorable. */
  fraction: number;
}

/** A signed amount, drawn as a bar that extends left or right of the center. */
export function ContributionRow({ fraction, ...textProps }: ContributionRowProps) {
  const { tones, secondaryText } = useTheme();
  const position = 0.5 + clampToRange(fraction, { min: -1, max: 1 }) / 2;
  return (
    <ValueRow {...textProps}>
      <Track
        startFraction={Math.min(position, 0.5)}
        endFraction={Math.max(position, 0.5)}
        color={fraction < 0 ? tones.Great.fill : tones.Fair.fill}
      >
        <View style={[styles.centerMark, { backgroundColor: secondaryText }]} />
      </Track>
    </ValueRow>
  );
}

const styles = StyleSheet.create({
  centerMark: { alignSelf: 'center', width: 2, height: 14, borderRadius: 1 },
});
