import { WATCH_PROTOCOL_VERSION, type WatchEntry } from '../../contracts/watch';
import type { AppServices } from '../../src/actions/AppServices';
import { createIntakeLog, type IntakeEntry } from '../../src/actions/intake/createIntakeLog';
import { writePendingIntakeLogs } from '../../src/actions/intake/writeIntakeLog';
import { toggleHabitTag } from '../../src/actions/toggleHabitTag';
import { receiveWatchEntry } from '../../src/actions/watch/receiveWatchEntry';
import {
  getRangeBefore,
  getTimeOnDate,
  listDates,
  type LocalDate,
  shiftDate,
} from '../../src/domain/dates/localDate';
import { hasAlcohol } from '../healthData/dayProfile';
import { DEFAULT_SEED } from '../healthData/generateHealthData';

export function createWatchDrink(id: string, atMs: number): WatchEntry {
  return { version: WATCH_PROTOCOL_VERSION, type: 'intake', id, kind: 'water', amount: 250, atMs };
}

export function createWatchBreathing(id: string, startedAtMs: number): WatchEntry {
  return {
    version: WATCH_PROTOCOL_VERSION,
    type: 'breathingSession',
    id,
    pattern: 'box',
    durationSec: 64,
    startedAtMs,
    completed: true,
  };
}

/** Logs a morning's drinks and a breathing session, on the phone and on the watch. */
export async function logMorningEntries(services: AppServices, today: LocalDate): Promise<void> {
  const drinks: IntakeEntry[] = [
    { kind: 'water', amount: 500, atMs: getTimeOnDate(today, 7, 50) },
    { kind: 'caffeine', amount: 95, atMs: getTimeOnDate(today, 8, 5) },
    { kind: 'caffeine', amount: 65, atMs: getTimeOnDate(today, 11, 20) },
    { kind: 'water', amount: 500, atMs: getTimeOnDate(today, 12, 40) },
  ];
  for (const drink of drinks) {
    await createIntakeLog(services, drink);
  }
  await receiveWatchEntry(
    services,
    createWatchDrink(services.createUuid(), getTimeOnDate(today, 10, 15)),
  );
  await receiveWatchEntry(
    services,
    createWatchBreathing(services.createUuid(), getTimeOnDate(today, 9, 30)),
  );
  await writePendingIntakeLogs(services);
}

export async function tagHabits(services: AppServices, today: LocalDate): Promise<void> {
  for (const date of listDates(getRangeBefore(today, 80))) {
    if (hasAlcohol(date, DEFAULT_SEED)) {
      await toggleHabitTag(services, date, 'alcohol');
    }
  }
  await toggleHabitTag(services, shiftDate(today, -3), 'lateMeal');
  await toggleHabitTag(services, today, 'travel');
}
