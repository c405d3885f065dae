import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/useTheme';

interface TrackProps {
  /** The filled part, as fractions of the width. */
  startFraction?: number;
  endFraction: number;
  color: string;
  /** Marks that are centered on the track vertically. */
  children?: ReactNode;
}

/** A horizontal bar with one filled part. */
export function Track({ startFraction = 0, endFraction, color, children }: TrackProps) {
  const theme = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: theme.separator }]}>
      <View
        style={[
          styles.fill,
          {
            left: `${startFraction * 100}%`,
            width: `${(endFraction - startFraction) * 100}%`,
            backgroundColor: color,
          },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, justifyContent: 'center' },
  fill: { position: 'absolute', top: 0, bottom: 0, borderRadius: 4 },
});
