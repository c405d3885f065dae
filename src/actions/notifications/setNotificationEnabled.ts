import type { AppServices } from '../AppServices';
import { updateSettings } from '../settings/updateSettings';

export type NotificationSetting = 'nudgesEnabled' | 'weeklyEnabled';

/** The only caller of `requestPermission`. Returns false, and leaves `setting` off, if it is denied. */
export async function setNotificationEnabled(
  services: AppServices,
  setting: NotificationSetting,
  isEnabled: boolean,
): Promise<boolean> {
  const isDenied = isEnabled && !(await services.notifier.requestPermission());
  await updateSettings(services, { [setting]: isEnabled && !isDenied });
  return !isDenied;
}
