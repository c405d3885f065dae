import { breathingSessionsTable } from '../database/tables';
import type { BreathingSession } from '../domain/breathing/breathingSession';
import { getLocalDate } from '../domain/dates/localDate';
import type { AppServices } from './AppServices';

/** Saving the same `session.id` again replaces the earlier row. */
export function saveBreathingSession(
  { database }: AppServices,
  session: Omit<BreathingSession, 'date' | 'device'>,
): Promise<void> {
  return database.saveRow(breathingSessionsTable, {
    ...session,
    date: getLocalDate(session.startedAtMs),
    device: 'phone',
  });
}
