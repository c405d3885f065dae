import { formatVitalNames, getVitalQuantity } from './formatVitals';

describe('getVitalQuantity', () => {
  it.each([
    ['hrvMs', 48.6, '49', 'ms'],
    ['heartRate', 54.2, '54', 'bpm'],
    ['respiratoryRate', 14, '14.0', '/min'],
    ['wristTemperatureC', 35.94, '35.9', '°C'],
    ['oxygenPercent', 96.66, '96.7', '%'],
  ])('formats %s of %d as %s %s', (vitalKey, value, expectedValue, unit) => {
    expect(getVitalQuantity({ vitalKey, value, usual: null })).toEqual({
      value: expectedValue,
      unit,
    });
  });

  it('formats wrist temperature as a change once it has a range', () => {
    expect(
      getVitalQuantity({ vitalKey: 'wristTemperatureC', value: 36.4, usual: { mean: 35.9 } }).value,
    ).toBe('+0.5');
  });
});

describe('formatVitalNames', () => {
  it.each([
    [['hrvMs', 'oxygenPercent'], 'Sleeping HRV and blood oxygen'],
    [
      ['heartRate', 'respiratoryRate', 'wristTemperatureC'],
      'Sleeping heart rate, breathing rate and wrist temperature',
    ],
  ])('joins %j', (vitalKeys, expectedText) => {
    expect(formatVitalNames(vitalKeys.map(vitalKey => ({ vitalKey })))).toBe(expectedText);
  });
});
