import {
  countDaysBetween,
  getLocalDate,
  getRangeBefore,
  getTimeOnDate,
  getTimeRange,
  listDates,
  shiftDate,
} from './localDate';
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

  it('counts negative minutes back from a date that has no midnight', () => {
    setTimeZone('America/Santiago');

    expect(getTimeOnDate('2026-09-06', 0, -60)).toBe(Date.parse('2026-09-05T23:00:00-04:00'));
  });
});

describe('shiftDate', () => {
  it.each([
    ['2026-11-01', 1, '2026-11-02'],
    ['2026-03-09', -1, '2026-03-08'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-01', -1, '2026-12-31'],
  ])('shifts %s by %d to %s', (date, dayCount, expectedDate) => {
    expect(shiftDate(date, dayCount)).toBe(expectedDate);
  });
});

describe('countDaysBetween', () => {
  it('counts the 23-hour date as one day', () => {
    expect(countDaysBetween('2026-03-07', '2026-03-09')).toBe(2);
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
