import { type LocalDate, shiftDate } from '../dates/localDate';
import { getLocalHour } from '../dates/time';
import type { DailyMetrics } from '../metrics/dailyMetrics';
import { computeClockOffset, computeMedianBedtime } from '../sleep/bedtime';
import { isPartialSleep } from '../sleep/sleepNight';
import { HABIT_TAGS, type HabitTag, type TaggedDay } from './habitTags';

// The on-screen names in HABIT_NAMES state these thresholds.
const LATE_CAFFEINE_HOUR = 14;
const MIN_DAYLIGHT_MIN = 30;
const MIN_EXERCISE_MIN = 30;
const MIN_MINDFUL_MIN = 5;

const EARLY_BEDTIME_MARGIN_MIN = 30;

export type Habit =
  HabitTag | 'lateCaffeine' | 'daylight' | 'exercise' | 'mindfulness' | 'earlyBedtime';

export interface HabitExposure {
  habit: Habit;
  /** Whether the habit occurred on a day, or null if that is unknown. */
  isPresentOn: (day: DailyMetrics) => boolean | null;
}

function isWatchWorn(day: DailyMetrics): boolean {
  return day.hrvMs !== null || day.standH !== null;
}

/** The dates before the user began tagging are unknown, not dates without the tag. */
function createTagExposure(tag: HabitTag, taggedDays: readonly TaggedDay[]): HabitExposure {
  const firstTaggedDate = taggedDays.find(day => day.tags.length > 0)?.date;
  const datesWithTag = new Set(
    taggedDays.filter(day => day.tags.includes(tag)).map(day => day.date),
  );
  return {
    habit: tag,
    isPresentOn: ({ date }) =>
      firstTaggedDate === undefined || date < firstTaggedDate ? null : datesWithTag.has(date),
  };
}

/** HealthKit omits a total of 0, so a missing `metric` counts as none from its first value on. */
function createMetricExposure(
  habit: Habit,
  days: readonly DailyMetrics[],
  metric: keyof DailyMetrics,
  isPresentOn: HabitExposure['isPresentOn'],
): HabitExposure {
  const firstDate = days.find(day => day[metric] !== null)?.date;
  return {
    habit,
    isPresentOn: day => (firstDate === undefined || day.date < firstDate ? null : isPresentOn(day)),
  };
}

/** Only the watch measures these minutes, so a day without it is unknown. */
function createWatchExposure(
  habit: Habit,
  days: readonly DailyMetrics[],
  metric: 'daylightMin' | 'exerciseMin',
  minMinutes: number,
): HabitExposure {
  return createMetricExposure(habit, days, metric, day =>
    day[metric] === null && !isWatchWorn(day) ? null : (day[metric] ?? 0) >= minMinutes,
  );
}

/** A day's bedtime is the start of the night that belongs to the next date. */
function createBedtimeExposure(days: readonly DailyMetrics[]): HabitExposure {
  const bedtimeByDate = new Map<LocalDate, number | null>(
    days.filter(day => !isPartialSleep(day)).map(day => [day.date, day.bedtimeMinute]),
  );
  const usualBedtimeMinute = computeMedianBedtime(
    [...bedtimeByDate.values()].filter(minute => minute !== null),
  );
  return {
    habit: 'earlyBedtime',
    isPresentOn: ({ date }) => {
      const bedtimeMinute = bedtimeByDate.get(shiftDate(date, 1)) ?? null;
      return bedtimeMinute === null || usualBedtimeMinute === undefined
        ? null
        : computeClockOffset(bedtimeMinute, usualBedtimeMinute) <= -EARLY_BEDTIME_MARGIN_MIN;
    },
  };
}

/** `days` and `taggedDays` are in date order, and `taggedDays` includes the earliest stored one. */
export function listHabitExposures(
  days: readonly DailyMetrics[],
  taggedDays: readonly TaggedDay[],
): HabitExposure[] {
  return [
    ...HABIT_TAGS.map(tag => createTagExposure(tag, taggedDays)),
    createMetricExposure('lateCaffeine', days, 'caffeineMg', day =>
      day.caffeineDoses.some(dose => getLocalHour(dose.atMs) >= LATE_CAFFEINE_HOUR),
    ),
    createWatchExposure('daylight', days, 'daylightMin', MIN_DAYLIGHT_MIN),
    createWatchExposure('exercise', days, 'exerciseMin', MIN_EXERCISE_MIN),
    createMetricExposure(
      'mindfulness',
      days,
      'mindfulMin',
      day => (day.mindfulMin ?? 0) >= MIN_MINDFUL_MIN,
    ),
    createBedtimeExposure(days),
  ];
}
