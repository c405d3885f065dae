import { createHrvSample, createSample } from '../../../test/helpers/samples';
import { PLAUSIBLE_HEART_RATE, PLAUSIBLE_HRV_MS, selectHeartSamples } from './selectSamples';

function selectValues(samples, range = PLAUSIBLE_HRV_MS) {
  return selectHeartSamples(samples, range).map(sample => sample.value);
}

describe('selectHeartSamples', () => {
  it.each([
    [0, 0.9],
    [1, 1],
    [1, 500],
    [0, 500.1],
  ])('keeps %d samples with an HRV of %d ms', (expectedCount, hrvMs) => {
    expect(selectValues([createHrvSample('03:00', hrvMs)])).toHaveLength(expectedCount);
  });

  it.each([
    [0, 24],
    [1, 25],
    [1, 250],
    [0, 251],
  ])('keeps %d samples with a heart rate of %d', (expectedCount, heartRate) => {
    expect(
      selectValues([createSample('restingHeartRate', heartRate, '03:00')], PLAUSIBLE_HEART_RATE),
    ).toHaveLength(expectedCount);
  });

  it('counts exact duplicates once', () => {
    expect(selectValues([40, 40, 41].map(hrvMs => createHrvSample('03:00', hrvMs)))).toEqual([
      40, 41,
    ]);
  });

  it('sorts by start time', () => {
    expect(selectValues([createHrvSample('04:00', 40), createHrvSample('03:00', 50)])).toEqual([
      50, 40,
    ]);
  });

  it('drops other sources only on dates with a watch sample', () => {
    expect(
      selectValues([
        createHrvSample('2027-01-07 03:00', 80, 'app'),
        createHrvSample('03:00', 90, 'app'),
        createHrvSample('22:00', 40),
      ]),
    ).toEqual([80, 40]);
  });

  it('uses another source when the watch has only an implausible sample', () => {
    expect(
      selectValues([createHrvSample('03:00', 0), createHrvSample('04:00', 90, 'app')]),
    ).toEqual([90]);
  });

  it('dates a sample by its start', () => {
    expect(
      selectHeartSamples([createSample('hrv', 40, '2027-01-07 23:59', '00:01')], PLAUSIBLE_HRV_MS),
    ).toMatchObject([{ date: '2027-01-07' }]);
  });

  it('keeps the date of a stored sample one time zone west', () => {
    const samples = [createHrvSample('00:30', 40)];
    const storedSamples = selectHeartSamples(samples, PLAUSIBLE_HRV_MS);
    setTimeZone('America/Denver');

    expect(selectHeartSamples(samples, PLAUSIBLE_HRV_MS, storedSamples)).toMatchObject([
      { date: '2027-01-08' },
    ]);
  });
});
