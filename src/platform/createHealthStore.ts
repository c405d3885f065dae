import { isHealthDataAvailable, requestAuthorization } from '@kingstinct/react-native-healthkit';

import { INTAKE_KINDS } from '../domain/intake/intakeLog';
import type { HealthStore } from '../services/HealthStore';
import { CATEGORY_IDENTIFIERS, QUANTITY_TYPES } from './healthKit/healthKitTypes';
import {
  canWriteIntake,
  deleteIntakeSample,
  getIntakeSamples,
  saveIntakeSample,
} from './healthKit/intakeSamples';
import {
  getMindfulSessions,
  getQuantitySamples,
  getSleepSamples,
  getStandHourSamples,
} from './healthKit/samples';
import { getDailyTotals, getHeartRateStatistics } from './healthKit/statistics';
import { subscribeToHealthChanges } from './healthKit/subscribeToHealthChanges';

async function requestAccess(): Promise<void> {
  await requestAuthorization({
    toRead: [
      ...Object.values(QUANTITY_TYPES).map(type => type.identifier),
      ...Object.values(CATEGORY_IDENTIFIERS),
    ],
    toShare: INTAKE_KINDS.map(kind => QUANTITY_TYPES[kind].identifier),
  });
}

export function createHealthStore(): HealthStore {
  return {
    isAvailable: () => isHealthDataAvailable(),
    requestAccess,
    getQuantitySamples,
    getSleepSamples,
    getStandHourSamples,
    getMindfulSessions,
    getDailyTotals,
    getHeartRateStatistics,
    getIntakeSamples,
    canWriteIntake,
    saveIntakeSample,
    deleteIntakeSample,
    subscribeToChanges: subscribeToHealthChanges,
  };
}
