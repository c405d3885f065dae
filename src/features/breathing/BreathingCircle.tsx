import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';

import { Mascot } from '../../ui/mascot/Mascot';
import { type MascotAppearance, SERENE_MASCOT } from '../../ui/mascot/mascotAppearance';

const HALOS = [
  { scale: 1, opacity: 0.07 },
  { scale: 0.85, opacity: 0.11 },
  { scale: 0.7, opacity: 0.2 },
];

const DISC_SCALE = 0.54;

interface BreathingCircleProps {
  size: number;
  /** From 0 for empty lungs to 1 for full. The circle rests at full size without it. */
  fullness?: SharedValue<number>;
  appearance?: MascotAppearance;
}

function getCircleStyle(diameter: number) {
  return { width: diameter, height: diameter, borderRadius: diameter / 2 };
}

export function BreathingCircle({
  size,
  fullness,
  appearance = SERENE_MASCOT,
}: BreathingCircleProps) {
  const emptiness = useDerivedValue(() => (fullness ? 1 - fullness.get() : 0));
  // Under Reduce Motion the halos guide by brightness alone.
  const motionFactor = useReducedMotion() ? 0 : 1;
  const haloStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.65 * emptiness.get(),
    transform: [{ scale: 1 - 0.42 * motionFactor * emptiness.get() }],
  }));
  const discStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - 0.28 * motionFactor * emptiness.get() }],
  }));

  return (
    <View style={[styles.centered, { alignSelf: 'center', width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.centered, haloStyle]}>
        {HALOS.map(({ scale, opacity }) => (
          <View key={scale} style={[styles.halo, getCircleStyle(size * scale), { opacity }]} />
        ))}
      </Animated.View>
      <Animated.View
        style={[styles.centered, styles.disc, getCircleStyle(size * DISC_SCALE), discStyle]}
      >
        <Mascot appearance={appearance} size={size * 0.4} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', backgroundColor: '#6FE3C8' },
  disc: {
    backgroundColor: '#CDF7E8',
    boxShadow:
      '0 0 44px rgba(111, 227, 200, 0.55), inset -10px -16px 40px rgba(111, 220, 195, 0.6)',
  },
});
