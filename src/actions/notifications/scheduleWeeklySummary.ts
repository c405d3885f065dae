import { getDailyMetrics } from '../../database/metricQueries';
import { getSettings } from '../../database/settingsQueries';
import { getLocalDate } from '../../domain/dates/localDate';
import {
  buildWeeklySummary,
  getNextWeeklySummaryTime,
  getWeeklySummaryRange,
} from '../../domain/notifications/weeklySummary';
import type { AppServices } from '../AppServices';

/** Replaces the scheduled summary, whose text is fixed when it is scheduled. */
export async function scheduleWeeklySummary({
  clock,
  database,
  notifier,
}: AppServices): Promise<void> {
  const settings = await getSettings(database);
  if (!settings.weeklyEnabled) {
    notifier.cancelNotification('weeklySummary');
    return;
  }
  const today = getLocalDate(clock.getNowMs());
  const days = await getDailyMetrics(database, getWeeklySummaryRange(today));
  notifier.scheduleNotification(
    { kind: 'weeklySummary', ...buildWeeklySummary(days, today) },
    getNextWeeklySummaryTime(settings, clock.getNowMs()),
  );
}
