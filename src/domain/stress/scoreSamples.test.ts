import {
  createDay,
  createSeries,
  createStressSample,
  YESTERDAY,
} from '../../../test/helpers/domainRows';
import { createSample, TODAY } from '../../../test/helpers/samples';
import { computeDailyHeartValues, scoreSamples } from './scoreSamples';

function createDatedSample(type, value, start, end = start) {
  return { ...createSample(type, value, start, end), id: start, date: TODAY };
}

describe('computeDailyHeartValues', () => {
  it('averages the HRV of a date', () => {
    expect(
      computeDailyHeartValues(
        [createDatedSample('hrv', 30, '01:00'), createDatedSample('hrv', 60, '15:00')],
        [],
      ),
    ).toEqual([{ date: TODAY, hrvMs: 45, restingHr: null, restingHrSampleId: null }]);
  });

  it('takes the resting heart rate that ends last', () => {
    const samples = [
      createDatedSample('restingHeartRate', 58, '00:00', '21:00'),
      createDatedSample('restingHeartRate', 64, '08:00', '12:00'),
    ];

    expect(computeDailyHeartValues([], samples)).toEqual([
      { date: TODAY, hrvMs: null, restingHr: 58, restingHrSampleId: '00:00' },
    ]);
  });
});

describe('scoreSamples', () => {
  const input = {
    hrvSamples: [createDatedSample('hrv', 30, '07:00')],
    restingHrSamples: [createDatedSample('restingHeartRate', 63, '00:00', '06:00')],
    dailyHeartValues: createSeries(
      YESTERDAY,
      Array(3).fill({ hrvMs: 40, restingHr: 60 }),
      createDay,
    ),
    storedSamples: [],
  };

  it('scores a sample against the baselines of its date', () => {
    expect(scoreSamples(input)).toMatchObject([
      { id: '07:00', hrvMs: 30, restingHr: 63, stress: 66 },
    ]);
  });

  it('keeps the resting heart rate of a stored sample', () => {
    const storedSamples = [createStressSample('07:00', 70, { restingHr: 55 })];

    expect(scoreSamples({ ...input, storedSamples })).toMatchObject([
      { restingHr: 55, stress: 50 },
    ]);
  });

  it('adds a late resting heart rate to a sample that was stored without one', () => {
    const storedSamples = [createStressSample('07:00', 60, { restingHr: null })];

    expect(scoreSamples({ ...input, storedSamples })).toMatchObject([
      { restingHr: 63, stress: 66 },
    ]);
  });
});
