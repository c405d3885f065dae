import { range } from 'd3-array';

import {
  type DateRange,
  getTimeOnDate,
  listDates,
  type LocalDate,
  shiftDate,
} from '../../src/domain/dates/localDate';
import { containsTime, MINUTES_PER_DAY } from '../../src/domain/dates/time';
import { type FakeSample, WATCH_SOURCE_ID } from '../fakes/fakeSamples';
import { createSample } from './createSample';
import { createDayProfile, type DayProfile } from './dayProfile';
import { generateActivity, generateDrinks } from './generateActivity';
import { generateNight } from './generateNight';

export const DEFAULT_SEED = 1;

const HRV_INTERVAL_MIN = 120;
const ALWAYS_WORN_DAY_COUNT = 30;

function generateHeartSamples({ date, strain, sleep, random }: DayProfile): FakeSample[] {
  const hrvSamples = range(
    Math.round(random.drawUniform(10, 55)),
    MINUTES_PER_DAY,
    HRV_INTERVAL_MIN,
  )
    .map(minute => getTimeOnDate(date, 0, minute))
    .filter(atMs => containsTime(sleep, atMs) || random.drawBoolean(0.6))
    .map(atMs => {
      const logRatio = random.drawNormal(
        (containsTime(sleep, atMs) ? 0.12 : -0.1) - 0.2 * strain,
        0.26,
      );
      return createSample('hrv', 48 * Math.exp(logRatio), atMs, { durationMin: 1 });
    });
  const restingHr = Math.round(random.drawNormal(57 + 1.5 * strain, 1.6));
  return [
    ...hrvSamples,
    createSample('restingHeartRate', restingHr, getTimeOnDate(date, 0, 2), {
      durationMin: 21 * 60,
    }),
  ];
}

/**
 * Generates a plausible person's samples. The watch is off on some dates, but not near `today`.
 * Drinks end the day before, so that the ones of `today` are those logged in the app.
 */
export function generateHealthData(
  dateRange: DateRange,
  today: LocalDate,
  seed = DEFAULT_SEED,
): FakeSample[] {
  const alwaysWornFrom = shiftDate(today, -ALWAYS_WORN_DAY_COUNT);
  return listDates(dateRange).flatMap(date => {
    const profile = createDayProfile(date, seed);
    const isWatchOff = profile.random.drawBoolean(0.05) && date < alwaysWornFrom;
    const samples = [
      ...generateHeartSamples(profile),
      ...generateNight(profile),
      ...generateActivity(profile),
      ...(date < today ? generateDrinks(profile) : []),
    ];
    return isWatchOff ? samples.filter(sample => sample.sourceId !== WATCH_SOURCE_ID) : samples;
  });
}
