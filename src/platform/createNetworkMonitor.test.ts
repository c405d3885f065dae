import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './createNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  NetInfoStateType: { unknown: 'unknown' },
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const OFFLINE_STATE = { type: 'none', isConnected: false };
const WIFI_STATE = { type: 'wifi', isConnected: true };

function emitState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('createNetworkMonitor', () => {
  it('disables the reachability probe', () => {
    createNetworkMonitor();

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  it('configures NetInfo before adding a listener', () => {
    createNetworkMonitor();

    expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
      NetInfo.addEventListener.mock.invocationCallOrder[0],
    );
  });

  it('is online before the first state arrives', () => {
    expect(createNetworkMonitor().isOnline()).toBe(true);
  });

  it.each([
    [OFFLINE_STATE, false],
    [WIFI_STATE, true],
    [{ type: 'unknown', isConnected: false }, true],
  ])('maps the state %j to isOnline %s', (state, expectedValue) => {
    const monitor = createNetworkMonitor();

    emitState(state);

    expect(monitor.isOnline()).toBe(expectedValue);
  });

  it('calls a subscriber only when isOnline changes', () => {
    const values = [];
    const monitor = createNetworkMonitor();
    monitor.subscribeToChanges(() => values.push(monitor.isOnline()));

    [WIFI_STATE, OFFLINE_STATE, OFFLINE_STATE, WIFI_STATE].forEach(emitState);

    expect(values).toEqual([false, true]);
  });

  it('does not call a subscriber after unsubscribe', () => {
    const listener = jest.fn();
    const unsubscribe = createNetworkMonitor().subscribeToChanges(listener);

    unsubscribe();
    emitState(OFFLINE_STATE);

    expect(listener).not.toHaveBeenCalled();
  });
});
