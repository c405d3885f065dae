import { Q } from '@nozbe/watermelondb';

import type { BreathingSession } from '../domain/breathing/breathingSession';
import type { AppDatabase } from './AppDatabase';
import { breathingSessionsTable } from './tables';

const RECENT_SESSION_COUNT = 5;

/** Returns the newest session first. */
export function getRecentBreathingSessions(database: AppDatabase): Promise<BreathingSession[]> {
  return database.queryRows(breathingSessionsTable, [
    Q.sortBy('startedAtMs', Q.desc),
    Q.take(RECENT_SESSION_COUNT),
  ]);
}
