import type { AppDatabase } from './AppDatabase';

const RESET_TIME_KEY = 'resetAtMs';

/** Returns the time of the latest "Delete all app data", or null if there was none. */
export async function getResetTime(database: AppDatabase): Promise<number | null> {
  return (await database.keyValueStore.get<number>(RESET_TIME_KEY)) ?? null;
}

export function saveResetTime(database: AppDatabase, resetAtMs: number): Promise<void> {
  return database.keyValueStore.set(RESET_TIME_KEY, resetAtMs);
}
