import { filterByDateRange } from '../dates/localDate';
import { buildSleepNights } from '../sleep/buildSleepNights';
import { selectHeartRates } from '../sleep/overnightHeartRate';
import { getNightSession, type SleepNight } from '../sleep/sleepNight';
import type { SyncInput } from './history';

export function deriveSleepNights({ range, measurements, stored }: SyncInput): SleepNight[] {
  if (measurements.sleep.length === 0) {
    return filterByDateRange(stored.sleepNights, range);
  }

  function getHeartRates(night: SleepNight): SleepNight['heartRates'] {
    if (measurements.heartRate.length === 0) {
      return stored.sleepNights.find(({ date }) => date === night.date)?.heartRates ?? [];
    }
    const session = getNightSession(night);
    return session ? selectHeartRates(measurements.heartRate, session) : [];
  }

  const nights = filterByDateRange(buildSleepNights(measurements.sleep, stored.sleepNights), range);
  return nights.map(night => ({ ...night, heartRates: getHeartRates(night) }));
}
