import type { AppDatabase } from '../../database/AppDatabase';
import { getOldestDate } from '../../database/historyQueries';
import { getDailyMetrics } from '../../database/metricQueries';
import { getStressSamples } from '../../database/stressQueries';
import { dailyScoresTable, stressSamplesTable, taggedDaysTable } from '../../database/tables';
import {
  type DateRange,
  extendDateRange,
  getRangeEndingOn,
  type LocalDate,
} from '../../domain/dates/localDate';
import { computeHabitEffects, HABIT_DATE_COUNT } from '../../domain/habits/habitEffects';
import { PERIOD_DATE_COUNTS } from '../../domain/trends/periods';
import { computeStressTrend, type TrendPeriod } from '../../domain/trends/stressTrend';

export async function loadStressTrend(
  database: AppDatabase,
  period: TrendPeriod,
  range: DateRange,
) {
  const [samples, scores, oldestDate] = await Promise.all([
    getStressSamples(database, extendDateRange(range, PERIOD_DATE_COUNTS[period], 0)),
    database.getRows(dailyScoresTable, range),
    getOldestDate(database, stressSamplesTable),
  ]);
  return {
    trend: computeStressTrend(samples, period, range),
    scores,
    hasEarlier: oldestDate !== null && oldestDate < range.firstDate,
  };
}

export function loadWeekMetrics(database: AppDatabase, today: LocalDate) {
  return getDailyMetrics(database, getRangeEndingOn(today, PERIOD_DATE_COUNTS.week));
}

export async function loadHabits(database: AppDatabase, today: LocalDate) {
  const range = getRangeEndingOn(today, HABIT_DATE_COUNT + 1);
  const [days, scores, taggedDays] = await Promise.all([
    getDailyMetrics(database, range),
    database.getRows(dailyScoresTable, range),
    database.getRows(taggedDaysTable),
  ]);
  return { effects: computeHabitEffects({ days, scores, taggedDays }), taggedDays };
}
