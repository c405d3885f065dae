import { useCallback, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { syncHealthData } from '../../actions/sync/syncHealthData';
import { getScoreDate } from '../../domain/stress/dailyScore';
import { useClock, useToday } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useHasSyncFailed } from '../../hooks/useHasSyncFailed';
import { useServices } from '../../hooks/useServices';
import { Screen } from '../../ui/layout/Screen';
import { useTheme } from '../../ui/theme/useTheme';
import { BreatheBanner } from './BreatheBanner';
import { DashboardHeader } from './DashboardHeader';
import { DebriefCard } from './DebriefCard';
import { NoScoreHero } from './hero/NoScoreHero';
import { getSceneTone } from './hero/Scene';
import { ScoreHero } from './hero/ScoreHero';
import { LatestReadingCard } from './LatestReadingCard';
import { loadDashboard } from './loadDashboard';
import { MetricSections } from './MetricSections';
import { QuickLogButtons } from './QuickLogButtons';
import { SleepCard } from './SleepCard';
import { SyncNotice } from './SyncNotice';
import { VitalsAlertCard } from './VitalsAlertCard';

export function DashboardScreen() {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const hasSyncFailed = useHasSyncFailed();
  const today = useToday();
  const scoreDate = useClock(getScoreDate);
  const dashboard = useDatabaseQuery(
    useCallback(database => loadDashboard(database, today, scoreDate), [today, scoreDate]),
  );
  const score = dashboard?.score ?? null;
  // Only a pull shows the RefreshControl, which moves the content when it is started from code.
  const [refreshTrigger, setRefreshTrigger] = useState<'pull' | 'retry' | null>(null);

  function startRefresh(trigger: 'pull' | 'retry') {
    setRefreshTrigger(trigger);
    void syncHealthData(services, { isRefresh: true }).then(() => setRefreshTrigger(null));
  }

  return (
    <Screen
      backdropColor={theme.tones[getSceneTone(score?.stress ?? null)].backdrop}
      refreshControl={
        <RefreshControl
          refreshing={refreshTrigger === 'pull'}
          onRefresh={() => startRefresh('pull')}
          progressViewOffset={insets.top}
          tintColor={theme.secondaryText}
          style={{ zIndex: 1 }}
        />
      }
    >
      <DashboardHeader />
      {dashboard && (
        <>
          {score ? (
            <ScoreHero dashboard={dashboard} score={score} />
          ) : (
            <NoScoreHero dashboard={dashboard} />
          )}
          <SyncNotice
            dashboard={dashboard}
            isRetrying={refreshTrigger !== null}
            onRetry={() => startRefresh('retry')}
          />
          {score && <BreatheBanner stress={score.stress} />}
          <VitalsAlertCard dashboard={dashboard} />
          <DebriefCard dashboard={dashboard} />
          <QuickLogButtons />
          {(!dashboard.isAwaitingData || hasSyncFailed) && (
            <>
              <SleepCard dashboard={dashboard} />
              <LatestReadingCard dashboard={dashboard} />
              <MetricSections dashboard={dashboard} />
            </>
          )}
        </>
      )}
    </Screen>
  );
}
