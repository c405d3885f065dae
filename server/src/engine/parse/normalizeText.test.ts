import { normalizeText } from './normalizeText';

describe('normalizeText', () => {
  it.each([
    ['WHAT’S my HRV?', 'what is my hrv ?'],
    ['10,000 or 10k or ten thousand', '10000 or 10000 or 10000'],
    ['seven and a half hrs', '7.5 hours'],
    ['7h30', '7 hours 30 minutes'],
    ['1,5L', '1.5 liters'],
    ['slepe yesturday', 'sleep yesterday'],
    ['chess later', 'chess later'],
    ['how much sun on sun', 'how much sun on sunday'],
  ])('turns %p into %p', (question, expectedText) => {
    expect(normalizeText(question)).toBe(expectedText);
  });
});
