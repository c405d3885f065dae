import { Notifications } from 'react-native-notifications';

export async function hasPermission(): Promise<boolean> {
  const { alert, lockScreen, notificationCenter } = await Notifications.ios.checkPermissions();
  return alert || lockScreen || notificationCenter;
}

/**
 * Resolves when the user has answered. The library emits an event for a denial, but reports a grant
 * only through remote registration, which fails because the app has no push entitlement.
 */
function promptForPermission(): Promise<void> {
  return new Promise(resolve => {
    const events = Notifications.events();
    const subscriptions = [
      events.registerRemoteNotificationsRegistrationDenied(handleAnswer),
      events.registerRemoteNotificationsRegistrationFailed(handleAnswer),
      events.registerRemoteNotificationsRegistered(handleAnswer),
    ];

    function handleAnswer(): void {
      subscriptions.forEach(subscription => subscription.remove());
      resolve();
    }

    Notifications.registerRemoteNotifications();
  });
}

export async function requestPermission(): Promise<boolean> {
  if (await hasPermission()) {
    return true;
  }
  await promptForPermission();
  return hasPermission();
}
