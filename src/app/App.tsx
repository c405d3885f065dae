import { SafeAreaProviderCompat } from '@react-navigation/elements';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { getSettings } from '../database/settingsQueries';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { ServicesContext } from '../hooks/useServices';
import { SettingsContext } from '../hooks/useSettings';
import { useTheme } from '../ui/theme/useTheme';
import { AppNavigation } from './AppNavigation';
import { ErrorScreen } from './ErrorScreen';
import type { Startup } from './startup';
import { ToastProvider } from './ToastProvider';

function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="That wasn’t supposed to happen. Your data is safe on this phone."
      onRetry={resetErrorBoundary}
    />
  );
}

function AppContent() {
  const settings = useDatabaseQuery(getSettings);
  if (!settings) {
    return null;
  }
  return (
    <SettingsContext value={settings}>
      <ToastProvider>
        <AppNavigation />
      </ToastProvider>
    </SettingsContext>
  );
}

export function App({ startup }: { startup: Startup }) {
  const theme = useTheme();
  const state = useStore(startup);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.background }}>
      <SafeAreaProviderCompat>
        {state.status === 'failed' && (
          <ErrorScreen
            title="Couldn’t load data"
            message="Nothing was deleted. Check your iPhone’s storage and try again."
            onRetry={state.onRetry}
          />
        )}
        {state.status === 'ready' && (
          <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
            <ServicesContext value={state.services}>
              <AppContent />
            </ServicesContext>
          </ErrorBoundary>
        )}
      </SafeAreaProviderCompat>
    </GestureHandlerRootView>
  );
}
