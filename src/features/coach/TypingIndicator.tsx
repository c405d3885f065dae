import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Row } from '../../ui/layout/Row';
import { useTheme } from '../../ui/theme/useTheme';
import { CoachBubble } from './CoachBubble';

const DOT_DELAYS_MS = [0, 160, 320];

function Dot({ delayMs }: { delayMs: number }) {
  const { secondaryText } = useTheme();
  const opacity = useSharedValue(0.35);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: 480 }), -1, true)));
  }, [delayMs, opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        { width: 8, height: 8, borderRadius: 4, backgroundColor: secondaryText },
        opacityStyle,
      ]}
    />
  );
}

export function TypingIndicator() {
  return (
    <CoachBubble isCompact>
      <Row accessible role="progressbar" aria-label="The coach is typing" gap={5}>
        {DOT_DELAYS_MS.map(delayMs => (
          <Dot key={delayMs} delayMs={delayMs} />
        ))}
      </Row>
    </CoachBubble>
  );
}
