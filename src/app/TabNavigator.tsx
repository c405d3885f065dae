import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { CoachScreen } from '../features/coach/CoachScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { InsightsScreen } from '../features/insights/InsightsScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import type { TabRoutes } from '../hooks/useAppNavigation';
import type { Icon } from '../ui/theme/Icon';
import { useTheme } from '../ui/theme/useTheme';

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(TabIcon: Icon) {
  return { tabBarIcon: ({ color }: { color: string }) => <TabIcon color={color} size={24} /> };
}

export function TabNavigator() {
  const theme = useTheme();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: theme.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, flexShrink: 0 },
      }}
    >
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={createTabOptions(Sunrise)}
      />
      <Tab.Screen
        name="Insights"
        component={InsightsScreen}
        options={createTabOptions(ChartSpline)}
      />
      <Tab.Screen name="Coach" component={CoachScreen} options={createTabOptions(MessageCircle)} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(Settings2)}
      />
    </Tab.Navigator>
  );
}
