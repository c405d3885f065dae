import { setImmediate as flushPromises } from 'node:timers/promises';

import { Notifications } from 'react-native-notifications';

import { createTapEmitter } from './createTapEmitter';

jest.mock('react-native-notifications', () => {
  const events = { registerNotificationOpened: jest.fn() };
  return { Notifications: { events: () => events, getInitialNotification: jest.fn() } };
});

const listener = jest.fn();

function emitTap(identifier, complete = jest.fn()) {
  const [handleTap] = Notifications.events().registerNotificationOpened.mock.lastCall;
  handleTap({ identifier }, complete);
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getInitialNotification.mockResolvedValue(undefined);
});

describe('createTapEmitter', () => {
  it.each([
    ['1', 'nudge'],
    ['2', 'weeklySummary'],
  ])('reports a tap on request %s as %s', (identifier, expectedKind) => {
    createTapEmitter().subscribeToTaps(listener);

    emitTap(identifier);

    expect(listener.mock.calls).toEqual([[expectedKind]]);
  });

  it('ignores an unknown request identifier', () => {
    createTapEmitter().subscribeToTaps(listener);

    emitTap('3');

    expect(listener).not.toHaveBeenCalled();
  });

  it('calls the completion handler of a tap', () => {
    const complete = jest.fn();
    createTapEmitter();

    emitTap('1', complete);

    expect(complete).toHaveBeenCalledTimes(1);
  });

  it('reports the tap that launched the app', async () => {
    Notifications.getInitialNotification.mockResolvedValue({ identifier: '2' });

    createTapEmitter().subscribeToTaps(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['weeklySummary']]);
  });

  it('reports the launch tap once when it also arrives as an event', async () => {
    Notifications.getInitialNotification.mockResolvedValue({ identifier: '1' });
    createTapEmitter().subscribeToTaps(listener);

    emitTap('1');
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('delivers a buffered tap only to the first subscriber', () => {
    const secondListener = jest.fn();
    const emitter = createTapEmitter();
    emitTap('1');

    emitter.subscribeToTaps(listener);
    emitter.subscribeToTaps(secondListener);

    expect(listener.mock.calls).toEqual([['nudge']]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  it('does not call a subscriber after unsubscribe', () => {
    const unsubscribe = createTapEmitter().subscribeToTaps(listener);

    unsubscribe();
    emitTap('1');

    expect(listener).not.toHaveBeenCalled();
  });
});
