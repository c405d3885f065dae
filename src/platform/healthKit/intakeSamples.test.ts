import {
  deleteObjects,
  queryQuantitySamples,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';

import { deleteIntakeSample, getIntakeSamples, saveIntakeSample } from './intakeSamples';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  currentAppSource: () => ({ bundleIdentifier: 'com.example.stressrecovery' }),
  deleteObjects: jest.fn(),
  queryQuantitySamples: jest.fn(),
  saveQuantitySample: jest.fn(),
}));

const LOG_ID = '3b241101-e2bb-4255-8caf-4136c566a962';
const SAMPLE_ID = 'C56A4180-65AA-42EC-A945-5FD21DEC0538';
const AT_MS = 1_799_330_000_000;

beforeEach(() => {
  jest.resetAllMocks();
});

describe('getIntakeSamples', () => {
  const startDate = new Date('2027-01-07T00:00:00-06:00');
  const endDate = new Date('2027-01-09T00:00:00-06:00');
  const range = { startMs: startDate.getTime(), endMs: endDate.getTime() };

  function createSample(bundleIdentifier) {
    return {
      uuid: SAMPLE_ID,
      startDate: new Date(AT_MS),
      quantity: 250,
      metadata: { HKExternalUUID: LOG_ID },
      sourceRevision: { source: { bundleIdentifier } },
    };
  }

  it('queries every sample in the range', async () => {
    queryQuantitySamples.mockResolvedValue([]);

    await getIntakeSamples('caffeine', range);

    expect(queryQuantitySamples).toHaveBeenCalledWith('HKQuantityTypeIdentifierDietaryCaffeine', {
      filter: { date: { startDate, endDate } },
      limit: 0,
      unit: 'mg',
    });
  });

  it('returns the log ID of a sample that this app wrote', async () => {
    queryQuantitySamples.mockResolvedValue([createSample('com.example.stressrecovery')]);

    expect(await getIntakeSamples('water', range)).toEqual([
      { sampleId: SAMPLE_ID, intakeLogId: LOG_ID, atMs: AT_MS, amount: 250 },
    ]);
  });

  it('ignores the external UUID of a sample that another app wrote', async () => {
    queryQuantitySamples.mockResolvedValue([createSample('com.example.water')]);

    expect(await getIntakeSamples('water', range)).toMatchObject([{ intakeLogId: null }]);
  });
});

describe('saveIntakeSample', () => {
  const log = { id: LOG_ID, kind: 'water', amount: 250, atMs: AT_MS };

  it.each([
    ['water', 'HKQuantityTypeIdentifierDietaryWater', 'mL'],
    ['caffeine', 'HKQuantityTypeIdentifierDietaryCaffeine', 'mg'],
  ])('writes %s as %s in %s, with the time and ID of the log', async (kind, identifier, unit) => {
    saveQuantitySample.mockResolvedValue({ uuid: SAMPLE_ID });

    await saveIntakeSample({ ...log, kind });

    expect(saveQuantitySample).toHaveBeenCalledWith(
      identifier,
      unit,
      250,
      new Date(AT_MS),
      new Date(AT_MS),
      { HKExternalUUID: LOG_ID },
    );
  });

  it('returns the UUID of the sample', async () => {
    saveQuantitySample.mockResolvedValue({ uuid: SAMPLE_ID });

    expect(await saveIntakeSample(log)).toBe(SAMPLE_ID);
  });

  it('rejects when the library resolves without a sample', async () => {
    saveQuantitySample.mockResolvedValue(undefined);

    await expect(saveIntakeSample(log)).rejects.toThrow('HealthKit saved no sample');
  });
});

describe('deleteIntakeSample', () => {
  it('filters by the UUID alone', async () => {
    await deleteIntakeSample('water', SAMPLE_ID);

    expect(deleteObjects).toHaveBeenCalledWith('HKQuantityTypeIdentifierDietaryWater', {
      uuid: SAMPLE_ID,
    });
  });

  it.each(['', 'sample-1', 'C56A4180-65AA-42EC-A945'])(
    'rejects the sampleId "%s" without deleting',
    async sampleId => {
      await expect(deleteIntakeSample('water', sampleId)).rejects.toThrow('must be a UUID');
      expect(deleteObjects).not.toHaveBeenCalled();
    },
  );

  it('resolves when HealthKit deletes 0 samples', async () => {
    deleteObjects.mockResolvedValue(0);

    await expect(deleteIntakeSample('water', SAMPLE_ID)).resolves.toBeUndefined();
  });

  it('resolves when HealthKit reports errorNoData', async () => {
    deleteObjects.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=11'));

    await expect(deleteIntakeSample('water', SAMPLE_ID)).resolves.toBeUndefined();
  });

  it('rejects when write access is denied', async () => {
    deleteObjects.mockRejectedValue(new Error('Error Domain=com.apple.healthkit Code=4'));

    await expect(deleteIntakeSample('water', SAMPLE_ID)).rejects.toThrow('Code=4');
  });
});
