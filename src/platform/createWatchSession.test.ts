import { setImmediate as flushPromises } from 'node:timers/promises';

import { DeviceEventEmitter, NativeModules } from 'react-native';

import phoneMessages from '../../contracts/fixtures/phoneMessages.json';
import watchMessages from '../../contracts/fixtures/watchMessages.json';
import { encodePayload } from '../../contracts/watch';
import { createWatchSession } from './createWatchSession';

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock('react-native-watch-connectivity', () => {
  jest.requireActual('react-native').NativeModules.WatchConnectivity = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    dequeueUserInfo: jest.fn(),
    getApplicationContext: jest.fn(),
    getIsPaired: jest.fn(),
    getIsWatchAppInstalled: jest.fn(),
    getQueuedUserInfo: jest.fn(),
    sendMessage: jest.fn(),
    transferCurrentComplicationUserInfo: jest.fn(),
    transferUserInfo: jest.fn(),
    updateApplicationContext: jest.fn(),
  };
  return jest.requireActual('react-native-watch-connectivity');
});

const nativeModule = NativeModules.WatchConnectivity;
const { stateWithReading, stateWithoutReading, stateAfterReset, acknowledgement } =
  phoneMessages.valid;
const { water, completedBoxSession, stateRequest } = watchMessages.valid;
const NOW_MS = stateWithReading.sentAtMs;
const STATE = { reading: stateWithReading.reading, units: 'ml', resetAtMs: null };

function createSession(nowMs = NOW_MS) {
  return createWatchSession({ getNowMs: () => nowMs });
}

function getSentMessages(nativeMethod) {
  return nativeMethod.mock.calls.map(([payload]) => JSON.parse(payload.json));
}

function getPublishedTimes() {
  return getSentMessages(nativeModule.updateApplicationContext).map(state => state.sentAtMs);
}

async function emitUserInfo(message) {
  DeviceEventEmitter.emit('WatchUserInfoReceived', { id: '1', userInfo: encodePayload(message) });
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
  nativeModule.getApplicationContext.mockResolvedValue(null);
  nativeModule.getIsWatchAppInstalled.mockResolvedValue(true);
  nativeModule.getQueuedUserInfo.mockResolvedValue({});
  nativeModule.sendMessage.mockRejectedValue(new Error('Counterpart app is not reachable.'));
});

describe('publishState', () => {
  it.each(['updateApplicationContext', 'sendMessage', 'transferCurrentComplicationUserInfo'])(
    'passes a new reading to %s',
    async methodName => {
      await createSession().publishState(STATE);

      expect(getSentMessages(nativeModule[methodName])).toEqual([stateWithReading]);
    },
  );

  it('omits null fields', async () => {
    await createSession().publishState({ ...STATE, reading: null });

    expect(getSentMessages(nativeModule.updateApplicationContext)).toEqual([stateWithoutReading]);
  });

  it('includes resetAtMs', async () => {
    const { resetAtMs } = stateAfterReset;

    await createSession(resetAtMs).publishState({ reading: null, units: 'ml', resetAtMs });

    expect(getSentMessages(nativeModule.updateApplicationContext)).toEqual([stateAfterReset]);
  });

  it('uses no complication transfer when the reading is unchanged', async () => {
    nativeModule.getApplicationContext.mockResolvedValue(encodePayload(stateWithReading));

    await createSession().publishState({ ...STATE, units: 'oz' });

    expect(nativeModule.transferCurrentComplicationUserInfo).not.toHaveBeenCalled();
  });

  it('sends nothing when the watch app is not installed', async () => {
    nativeModule.getIsWatchAppInstalled.mockResolvedValue(false);

    await createSession().publishState(STATE);

    expect(nativeModule.updateApplicationContext).not.toHaveBeenCalled();
  });

  it('orders concurrent calls within one millisecond', async () => {
    const session = createSession();

    await Promise.all([
      session.publishState(STATE),
      session.publishState({ ...STATE, units: 'oz' }),
    ]);

    expect(getSentMessages(nativeModule.updateApplicationContext)).toMatchObject([
      { units: 'ml', sentAtMs: NOW_MS },
      { units: 'oz', sentAtMs: NOW_MS + 1 },
    ]);
  });

  it('exceeds the sentAtMs of the previous launch when the clock moved back', async () => {
    nativeModule.getApplicationContext.mockResolvedValue(encodePayload(stateWithReading));

    await createSession(NOW_MS - 60_000).publishState(STATE);

    expect(getPublishedTimes()).toEqual([NOW_MS + 1]);
  });

  it('exceeds the sentAtMs that the watch reports after a reinstall', async () => {
    const session = createSession(NOW_MS - 60_000);
    session.subscribeToStateRequests(() => session.publishState(STATE));

    await emitUserInfo(stateRequest);

    expect(getPublishedTimes()).toEqual([stateRequest.lastSentAtMs + 1]);
  });
});

describe('acknowledgeEntries', () => {
  it.each(['transferUserInfo', 'sendMessage'])('passes the IDs to %s', methodName => {
    createSession().acknowledgeEntries(acknowledgement.entryIds);

    expect(getSentMessages(nativeModule[methodName])).toEqual([acknowledgement]);
  });
});

describe('subscribeToEntries', () => {
  const listener = jest.fn();

  it('delivers a transferred entry', async () => {
    createSession().subscribeToEntries(listener);

    await emitUserInfo(completedBoxSession);

    expect(listener.mock.calls).toEqual([[completedBoxSession]]);
  });

  it('delivers an entry sent as an interactive message', () => {
    createSession().subscribeToEntries(listener);

    DeviceEventEmitter.emit('WatchReceiveMessage', encodePayload(water));

    expect(listener.mock.calls).toEqual([[water]]);
  });

  it('delivers only the valid entries of the queue received before the subscription', async () => {
    nativeModule.getQueuedUserInfo.mockResolvedValue({
      1: encodePayload(watchMessages.invalid.unknownVersion),
      2: encodePayload(stateRequest),
      3: encodePayload(water),
    });

    createSession().subscribeToEntries(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[water]]);
  });

  it('delivers nothing after unsubscribing', async () => {
    const unsubscribe = createSession().subscribeToEntries(listener);

    unsubscribe();
    DeviceEventEmitter.emit('WatchReceiveMessage', encodePayload(water));
    await emitUserInfo(water);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('subscribeToStateRequests', () => {
  it.each([
    [1, true],
    [0, false],
  ])('makes %i calls after an activation with installed %s', (expectedCallCount, installed) => {
    const listener = jest.fn();
    createSession().subscribeToStateRequests(listener);

    DeviceEventEmitter.emit('WatchInstallStatusChanged', { installed });

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('status', () => {
  it.each([
    ['notPaired', false, false],
    ['appNotInstalled', true, false],
    ['appInstalled', true, true],
  ])('is %s when paired is %s and installed is %s', async (expected, isPaired, isInstalled) => {
    nativeModule.getIsPaired.mockResolvedValue(isPaired);
    nativeModule.getIsWatchAppInstalled.mockResolvedValue(isInstalled);

    expect(await createSession().getStatus()).toBe(expected);
  });

  it.each(['WatchPairStatusChanged', 'WatchInstallStatusChanged'])('changes on %s', eventName => {
    const listener = jest.fn();
    createSession().subscribeToStatusChanges(listener);

    DeviceEventEmitter.emit(eventName, {});

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
