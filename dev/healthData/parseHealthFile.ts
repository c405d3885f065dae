import { z } from 'zod/v3';

import { ML_PER_US_FLUID_OUNCE } from '../../src/domain/intake/intakeUnits';
import type { FakeSample, NumericSampleType } from '../fakes/fakeSamples';

/** The type of each identifier, and the unit in which the app reads it. */
const QUANTITY_TYPES: Record<string, { type: NumericSampleType; unit: string } | undefined> = {
  HKQuantityTypeIdentifierHeartRateVariabilitySDNN: { type: 'hrv', unit: 'ms' },
  HKQuantityTypeIdentifierRestingHeartRate: { type: 'restingHeartRate', unit: 'count/min' },
  HKQuantityTypeIdentifierHeartRate: { type: 'heartRate', unit: 'count/min' },
  HKQuantityTypeIdentifierStepCount: { type: 'steps', unit: 'count' },
  HKQuantityTypeIdentifierActiveEnergyBurned: { type: 'activeEnergy', unit: 'kcal' },
  HKQuantityTypeIdentifierAppleExerciseTime: { type: 'exercise', unit: 'min' },
  HKQuantityTypeIdentifierTimeInDaylight: { type: 'daylight', unit: 'min' },
  HKQuantityTypeIdentifierEnvironmentalAudioExposure: { type: 'noise', unit: 'dBASPL' },
  HKQuantityTypeIdentifierRespiratoryRate: { type: 'respiratoryRate', unit: 'count/min' },
  HKQuantityTypeIdentifierAppleSleepingWristTemperature: { type: 'wristTemperature', unit: 'degC' },
  HKQuantityTypeIdentifierOxygenSaturation: { type: 'oxygenSaturation', unit: '%' },
  HKQuantityTypeIdentifierDietaryWater: { type: 'water', unit: 'mL' },
  HKQuantityTypeIdentifierDietaryCaffeine: { type: 'caffeine', unit: 'mg' },
};

/** The other units of Apple Health exports, keyed by "source unit>app unit". */
const UNIT_CONVERSIONS: Record<string, ((value: number) => number) | undefined> = {
  'degF>degC': value => (value - 32) / 1.8,
  'Cal>kcal': value => value,
  'kJ>kcal': value => value / 4.184,
  'L>mL': value => value * 1000,
  'fl_oz_us>mL': value => value * ML_PER_US_FLUID_OUNCE,
};

const SLEEP_VALUES = {
  HKCategoryValueSleepAnalysisInBed: 'inBed',
  HKCategoryValueSleepAnalysisAwake: 'awake',
  HKCategoryValueSleepAnalysisAsleep: 'unspecified',
  HKCategoryValueSleepAnalysisAsleepUnspecified: 'unspecified',
  HKCategoryValueSleepAnalysisAsleepCore: 'core',
  HKCategoryValueSleepAnalysisAsleepDeep: 'deep',
  HKCategoryValueSleepAnalysisAsleepREM: 'rem',
} as const;

const STAND_HOUR_VALUES = {
  HKCategoryValueAppleStandHourStood: 'stood',
  HKCategoryValueAppleStandHourIdle: 'idle',
} as const;

const TIME_ERROR_MESSAGE = 'Expected an ISO 8601 time such as 2027-01-08T06:12:00-06:00';

const timeSchema = z
  .string()
  .transform(text => text.replace(' ', 'T'))
  .pipe(z.string().datetime({ offset: true, local: true, message: TIME_ERROR_MESSAGE }))
  .transform(Date.parse)
  .refine(Number.isFinite, TIME_ERROR_MESSAGE);

const typeSchema = z.object({ type: z.string() });

const sampleSchema = z.object({
  start: timeSchema,
  end: timeSchema,
  source: z.string().trim().toLowerCase().min(1),
});

const quantitySchema = z.object({ value: z.number(), unit: z.string() });

const categorySchema = z.object({ value: z.string() });

function parseCategoryValue<Value>(record: unknown, valuesByName: Record<string, Value>): Value {
  const name = categorySchema.parse(record).value;
  const value = valuesByName[name];
  if (value === undefined) {
    throw new Error(
      `value must be one of ${Object.keys(valuesByName).join(', ')}, received ${name}`,
    );
  }
  return value;
}

function parseQuantityValue(record: unknown, expectedUnit: string): number {
  const { value, unit } = quantitySchema.parse(record);
  const convertedValue =
    unit === expectedUnit ? value : UNIT_CONVERSIONS[`${unit}>${expectedUnit}`]?.(value);
  if (convertedValue === undefined) {
    throw new Error(`unit must be ${expectedUnit}, received ${unit}`);
  }
  return convertedValue;
}

/** Returns null for a type that the app does not read. */
function parseTypeAndValue(record: unknown) {
  const { type } = typeSchema.parse(record);
  const quantityType = QUANTITY_TYPES[type];
  if (quantityType) {
    return { type: quantityType.type, value: parseQuantityValue(record, quantityType.unit) };
  }
  switch (type) {
    case 'HKCategoryTypeIdentifierSleepAnalysis':
      return { type: 'sleep', value: parseCategoryValue(record, SLEEP_VALUES) } as const;
    case 'HKCategoryTypeIdentifierAppleStandHour':
      return { type: 'standHour', value: parseCategoryValue(record, STAND_HOUR_VALUES) } as const;
    case 'HKCategoryTypeIdentifierMindfulSession':
      return { type: 'mindfulSession', value: null } as const;
    default:
      return null;
  }
}

function parseRecord(record: unknown): FakeSample | null {
  const typeAndValue = parseTypeAndValue(record);
  if (!typeAndValue) {
    return null;
  }
  const { start, end, source } = sampleSchema.parse(record);
  return { startMs: start, endMs: end, sourceId: source, ...typeAndValue };
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues.map(issue => [...issue.path, issue.message].join(': ')).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Parses JSON Lines with one health sample a line. An invalid line throws an error that names it. */
export function parseHealthFile(text: string): FakeSample[] {
  return text.split(/\r\n?|\n/).flatMap((line, lineIndex) => {
    try {
      return line.trim() === '' ? [] : (parseRecord(JSON.parse(line)) ?? []);
    } catch (error) {
      throw new Error(`Line ${lineIndex + 1}: ${describeError(error)}`, { cause: error });
    }
  });
}
