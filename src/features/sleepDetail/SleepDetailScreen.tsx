import BedDouble from 'lucide-react-native/icons/bed-double';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { useCallback } from 'react';
import { View } from 'react-native';

import type { AppDatabase } from '../../database/AppDatabase';
import { getOldestDate } from '../../database/historyQueries';
import { getDailyMetrics } from '../../database/metricQueries';
import { sleepNightsTable } from '../../database/tables';
import { getRangeEndingOn, type LocalDate, shiftDate } from '../../domain/dates/localDate';
import {
  formatShortDate,
  formatShortWeekday,
  formatTimeRange,
} from '../../domain/format/formatDate';
import { formatDuration } from '../../domain/format/formatNumber';
import { selectSleepMetric } from '../../domain/metrics/metricStatistics';
import { getNightSession } from '../../domain/sleep/sleepNight';
import { computeSleepQuality } from '../../domain/sleep/sleepQuality';
import { USUAL_SLEEP_NIGHT_COUNT } from '../../domain/sleep/usualSleep';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { PeriodPager } from '../../ui/controls/PeriodPager';
import { Card } from '../../ui/layout/Card';
import { EmptyState } from '../../ui/layout/EmptyState';
import { ListCard } from '../../ui/layout/ListCard';
import { ListRow } from '../../ui/layout/ListRow';
import { Notice } from '../../ui/layout/Notice';
import { Screen } from '../../ui/layout/Screen';
import { DeepSleepCard } from './DeepSleepCard';
import { HeartRateCard } from './HeartRateCard';
import { NIGHT_SKY_TOP_COLOR, NightSky } from './NightSky';
import { QualityCard } from './QualityCard';
import { SleepSummary } from './SleepSummary';
import { StagesCard } from './StagesCard';

async function loadSleep(database: AppDatabase, date: LocalDate) {
  const [night, days, oldestDate] = await Promise.all([
    database.getRow(sleepNightsTable, date),
    getDailyMetrics(database, getRangeEndingOn(date, USUAL_SLEEP_NIGHT_COUNT + 1)),
    getOldestDate(database, sleepNightsTable),
  ]);
  return {
    night,
    days,
    quality: night && computeSleepQuality(night, days),
    hasEarlierNight: oldestDate !== null && oldestDate < date,
  };
}

function formatNight(date: LocalDate, today: LocalDate): string {
  return date === today
    ? 'Last night'
    : `${formatShortWeekday(shiftDate(date, -1))} to ${formatShortWeekday(date)}, ${formatShortDate(date)}`;
}

export function SleepDetailScreen({ navigation, route }: ScreenProps<'SleepDetail'>) {
  const { date } = route.params;
  const today = useToday();
  const sleep = useDatabaseQuery(useCallback(database => loadSleep(database, date), [date]));
  const { night = null, days = [], quality = null, hasEarlierNight = false } = sleep ?? {};

  return (
    <Screen backdropColor={NIGHT_SKY_TOP_COLOR} hasLightHeader>
      <NightSky>
        <View style={{ marginHorizontal: 56, marginTop: -6 }}>
          <PeriodPager
            title={formatNight(date, today)}
            periodName="night"
            hasEarlier={hasEarlierNight}
            hasLater={date < today}
            onStep={direction => navigation.setParams({ date: shiftDate(date, direction) })}
          />
        </View>
        {night && <SleepSummary night={night} quality={quality} days={days} />}
      </NightSky>
      {sleep && !getNightSession(night) && (
        <Card>
          <EmptyState
            title="No sleep recorded"
            message="Wear your watch to bed, with Track Sleep turned on in its Sleep settings."
          />
        </Card>
      )}
      {night?.inBed && !night.mainSleep && (
        <Notice
          icon={BedDouble}
          tone="sleep"
          title={`In bed ${formatTimeRange(night.inBed)}`}
          message="Only your time in bed was recorded. Wear your watch overnight to see how long and how deeply you slept."
        />
      )}
      {night?.mainSleep && <StagesCard session={night.mainSleep} />}
      {night && <DeepSleepCard night={night} days={days} />}
      {night && <HeartRateCard night={night} />}
      {quality && <QualityCard quality={quality} />}
      {sleep && (
        <ListCard>
          {night?.naps.map(nap => (
            <ListRow
              key={nap.startMs}
              icon={CloudSun}
              tone="daylight"
              title="Nap"
              subtitle={formatTimeRange(nap)}
              value={formatDuration(nap.durationMin)}
            />
          ))}
          <ListRow
            icon={ChartColumn}
            tone="sleep"
            title="Sleep trends"
            hasChevron
            onPress={() => navigation.navigate('MetricDetail', { metric: selectSleepMetric(days) })}
          />
        </ListCard>
      )}
    </Screen>
  );
}
