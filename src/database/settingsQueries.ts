import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import type { AppDatabase } from './AppDatabase';
import { prepareSave } from './changes';
import { SINGLE_ROW_ID } from './table';
import { settingsTable } from './tables';

export async function getSettings(database: AppDatabase): Promise<Settings> {
  return (await database.getRow(settingsTable, SINGLE_ROW_ID)) ?? DEFAULT_SETTINGS;
}

export function saveSettings(
  database: AppDatabase,
  changedSettings: Partial<Settings>,
): Promise<void> {
  return database.writeChanges(async () => [
    prepareSave(settingsTable, { ...(await getSettings(database)), ...changedSettings }),
  ]);
}
