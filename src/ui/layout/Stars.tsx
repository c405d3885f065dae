import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const STAR_COUNT = 46;

// Multiples of irrational steps scatter evenly, and the same way on every render.
const STARS = range(1, STAR_COUNT + 1).map(index => ({
  cx: `${((index * index * 0.7549) % 1) * 100}%`,
  cy: `${((index * 0.5698) % 1) * 100}%`,
  r: 0.5 + ((index * 0.618) % 1) * 0.9,
  opacity: 0.2 + ((index * 0.4142) % 1) * 0.55,
}));

/** A night sky across the top of its parent. */
export function Stars({ height }: { height: number }) {
  return (
    <View style={styles.sky}>
      <Svg width="100%" height={height}>
        {STARS.map(star => (
          <Circle key={star.cy} {...star} fill="white" />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
