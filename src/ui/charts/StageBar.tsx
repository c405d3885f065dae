import { StyleSheet, View } from 'react-native';

import type { SleepSession } from '../../domain/sleep/sleepNight';
import { STAGE_STYLES } from '../theme/stageStyles';
import { useTheme } from '../theme/useTheme';

/** A night's stages in time order, on one line. */
export function StageBar({ session }: { session: SleepSession }) {
  const theme = useTheme();
  const percentPerMs = 100 / (session.endMs - session.startMs);
  return (
    <View style={[styles.bar, { backgroundColor: theme.separator }]}>
      {session.segments.map(({ stage, startMs, endMs }) => (
        <View
          key={`${stage}-${startMs}`}
          style={[
            styles.segment,
            {
              left: `${(startMs - session.startMs) * percentPerMs}%`,
              right: `${(session.endMs - endMs) * percentPerMs}%`,
              backgroundColor: theme.tones[STAGE_STYLES[stage].tone].fill,
              borderColor: theme.card,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, borderRadius: 6, overflow: 'hidden' },
  segment: { position: 'absolute', top: 0, bottom: 0, borderRightWidth: 1 },
});
