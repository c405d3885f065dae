import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';

import type { AppDatabase } from '../../database/AppDatabase';
import { getIntakeLogs, getIntakeLogsByState } from '../../database/intakeQueries';
import { getDailyMetrics } from '../../database/metricQueries';
import { containsDate, getRangeEndingOn, type LocalDate } from '../../domain/dates/localDate';
import { INTAKE_METRICS, type IntakeKind } from '../../domain/intake/intakeLog';
import { getMetricQuantities } from '../../domain/metrics/formatMetric';
import { USUAL_SLEEP_NIGHT_COUNT } from '../../domain/sleep/usualSleep';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useSettings } from '../../hooks/useSettings';
import { MiniBars } from '../../ui/charts/MiniBars';
import { WeekdayInitials } from '../../ui/charts/WeekdayInitials';
import { Button } from '../../ui/controls/Button';
import { Column } from '../../ui/layout/Column';
import { ListCard } from '../../ui/layout/ListCard';
import { ListRow } from '../../ui/layout/ListRow';
import { Row } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { Caption } from '../../ui/text/Caption';
import { QuantityText } from '../../ui/text/QuantityText';
import { METRIC_STYLES } from '../../ui/theme/metricStyles';
import { useTheme } from '../../ui/theme/useTheme';
import { CaffeineCard } from './CaffeineCard';
import { IntakeEntries } from './IntakeEntries';

const LOG_DATE_COUNT = 7;

async function loadIntake(database: AppDatabase, kind: IntakeKind, today: LocalDate) {
  const logRange = getRangeEndingOn(today, LOG_DATE_COUNT);
  const [days, recentLogs, failedLogs] = await Promise.all([
    getDailyMetrics(database, getRangeEndingOn(today, USUAL_SLEEP_NIGHT_COUNT)),
    getIntakeLogs(database, logRange),
    getIntakeLogsByState(database, 'failed'),
  ]);
  // A failed entry stays listed, whatever its age, until it is retried or deleted.
  const olderFailedLogs = failedLogs.filter(log => !containsDate(logRange, log.date));
  return { days, logs: [...olderFailedLogs, ...recentLogs].filter(log => log.kind === kind) };
}

export function IntakeLogScreen({ navigation, route }: ScreenProps<'IntakeLog'>) {
  const { kind } = route.params;
  const { tones } = useTheme();
  const { units } = useSettings();
  const today = useToday();
  const intake = useDatabaseQuery(
    useCallback(database => loadIntake(database, kind, today), [kind, today]),
  );
  const metric = INTAKE_METRICS[kind];
  const week = intake?.days.slice(-LOG_DATE_COUNT) ?? [];

  return (
    <Screen
      backdropColor={tones[kind].backdrop}
      footer={
        <Button
          label={`Add ${kind}`}
          icon={Plus}
          onPress={() => navigation.navigate('IntakeAmount', { kind })}
        />
      }
    >
      {intake && (
        <>
          <Row isWrapping justify="space-between">
            <Column accessible>
              <Caption>Today</Caption>
              <QuantityText
                variant="display"
                quantities={getMetricQuantities(metric, week.at(-1)?.[metric] ?? null, units)}
              />
            </Column>
            <Column aria-hidden gap={4} style={{ width: 146 }}>
              <MiniBars values={week.map(day => day[metric])} tone={kind} height={48} />
              <WeekdayInitials dates={week.map(day => day.date)} />
            </Column>
          </Row>
          {kind === 'caffeine' && <CaffeineCard days={intake.days} today={today} />}
          <IntakeEntries kind={kind} logs={intake.logs} days={week} today={today} />
          <ListCard>
            <ListRow
              icon={ChartColumn}
              tone={kind}
              title={`${METRIC_STYLES[metric].name} trends`}
              hasChevron
              onPress={() => navigation.navigate('MetricDetail', { metric })}
            />
          </ListCard>
        </>
      )}
    </Screen>
  );
}
