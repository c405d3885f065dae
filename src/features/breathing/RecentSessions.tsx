import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';

import { getRecentBreathingSessions } from '../../database/breathingQueries';
import type { BreathingSession } from '../../domain/breathing/breathingSession';
import type { LocalDate } from '../../domain/dates/localDate';
import { formatRelativeDate, formatTime } from '../../domain/format/formatDate';
import { formatTimer } from '../../domain/format/formatNumber';
import { useToday } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { ListCard } from '../../ui/layout/ListCard';
import { ListRow } from '../../ui/layout/ListRow';
import { GroupLabel } from '../../ui/text/GroupLabel';
import { PATTERN_TEXTS } from './patternTexts';

function describeSession(
  { date, startedAtMs, device, completed }: BreathingSession,
  today: LocalDate,
): string {
  const time = `${formatRelativeDate(date, today)}, ${formatTime(startedAtMs)}`;
  return [time, device === 'watch' && 'on your watch', !completed && 'ended early']
    .filter(Boolean)
    .join(' · ');
}

export function RecentSessions() {
  const today = useToday();
  const sessions = useDatabaseQuery(getRecentBreathingSessions) ?? [];
  if (sessions.length === 0) {
    return null;
  }
  return (
    <>
      <GroupLabel>Recent sessions</GroupLabel>
      <ListCard>
        {sessions.map(session => (
          <ListRow
            key={session.id}
            icon={session.device === 'watch' ? Watch : Smartphone}
            tone="accent"
            title={PATTERN_TEXTS[session.pattern].name}
            subtitle={describeSession(session, today)}
            value={formatTimer(session.durationSec)}
          />
        ))}
      </ListCard>
    </>
  );
}
