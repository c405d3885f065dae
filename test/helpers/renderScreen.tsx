import { SafeAreaProviderCompat } from '@react-navigation/elements';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastProvider } from '../../src/app/ToastProvider';
import { getSettings } from '../../src/database/settingsQueries';
import { useDatabaseQuery } from '../../src/hooks/useDatabaseQuery';
import { ServicesContext } from '../../src/hooks/useServices';
import { SettingsContext } from '../../src/hooks/useSettings';
import { renderElement } from './rendering';
import { createOnboardedDevice, launchAppInBackground } from './runningApp';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

function ScreenStack({ component, params }) {
  const settings = useDatabaseQuery(getSettings);
  if (!settings) {
    return null;
  }
  const routes = [{ name: 'Previous' }, { name: 'Current', params }];
  return (
    <SettingsContext value={settings}>
      <ToastProvider>
        <NavigationContainer initialState={{ routes }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="Current" component={component} />
          </Stack.Navigator>
        </NavigationContainer>
      </ToastProvider>
    </SettingsContext>
  );
}

/**
 * Like `renderApp`, with the same database and sync, but mounts only `component`, which is faster.
 * Going back shows the text "Previous screen".
 */
export async function renderScreen(component, { params, ...options } = {}) {
  const { services } = await launchAppInBackground(await createOnboardedDevice(options));
  await renderElement(
    <GestureHandlerRootView>
      <SafeAreaProviderCompat>
        <ErrorBoundary fallback={null}>
          <ServicesContext value={services}>
            <ScreenStack component={component} params={params} />
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProviderCompat>
    </GestureHandlerRootView>,
  );
  return services;
}
