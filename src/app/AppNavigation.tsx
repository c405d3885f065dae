import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import type { StackRoutes } from '../hooks/useAppNavigation';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import type { Theme } from '../ui/theme/themes';
import { FONTS } from '../ui/theme/tokens';
import { useTheme } from '../ui/theme/useTheme';
import { StackNavigator } from './StackNavigator';

function createNavigationTheme({
  isDark,
  accent,
  background,
  card,
  text,
  separator,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary: accent, background, card, text, border: separator },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: '400' },
      medium: { fontFamily: FONTS.semibold, fontWeight: '600' },
      bold: { fontFamily: FONTS.bold, fontWeight: '700' },
      heavy: { fontFamily: FONTS.extrabold, fontWeight: '800' },
    },
  };
}

export function AppNavigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { notifier } = useServices();
  const { onboardingCompleted } = useSettings();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);

  // The first subscriber receives the tap that launched the app, so it waits for the navigator.
  useEffect(() => {
    if (!isReady || !onboardingCompleted) {
      return;
    }
    return notifier.subscribeToTaps(kind => {
      if (kind === 'nudge') {
        navigation.navigate('Breathing');
      } else {
        navigation.navigate('Tabs', { screen: 'Insights' }, { pop: true });
      }
    });
  }, [isReady, navigation, notifier, onboardingCompleted]);

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <StackNavigator />
    </NavigationContainer>
  );
}
