import type { LocalNotification, NotificationKind, Notifier } from '../../src/services/Notifier';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { Emitter } from './Emitter';

export class FakeNotifier implements Notifier {
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** What the user answers when the prompt appears. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  deliveredNotifications: LocalNotification[] = [];
  readonly scheduledNotifications = new Map<
    NotificationKind,
    LocalNotification & { fireAtMs: number }
  >();

  private readonly taps = new Emitter<NotificationKind>();
  private launchTap: NotificationKind | null = null;

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.permission === 'granted');
  }

  requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.hasPermission();
  }

  postNotification(notification: LocalNotification): void {
    if (this.permission === 'granted') {
      this.deliveredNotifications.push(notification);
    }
  }

  scheduleNotification(notification: LocalNotification, fireAtMs: number): void {
    this.scheduledNotifications.set(notification.kind, { ...notification, fireAtMs });
  }

  cancelNotification(kind: NotificationKind): void {
    this.scheduledNotifications.delete(kind);
  }

  clearNotifications(): void {
    this.scheduledNotifications.clear();
    this.deliveredNotifications = [];
  }

  subscribeToTaps(listener: (kind: NotificationKind) => void): Unsubscribe {
    if (this.launchTap) {
      listener(this.launchTap);
      this.launchTap = null;
    }
    return this.taps.addListener(listener);
  }

  /** A tap before the first subscription is the one that launches the app. */
  tapNotification(kind: NotificationKind): void {
    this.launchTap = this.taps.hasListeners() ? null : kind;
    this.taps.emitEvent(kind);
  }
}
