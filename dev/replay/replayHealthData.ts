import { openAppServices } from '../../src/actions/AppServices';
import { syncHealthData } from '../../src/actions/sync/syncHealthData';
import { getDailyMetrics } from '../../src/database/metricQueries';
import { saveSettings } from '../../src/database/settingsQueries';
import { dailyScoresTable } from '../../src/database/tables';
import { getLocalDate, getRangeEndingOn } from '../../src/domain/dates/localDate';
import { roundToTenth } from '../../src/domain/math/numbers';
import type { DailyMetrics } from '../../src/domain/metrics/dailyMetrics';
import { isCalibrating } from '../../src/domain/stress/baseline';
import type { DailyScore } from '../../src/domain/stress/dailyScore';
import { getGrade } from '../../src/domain/stress/grade';
import { HISTORY_DATE_COUNT } from '../../src/domain/sync/syncPlan';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeSample } from '../fakes/fakeSamples';

function getDayValues(day: DailyMetrics, score: DailyScore | undefined) {
  return {
    stress: score?.stress ?? null,
    grade: score ? getGrade(score.stress) : null,
    isCalibrating: score ? isCalibrating(score) : null,
    baselineHrv: score ? roundToTenth(score.baselineHrv) : null,
    meanSampleStress: day.averageStress === null ? null : Math.round(day.averageStress),
    sleepMin: day.sleepMin,
    coreMin: day.coreMin,
    deepMin: day.deepMin,
    remMin: day.remMin,
    awakeMin: day.awakeMin,
    inBedMin: day.inBedMin,
    steps: day.steps,
    activeKcal: day.activeKcal,
    exerciseMin: day.exerciseMin,
    standH: day.standH,
    daylightMin: day.daylightMin,
    mindfulMin: day.mindfulMin,
    noiseDb: day.noiseDb,
  };
}

/** Runs the app's first sync over `samples` at `nowMs`, and returns each date that has a value. */
export async function replayHealthData(samples: readonly FakeSample[], nowMs: number) {
  const fakes = createFakeServices(nowMs);
  fakes.healthStore.addSamples(samples);
  const services = await openAppServices(fakes);
  const { database, syncStatus } = services;
  await saveSettings(database, { healthAccessRequested: true });
  await syncHealthData(services);
  const { error } = syncStatus.getState();
  if (error instanceof Error) {
    throw error;
  }

  const days = await getDailyMetrics(
    database,
    getRangeEndingOn(getLocalDate(nowMs), HISTORY_DATE_COUNT),
  );
  const scoreByDate = new Map(
    (await database.getRows(dailyScoresTable)).map(score => [score.date, score]),
  );
  return days.flatMap(day => {
    const values = getDayValues(day, scoreByDate.get(day.date));
    return Object.values(values).some(value => value !== null) ? { date: day.date, ...values } : [];
  });
}
