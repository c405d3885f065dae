import { prepareSave } from '../../database/changes';
import { getSyncState } from '../../database/historyQueries';
import { getSettings } from '../../database/settingsQueries';
import { getLatestStressSample } from '../../database/stressQueries';
import { nudgeLogsTable, settingsTable, sleepNightsTable } from '../../database/tables';
import { getLocalDate, getRangeEndingOn } from '../../domain/dates/localDate';
import { MS_PER_MINUTE } from '../../domain/dates/time';
import {
  getExplanationRange,
  getNudgeContext,
  isAfterExercise,
  isDuringRecordedSleep,
  isDuringUnrecordedSleep,
  shouldSendNudge,
} from '../../domain/notifications/nudgeRules';
import { getNudgeText } from '../../domain/notifications/nudgeTexts';
import { USUAL_SLEEP_NIGHT_COUNT } from '../../domain/sleep/usualSleep';
import type { StressSample } from '../../domain/stress/stressSample';
import type { AppServices } from '../AppServices';

const MAX_CHECK_AGE_MS = MS_PER_MINUTE;

async function isExplainedBySleepOrExercise(
  { database, healthStore }: AppServices,
  sample: StressSample,
): Promise<boolean> {
  const range = getExplanationRange(sample.atMs);
  const [sleepSamples, exerciseSamples, recentNights] = await Promise.all([
    healthStore.getSleepSamples(range),
    healthStore.getQuantitySamples('exercise', range),
    database.getRows(sleepNightsTable, getRangeEndingOn(sample.date, USUAL_SLEEP_NIGHT_COUNT)),
  ]);
  return (
    isDuringRecordedSleep(sample.atMs, sleepSamples) ||
    isDuringUnrecordedSleep(sample, recentNights) ||
    isAfterExercise(sample.atMs, exerciseSamples)
  );
}

/** Sends a nudge if the newest sample qualifies and has not triggered one before. */
export function sendNudgeIfDue(services: AppServices): Promise<void> {
  const { clock, database, dataMutex, notifier } = services;
  return dataMutex.runExclusive(async () => {
    const nowMs = clock.getNowMs();
    const context = getNudgeContext(nowMs);
    const [settings, sample, { newestImportedHrvAtMs }] = await Promise.all([
      getSettings(database),
      getLatestStressSample(database),
      getSyncState(database),
    ]);
    if (!context || !sample || !shouldSendNudge(sample, settings, nowMs)) {
      return;
    }
    const isImported = newestImportedHrvAtMs !== null && sample.atMs <= newestImportedHrvAtMs;
    const nudgeLogs = await database.getRows(nudgeLogsTable);
    if (
      isImported ||
      nudgeLogs.some(log => log.id === sample.id) ||
      (await isExplainedBySleepOrExercise(services, sample))
    ) {
      return;
    }
    // The cooldown is stored first, so a crash can drop a nudge but cannot repeat one.
    await database.writeChanges(async () => [
      prepareSave(settingsTable, { ...(await getSettings(database)), lastNudgeAtMs: nowMs }),
      prepareSave(nudgeLogsTable, {
        id: sample.id,
        date: getLocalDate(nowMs),
        atMs: nowMs,
        context,
        stress: sample.stress,
      }),
    ]);
    // iOS can suspend the app at any await above, and the checks are obsolete when it resumes.
    if (Math.abs(clock.getNowMs() - nowMs) > MAX_CHECK_AGE_MS) {
      return;
    }
    const sentCount = nudgeLogs.filter(log => log.context === context).length;
    notifier.postNotification({ kind: 'nudge', ...getNudgeText(context, sentCount) });
  });
}
