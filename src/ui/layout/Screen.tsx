import { HeaderHeightContext } from '@react-navigation/elements';
import { createContext, type ReactNode, use, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  interpolateColor,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { CARD_GAP, SCREEN_MARGIN } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { getFooterFadeStyle } from './footerFade';
import { GradientFill } from './GradientFill';

const BACKDROP_HEIGHT = 440;
const CONTENT_TOP_PADDING = 10;

const BackdropVisibilityContext = createContext(true);

/** False once the enclosing Screen has scrolled past its backdrop. */
export function useIsBackdropVisible(): boolean {
  return use(BackdropVisibilityContext);
}

interface ScreenProps {
  children: ReactNode;
  /** The color at the top, which fades into the background. */
  backdropColor?: string;
  /** Keeps `backdropColor` behind the header while scrolling, for a header with light text. */
  hasLightHeader?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

/** A scrolling column of cards under the status bar or a transparent navigation header. */
export function Screen({
  children,
  backdropColor,
  hasLightHeader,
  refreshControl,
  footer,
}: ScreenProps) {
  const { background } = useTheme();
  const insets = useSafeAreaInsets();
  const topInset = Math.max(use(HeaderHeightContext) ?? 0, insets.top);
  const bottomInset = Math.max(insets.bottom, SCREEN_MARGIN);
  const topColor = backdropColor ?? background;

  const [isBackdropVisible, setIsBackdropVisible] = useState(true);
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    const wasVisible = scrollY.get() < BACKDROP_HEIGHT;
    const isVisible = event.contentOffset.y < BACKDROP_HEIGHT;
    scrollY.set(event.contentOffset.y);
    if (isVisible !== wasVisible) {
      scheduleOnRN(setIsBackdropVisible, isVisible);
    }
  });
  const scrolledBarColor = hasLightHeader ? topColor : background;
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [0, CONTENT_TOP_PADDING], [0, 1], 'clamp'),
    backgroundColor: interpolateColor(
      scrollY.get(),
      [0, BACKDROP_HEIGHT],
      [topColor, scrolledBarColor],
    ),
  }));

  return (
    <View style={{ flex: 1, backgroundColor: background }}>
      <View style={[styles.top, styles.overscrollArea, { backgroundColor: topColor }]} />
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          {
            backgroundColor: background,
            paddingTop: topInset + CONTENT_TOP_PADDING,
            paddingBottom: footer ? CARD_GAP : bottomInset,
          },
        ]}
      >
        <View style={[styles.top, { height: BACKDROP_HEIGHT }]}>
          <GradientFill startColor={topColor} endColor={background} />
        </View>
        <BackdropVisibilityContext value={isBackdropVisible}>{children}</BackdropVisibilityContext>
      </Animated.ScrollView>
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: bottomInset },
            getFooterFadeStyle({ background }),
          ]}
        >
          {footer}
        </View>
      ) : null}
      <Animated.View style={[styles.top, styles.bar, { height: topInset }, barStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  overscrollArea: { height: '50%' },
  bar: { boxShadow: '0 1px 0 rgba(128, 128, 128, 0.16)' },
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: 4, paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
});
