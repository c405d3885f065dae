import type { Unsubscribe } from './Unsubscribe';

export type NotificationKind = 'nudge' | 'weeklySummary';

export interface LocalNotification {
  kind: NotificationKind;
  title: string;
  body: string;
}

/** Local notifications. At most one notification of each kind is scheduled at a time. */
export interface Notifier {
  /** Reads the current permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the user has not answered yet, and resolves with the resulting permission. */
  requestPermission(): Promise<boolean>;
  postNotification(notification: LocalNotification): void;
  /** Replaces the scheduled notification of the same kind. */
  scheduleNotification(notification: LocalNotification, fireAtMs: number): void;
  cancelNotification(kind: NotificationKind): void;
  /** Cancels scheduled notifications and removes delivered ones from Notification Center. */
  clearNotifications(): void;
  /** Calls `listener` for each tap, including the tap that launched the app. */
  subscribeToTaps(listener: (kind: NotificationKind) => void): Unsubscribe;
}
