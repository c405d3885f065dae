import { TODAY } from '../../../test/helpers/samples';
import { formatPeriod, formatPreviousPeriod, getPeriodRange } from './periods';

describe('getPeriodRange', () => {
  it.each([
    ['day', 1, '2027-01-07', '2027-01-07'],
    ['week', 0, '2027-01-02', '2027-01-08'],
    ['week', 1, '2026-12-26', '2027-01-01'],
    ['month', 0, '2026-12-10', '2027-01-08'],
    ['year', 0, '2026-01-10', '2027-01-08'],
  ])('returns the %s %d periods ago', (period, periodsAgo, firstDate, lastDate) => {
    expect(getPeriodRange(period, TODAY, periodsAgo)).toEqual({ firstDate, lastDate });
  });
});

describe('formatPeriod', () => {
  it.each([
    ['day', 'Today'],
    ['week', 'Jan 2 – Jan 8'],
    ['year', 'Jan 10, 2026 – Jan 8, 2027'],
  ])('formats the current %s as "%s"', (period, expectedText) => {
    expect(formatPeriod(period, getPeriodRange(period, TODAY, 0), TODAY)).toBe(expectedText);
  });
});

describe('formatPreviousPeriod', () => {
  it.each([
    ['yesterday', 'day', 0],
    ['last week', 'week', 0],
    ['the day before', 'day', 1],
    ['the month before', 'month', 1],
  ])('returns "%s" for the %s %d periods ago', (expectedText, period, periodsAgo) => {
    expect(formatPreviousPeriod(period, getPeriodRange(period, TODAY, periodsAgo), TODAY)).toBe(
      expectedText,
    );
  });
});
