import { useCallback, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { syncHealthData } from '../../actions/sync/syncHealthData';
import { getScoreDate } from '../../domain/stress/dailyScore';
import { useClock, useToday } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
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
  const services = useServices();
  const today = useToday();
  const scoreDate = useClock(getScoreDate);
  const dashboard = useDatabaseQuery(
    useCallback(database => loadDashboard(database, today, scoreDate), [today, scoreDate]),
  );
  const score = dashboard?.score ?? null;
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void syncHealthData(services, { isRefresh: true }).then(() => setIsRefreshing(false));
  }

  return (
    <Screen
      backdropColor={useTheme().tones[getSceneTone(score?.stress ?? null)].backdrop}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          progressViewOffset={useSafeAreaInsets().top}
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
          <SyncNotice dashboard={dashboard} isRetrying={isRefreshing} onRetry={handleRefresh} />
          {score && <BreatheBanner stress={score.stress} />}
          <VitalsAlertCard dashboard={dashboard} />
          <DebriefCard dashboard={dashboard} />
          <QuickLogButtons />
          <SleepCard dashboard={dashboard} />
          <LatestReadingCard dashboard={dashboard} />
          <MetricSections dashboard={dashboard} />
        </>
      )}
    </Screen>
  );
}
