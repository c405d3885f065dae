import type { AppDatabase } from '../../database/AppDatabase';
import { getSyncState } from '../../database/historyQueries';
import { getIntakeLogsByState } from '../../database/intakeQueries';
import { getDailyMetrics } from '../../database/metricQueries';
import { getSettings } from '../../database/settingsQueries';
import { getLatestStressSample, getStressSamples } from '../../database/stressQueries';
import { dailyScoresTable, sleepNightsTable } from '../../database/tables';
import { getVitalAssessments } from '../../database/vitalQueries';
import { computeBioAge } from '../../domain/bioAge/bioAge';
import { getRangeEndingOn, type LocalDate, shiftDate } from '../../domain/dates/localDate';
import { getCompleteDeepMinutes } from '../../domain/sleep/sleepNight';
import { computeSleepQuality } from '../../domain/sleep/sleepQuality';
import { USUAL_SLEEP_NIGHT_COUNT } from '../../domain/sleep/usualSleep';
import { computeBaselineStress } from '../../domain/stress/dailyScore';
import { buildDebrief } from '../../domain/stress/debrief';
import { getImportProgress } from '../../domain/sync/syncPlan';
import { findAlertVitals } from '../../domain/vitals/vitalRanges';

const CHART_DATE_COUNT = 7;
const RECENT_SAMPLE_COUNT = 10;

export type Dashboard = Awaited<ReturnType<typeof loadDashboard>>;

/** `scoreDate` is yesterday before 05:00, and `today` afterwards. */
export async function loadDashboard(database: AppDatabase, today: LocalDate, scoreDate: LocalDate) {
  const range = { firstDate: shiftDate(scoreDate, -USUAL_SLEEP_NIGHT_COUNT), lastDate: today };
  const [
    settings,
    syncState,
    days,
    scores,
    night,
    recentSamples,
    latestSample,
    vitals,
    failedLogs,
  ] = await Promise.all([
    getSettings(database),
    getSyncState(database),
    getDailyMetrics(database, range),
    database.getRows(dailyScoresTable, range),
    database.getRow(sleepNightsTable, scoreDate),
    getStressSamples(database, getRangeEndingOn(today, 2)),
    getLatestStressSample(database),
    getVitalAssessments(database, scoreDate),
    getIntakeLogsByState(database, 'failed'),
  ]);
  const score = scores.find(({ date }) => date === scoreDate) ?? null;
  const deepMin = night && getCompleteDeepMinutes(night);
  const { age, deepSleepGoalMin, healthAccessRequested } = settings;
  const baselineStress = computeBaselineStress(scores, scoreDate);
  const importProgress = getImportProgress(syncState, today);
  return {
    today,
    scoreDate,
    score,
    baselineStress,
    previousStress: scores.find(({ date }) => date === shiftDate(scoreDate, -1))?.stress ?? null,
    debrief:
      score &&
      buildDebrief({
        score,
        baselineStress,
        deepMin,
        deepSleepGoalMin,
      }),
    deepMin,
    bioAge: computeBioAge(age, scores, scoreDate),
    night,
    sleepQuality: night && computeSleepQuality(night, days),
    week: days.slice(-CHART_DATE_COUNT),
    latestSample,
    recentStress: recentSamples.slice(-RECENT_SAMPLE_COUNT).map(sample => sample.stress),
    unsavedKinds: failedLogs.filter(log => log.date === today).map(log => log.kind),
    alertVitals: findAlertVitals(vitals),
    isAwaitingData: healthAccessRequested && syncState.lastSyncAtMs === null,
    isHealthReadable: syncState.isHealthReadable,
    /** Null when no import is under way. */
    importProgress: healthAccessRequested && importProgress < 1 ? importProgress : null,
  };
}
