import type { AppServices } from './AppServices';
import { scheduleWeeklySummary } from './notifications/scheduleWeeklySummary';
import { publishWatchState } from './watch/publishWatchState';

/**
 * Updates what shows stored data outside the app: the watch and the weekly summary. A failure of
 * one does not affect the other, and the next sync repeats both.
 */
export async function updateOutputs(services: AppServices): Promise<void> {
  await services.outputMutex.runExclusive(() =>
    Promise.allSettled([publishWatchState(services), scheduleWeeklySummary(services)]),
  );
}
