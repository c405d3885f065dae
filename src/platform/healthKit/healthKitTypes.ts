import type {
  CategoryTypeIdentifier,
  QuantityTypeIdentifier,
} from '@kingstinct/react-native-healthkit';

import type { QuantityType, TotalType } from '../../domain/health/samples';

interface HealthKitQuantityType {
  identifier: QuantityTypeIdentifier;
  /** A query without a unit returns values in the user's preferred unit. */
  unit: string;
}

export const QUANTITY_TYPES = {
  activeEnergy: { identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal' },
  caffeine: { identifier: 'HKQuantityTypeIdentifierDietaryCaffeine', unit: 'mg' },
  daylight: { identifier: 'HKQuantityTypeIdentifierTimeInDaylight', unit: 'min' },
  exercise: { identifier: 'HKQuantityTypeIdentifierAppleExerciseTime', unit: 'min' },
  heartRate: { identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
  hrv: { identifier: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms' },
  noise: { identifier: 'HKQuantityTypeIdentifierEnvironmentalAudioExposure', unit: 'dBASPL' },
  oxygenSaturation: { identifier: 'HKQuantityTypeIdentifierOxygenSaturation', unit: '%' },
  respiratoryRate: { identifier: 'HKQuantityTypeIdentifierRespiratoryRate', unit: 'count/min' },
  restingHeartRate: { identifier: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  water: { identifier: 'HKQuantityTypeIdentifierDietaryWater', unit: 'mL' },
  wristTemperature: {
    identifier: 'HKQuantityTypeIdentifierAppleSleepingWristTemperature',
    unit: 'degC',
  },
} as const satisfies Record<QuantityType | TotalType | 'heartRate', HealthKitQuantityType>;

export const CATEGORY_IDENTIFIERS = {
  mindfulSession: 'HKCategoryTypeIdentifierMindfulSession',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  standHour: 'HKCategoryTypeIdentifierAppleStandHour',
} as const satisfies Record<string, CategoryTypeIdentifier>;
