import { extractPeriods } from './extractPeriods';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-02';

describe('extractPeriods', () => {
  it.each([
    ['friday', FRIDAY, [0]],
    ['saturday', FRIDAY, [6]],
    ['since tuesday', FRIDAY, [3, 2, 1, 0]],
    ['between monday and wednesday', FRIDAY, [4, 3, 2]],
    ['except saturday and sunday', FRIDAY, [4, 3, 2, 1, 0]],
    ['the weekend', FRIDAY, [6, 5]],
    ['this weekend', SATURDAY, [0]],
    ['weekends', SATURDAY, [6, 0]],
    ['dec 30', SATURDAY, [3]],
    ['the 31st', SATURDAY, [2]],
    ['in january', SATURDAY, [1, 0]],
    ['feb 29', '2028-03-01', [1]],
    ['1/6', FRIDAY, [2]],
    ['6/1', FRIDAY, [2]],
  ])('resolves %p on %s to the offsets %j', (text, today, expectedOffsets) => {
    expect(extractPeriods(text, today).periods).toMatchObject([{ offsets: expectedOffsets }]);
  });

  it.each([
    ['last friday', 'older'],
    ['7 days ago', 'older'],
    ['the last 8 days', 'older'],
    ['tuesday last week', 'older'],
    ['jan 6 2026', 'older'],
    ['feb 30', 'older'],
    ['last week', 'previousWeek'],
    ['the last week', 'days'],
    ['tomorrow', 'future'],
  ])('classifies %p on a Friday as %s', (text, expectedKind) => {
    expect(extractPeriods(text, FRIDAY).periods).toMatchObject([{ kind: expectedKind }]);
  });
});
