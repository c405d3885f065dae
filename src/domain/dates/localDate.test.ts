import { getLocalDate, getRangeBefore, getTimeOnDate, getTimeRange, listDates } from './localDate';
import { MS_PER_HOUR } from './time';

describe('getLocalDate', () => {
  it('uses the device time zone', () => {
    setTimeZone('Asia/Shanghai');

    expect(getLocalDate(Date.parse('2027-01-07T17:00:00Z'))).toBe('2027-01-08');
  });
});

describe('getTimeRange', () => {
  it.each([
    [25, '2026-11-01'],
    [23, '2026-03-08'],
  ])('spans %d hours on %s, when clocks change', (expectedHours, date) => {
    const { startMs, endMs } = getTimeRange({ firstDate: date, lastDate: date });

    expect((endMs - startMs) / MS_PER_HOUR).toBe(expectedHours);
  });
});

describe('getTimeOnDate', () => {
  it('returns wall-clock time on the date on which clocks go back', () => {
    expect(getTimeOnDate('2026-11-01', 5)).toBe(Date.parse('2026-11-01T05:00:00-06:00'));
  });
});

describe('listDates', () => {
  it('lists the date on which clocks go back once', () => {
    expect(listDates({ firstDate: '2026-10-31', lastDate: '2026-11-02' })).toEqual([
      '2026-10-31',
      '2026-11-01',
      '2026-11-02',
    ]);
  });

  it('lists a date that has no midnight', () => {
    setTimeZone('America/Santiago');

    expect(listDates({ firstDate: '2026-09-05', lastDate: '2026-09-07' })).toEqual([
      '2026-09-05',
      '2026-09-06',
      '2026-09-07',
    ]);
  });
});

describe('getRangeBefore', () => {
  it('excludes the date itself', () => {
    expect(getRangeBefore('2027-01-08', 7)).toEqual({
      firstDate: '2027-01-01',
      lastDate: '2027-01-07',
    });
  });
});
