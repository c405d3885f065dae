import { getIntakeLogs } from '../database/intakeQueries';
import { getDailyMetrics } from '../database/metricQueries';
import {
  breathingSessionsTable,
  dailyScoresTable,
  overnightVitalsTable,
  taggedDaysTable,
} from '../database/tables';
import { getLocalDate, getRangeEndingOn } from '../domain/dates/localDate';
import { buildHistoryCsv } from '../domain/export/historyCsv';
import { HISTORY_DATE_COUNT } from '../domain/sync/syncPlan';
import type { AppServices } from './AppServices';

/** Presents the share sheet with the stored history as a CSV file. */
export async function exportHistory({ clock, database, systemUi }: AppServices): Promise<void> {
  const today = getLocalDate(clock.getNowMs());
  const content = buildHistoryCsv({
    days: await getDailyMetrics(database, getRangeEndingOn(today, HISTORY_DATE_COUNT)),
    scores: await database.getRows(dailyScoresTable),
    vitals: await database.getRows(overnightVitalsTable),
    taggedDays: await database.getRows(taggedDaysTable),
    intakeLogs: await getIntakeLogs(database),
    breathingSessions: await database.getRows(breathingSessionsTable),
  });
  await systemUi.shareFile({ fileName: `stress-recovery-${today}.csv`, content });
}
