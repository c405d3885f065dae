import { greatest } from 'd3-array';

import type { LocalDate } from '../dates/localDate';
import { MINUTES_PER_DAY } from '../dates/time';
import type { SleepSample } from '../health/samples';
import { isInRange } from '../math/numbers';
import type { SleepNight, SleepSession } from './sleepNight';
import { groupSleepSessions } from './sleepSessions';

const NAP_DURATION_LIMIT_MIN = 180;
const NAP_START_MINUTES = { min: 10 * 60, max: 20 * 60 - 1 };

function isDaytimeNap({ durationMin, startMinute }: SleepSession): boolean {
  const startMinuteOfDay = (startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return durationMin < NAP_DURATION_LIMIT_MIN && isInRange(startMinuteOfDay, NAP_START_MINUTES);
}

function findMainSession(sessions: readonly SleepSession[], date: LocalDate): SleepSession | null {
  const candidates = sessions.filter(session => session.date === date && !isDaytimeNap(session));
  return greatest(candidates, session => session.durationMin) ?? null;
}

/** Returns a night, without heart rates, for each date that has a session. */
export function buildSleepNights(
  samples: readonly SleepSample[],
  storedNights: readonly SleepNight[] = [],
): SleepNight[] {
  const asleepSessions = groupSleepSessions(
    samples.filter(({ value }) => value !== 'awake' && value !== 'inBed'),
    samples.filter(({ value }) => value === 'awake'),
    storedNights.flatMap(night => night.naps.concat(night.mainSleep ?? [])),
  );
  const inBedSessions = groupSleepSessions(
    samples.filter(({ value }) => value === 'inBed'),
    [],
    storedNights.flatMap(night => night.inBed ?? []),
  ).filter(session => !isDaytimeNap(session));
  const dates = new Set([...asleepSessions, ...inBedSessions].map(session => session.date));
  return [...dates].sort().map(date => {
    const mainSleep = findMainSession(asleepSessions, date);
    return {
      date,
      mainSleep,
      inBed: findMainSession(inBedSessions, date),
      naps: asleepSessions.filter(session => session.date === date && session !== mainSleep),
      heartRates: [],
    };
  });
}
