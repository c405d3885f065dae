import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // The first listener starts an HTTP reachability probe unless it is disabled beforehand.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    // isConnected is also false before iOS has determined the connection type.
    const isConnected = state.type === NetInfoStateType.unknown || state.isConnected;
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(listener => listener());
    }
  });

  return {
    isOnline: () => isOnline,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
