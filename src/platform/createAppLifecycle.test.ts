import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { createAppLifecycle } from './createAppLifecycle';

jest.mock('react-native-background-fetch', () => ({ configure: jest.fn(), finish: jest.fn() }));
jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
});

describe('subscribeToForeground', () => {
  it.each([
    ['active', ['inactive', 'background'], [false]],
    ['active', ['inactive', 'active'], [false, true]],
    ['background', ['inactive', 'active'], [true]],
  ])('starting %s, maps the states %j to %j', (initialState, states, expectedValues) => {
    const values = [];
    AppState.currentState = initialState;
    createAppLifecycle().subscribeToForeground(isForeground => values.push(isForeground));
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    states.forEach(state => emitState(state));

    expect(values).toEqual(expectedValues);
  });

  it('removes the AppState listener on unsubscribe', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({ remove });
    const unsubscribe = createAppLifecycle().subscribeToForeground(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('registerBackgroundRefresh', () => {
  const TASK_ID = 'react-native-background-fetch';
  const STATUS_AVAILABLE = 2;

  function registerTask(task) {
    BackgroundFetch.configure.mockResolvedValue(STATUS_AVAILABLE);
    createAppLifecycle().registerBackgroundRefresh(task);
    const [config, emitRefresh, emitTimeout] = BackgroundFetch.configure.mock.lastCall;
    return { config, emitRefresh, emitTimeout };
  }

  function waitOneSecond() {
    return new Promise(resolve => setTimeout(resolve, 1000));
  }

  it('requests a minimum interval of 15 minutes', () => {
    expect(registerTask(waitOneSecond).config).toEqual({ minimumFetchInterval: 15 });
  });

  it('finishes only after the task resolves', async () => {
    registerTask(waitOneSecond).emitRefresh(TASK_ID);

    await jest.advanceTimersByTimeAsync(999);
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('finishes when the task rejects', async () => {
    registerTask(() => Promise.reject(new Error('Sync failed'))).emitRefresh(TASK_ID);

    await jest.runAllTimersAsync();

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('finishes immediately on a timeout', () => {
    registerTask(waitOneSecond).emitTimeout(TASK_ID);

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });
});
