import { useStore } from 'zustand';

import { useServices } from './useServices';

export function useHasSyncFailed(): boolean {
  return useStore(useServices().syncStatus, status => status.error !== null);
}
