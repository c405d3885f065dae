import { type DateRange, extendDateRange, getTimeRange } from '../../domain/dates/localDate';
import { getBounds, type TimeRange } from '../../domain/dates/time';
import type { IntakeKind } from '../../domain/intake/intakeLog';
import { getHeartRateRange, HEART_RATE_INTERVAL_MIN } from '../../domain/sleep/overnightHeartRate';
import {
  getContextRange,
  type HealthReadings,
  type IntakeReadings,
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

async function readActivity(healthStore: HealthStore, range: TimeRange) {
  const [steps, activeEnergy, exercise, daylight, standHours, mindfulSessions, noise] =
    await Promise.all([
      healthStore.getDailyTotals('steps', range),
      healthStore.getDailyTotals('activeEnergy', range),
      healthStore.getDailyTotals('exercise', range),
      healthStore.getDailyTotals('daylight', range),
      healthStore.getStandHourSamples(range),
      healthStore.getMindfulSessions(range),
      healthStore.getQuantitySamples('noise', range),
    ]);
  return { steps, activeEnergy, exercise, daylight, standHours, mindfulSessions, noise };
}

async function readIntake(
  healthStore: HealthStore,
  kind: IntakeKind,
  totalRange: TimeRange,
  sampleRange: TimeRange,
): Promise<IntakeReadings> {
  const [dailyTotals, samples] = await Promise.all([
    healthStore.getDailyTotals(kind, totalRange),
    healthStore.getIntakeSamples(kind, sampleRange),
  ]);
  return { dailyTotals, samples };
}

/** Reads everything that determines the dates of `range`. Rejects if any read fails. */
export async function readHealthData(
  healthStore: HealthStore,
  range: DateRange,
): Promise<HealthReadings> {
  const exactRange = getTimeRange(range);
  // A night starts on an earlier date, and a time zone change moves an instant by up to 2 dates.
  const paddedRange = getTimeRange(extendDateRange(range, 2, 2));
  const [heartSamples, nights, activity, water, caffeine] = await Promise.all([
    readHeartSamples(healthStore, getTimeRange(getContextRange(range))),
    readNights(healthStore, paddedRange),
    readActivity(healthStore, exactRange),
    readIntake(healthStore, 'water', exactRange, paddedRange),
    readIntake(healthStore, 'caffeine', exactRange, paddedRange),
  ]);
  return { measurements: { ...heartSamples, ...nights, ...activity }, intake: { water, caffeine } };
}
