import {
  type DateRange,
  filterByDateRange,
  getLocalDate,
  getRangeBefore,
  getRangeEndingOn,
  getTimeOnDate,
  type LocalDate,
  shiftDate,
} from '../dates/localDate';
import { formatDateRange } from '../format/formatDate';
import { formatDuration, formatNumber } from '../format/formatNumber';
import type { DailyMetrics } from '../metrics/dailyMetrics';
import {
  computeMetricAverage,
  type MetricKey,
  selectSleepMetric,
} from '../metrics/metricStatistics';
import type { Settings } from '../settings/settings';
import type { NotificationText } from './nudgeTexts';
import { selectWeeklyTips } from './weeklyTips';

const DAYS_PER_WEEK = 7;

/** Returns the summary's week and the week before it. */
export function getWeeklySummaryRange(today: LocalDate): DateRange {
  return getRangeEndingOn(today, 2 * DAYS_PER_WEEK);
}

/** Returns the first delivery time after `nowMs`. */
export function getNextWeeklySummaryTime(
  { weeklyDay, weeklyHour }: Pick<Settings, 'weeklyDay' | 'weeklyHour'>,
  nowMs: number,
): number {
  const daysAhead = (weeklyDay - new Date(nowMs).getDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const date = shiftDate(getLocalDate(nowMs), daysAhead);
  const atMs = getTimeOnDate(date, weeklyHour);
  return atMs > nowMs ? atMs : getTimeOnDate(shiftDate(date, DAYS_PER_WEEK), weeklyHour);
}

function describeSleepChange(averageMin: number, previousAverageMin: number | null): string {
  if (previousAverageMin === null) {
    return '';
  }
  const changeMin = Math.round(averageMin) - Math.round(previousAverageMin);
  if (changeMin === 0) {
    return ', the same as the week before';
  }
  return `, ${formatDuration(Math.abs(changeMin))} ${changeMin > 0 ? 'more' : 'less'} than the week before`;
}

export function buildWeeklySummary(
  days: readonly DailyMetrics[],
  today: LocalDate,
): NotificationText {
  const week = getRangeEndingOn(today, DAYS_PER_WEEK);
  const weekDays = filterByDateRange(days, week);
  const previousDays = filterByDateRange(days, getRangeBefore(week.firstDate, DAYS_PER_WEEK));
  const getAverage = (metric: MetricKey) => computeMetricAverage(weekDays, metric, today);
  const getPreviousAverage = (metric: MetricKey) =>
    computeMetricAverage(previousDays, metric, today);

  const hrvMs = getAverage('hrvMs');
  const sentences = [
    hrvMs === null ? 'No HRV readings this week.' : `Average HRV ${formatNumber(hrvMs)} ms.`,
  ];
  const sleepMetric = selectSleepMetric(weekDays);
  const sleepMin = getAverage(sleepMetric);
  if (sleepMin !== null) {
    const label = sleepMetric === 'sleepMin' ? 'Sleep' : 'Time in bed';
    sentences.push(
      `${label} averaged ${formatDuration(sleepMin)}${describeSleepChange(sleepMin, getPreviousAverage(sleepMetric))}.`,
    );
  }

  const tipLines = selectWeeklyTips(weekDays, previousDays, today).map(tip => `• ${tip}`);
  return {
    title: `Your week, ${formatDateRange(week)}`,
    body: [sentences.join(' '), ...tipLines].join('\n'),
  };
}
