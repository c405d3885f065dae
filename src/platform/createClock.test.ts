import { createClock } from './createClock';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T10:59:45Z') });
});

describe('createClock', () => {
  function recordCallTimes() {
    const callTimes = [];
    createClock().subscribeToMinutes(() => callTimes.push(new Date().toISOString()));
    return callTimes;
  }

  it('returns the system time', () => {
    expect(createClock().getNowMs()).toBe(Date.parse('2027-01-08T10:59:45Z'));
  });

  it('calls the listener at the start of each minute', () => {
    const callTimes = recordCallTimes();

    jest.advanceTimersByTime(90_000);

    expect(callTimes).toEqual(['2027-01-08T11:00:00.000Z', '2027-01-08T11:01:00.000Z']);
  });

  it('realigns with the minute after a timer fires late', () => {
    const callTimes = recordCallTimes();

    jest.setSystemTime(Date.parse('2027-01-08T13:20:10Z'));
    jest.advanceTimersByTime(60_000);

    expect(callTimes.at(-1)).toBe('2027-01-08T13:21:00.000Z');
  });

  it('stops when the listener unsubscribes during a call', () => {
    const listener = jest.fn(() => unsubscribe());
    const unsubscribe = createClock().subscribeToMinutes(listener);

    jest.advanceTimersByTime(180_000);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
