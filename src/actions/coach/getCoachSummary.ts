import {
  type CoachDay,
  coachDaySchema,
  type CoachSummary,
  MAX_SUMMARY_DAYS,
} from '../../../contracts/coach';
import type { AppDatabase } from '../../database/AppDatabase';
import { getDailyMetrics } from '../../database/metricQueries';
import { getSettings } from '../../database/settingsQueries';
import { dailyScoresTable, sleepNightsTable } from '../../database/tables';
import {
  extendDateRange,
  filterByDateRange,
  getRangeBefore,
  getRangeEndingOn,
  type LocalDate,
} from '../../domain/dates/localDate';
import { computeMean } from '../../domain/math/numbers';
import type { DailyMetrics } from '../../domain/metrics/dailyMetrics';
import { computeMetricAverage } from '../../domain/metrics/metricStatistics';
import { isPartialSleep } from '../../domain/sleep/sleepNight';
import { computeSleepQuality } from '../../domain/sleep/sleepQuality';
import { USUAL_SLEEP_NIGHT_COUNT } from '../../domain/sleep/usualSleep';
import { isCalibrating } from '../../domain/stress/baseline';
import { computeBaselineStress, type DailyScore } from '../../domain/stress/dailyScore';

const AVERAGED_METRICS = [
  'sleepMin',
  'inBedMin',
  'steps',
  'activeKcal',
  'exerciseMin',
  'standH',
  'daylightMin',
  'mindfulMin',
  'noiseDb',
  'waterMl',
  'caffeineMg',
] as const;

const STAGE_FIELDS = ['deepMin', 'remMin', 'coreMin', 'awakeMin'] as const;

const dayFieldsSchema = coachDaySchema.partial();

/** One value outside the contract's range, such as another app's typo, would fail every request. */
function clearInvalidValues<Values extends object>(values: Values): Values {
  const clearedEntries = Object.entries(values)
    .filter(entry => !dayFieldsSchema.safeParse(Object.fromEntries([entry])).success)
    .map(([field]) => [field, null] as const);
  return { ...values, ...Object.fromEntries(clearedEntries) };
}

/** Lists each field, so that nothing added to DailyMetrics leaves the phone by accident. */
function createCoachDay(
  day: DailyMetrics,
  score: DailyScore | undefined,
  sleepQuality: number | null,
): CoachDay {
  return clearInvalidValues({
    date: day.date,
    stress: score?.stress ?? null,
    hrvMs: score?.hrvMs ?? null,
    restingHr: score?.restingHr ?? null,
    averageStress: day.averageStress,
    averageHrvMs: day.hrvMs,
    sleepMin: day.sleepMin,
    deepMin: day.deepMin,
    remMin: day.remMin,
    coreMin: day.coreMin,
    awakeMin: day.awakeMin,
    inBedMin: day.inBedMin,
    sleepQuality,
    steps: day.steps,
    activeKcal: day.activeKcal,
    exerciseMin: day.exerciseMin,
    standH: day.standH,
    daylightMin: day.daylightMin,
    mindfulMin: day.mindfulMin,
    noiseDb: day.noiseDb,
    noiseDurationMin: day.noiseDurationMin,
    waterMl: day.waterMl,
    caffeineMg: day.caffeineMg,
  });
}

function computeWeekAverages(
  days: readonly DailyMetrics[],
  scores: readonly DailyScore[],
  today: LocalDate,
): CoachSummary['previousWeek'] {
  const completeNights = days.filter(day => !isPartialSleep(day));
  return clearInvalidValues({
    stress: computeMean(scores.map(score => score.stress)),
    hrvMs: computeMean(scores.map(score => score.hrvMs)),
    restingHr: computeMean(scores.map(score => score.restingHr)),
    averageStress: computeMean(days.map(day => day.averageStress)),
    averageHrvMs: computeMean(days.map(day => day.hrvMs)),
    ...Object.fromEntries(
      STAGE_FIELDS.map(field => [field, computeMean(completeNights.map(day => day[field]))]),
    ),
    ...Object.fromEntries(
      AVERAGED_METRICS.map(metric => [metric, computeMetricAverage(days, metric, today)]),
    ),
  });
}

/** Returns the aggregated numbers that accompany a question. */
export async function getCoachSummary(
  database: AppDatabase,
  today: LocalDate,
): Promise<CoachSummary> {
  const week = getRangeEndingOn(today, MAX_SUMMARY_DAYS);
  const previousWeek = getRangeBefore(week.firstDate, MAX_SUMMARY_DAYS);
  const range = extendDateRange(week, USUAL_SLEEP_NIGHT_COUNT, 0);
  const [days, scores, nights, { units }] = await Promise.all([
    getDailyMetrics(database, range),
    database.getRows(dailyScoresTable, range),
    database.getRows(sleepNightsTable, week),
    getSettings(database),
  ]);
  const todayScore = scores.find(score => score.date === today && !isCalibrating(score));
  return {
    days: filterByDateRange(days, week).map(day => {
      const night = nights.find(({ date }) => date === day.date);
      const quality = night && computeSleepQuality(night, days);
      return createCoachDay(
        day,
        scores.find(({ date }) => date === day.date),
        quality?.score ?? null,
      );
    }),
    baselines: todayScore && {
      stress: computeBaselineStress(scores, today),
      hrvMs: todayScore.baselineHrv,
      restingHr: todayScore.baselineRestingHr,
    },
    previousWeek: computeWeekAverages(
      filterByDateRange(days, previousWeek),
      filterByDateRange(scores, previousWeek),
      today,
    ),
    units,
  };
}
