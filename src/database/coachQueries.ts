import { Q } from '@nozbe/watermelondb';

import type { CoachMessage } from '../domain/coach/coachMessage';
import type { AppDatabase } from './AppDatabase';
import { coachMessagesTable } from './tables';

/** Returns the latest `maxCount` messages, newest first. */
export function getLatestCoachMessages(
  database: AppDatabase,
  maxCount: number,
): Promise<CoachMessage[]> {
  return database.queryRows(coachMessagesTable, [
    Q.sortBy('sequenceNumber', Q.desc),
    Q.take(maxCount),
  ]);
}

export function getSendingCoachMessages(database: AppDatabase): Promise<CoachMessage[]> {
  return database.queryRows(coachMessagesTable, [Q.where('state', 'sending')]);
}
