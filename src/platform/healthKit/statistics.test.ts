import {
  queryStatisticsCollectionForQuantity as queryMergedStatistics,
  queryStatisticsCollectionForQuantitySeparateBySource as queryStatisticsBySource,
} from '@kingstinct/react-native-healthkit';

import { getDailyTotals, getHeartRateStatistics } from './statistics';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  queryStatisticsCollectionForQuantity: jest.fn(),
  queryStatisticsCollectionForQuantitySeparateBySource: jest.fn(),
}));

const startDate = new Date('2027-01-07T00:00:00-06:00');
const endDate = new Date('2027-01-09T00:00:00-06:00');
const range = { startMs: startDate.getTime(), endMs: endDate.getTime() };
const filter = { date: { startDate, endDate } };

beforeEach(() => {
  queryMergedStatistics.mockReset().mockResolvedValue([]);
  queryStatisticsBySource.mockReset().mockResolvedValue([]);
});

describe('getDailyTotals', () => {
  it.each([
    ['steps', 'HKQuantityTypeIdentifierStepCount', 'count'],
    ['activeEnergy', 'HKQuantityTypeIdentifierActiveEnergyBurned', 'kcal'],
    ['exercise', 'HKQuantityTypeIdentifierAppleExerciseTime', 'min'],
    ['daylight', 'HKQuantityTypeIdentifierTimeInDaylight', 'min'],
    ['water', 'HKQuantityTypeIdentifierDietaryWater', 'mL'],
    ['caffeine', 'HKQuantityTypeIdentifierDietaryCaffeine', 'mg'],
  ])('sums %s per calendar day as %s in %s', async (type, identifier, unit) => {
    await getDailyTotals(type, range);

    expect(queryMergedStatistics).toHaveBeenCalledWith(
      identifier,
      ['cumulativeSum'],
      startDate,
      { day: 1 },
      { filter, unit },
    );
  });

  it('returns each sum with the start of its day', async () => {
    queryMergedStatistics.mockResolvedValue([{ startDate, sumQuantity: { quantity: 12_500 } }]);

    expect(await getDailyTotals('steps', range)).toEqual([{ atMs: range.startMs, value: 12_500 }]);
  });

  it('omits a day without a sum', async () => {
    queryMergedStatistics.mockResolvedValue([{ startDate }]);

    expect(await getDailyTotals('steps', range)).toEqual([]);
  });

  it('omits the incomplete days before and after the range', async () => {
    queryMergedStatistics.mockResolvedValue([
      { startDate: new Date('2027-01-06T00:00:00-06:00'), sumQuantity: { quantity: 40 } },
      { startDate: endDate, sumQuantity: { quantity: 25 } },
    ]);

    expect(await getDailyTotals('steps', range)).toEqual([]);
  });
});

describe('getHeartRateStatistics', () => {
  const quantities = {
    averageQuantity: { quantity: 54.5 },
    minimumQuantity: { quantity: 51 },
    maximumQuantity: { quantity: 58 },
  };

  it('queries per-source statistics in count/min, anchored at the start of the range', async () => {
    await getHeartRateStatistics(range, 10);

    expect(queryStatisticsBySource).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierHeartRate',
      ['discreteAverage', 'discreteMin', 'discreteMax'],
      startDate,
      { minute: 10 },
      { filter, unit: 'count/min' },
    );
  });

  it('converts an interval', async () => {
    queryStatisticsBySource.mockResolvedValue([{ startDate, ...quantities }]);

    expect(await getHeartRateStatistics(range, 10)).toEqual([
      { startMs: range.startMs, average: 54.5, minimum: 51, maximum: 58 },
    ]);
  });

  it('omits a source that has no values in an interval', async () => {
    queryStatisticsBySource.mockResolvedValue([{ startDate }]);

    expect(await getHeartRateStatistics(range, 10)).toEqual([]);
  });

  it('omits an interval that starts at the end of the range', async () => {
    queryStatisticsBySource.mockResolvedValue([{ startDate: endDate, ...quantities }]);

    expect(await getHeartRateStatistics(range, 10)).toEqual([]);
  });
});
