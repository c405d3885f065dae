import { group } from 'd3-array';
import Heart from 'lucide-react-native/icons/heart';
import { Fragment } from 'react';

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

/** Today's entries, then each earlier date that has one, newest first. */
export function IntakeEntries({ kind, logs, days, today }: IntakeEntriesProps) {
  const unit = getIntakeUnit(kind, useSettings().units);
  const logsByDate = group([...logs].reverse(), log => log.date);
  const otherAmountByDate = new Map(days.map(day => [day.date, day[OTHER_AMOUNT_FIELDS[kind]]]));
  const dates = [...new Set([...otherAmountByDate.keys(), ...logsByDate.keys()])].sort().reverse();
  return dates.map(date => {
    const dateLogs = logsByDate.get(date) ?? [];
    const otherAmount = otherAmountByDate.get(date) ?? null;
    if (dateLogs.length === 0 && otherAmount === null) {
      return (
        date === today && (
          <Card key={date}>
            <EmptyState title={`No ${kind} yet today`} message={EMPTY_MESSAGES[kind]} />
          </Card>
        )
      );
    }
    return (
      <Fragment key={date}>
        {date !== today && <GroupLabel>{formatRelativeDate(date, today)}</GroupLabel>}
        <ListCard>
          {dateLogs.map(log => (
            <IntakeEntryRow key={log.id} log={log} unit={unit} />
          ))}
          {otherAmount !== null && (
            <ListRow
              icon={Heart}
              tone="hrv"
              title={formatIntakeAmount(otherAmount, unit)}
              subtitle="From other apps"
            />
          )}
        </ListCard>
      </Fragment>
    );
  });
}
