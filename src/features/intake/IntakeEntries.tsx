import { group } from 'd3-array';
import Heart from 'lucide-react-native/icons/heart';

import type { LocalDate } from '../../domain/dates/localDate';
import { formatRelativeDate } from '../../domain/format/formatDate';
import type { IntakeKind, IntakeLog } from '../../domain/intake/intakeLog';
import { formatIntakeAmount, getIntakeUnit } from '../../domain/intake/intakeUnits';
import type { DailyMetrics } from '../../domain/metrics/dailyMetrics';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../../ui/layout/Card';
import { EmptyState } from '../../ui/layout/EmptyState';
import { ListCard } from '../../ui/layout/ListCard';
import { ListRow } from '../../ui/layout/ListRow';
import { GroupLabel } from '../../ui/text/GroupLabel';
import { IntakeEntryRow } from './IntakeEntryRow';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const OTHER_AMOUNT_FIELDS = { water: 'otherWaterMl', caffeine: 'otherCaffeineMg' } as const;

const EMPTY_MESSAGES = {
  water: 'Add a glass here, on the Dashboard or on your watch. It’s saved to Apple Health too.',
  caffeine: 'Add a drink to see how much of it will still be with you at bedtime.',
};

interface IntakeEntriesProps {
  kind: IntakeKind;
  /** In time order. */
  logs: readonly IntakeLog[];
  days: readonly DailyMetrics[];
  today: LocalDate;
}

/** Today's entries, then the earlier ones, newest first. */
export function IntakeEntries({ kind, logs, days, today }: IntakeEntriesProps) {
  const { units } = useSettings();
  const unit = getIntakeUnit(kind, units);
  const runOncePerTap = useDoubleTapGuard();
  const logsByDate = group([...logs].reverse(), log => log.date);
  const otherAmountByDate = new Map(days.map(day => [day.date, day[OTHER_AMOUNT_FIELDS[kind]]]));

  function renderRows(date: LocalDate) {
    const dateText = date === today ? null : formatRelativeDate(date, today);
    const rows = (logsByDate.get(date) ?? []).map(log => (
      <IntakeEntryRow
        key={log.id}
        log={log}
        unit={unit}
        dateText={dateText}
        runOncePerTap={runOncePerTap}
      />
    ));
    const otherAmount = otherAmountByDate.get(date) ?? null;
    if (otherAmount !== null) {
      const subtitle = dateText ? `${dateText} · from Apple Health` : 'From Apple Health';
      rows.push(
        <ListRow
          key={date}
          icon={Heart}
          tone="neutral"
          title={formatIntakeAmount(otherAmount, unit)}
          subtitle={subtitle}
        />,
      );
    }
    return rows;
  }

  const dates = [...new Set([...otherAmountByDate.keys(), ...logsByDate.keys()])].sort().reverse();
  const todayRows = renderRows(today);
  const earlierRows = dates.filter(date => date !== today).flatMap(renderRows);
  return (
    <>
      {todayRows.length > 0 ? (
        <ListCard>{todayRows}</ListCard>
      ) : (
        <Card>
          <EmptyState title={`No ${kind} yet today`} message={EMPTY_MESSAGES[kind]} />
        </Card>
      )}
      {earlierRows.length > 0 && (
        <>
          <GroupLabel>Earlier</GroupLabel>
          <ListCard>{earlierRows}</ListCard>
        </>
      )}
    </>
  );
}
