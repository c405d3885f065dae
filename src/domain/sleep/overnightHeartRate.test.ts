import { parseTime } from '../../../test/helpers/samples';
import { getHeartRateRange, selectHeartRates } from './overnightHeartRate';

const NIGHT = { startMs: parseTime('00:07'), endMs: parseTime('06:03') };

function createStatistic(time, average, minimum = average, maximum = average) {
  return { startMs: parseTime(time), average, minimum, maximum };
}

describe('getHeartRateRange', () => {
  it('widens the night to whole 10-minute intervals', () => {
    expect(getHeartRateRange(NIGHT)).toEqual({
      startMs: parseTime('00:00'),
      endMs: parseTime('06:10'),
    });
  });
});

describe('selectHeartRates', () => {
  it('returns the midpoints of the intervals in time order', () => {
    expect(
      selectHeartRates([createStatistic('03:00', 52), createStatistic('01:00', 58)], NIGHT),
    ).toEqual([
      { atMs: parseTime('01:05'), value: 58 },
      { atMs: parseTime('03:05'), value: 52 },
    ]);
  });

  it('averages the sources of one interval', () => {
    expect(
      selectHeartRates([createStatistic('01:00', 50), createStatistic('01:00', 56)], NIGHT),
    ).toMatchObject([{ value: 53 }]);
  });

  it('drops intervals whose midpoint is outside the night', () => {
    expect(
      selectHeartRates([createStatistic('00:00', 70), createStatistic('06:00', 70)], NIGHT),
    ).toEqual([]);
  });

  it.each([
    [0, 24, 60],
    [1, 25, 250],
    [0, 50, 251],
  ])('keeps %d statistics with minimum %d and maximum %d', (expectedCount, minimum, maximum) => {
    expect(selectHeartRates([createStatistic('01:00', 55, minimum, maximum)], NIGHT)).toHaveLength(
      expectedCount,
    );
  });
});
