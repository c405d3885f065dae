import type { AppDatabase } from '../../database/AppDatabase';
import { getOldestDate } from '../../database/historyQueries';
import { getDailyMetrics } from '../../database/metricQueries';
import { breathingSessionsTable, healthDaysTable, intakeLogsTable } from '../../database/tables';
import {
  computeMetricTrend,
  getMetricTrendInputRange,
  type MetricTrendQuery,
} from '../../domain/trends/metricTrend';

export async function loadMetricDetail(database: AppDatabase, query: MetricTrendQuery) {
  const [days, ...oldestDates] = await Promise.all([
    getDailyMetrics(database, getMetricTrendInputRange(query.range)),
    getOldestDate(database, healthDaysTable),
    getOldestDate(database, intakeLogsTable),
    getOldestDate(database, breathingSessionsTable),
  ]);
  return {
    trend: computeMetricTrend(days, query),
    hasEarlier: oldestDates.some(date => date !== null && date < query.range.firstDate),
  };
}
