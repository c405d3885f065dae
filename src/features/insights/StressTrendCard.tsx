import Leaf from 'lucide-react-native/icons/leaf';
import { useCallback } from 'react';

import { formatShortDate, formatShortWeekday, formatTime } from '../../domain/format/formatDate';
import type { StressSample } from '../../domain/stress/stressSample';
import type { TrendPeriod } from '../../domain/trends/stressTrend';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePeriodSelection } from '../../hooks/usePeriodSelection';
import { PeriodControls } from '../../ui/controls/PeriodControls';
import { Card } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { EmptyState } from '../../ui/layout/EmptyState';
import { Separator } from '../../ui/layout/Separator';
import { loadStressTrend } from './loadInsights';
import { StressTrendChart } from './StressTrendChart';

const PERIODS: TrendPeriod[] = ['day', 'week', 'month'];

function describeCalmestMoment({ date, atMs, stress }: StressSample, period: TrendPeriod): string {
  const datePrefixes = {
    day: '',
    week: `${formatShortWeekday(date)} `,
    month: `${formatShortDate(date)}, `,
  };
  return `${datePrefixes[period]}${formatTime(atMs)} · stress ${stress}`;
}

export function StressTrendCard() {
  const periodSelection = usePeriodSelection<TrendPeriod>('week');
  const { period, range, today } = periodSelection;
  const stressHistory = useDatabaseQuery(
    useCallback(database => loadStressTrend(database, period, range), [period, range]),
  );
  if (!stressHistory) {
    return null;
  }
  const { trend, scores, hasEarlier } = stressHistory;
  return (
    <Card>
      <PeriodControls periods={PERIODS} selection={periodSelection} hasEarlier={hasEarlier} />
      {trend.calmest ? (
        <>
          <StressTrendChart trend={trend} scores={scores} today={today} />
          <Separator />
          <CardHeader
            icon={Leaf}
            tone="Great"
            title="Calmest moment"
            detail={describeCalmestMoment(trend.calmest.sample, trend.period)}
          />
        </>
      ) : (
        <EmptyState
          title={`No readings for this ${trend.period}`}
          message="While you wear your watch, it takes a reading every few hours."
        />
      )}
    </Card>
  );
}
