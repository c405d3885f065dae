import { type Notification, Notifications } from 'react-native-notifications';

import type { NotificationKind, Notifier } from '../../services/Notifier';
import { findNotificationKind } from './notificationIds';

/** Listens for taps immediately, and buffers the latest one until there is a subscriber. */
export function createTapEmitter(): Pick<Notifier, 'subscribeToTaps'> {
  const listeners = new Set<(kind: NotificationKind) => void>();
  let pendingKind: NotificationKind | undefined;
  let hasReceivedTap = false;

  function flushPendingTap(): void {
    const kind = pendingKind;
    if (kind && listeners.size > 0) {
      pendingKind = undefined;
      listeners.forEach(listener => listener(kind));
    }
  }

  function handleTap(notification: Notification): void {
    hasReceivedTap = true;
    pendingKind = findNotificationKind(notification.identifier);
    flushPendingTap();
  }

  Notifications.events().registerNotificationOpened((notification, complete) => {
    handleTap(notification);
    complete();
  });

  // SceneDelegate.swift stores the tap that launched the app. The same tap also arrives as an
  // event if JavaScript was already listening.
  void Notifications.getInitialNotification().then(notification => {
    if (notification && !hasReceivedTap) {
      handleTap(notification);
    }
  });

  return {
    subscribeToTaps(listener) {
      listeners.add(listener);
      flushPendingTap();
      return () => listeners.delete(listener);
    },
  };
}
