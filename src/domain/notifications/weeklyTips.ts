import type { LocalDate } from '../dates/localDate';
import type { DailyMetrics } from '../metrics/dailyMetrics';
import {
  computeMetricAverage,
  isCompleteValue,
  type MetricKey,
  selectSleepMetric,
} from '../metrics/metricStatistics';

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

/** Returns the first two tips that apply to `weekDays`. `previousDays` is the week before. */
export function selectWeeklyTips(
  weekDays: readonly DailyMetrics[],
  previousDays: readonly DailyMetrics[],
  today: LocalDate,
): string[] {
  // A tip from the other sleep metric could contradict the reported average.
  const unreportedMetric = selectSleepMetric(weekDays) === 'sleepMin' ? 'inBedMin' : 'sleepMin';

  function isApplicableRule({ metric, isRelevant }: TipRule): boolean {
    const valueCount = weekDays.filter(
      day => day[metric] !== null && isCompleteValue(day, metric, today),
    ).length;
    const average = computeMetricAverage(weekDays, metric, today);
    if (metric === unreportedMetric || valueCount < MIN_TIP_VALUE_COUNT || average === null) {
      return false;
    }
    return isRelevant(average, computeMetricAverage(previousDays, metric, today));
  }

  const metricTips = TIP_RULES.filter(isApplicableRule).map(rule => rule.tip);
  return [...metricTips, ...GENERAL_TIPS].slice(0, TIP_COUNT);
}
