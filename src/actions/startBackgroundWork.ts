import type { AppServices } from './AppServices';
import { failInterruptedQuestions } from './coach/sendCoachQuestion';
import { startSyncTriggers } from './sync/startSyncTriggers';
import { updateOutputs } from './updateOutputs';
import { receiveWatchEntry } from './watch/receiveWatchEntry';

/** Registers every listener that must work with no screen mounted, and runs the launch sync. */
export async function startBackgroundWork(services: AppServices): Promise<void> {
  // This subscription must be the first one to the watch session; see `subscribeToEntries`.
  services.watchSession.subscribeToEntries(entry => {
    receiveWatchEntry(services, entry).catch(() => {
      // The entry was not acknowledged, so the watch sends it again.
    });
  });
  services.watchSession.subscribeToStateRequests(() => void updateOutputs(services));
  await Promise.allSettled([
    failInterruptedQuestions(services),
    updateOutputs(services),
    startSyncTriggers(services),
  ]);
}
