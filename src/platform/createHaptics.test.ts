import { trigger } from 'react-native-haptic-feedback';

import { createHaptics } from './createHaptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

describe('createHaptics', () => {
  it.each([
    ['selection', 'selection'],
    ['impact', 'impactMedium'],
    ['success', 'notificationSuccess'],
    ['error', 'notificationError'],
  ])('plays %s as the feedback type %s', (kind, expectedType) => {
    createHaptics().playHaptic(kind);

    expect(trigger).toHaveBeenLastCalledWith(expectedType);
  });
});
