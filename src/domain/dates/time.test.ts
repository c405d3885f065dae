import {
  clipTimeRanges,
  computeUnionMinutes,
  containsTime,
  findGaps,
  getBounds,
  getMinuteOfDay,
  mergeTimeRanges,
} from './time';

function createRange(startMs, endMs) {
  return Object.freeze({ startMs, endMs });
}

describe('containsTime', () => {
  it.each([
    [false, 9],
    [true, 10],
    [true, 19],
    [false, 20],
  ])('returns %s for %d in the range from 10 to 20', (expected, atMs) => {
    expect(containsTime(createRange(10, 20), atMs)).toBe(expected);
  });
});

describe('mergeTimeRanges', () => {
  it('merges nested and adjacent ranges in any order', () => {
    expect(
      mergeTimeRanges([
        createRange(30, 40),
        createRange(10, 20),
        createRange(2, 4),
        createRange(0, 10),
      ]),
    ).toEqual([createRange(0, 20), createRange(30, 40)]);
  });
});

describe('computeUnionMinutes', () => {
  it('counts an overlap once', () => {
    expect(computeUnionMinutes([createRange(0, 60_000), createRange(30_000, 90_000)])).toBe(1.5);
  });
});

describe('clipTimeRanges', () => {
  it('shortens a range that crosses the bounds', () => {
    expect(clipTimeRanges([createRange(5, 15)], createRange(10, 20))).toEqual([
      createRange(10, 15),
    ]);
  });

  it('drops a range that only touches the bounds', () => {
    expect(clipTimeRanges([createRange(20, 25)], createRange(10, 20))).toEqual([]);
  });
});

describe('findGaps', () => {
  it('returns the uncovered parts of the bounds', () => {
    expect(findGaps([createRange(0, 12), createRange(15, 18)], createRange(10, 20))).toEqual([
      createRange(12, 15),
      createRange(18, 20),
    ]);
  });
});

describe('getBounds', () => {
  it('spans the earliest start and the latest end', () => {
    expect(getBounds([createRange(5, 30), createRange(0, 10)])).toEqual(createRange(0, 30));
  });
});

describe('getMinuteOfDay', () => {
  it('returns wall-clock time on the date on which clocks go back', () => {
    expect(getMinuteOfDay(Date.parse('2026-11-01T05:30:00-06:00'))).toBe(330);
  });
});
