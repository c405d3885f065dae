import { parseTime } from '../../../test/helpers/samples';
import { findDate, resolveDateStarts, splitRangeAtTimeZoneChanges } from './dateStarts';

const RANGE = { firstDate: '2027-01-07', lastDate: '2027-01-09' };
const CONTEXT_RANGE = { firstDate: '2027-01-07', lastDate: '2027-01-10' };
const BERLIN_STARTS = [
  { date: '2027-01-07', startMs: parseTime('2027-01-07 00:00+01:00') },
  { date: '2027-01-08', startMs: parseTime('2027-01-08 00:00+01:00') },
];

describe('findDate', () => {
  it.each([
    ['2027-01-07 16:59', '2027-01-07'],
    ['2027-01-07 17:00', '2027-01-08'],
    ['2027-01-08 23:59', '2027-01-08'],
    ['2027-01-09 00:00', '2027-01-09'],
  ])('puts %s in Chicago on %s after a move from Berlin', (time, expectedDate) => {
    expect(findDate(resolveDateStarts(CONTEXT_RANGE, BERLIN_STARTS, null), parseTime(time))).toBe(
      expectedDate,
    );
  });
});

describe('splitRangeAtTimeZoneChanges', () => {
  it('returns one period across a daylight saving change', () => {
    const dateStarts = resolveDateStarts(
      { firstDate: '2026-10-31', lastDate: '2026-11-03' },
      [],
      null,
    );

    expect(
      splitRangeAtTimeZoneChanges({ firstDate: '2026-10-31', lastDate: '2026-11-02' }, dateStarts),
    ).toEqual([{ startMs: parseTime('2026-10-31 00:00'), endMs: parseTime('2026-11-03 00:00') }]);
  });

  it('starts a period at the first midnight of the new time zone', () => {
    expect(
      splitRangeAtTimeZoneChanges(RANGE, resolveDateStarts(CONTEXT_RANGE, BERLIN_STARTS, null)),
    ).toEqual([
      { startMs: parseTime('2027-01-06 17:00'), endMs: parseTime('2027-01-09 00:00') },
      { startMs: parseTime('2027-01-09 00:00'), endMs: parseTime('2027-01-10 00:00') },
    ]);
  });

  it('does not reread the previous date after a move of 25 hours east', () => {
    setTimeZone('Pacific/Kiritimati');
    const stored = [{ date: '2027-01-07', startMs: parseTime('2027-01-07 00:00-11:00') }];

    expect(
      splitRangeAtTimeZoneChanges(RANGE, resolveDateStarts(CONTEXT_RANGE, stored, null)),
    ).toEqual([
      { startMs: parseTime('2027-01-08 01:00'), endMs: parseTime('2027-01-09 00:00') },
      { startMs: parseTime('2027-01-09 00:00'), endMs: parseTime('2027-01-10 00:00') },
    ]);
  });
});
