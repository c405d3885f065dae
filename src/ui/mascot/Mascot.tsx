import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { getMascotColors, type MascotAppearance } from './mascotAppearance';
import { MascotBody } from './MascotBody';
import { hasOpenEyes, MascotEyes, MascotMouth } from './MascotFace';
import { useIdleMotion } from './useIdleMotion';

interface MascotProps {
  appearance: MascotAppearance;
  size: number;
  /** Pass false while the screen is not visible. */
  isAnimated?: boolean;
}

export function Mascot({ appearance, size, isAnimated = false }: MascotProps) {
  const { expression } = appearance;
  const { bodyStyle, eyeStyle } = useIdleMotion(isAnimated, hasOpenEyes(expression));
  const canvasProps = { width: size, height: size, viewBox: '0 0 200 200' };
  const faceProps = { expression, color: getMascotColors(appearance).features };
  return (
    <Animated.View aria-hidden style={[styles.body, { width: size, height: size }, bodyStyle]}>
      <Svg {...canvasProps}>
        <MascotBody appearance={appearance} />
        <MascotMouth {...faceProps} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, styles.eyes, eyeStyle]}>
        <Svg {...canvasProps}>
          <MascotEyes {...faceProps} />
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  body: { transformOrigin: '50% 92%' },
  eyes: { transformOrigin: '50% 56%' },
});
