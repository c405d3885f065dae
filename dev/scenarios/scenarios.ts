import noop from 'lodash/noop';

import { createIntakeLog } from '../../src/actions/intake/createIntakeLog';
import { syncHealthData } from '../../src/actions/sync/syncHealthData';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  addNap,
  addTimeInBed,
  changeValues,
  removeHrvAfter,
  removeSleepBetween,
  removeSleepStages,
  removeTypes,
  removeWatchOn,
  setTodayStress,
  shiftLastNight,
  shiftYesterdayRestingHr,
} from './sampleEdits';
import type { Scenario } from './Scenario';
import { logMorningEntries, tagHabits } from './userActions';

/** Makes the sync hang after it has completed `batchCount` batches. */
function suspendSyncAfter(batchCount: number) {
  return ({ healthStore }: FakeServices) => {
    const getSleepSamples = healthStore.getSleepSamples.bind(healthStore);
    let readCount = 0;
    healthStore.getSleepSamples = range => {
      readCount += 1;
      return readCount > batchCount ? new Promise(noop) : getSleepSamples(range);
    };
  };
}

export const FIRST_LAUNCH_SCENARIO: Scenario = { isFirstLaunch: true, dateCount: 400 };

const AFTERNOON: Scenario = { time: [14, 15] };

export const SCENARIOS = {
  'first-launch': FIRST_LAUNCH_SCENARIO,
  'slow-import': { isFirstLaunch: true, configureFakes: suspendSyncAfter(0) },
  'health-unavailable': {
    isFirstLaunch: true,
    configureFakes: ({ healthStore }) => {
      healthStore.isSupported = false;
    },
  },
  loading: { isSyncPending: true, configureFakes: suspendSyncAfter(0) },
  importing: {
    isSyncPending: true,
    sampleEdits: [setTodayStress(34)],
    configureFakes: suspendSyncAfter(4),
  },
  great: { sampleEdits: [shiftYesterdayRestingHr(-7), setTodayStress(18)] },
  good: { sampleEdits: [shiftYesterdayRestingHr(-4), setTodayStress(34)] },
  fair: { sampleEdits: [setTodayStress(52)] },
  poor: { sampleEdits: [shiftYesterdayRestingHr(5), setTodayStress(70)] },
  afternoon: {
    ...AFTERNOON,
    performActions: async (services, _fakes, today) => {
      await logMorningEntries(services, today);
      await tagHabits(services, today);
    },
  },
  'full-history': { time: [19, 30], dateCount: 430 },
  ounces: {
    ...AFTERNOON,
    settings: { units: 'oz' },
    performActions: (services, _fakes, today) => logMorningEntries(services, today),
  },
  'failed-write': {
    ...AFTERNOON,
    performActions: async (services, { healthStore }, today) => {
      await logMorningEntries(services, today);
      healthStore.isWriteDenied = true;
      await createIntakeLog(services, { kind: 'water', amount: 250 });
    },
  },
  'failed-refresh': {
    sampleEdits: [setTodayStress(34)],
    performActions: (services, { healthStore }) => {
      healthStore.isLocked = true;
      return syncHealthData(services);
    },
  },
  calibrating: { dateCount: 3, sampleEdits: [setTodayStress(42)] },
  'one-reading': { sampleEdits: [setTodayStress(34), removeHrvAfter(2)] },
  'first-reading': { dateCount: 1, sampleEdits: [setTodayStress(34), removeHrvAfter(2)] },
  'before-five': { time: [3, 20] },
  'no-hrv': { sampleEdits: [removeTypes('hrv', 'sleep')] },
  'no-health-data': {
    configureFakes: ({ healthStore }) => {
      healthStore.deniedReadTypes = 'all';
    },
  },
  'partial-data': {
    sampleEdits: [
      setTodayStress(41),
      addTimeInBed,
      removeSleepBetween(2, 8),
      removeTypes('daylight', 'mindfulSession', 'noise', 'water', 'caffeine'),
    ],
  },
  gaps: { sampleEdits: [removeWatchOn(3, 4, 11, 12, 13, 15, 22)] },
  'no-stages': { sampleEdits: [removeSleepStages] },
  'in-bed-only': { sampleEdits: [removeTypes('sleep', 'heartRate'), addTimeInBed] },
  'split-night': { time: [16, 5], sampleEdits: [removeSleepBetween(2, 3), addNap] },
  'no-heart-rate': { sampleEdits: [removeTypes('heartRate')] },
  illness: {
    sampleEdits: [
      setTodayStress(74),
      shiftLastNight('heartRate', 10),
      shiftLastNight('respiratoryRate', 1.6),
      shiftLastNight('wristTemperature', 0.8),
    ],
  },
  'bio-age-younger': {
    sampleEdits: [
      changeValues('hrv', value => value * 1.3),
      changeValues('restingHeartRate', value => value - 4),
    ],
  },
  'bio-age-older': {
    sampleEdits: [
      changeValues('hrv', value => value * 0.6),
      changeValues('restingHeartRate', value => value + 12),
    ],
  },
  'bio-age-equal': {
    sampleEdits: [changeValues('hrv', () => 52), changeValues('restingHeartRate', () => 59)],
  },
  offline: { configureFakes: ({ networkMonitor }) => networkMonitor.setOnline(false) },
  'notifications-denied': {
    configureFakes: ({ notifier }) => {
      notifier.promptAnswer = 'denied';
    },
  },
  'database-error': {
    isFirstLaunch: true,
    configureFakes: fakes => {
      const { createDatabaseAdapter } = fakes;
      let attemptCount = 0;
      fakes.createDatabaseAdapter = definition => {
        attemptCount += 1;
        return attemptCount === 1
          ? Promise.reject(new Error('SQLITE_FULL'))
          : createDatabaseAdapter(definition);
      };
    },
  },
  'unexpected-error': {
    performActions: ({ database }) => {
      database.queryRows = () => Promise.reject(new Error('SQLITE_IOERR'));
      return Promise.resolve();
    },
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
