import { createContext, use } from 'react';

import { updateSettings } from '../actions/settings/updateSettings';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';
import { useServices } from './useServices';
import { useFailureToast } from './useToast';

export const SettingsContext = createContext(DEFAULT_SETTINGS);

export function useSettings(): Settings {
  return use(SettingsContext);
}

export function useSettingsUpdate(): (changedSettings: Partial<Settings>) => void {
  const services = useServices();
  const reportFailure = useFailureToast();
  return changedSettings =>
    reportFailure(
      updateSettings(services, changedSettings),
      'Couldn’t save that change. Try again.',
    );
}
