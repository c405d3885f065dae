import { Notifications } from 'react-native-notifications';

import type { Notifier } from '../services/Notifier';
import { createTapEmitter } from './notifications/createTapEmitter';
import { NOTIFICATION_IDS } from './notifications/notificationIds';
import { hasPermission, requestPermission } from './notifications/permission';

interface NotificationRequest {
  title: string;
  body: string;
  /** Epoch milliseconds. Without it, the notification is delivered immediately. */
  fireDate?: number;
}

/**
 * The library declares its Notification class as the parameter type, but that class nests its
 * fields under `payload` and the native module reads them from the top level.
 */
const scheduler: {
  postLocalNotification(request: NotificationRequest, id: number): number;
} = Notifications;

export function createNotifier(): Notifier {
  // iOS shows no notification in the foreground unless this handler requests it.
  Notifications.events().registerNotificationReceivedForeground((_notification, complete) =>
    complete({ alert: true, sound: true, badge: false }),
  );

  return {
    ...createTapEmitter(),
    hasPermission,
    requestPermission,
    postNotification({ kind, title, body }) {
      scheduler.postLocalNotification({ title, body }, NOTIFICATION_IDS[kind]);
    },
    scheduleNotification({ kind, title, body }, fireAtMs) {
      scheduler.postLocalNotification({ title, body, fireDate: fireAtMs }, NOTIFICATION_IDS[kind]);
    },
    cancelNotification(kind) {
      Notifications.cancelLocalNotification(NOTIFICATION_IDS[kind]);
    },
    clearNotifications() {
      Notifications.ios.cancelAllLocalNotifications();
      Notifications.removeAllDeliveredNotifications();
    },
  };
}
