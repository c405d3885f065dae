import { createPendingIntakeLog, isValidIntakeAmount } from './intakeLog';

describe('isValidIntakeAmount', () => {
  it.each([
    [false, 0, 'water'],
    [true, 1, 'water'],
    [true, 3000, 'water'],
    [false, 3001, 'water'],
    [false, 2.5, 'water'],
    [false, NaN, 'water'],
    [true, 1000, 'caffeine'],
    [false, 1001, 'caffeine'],
  ])('returns %s for %d of %s', (expected, amount, kind) => {
    expect(isValidIntakeAmount(kind, amount)).toBe(expected);
  });
});

describe('createPendingIntakeLog', () => {
  const entry = {
    id: 'log-1',
    kind: 'water',
    amount: 250,
    atMs: Date.parse('2027-01-09T05:30:00Z'),
    device: 'watch',
  };

  it('creates an unwritten log on the local date', () => {
    expect(createPendingIntakeLog(entry)).toEqual({
      ...entry,
      date: '2027-01-08',
      healthSampleId: null,
      syncState: 'pending',
    });
  });

  it('throws for an amount above the limit', () => {
    expect(() => createPendingIntakeLog({ ...entry, amount: 4200 })).toThrow(
      'water amount must be an integer between 1 and 3000, received 4200',
    );
  });
});
