import { useCallback } from 'react';

import type { DailyMetrics } from '../../domain/metrics/dailyMetrics';
import { type MetricKey, selectSleepMetric } from '../../domain/metrics/metricStatistics';
import { useToday } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { CardGrid } from '../../ui/layout/CardGrid';
import { Screen } from '../../ui/layout/Screen';
import { AppText } from '../../ui/text/AppText';
import { SectionTitle } from '../../ui/text/SectionTitle';
import { HabitEffectsCard } from './HabitEffectsCard';
import { HabitTagsCard } from './HabitTagsCard';
import { loadHabits, loadWeekMetrics } from './loadInsights';
import { StressTrendCard } from './StressTrendCard';
import { WeekMetricTile } from './WeekMetricTile';

function listWeekMetrics(week: readonly DailyMetrics[]): MetricKey[] {
  return ['hrvMs', selectSleepMetric(week), 'activeKcal', 'steps', 'mindfulMin', 'noiseDb'];
}

export function InsightsScreen() {
  const today = useToday();
  const week = useDatabaseQuery(useCallback(database => loadWeekMetrics(database, today), [today]));
  const habits = useDatabaseQuery(useCallback(database => loadHabits(database, today), [today]));
  return (
    <Screen>
      <AppText role="heading" variant="title">
        Insights
      </AppText>
      <StressTrendCard />
      {week && (
        <>
          <SectionTitle>Last 7 days</SectionTitle>
          <CardGrid>
            {listWeekMetrics(week).map(metric => (
              <WeekMetricTile key={metric} metric={metric} week={week} today={today} />
            ))}
          </CardGrid>
        </>
      )}
      {habits && (
        <>
          <SectionTitle>Your habits</SectionTitle>
          <HabitTagsCard taggedDays={habits.taggedDays} today={today} />
          <HabitEffectsCard effects={habits.effects} />
        </>
      )}
    </Screen>
  );
}
