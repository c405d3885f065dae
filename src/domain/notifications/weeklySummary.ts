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

const DAYS_PER_WEEK = 7;
const TIP_COUNT = 2;
const MIN_TIP_VALUE_COUNT = 3;
const RECOMMENDED_SLEEP_MIN = 7 * 60;
const SHORT_NIGHTS_TIP = 'Your nights ran short. Try getting to bed 30 minutes earlier.';

interface TipRule {
  metric: MetricKey;
  isRelevant: (average: number, previousAverage: number | null) => boolean;
  tip: string;
}

/** In order of priority. */
const TIP_RULES: TipRule[] = [
  {
    metric: 'sleepMin',
    isRelevant: average => average < RECOMMENDED_SLEEP_MIN,
    tip: SHORT_NIGHTS_TIP,
  },
  {
    metric: 'inBedMin',
    isRelevant: average => average < RECOMMENDED_SLEEP_MIN,
    tip: SHORT_NIGHTS_TIP,
  },
  {
    metric: 'hrvMs',
    isRelevant: (average, previousAverage) =>
      previousAverage !== null && average < previousAverage * 0.9,
    tip: 'Your HRV dipped, so plan an easy day or two.',
  },
  {
    metric: 'caffeineMg',
    isRelevant: average => average > 300,
    tip: 'Caffeine ran high. Make the cup after lunch your last.',
  },
  {
    metric: 'daylightMin',
    isRelevant: average => average < 30,
    tip: 'You saw little daylight. Step outside soon after waking.',
  },
  {
    metric: 'steps',
    isRelevant: average => average < 6000,
    tip: 'It was a quiet week for steps. Add a 15-minute walk.',
  },
  {
    metric: 'exerciseMin',
    isRelevant: average => average > 75,
    tip: 'You trained a lot. Keep one full rest day this week.',
  },
  {
    metric: 'noiseDb',
    isRelevant: average => average > 75,
    tip: 'Your days were loud. Find ten quiet minutes each afternoon.',
  },
  {
    metric: 'sleepMin',
    isRelevant: average => average >= RECOMMENDED_SLEEP_MIN,
    tip: 'Your sleep is in a good place. Keep the same bedtime at the weekend.',
  },
];

const GENERAL_TIPS = [
  'Wind down with three minutes of slow breathing.',
  'Get up at about the same time every day.',
];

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

  // A tip from the other sleep metric could contradict the reported average.
  const unreportedMetric = sleepMetric === 'sleepMin' ? 'inBedMin' : 'sleepMin';
  const relevantTips = TIP_RULES.filter(({ metric, isRelevant }) => {
    const valueCount = weekDays.filter(day => day[metric] !== null).length;
    const isUsable = metric !== unreportedMetric && valueCount >= MIN_TIP_VALUE_COUNT;
    const average = isUsable ? getAverage(metric) : null;
    return average !== null && isRelevant(average, getPreviousAverage(metric));
  }).map(rule => rule.tip);
  const tipLines = [...relevantTips, ...GENERAL_TIPS].slice(0, TIP_COUNT).map(tip => `• ${tip}`);
  return {
    title: `Your week, ${formatDateRange(week)}`,
    body: [sentences.join(' '), ...tipLines].join('\n'),
  };
}
