import { configureBackgroundTypes, subscribeToChanges } from '@kingstinct/react-native-healthkit';

import { subscribeToHealthChanges } from './subscribeToHealthChanges';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  configureBackgroundTypes: jest.fn(),
  subscribeToChanges: jest.fn(),
}));

const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';

const callbacks = new Map();
const listener = jest.fn();

beforeEach(() => {
  listener.mockReset().mockResolvedValue(undefined);
  // Like the library, configuration removes the callbacks asynchronously.
  configureBackgroundTypes.mockImplementation(() =>
    Promise.resolve().then(() => callbacks.clear()),
  );
  subscribeToChanges.mockImplementation((identifier, callback) => {
    callbacks.set(identifier, callback);
    return { remove: () => callbacks.delete(identifier) };
  });
});

describe('subscribeToHealthChanges', () => {
  it('configures background delivery with HKUpdateFrequency.immediate', async () => {
    await subscribeToHealthChanges(listener);

    expect(configureBackgroundTypes).toHaveBeenCalledWith([HRV, RESTING_HEART_RATE, SLEEP], 1);
  });

  it.each([HRV, RESTING_HEART_RATE, SLEEP])(
    'calls the listener when %s changes',
    async typeIdentifier => {
      await subscribeToHealthChanges(listener);

      callbacks.get(typeIdentifier)({ typeIdentifier });

      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  it('does not call the listener for an observer error', async () => {
    await subscribeToHealthChanges(listener);

    callbacks.get(HRV)({ typeIdentifier: HRV, errorMessage: 'Authorization not determined' });

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes every callback on unsubscribe', async () => {
    const unsubscribe = await subscribeToHealthChanges(listener);

    unsubscribe();

    expect(callbacks.size).toBe(0);
  });
});
