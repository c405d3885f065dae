import { Notifications } from 'react-native-notifications';

import { createNotifier } from './createNotifier';

jest.mock('react-native-notifications', () => {
  const events = {
    registerNotificationOpened: jest.fn(),
    registerNotificationReceivedForeground: jest.fn(),
  };
  return {
    Notifications: {
      cancelLocalNotification: jest.fn(),
      events: () => events,
      getInitialNotification: () => Promise.resolve(undefined),
      ios: { cancelAllLocalNotifications: jest.fn() },
      postLocalNotification: jest.fn(),
      registerRemoteNotifications: jest.fn(),
      removeAllDeliveredNotifications: jest.fn(),
    },
  };
});

beforeEach(() => {
  jest.clearAllMocks();
});

describe('createNotifier', () => {
  it('requests no permission on creation', () => {
    createNotifier();

    expect(Notifications.registerRemoteNotifications).not.toHaveBeenCalled();
  });

  it('posts a nudge as a plain object with ID 1 and no fireDate', () => {
    createNotifier().postNotification({ kind: 'nudge', title: 'Pause', body: 'Breathe with me?' });

    expect(Notifications.postLocalNotification.mock.lastCall).toStrictEqual([
      { title: 'Pause', body: 'Breathe with me?' },
      1,
    ]);
  });

  it('schedules the weekly summary with ID 2 and fireDate in epoch milliseconds', () => {
    createNotifier().scheduleNotification(
      { kind: 'weeklySummary', title: 'Your week', body: 'HRV 48 ms' },
      1_799_625_600_000,
    );

    expect(Notifications.postLocalNotification.mock.lastCall).toStrictEqual([
      { title: 'Your week', body: 'HRV 48 ms', fireDate: 1_799_625_600_000 },
      2,
    ]);
  });

  it('cancels the weekly summary by ID 2', () => {
    createNotifier().cancelNotification('weeklySummary');

    expect(Notifications.cancelLocalNotification).toHaveBeenCalledWith(2);
  });

  it('clears scheduled notifications', () => {
    createNotifier().clearNotifications();

    expect(Notifications.ios.cancelAllLocalNotifications).toHaveBeenCalledTimes(1);
  });

  it('clears delivered notifications', () => {
    createNotifier().clearNotifications();

    expect(Notifications.removeAllDeliveredNotifications).toHaveBeenCalledTimes(1);
  });

  it('presents a notification that arrives in the foreground', () => {
    const complete = jest.fn();
    createNotifier();
    const [emitNotification] =
      Notifications.events().registerNotificationReceivedForeground.mock.lastCall;

    emitNotification({ identifier: '1' }, complete);

    expect(complete).toHaveBeenCalledWith({ alert: true, sound: true, badge: false });
  });
});
