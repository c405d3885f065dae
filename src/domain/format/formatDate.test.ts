import { parseTime, TODAY } from '../../../test/helpers/samples';
import {
  formatHour,
  formatLongDate,
  formatMinuteOfDay,
  formatRelativeDate,
  formatTime,
  formatTimeAgo,
  formatTimeRange,
} from './formatDate';

/** Some ICU versions put a narrow no-break space before AM and PM. */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

describe('formatLongDate', () => {
  it.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('formats the same date in %s', timeZone => {
    setTimeZone(timeZone);

    expect(formatLongDate('2027-01-08')).toBe('Friday, January 8');
  });
});

describe('formatMinuteOfDay', () => {
  it.each([
    [422, '7:02 AM'],
    [0, '12:00 AM'],
    [-48, '11:12 PM'],
    [1470, '12:30 AM'],
  ])('formats %d as "%s"', (minute, expectedText) => {
    expect(normalizeSpaces(formatMinuteOfDay(minute))).toBe(expectedText);
  });
});

describe('formatTime', () => {
  it('follows a change of time zone', () => {
    setTimeZone('Asia/Kolkata');

    expect(normalizeSpaces(formatTime(Date.parse('2027-01-08T12:00:00Z')))).toBe('5:30 PM');
  });
});

describe('formatTimeRange', () => {
  it('formats a range across midnight', () => {
    expect(
      normalizeSpaces(
        formatTimeRange({ startMs: parseTime('2027-01-07 23:12'), endMs: parseTime('07:02') }),
      ),
    ).toBe('11:12 PM – 7:02 AM');
  });
});

describe('formatHour', () => {
  it.each([
    [18, '6 PM'],
    [24, '12 AM'],
  ])('formats %d as "%s"', (hour, expectedText) => {
    expect(normalizeSpaces(formatHour(hour))).toBe(expectedText);
  });
});

describe('formatTimeAgo at 09:00', () => {
  it.each([
    ['09:02', 'just now'],
    ['08:59:01', 'just now'],
    ['08:59', '1 min ago'],
    ['08:01', '59 min ago'],
    ['08:00', '1 h ago'],
    ['2027-01-07 09:01', '23 h ago'],
    ['2027-01-07 09:00', 'yesterday'],
    ['2027-01-06 23:00', '2 days ago'],
  ])('formats %s as "%s"', (time, expectedText) => {
    expect(formatTimeAgo(parseTime(time), parseTime('09:00'))).toBe(expectedText);
  });
});

describe('formatTimeAgo on the 25-hour date', () => {
  it('does not call the start of the date yesterday', () => {
    expect(formatTimeAgo(parseTime('2026-11-01 00:10'), parseTime('2026-11-01 23:50'))).toBe(
      '24 h ago',
    );
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-08', 'Today'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-06', 'Wed, Jan 6'],
    ['2027-01-09', 'Sat, Jan 9'],
  ])('formats %s as "%s"', (date, expectedText) => {
    expect(formatRelativeDate(date, TODAY)).toBe(expectedText);
  });
});
