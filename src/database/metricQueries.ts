import type { DateRange } from '../domain/dates/localDate';
import { combineDailyMetrics, type DailyMetrics } from '../domain/metrics/dailyMetrics';
import type { AppDatabase } from './AppDatabase';
import { getIntakeLogs } from './intakeQueries';
import { breathingSessionsTable, healthDaysTable } from './tables';

/** Returns one row for every date of `range`, in order. */
export async function getDailyMetrics(
  database: AppDatabase,
  range: DateRange,
): Promise<DailyMetrics[]> {
  const [healthDays, intakeLogs, breathingSessions] = await Promise.all([
    database.getRows(healthDaysTable, range),
    getIntakeLogs(database, range),
    database.getRows(breathingSessionsTable, range),
  ]);
  return combineDailyMetrics(range, { healthDays, intakeLogs, breathingSessions });
}
