import { saveSettings } from '../../database/settingsQueries';
import type { Settings } from '../../domain/settings/settings';
import type { AppServices } from '../AppServices';
import { updateOutputs } from '../updateOutputs';

export async function updateSettings(
  services: AppServices,
  changedSettings: Partial<Settings>,
): Promise<void> {
  await saveSettings(services.database, changedSettings);
  await updateOutputs(services);
}
