import { Notifications } from 'react-native-notifications';

import { hasPermission, requestPermission } from './permission';

jest.mock('react-native-notifications', () => ({
  Notifications: {
    events: jest.fn(),
    ios: { checkPermissions: jest.fn() },
    registerRemoteNotifications: jest.fn(),
  },
}));

const DISABLED_SETTINGS = { alert: false, lockScreen: false, notificationCenter: false };
const ENABLED_SETTINGS = { alert: true, lockScreen: true, notificationCenter: true };

const listeners = new Map();

function addListener(eventName, listener) {
  listeners.set(eventName, listener);
  return { remove: () => listeners.delete(eventName) };
}

function setPromptAnswer(eventName, settings) {
  Notifications.registerRemoteNotifications.mockImplementation(() => {
    setTimeout(() => {
      Notifications.ios.checkPermissions.mockResolvedValue(settings);
      listeners.get(eventName)();
    });
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.ios.checkPermissions.mockResolvedValue(DISABLED_SETTINGS);
  Notifications.events.mockReturnValue({
    registerRemoteNotificationsRegistered: listener => addListener('registered', listener),
    registerRemoteNotificationsRegistrationDenied: listener => addListener('denied', listener),
    registerRemoteNotificationsRegistrationFailed: listener => addListener('failed', listener),
  });
});

describe('hasPermission', () => {
  it.each(['alert', 'lockScreen', 'notificationCenter'])(
    'returns true when only %s is enabled',
    async settingName => {
      Notifications.ios.checkPermissions.mockResolvedValue({
        ...DISABLED_SETTINGS,
        [settingName]: true,
      });

      expect(await hasPermission()).toBe(true);
    },
  );

  it('returns false without prompting when every setting is disabled', async () => {
    expect(await hasPermission()).toBe(false);
    expect(Notifications.registerRemoteNotifications).not.toHaveBeenCalled();
  });
});

describe('requestPermission', () => {
  it.each(['failed', 'registered'])(
    'returns true when a grant is followed by the %s event',
    async eventName => {
      setPromptAnswer(eventName, ENABLED_SETTINGS);

      expect(await requestPermission()).toBe(true);
    },
  );

  it('returns false when the user denies', async () => {
    setPromptAnswer('denied', DISABLED_SETTINGS);

    expect(await requestPermission()).toBe(false);
  });

  it('skips remote registration when permission is already granted', async () => {
    Notifications.ios.checkPermissions.mockResolvedValue(ENABLED_SETTINGS);

    expect(await requestPermission()).toBe(true);
    expect(Notifications.registerRemoteNotifications).not.toHaveBeenCalled();
  });

  it('removes its listeners after the answer', async () => {
    setPromptAnswer('denied', DISABLED_SETTINGS);

    await requestPermission();

    expect(listeners.size).toBe(0);
  });
});
