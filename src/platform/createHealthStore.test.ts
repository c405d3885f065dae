import {
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import { createHealthStore } from './createHealthStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
}));

describe('createHealthStore', () => {
  it.each([true, false])('returns %s when isHealthDataAvailable does', isAvailable => {
    isHealthDataAvailable.mockReturnValue(isAvailable);

    expect(createHealthStore().isAvailable()).toBe(isAvailable);
  });

  it.each([
    [false, 0],
    [false, 1],
    [true, 2],
  ])('reports write access as %s for authorization status %d', (canWrite, status) => {
    authorizationStatusFor.mockImplementation(identifier =>
      identifier === 'HKQuantityTypeIdentifierDietaryWater' ? status : 0,
    );

    expect(createHealthStore().canWriteIntake('water')).toBe(canWrite);
  });

  it('requests read access to every metric', async () => {
    await createHealthStore().requestAccess();

    const [{ toRead }] = requestAuthorization.mock.lastCall;
    expect(toRead).toEqual([
      'HKQuantityTypeIdentifierActiveEnergyBurned',
      'HKQuantityTypeIdentifierDietaryCaffeine',
      'HKQuantityTypeIdentifierTimeInDaylight',
      'HKQuantityTypeIdentifierAppleExerciseTime',
      'HKQuantityTypeIdentifierHeartRate',
      'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
      'HKQuantityTypeIdentifierEnvironmentalAudioExposure',
      'HKQuantityTypeIdentifierOxygenSaturation',
      'HKQuantityTypeIdentifierRespiratoryRate',
      'HKQuantityTypeIdentifierRestingHeartRate',
      'HKQuantityTypeIdentifierStepCount',
      'HKQuantityTypeIdentifierDietaryWater',
      'HKQuantityTypeIdentifierAppleSleepingWristTemperature',
      'HKCategoryTypeIdentifierMindfulSession',
      'HKCategoryTypeIdentifierSleepAnalysis',
      'HKCategoryTypeIdentifierAppleStandHour',
    ]);
  });

  it('requests write access only to water and caffeine', async () => {
    await createHealthStore().requestAccess();

    const [{ toShare }] = requestAuthorization.mock.lastCall;
    expect(toShare).toEqual([
      'HKQuantityTypeIdentifierDietaryWater',
      'HKQuantityTypeIdentifierDietaryCaffeine',
    ]);
  });
});
