import type { NotificationKind } from '../../services/Notifier';

/** iOS replaces a request that has the same ID. The library substitutes a random ID for 0. */
export const NOTIFICATION_IDS: Record<NotificationKind, number> = { nudge: 1, weeklySummary: 2 };

/** Maps the request identifier that iOS reports, which is the ID as a string, to its kind. */
export function findNotificationKind(identifier: string): NotificationKind | undefined {
  const kinds = Object.keys(NOTIFICATION_IDS) as NotificationKind[];
  return kinds.find(kind => String(NOTIFICATION_IDS[kind]) === identifier);
}
