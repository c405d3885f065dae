import { parseIntakeAmount } from './parseIntakeAmount';

describe('parseIntakeAmount', () => {
  it.each([
    ['250', 250],
    [' 250 ', 250],
    ['0250', 250],
    ['250.', 250],
    ['250ml', 250],
    ['250 mL ', 250],
    ['250,4', 250],
    ['250.50', 251],
    ['1,500', 1500],
    ['1.500', 1500],
    ['1 500', 1500],
    ['1\u00a0500', 1500],
    ["1'500", 1500],
    ['1.500,5', 1501],
    ['１，５００', 1500],
    ['1', 1],
    ['3000', 3000],
  ])('reads "%s" as %d ml', (text, amount) => {
    expect(parseIntakeAmount(text, 'water', 'ml')).toEqual({ amount, errorMessage: null });
  });

  it.each([
    ['8', 237],
    ['8.5', 251],
    ['8,5 oz', 251],
    [',5', 15],
    ['0.125', 4],
    ['0.1', 3],
    ['101.4', 2999],
  ])('reads "%s" in ounces as %d ml', (text, expectedMl) => {
    expect(parseIntakeAmount(text, 'water', 'oz').amount).toBe(expectedMl);
  });

  it.each([
    'en-US',
    'de-DE',
    'de-CH',
    'fr-FR',
    'pt-BR',
    'ru-RU',
    'ar-EG',
    'fa-IR',
    'mr-IN',
    'bn-BD',
    'my-MM',
    'dz-BT',
    'th-TH-u-nu-thai',
  ])('reads 1234.6 as %s formats it', locale => {
    expect(
      parseIntakeAmount(new Intl.NumberFormat(locale).format(1234.6), 'water', 'ml').amount,
    ).toBe(1235);
  });

  it.each(['', ' ', '.', 'a glass', '-250', '1e3', '1/2', '2.5.0', '8 oz', '1 l'])(
    'asks for a number when the text is "%s"',
    text => {
      expect(parseIntakeAmount(text, 'water', 'ml')).toEqual({
        amount: null,
        errorMessage: 'Enter the amount as a number, in ml',
      });
    },
  );

  it.each([
    ['0', 'ml', 'water', 'Enter at least 1 ml'],
    ['0.9', 'mg', 'caffeine', 'Enter at least 1 mg'],
    ['0.05', 'oz', 'water', 'Enter at least 0.1 oz'],
    ['3001', 'ml', 'water', 'Enter an amount up to 3,000 ml'],
    ['101.5', 'oz', 'water', 'Enter an amount up to 101.4 oz'],
    ['1001', 'mg', 'caffeine', 'Enter an amount up to 1,000 mg'],
  ])('names the limit for %s %s', (text, unit, kind, errorMessage) => {
    expect(parseIntakeAmount(text, kind, unit)).toEqual({ amount: null, errorMessage });
  });
});
