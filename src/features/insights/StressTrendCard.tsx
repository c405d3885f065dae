import Leaf from 'lucide-react-native/icons/leaf';
import { useCallback } from 'react';

import { formatShortDate, formatShortWeekday, formatTime } from '../../domain/format/formatDate';
import type { StressSample } from '../../domain/stress/stressSample';
import { formatPeriod } from '../../domain/trends/periods';
import type { TrendPeriod } from '../../domain/trends/stressTrend';
import { useToday } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePeriodSelection } from '../../hooks/usePeriodSelection';
import { PeriodPager } from '../../ui/controls/PeriodPager';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Card } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { EmptyState } from '../../ui/layout/EmptyState';
import { Separator } from '../../ui/layout/Separator';
import { loadStressTrend } from './loadInsights';
import { StressTrendChart } from './StressTrendChart';

const PERIOD_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

function describeCalmestMoment({ date, atMs, stress }: StressSample, period: TrendPeriod): string {
  const datePrefixes = {
    day: '',
    week: `${formatShortWeekday(date)} `,
    month: `${formatShortDate(date)}, `,
  };
  return `${datePrefixes[period]}${formatTime(atMs)} · stress ${stress}`;
}

export function StressTrendCard() {
  const today = useToday();
  const { period, range, selectPeriod, stepPeriod } = usePeriodSelection<TrendPeriod>('week');
  const data = useDatabaseQuery(
    useCallback(database => loadStressTrend(database, period, range), [period, range]),
  );
  if (!data) {
    return null;
  }
  const { trend, scores, hasEarlier } = data;
  return (
    <Card>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={selectPeriod}
      />
      <PeriodPager
        title={formatPeriod(period, range, today)}
        periodName={period}
        hasEarlier={hasEarlier}
        hasLater={range.lastDate < today}
        onStep={stepPeriod}
      />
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
