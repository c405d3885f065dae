import { queryCategorySamples, queryQuantitySamples } from '@kingstinct/react-native-healthkit';

import {
  getMindfulSessions,
  getQuantitySamples,
  getSleepSamples,
  getStandHourSamples,
} from './samples';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
}));

const WATCH_BUNDLE_ID = 'com.apple.health.6F1C2B7E-3D41-4A0C-9B55-0E8A7C1D2F34';

const startDate = new Date('2027-01-07T00:00:00-06:00');
const endDate = new Date('2027-01-09T00:00:00-06:00');
const range = { startMs: startDate.getTime(), endMs: endDate.getTime() };
const filter = { date: { startDate, endDate } };

function createSample(overrides) {
  return {
    startDate: new Date(1_799_330_000_000),
    endDate: new Date(1_799_330_060_000),
    sourceRevision: { source: { bundleIdentifier: WATCH_BUNDLE_ID }, productType: 'Watch7,1' },
    ...overrides,
  };
}

beforeEach(() => {
  queryQuantitySamples.mockReset().mockResolvedValue([]);
  queryCategorySamples.mockReset().mockResolvedValue([]);
});

describe('getQuantitySamples', () => {
  it.each([
    ['hrv', 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', 'ms'],
    ['restingHeartRate', 'HKQuantityTypeIdentifierRestingHeartRate', 'count/min'],
    ['noise', 'HKQuantityTypeIdentifierEnvironmentalAudioExposure', 'dBASPL'],
    ['exercise', 'HKQuantityTypeIdentifierAppleExerciseTime', 'min'],
    ['respiratoryRate', 'HKQuantityTypeIdentifierRespiratoryRate', 'count/min'],
    ['wristTemperature', 'HKQuantityTypeIdentifierAppleSleepingWristTemperature', 'degC'],
    ['oxygenSaturation', 'HKQuantityTypeIdentifierOxygenSaturation', '%'],
  ])('queries every %s sample as %s in %s', async (type, identifier, unit) => {
    await getQuantitySamples(type, range);

    expect(queryQuantitySamples).toHaveBeenCalledWith(identifier, { filter, limit: 0, unit });
  });

  it('converts a sample that the watch measured', async () => {
    queryQuantitySamples.mockResolvedValue([createSample({ quantity: 48.2 })]);

    expect(await getQuantitySamples('hrv', range)).toEqual([
      {
        startMs: 1_799_330_000_000,
        endMs: 1_799_330_060_000,
        value: 48.2,
        sourceId: WATCH_BUNDLE_ID,
        isAppleWatch: true,
      },
    ]);
  });

  it.each([
    ['the iPhone', 'com.apple.health.0B9D4E62-77A1-4C3F-8E10-5A6B7C8D9E0F', 'iPhone16,1'],
    ['a manual entry', 'com.apple.Health', 'iPhone16,1'],
    ['a third-party watch app', 'com.example.sleep.watchkitapp', 'Watch7,1'],
    ['a source without a product type', 'com.apple.Health', undefined],
  ])('sets isAppleWatch to false for %s', async (_source, bundleIdentifier, productType) => {
    const sourceRevision = { source: { bundleIdentifier }, productType };
    queryQuantitySamples.mockResolvedValue([createSample({ quantity: 48.2, sourceRevision })]);

    expect(await getQuantitySamples('hrv', range)).toMatchObject([{ isAppleWatch: false }]);
  });

  it('rejects when the phone is locked', async () => {
    queryQuantitySamples.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=6'));

    await expect(getQuantitySamples('hrv', range)).rejects.toThrow('Code=6');
  });
});

describe('category queries', () => {
  it.each([
    ['HKCategoryTypeIdentifierSleepAnalysis', getSleepSamples],
    ['HKCategoryTypeIdentifierAppleStandHour', getStandHourSamples],
    ['HKCategoryTypeIdentifierMindfulSession', getMindfulSessions],
  ])('queries every %s sample', async (identifier, getSamples) => {
    await getSamples(range);

    expect(queryCategorySamples).toHaveBeenCalledWith(identifier, { filter, limit: 0 });
  });

  it.each([
    [0, 'inBed'],
    [1, 'unspecified'],
    [2, 'awake'],
    [3, 'core'],
    [4, 'deep'],
    [5, 'rem'],
  ])('maps sleep value %i to %s', async (value, expectedValue) => {
    queryCategorySamples.mockResolvedValue([createSample({ value })]);

    expect(await getSleepSamples(range)).toMatchObject([{ value: expectedValue }]);
  });

  it('omits a sleep sample with an unknown value', async () => {
    queryCategorySamples.mockResolvedValue([createSample({ value: 6 })]);

    expect(await getSleepSamples(range)).toEqual([]);
  });

  it.each([
    [0, 'stood'],
    [1, 'idle'],
  ])('maps stand hour value %i to %s', async (value, expectedValue) => {
    queryCategorySamples.mockResolvedValue([createSample({ value })]);

    expect(await getStandHourSamples(range)).toMatchObject([{ value: expectedValue }]);
  });

  it('returns mindful sessions as time ranges', async () => {
    queryCategorySamples.mockResolvedValue([createSample({ value: 0 })]);

    expect(await getMindfulSessions(range)).toEqual([
      { startMs: 1_799_330_000_000, endMs: 1_799_330_060_000 },
    ]);
  });
});
