import { getGrade } from './grade';

describe('getGrade', () => {
  it.each([
    ['Great', 0],
    ['Great', 25],
    ['Good', 26],
    ['Good', 45],
    ['Fair', 46],
    ['Fair', 65],
    ['Poor', 66],
    ['Poor', 100],
  ])('returns %s when stress is %d', (expectedGrade, stress) => {
    expect(getGrade(stress)).toBe(expectedGrade);
  });

  it('rounds before grading', () => {
    expect(getGrade(65.4)).toBe('Fair');
  });
});
