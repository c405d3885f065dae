import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BioAgeScreen } from '../features/bioAge/BioAgeScreen';
import { BreathingScreen } from '../features/breathing/BreathingScreen';
import { CoachDataScreen } from '../features/coach/CoachDataScreen';
import { IntakeAmountScreen } from '../features/intake/IntakeAmountScreen';
import { IntakeLogScreen } from '../features/intake/IntakeLogScreen';
import { MetricDetailScreen } from '../features/metricDetail/MetricDetailScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { ScoreDetailScreen } from '../features/scoreDetail/ScoreDetailScreen';
import { HealthAccessScreen } from '../features/settings/HealthAccessScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { WeeklyScheduleScreen } from '../features/settings/WeeklyScheduleScreen';
import { SleepDetailScreen } from '../features/sleepDetail/SleepDetailScreen';
import type { StackRoutes } from '../hooks/useAppNavigation';
import { useSettings } from '../hooks/useSettings';
import { useIsCompactHeight } from '../ui/layout/useIsCompactHeight';
import { METRIC_STYLES } from '../ui/theme/metricStyles';
import { FONTS } from '../ui/theme/tokens';
import { useTheme } from '../ui/theme/useTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function StackNavigator() {
  const theme = useTheme();
  const isCompactHeight = useIsCompactHeight();
  const { onboardingCompleted } = useSettings();
  return (
    <Stack.Navigator
      screenOptions={{
        headerTransparent: true,
        headerTintColor: theme.text,
        headerTitleAlign: 'center',
        headerTitleStyle: { fontFamily: FONTS.bold, fontSize: 17 },
        headerBackButtonDisplayMode: 'minimal',
        statusBarStyle: 'auto',
        // The full-screen back swipe of iOS 26 competes with chart scrubbing. The edge swipe remains.
        fullScreenGestureEnabled: false,
      }}
    >
      {onboardingCompleted ? (
        <>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={{ headerShown: false, title: 'Home' }}
          />
          <Stack.Screen
            name="ScoreDetail"
            component={ScoreDetailScreen}
            options={{ title: 'Morning score' }}
          />
          <Stack.Screen
            name="SleepDetail"
            component={SleepDetailScreen}
            options={{ title: 'Sleep', headerTintColor: 'white', statusBarStyle: 'light' }}
          />
          <Stack.Screen
            name="MetricDetail"
            component={MetricDetailScreen}
            options={({ route }) => ({ title: METRIC_STYLES[route.params.metric].name })}
          />
          <Stack.Screen name="BioAge" component={BioAgeScreen} options={{ title: 'Bio Age' }} />
          <Stack.Screen
            name="IntakeLog"
            component={IntakeLogScreen}
            options={({ route }) => ({
              title: route.params.kind === 'water' ? 'Water' : 'Caffeine',
            })}
          />
          <Stack.Screen
            name="CoachData"
            component={CoachDataScreen}
            options={{ title: 'What a question sends' }}
          />
          <Stack.Screen
            name="WeeklySchedule"
            component={WeeklyScheduleScreen}
            options={{ title: 'Weekly summary' }}
          />
          <Stack.Screen
            name="HealthAccess"
            component={HealthAccessScreen}
            options={{ title: 'Apple Health' }}
          />
          <Stack.Screen name="Privacy" component={PrivacyScreen} options={{ title: 'Privacy' }} />
          <Stack.Screen
            name="IntakeAmount"
            component={IntakeAmountScreen}
            options={{
              presentation: 'formSheet',
              headerShown: false,
              sheetAllowedDetents: [isCompactHeight ? 0.8 : 0.66, 1],
              sheetGrabberVisible: true,
              contentStyle: { backgroundColor: theme.card },
            }}
          />
          <Stack.Screen
            name="Breathing"
            component={BreathingScreen}
            options={{
              presentation: 'fullScreenModal',
              statusBarStyle: 'light',
              headerShown: false,
            }}
          />
        </>
      ) : (
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          options={{ headerShown: false }}
        />
      )}
    </Stack.Navigator>
  );
}
