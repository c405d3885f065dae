import { Q } from '@nozbe/watermelondb';
import { sort } from 'd3-array';

import type { DateRange } from '../domain/dates/localDate';
import type { StressSample } from '../domain/stress/stressSample';
import type { AppDatabase } from './AppDatabase';
import { stressSamplesTable } from './tables';

/** Returns the samples of `range` in time order. */
export async function getStressSamples(
  database: AppDatabase,
  range: DateRange,
): Promise<StressSample[]> {
  return sort(await database.getRows(stressSamplesTable, range), sample => sample.atMs);
}

export async function getLatestStressSample(database: AppDatabase): Promise<StressSample | null> {
  const [sample] = await database.queryRows(stressSamplesTable, [
    Q.sortBy('atMs', Q.desc),
    Q.take(1),
  ]);
  return sample ?? null;
}
