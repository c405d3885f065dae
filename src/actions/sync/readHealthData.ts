import { type DateRange, extendDateRange, getTimeRange } from '../../domain/dates/localDate';
import { getBounds, type TimeRange } from '../../domain/dates/time';
import type { TotalType } from '../../domain/health/samples';
import type { IntakeKind } from '../../domain/intake/intakeLog';
import { getHeartRateRange, HEART_RATE_INTERVAL_MIN } from '../../domain/sleep/overnightHeartRate';
import {
  getContextRange,
  type HealthReadings,
  type IntakeReadings,
  MAX_TIME_ZONE_SHIFT_DAYS,
} from '../../domain/sync/history';
import type { HealthStore } from '../../services/HealthStore';

async function readHeartSamples(healthStore: HealthStore, range: TimeRange) {
  const [hrv, restingHeartRate] = await Promise.all([
    healthStore.getQuantitySamples('hrv', range),
    healthStore.getQuantitySamples('restingHeartRate', range),
  ]);
  return { hrv, restingHeartRate };
}

async function readNights(healthStore: HealthStore, range: TimeRange) {
  const sleep = await healthStore.getSleepSamples(range);
  if (sleep.length === 0) {
    return {
      sleep,
      heartRate: [],
      respiratoryRate: [],
      wristTemperature: [],
      oxygenSaturation: [],
    };
  }
  const sleepBounds = getBounds(sleep);
  const [heartRate, respiratoryRate, wristTemperature, oxygenSaturation] = await Promise.all([
    healthStore.getHeartRateStatistics(getHeartRateRange(sleepBounds), HEART_RATE_INTERVAL_MIN),
    healthStore.getQuantitySamples('respiratoryRate', sleepBounds),
    healthStore.getQuantitySamples('wristTemperature', sleepBounds),
    healthStore.getQuantitySamples('oxygenSaturation', sleepBounds),
  ]);
  return { sleep, heartRate, respiratoryRate, wristTemperature, oxygenSaturation };
}

async function readDailyTotals(healthStore: HealthStore, type: TotalType, periods: TimeRange[]) {
  const totalsByPeriod = periods.map(period => healthStore.getDailyTotals(type, period));
  return (await Promise.all(totalsByPeriod)).flat();
}

async function readActivity(healthStore: HealthStore, periods: TimeRange[]) {
  const range = getBounds(periods);
  const [steps, activeEnergy, exercise, daylight, standHours, mindfulSessions, noise] =
    await Promise.all([
      readDailyTotals(healthStore, 'steps', periods),
      readDailyTotals(healthStore, 'activeEnergy', periods),
      readDailyTotals(healthStore, 'exercise', periods),
      readDailyTotals(healthStore, 'daylight', periods),
      healthStore.getStandHourSamples(range),
      healthStore.getMindfulSessions(range),
      healthStore.getQuantitySamples('noise', range),
    ]);
  return { steps, activeEnergy, exercise, daylight, standHours, mindfulSessions, noise };
}

async function readIntake(
  healthStore: HealthStore,
  kind: IntakeKind,
  periods: TimeRange[],
  sampleRange: TimeRange,
): Promise<IntakeReadings> {
  const [dailyTotals, samples] = await Promise.all([
    readDailyTotals(healthStore, kind, periods),
    healthStore.getIntakeSamples(kind, sampleRange),
  ]);
  return { dailyTotals, samples, isWritable: healthStore.canWriteIntake(kind) };
}

/**
 * Reads everything that determines the dates of `range`. `periods` is the time that those dates
 * cover, split at time zone changes. Rejects if any read fails.
 */
export async function readHealthData(
  healthStore: HealthStore,
  range: DateRange,
  periods = [getTimeRange(range)],
): Promise<HealthReadings> {
  // The padding also covers a night that starts on the date before `range`.
  const paddedRange = getTimeRange(
    extendDateRange(range, MAX_TIME_ZONE_SHIFT_DAYS, MAX_TIME_ZONE_SHIFT_DAYS),
  );
  const [heartSamples, nights, activity, water, caffeine] = await Promise.all([
    readHeartSamples(healthStore, getTimeRange(getContextRange(range))),
    readNights(healthStore, paddedRange),
    readActivity(healthStore, periods),
    readIntake(healthStore, 'water', periods, paddedRange),
    readIntake(healthStore, 'caffeine', periods, paddedRange),
  ]);
  return { measurements: { ...heartSamples, ...nights, ...activity }, intake: { water, caffeine } };
}
