import { getResetTime } from '../../database/resetQueries';
import { getSettings } from '../../database/settingsQueries';
import { getLatestStressSample } from '../../database/stressQueries';
import { dailyScoresTable } from '../../database/tables';
import { isCalibrating } from '../../domain/stress/baseline';
import { getScoreDate } from '../../domain/stress/dailyScore';
import { getGrade } from '../../domain/stress/grade';
import type { AppServices } from '../AppServices';

/** Sends the Dashboard's score and the latest HRV to the watch. */
export async function publishWatchState({
  clock,
  database,
  watchSession,
}: AppServices): Promise<void> {
  const [score, latestSample, { units }, resetAtMs] = await Promise.all([
    database.getRow(dailyScoresTable, getScoreDate(clock.getNowMs())),
    getLatestStressSample(database),
    getSettings(database),
    getResetTime(database),
  ]);
  const reading = score &&
    latestSample && {
      stress: score.stress,
      grade: getGrade(score.stress),
      isCalibrating: isCalibrating(score),
      hrvMs: latestSample.hrvMs,
      updatedAtMs: latestSample.atMs,
    };
  await watchSession.publishState({ reading, units, resetAtMs });
}
