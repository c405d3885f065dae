import { advanceRetention, getOldestKeptDate } from './retention';

function getOldestKeptDateAfterRuns(dates) {
  return getOldestKeptDate(dates.reduce(advanceRetention, null));
}

it('keeps 400 dates on the first run', () => {
  expect(getOldestKeptDateAfterRuns(['2027-01-08'])).toBe('2025-12-05');
});

it('expires 7 dates when the clock jumps 10 years ahead', () => {
  expect(getOldestKeptDateAfterRuns(['2027-01-08', '2037-01-08'])).toBe('2025-12-12');
});

it('keeps 400 dates again once the clock is corrected', () => {
  expect(getOldestKeptDateAfterRuns(['2027-01-08', '2037-01-08', '2027-01-09'])).toBe('2025-12-06');
});

it('keeps 400 dates again by the second run after a 13-day gap', () => {
  expect(getOldestKeptDateAfterRuns(['2027-01-08', '2027-01-21', '2027-01-22'])).toBe('2025-12-19');
});

it('is not delayed by a clock that was set back', () => {
  expect(getOldestKeptDateAfterRuns(['2027-01-08', '2001-01-01', '2027-01-09'])).toBe('2025-12-06');
});
