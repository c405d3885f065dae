import { range } from 'd3-array';

import {
  convertToDisplayAmount,
  convertToStoredAmount,
  formatIntakeAmount,
  getIntakeUnit,
  stepIntakeAmount,
} from './intakeUnits';

describe('getIntakeUnit', () => {
  it.each([
    ['oz', 'water'],
    ['mg', 'caffeine'],
  ])('returns %s for %s when the setting is oz', (expectedUnit, kind) => {
    expect(getIntakeUnit(kind, 'oz')).toBe(expectedUnit);
  });
});

describe('convertToStoredAmount', () => {
  it('stores every tenth of an ounce so that it displays as typed', () => {
    const ounces = range(1, 1015).map(tenths => tenths / 10);

    expect(
      ounces.map(amount => convertToDisplayAmount(convertToStoredAmount(amount, 'oz'), 'oz')),
    ).toEqual(ounces);
  });
});

describe('formatIntakeAmount', () => {
  it.each([
    [1250, 'ml', '1,250 ml'],
    [250, 'oz', '8.5 oz'],
    [237, 'oz', '8 oz'],
    [80, 'mg', '80 mg'],
  ])('formats %d in %s as "%s"', (amount, unit, expectedText) => {
    expect(formatIntakeAmount(amount, unit)).toBe(expectedText);
  });
});

describe('stepIntakeAmount', () => {
  it.each([
    ['adds a step', 250, 50, 300],
    ['subtracts a step', 250, -50, 200],
    ['stops at the limit', 2980, 50, 3000],
    ['stops at one step', 70, -50, 50],
    ['does not raise a small amount on a decrement', 20, -50, 20],
    ['fills an empty field with one step', 0, -50, 50],
  ])('%s', (_, amountMl, stepMl, expectedMl) => {
    expect(stepIntakeAmount(amountMl, stepMl, 'water', 'ml')).toBe(expectedMl);
  });

  it('steps in ounces and returns milliliters', () => {
    expect(stepIntakeAmount(237, 2, 'water', 'oz')).toBe(296);
  });
});
