import { createMetricDays, createNight, YESTERDAY } from '../../../test/helpers/domainRows';
import { computeSleepQuality } from './sleepQuality';

function createBedtimeDays(minute) {
  return createMetricDays(YESTERDAY, 'bedtimeMinute', [minute, minute, minute]);
}

function getPart(name, night, days = []) {
  return computeSleepQuality(night, days).parts.find(part => part.name === name);
}

describe('computeSleepQuality', () => {
  it('returns null for an in-bed-only night', () => {
    expect(computeSleepQuality(createNight(['inBed', '00:00', '08:00']), [])).toBeNull();
  });

  it('returns null for a partial night', () => {
    expect(
      computeSleepQuality(createNight(['inBed', '00:00', '08:00'], ['core', '00:00', '03:00']), []),
    ).toBeNull();
  });

  it.each([
    [0, '03:00'],
    [25, '05:15'],
    [50, '07:30'],
    [50, '11:00'],
  ])('gives %d duration points for sleep from midnight to %s', (expectedPoints, end) => {
    expect(getPart('duration', createNight(['core', '00:00', end])).points).toBe(expectedPoints);
  });

  it.each([
    [30, 15],
    [20, 60],
    [20, -60],
    [0, 150],
  ])(
    'gives %d consistency points for a bedtime %d minutes after the usual',
    (points, measuredMin) => {
      const night = createNight(['core', '00:00', '07:30']);

      expect(getPart('consistency', night, createBedtimeDays(-measuredMin))).toMatchObject({
        points,
        measuredMin,
      });
    },
  );

  it('compares the bedtimes of a shift worker by time of day', () => {
    const night = createNight(['core', '2027-01-07 16:10', '00:10']);

    expect(getPart('consistency', night, createBedtimeDays(960))).toMatchObject({
      measuredMin: 10,
      points: 30,
    });
  });

  it.each([
    [20, '03:10'],
    [10, '03:50'],
    [0, '04:30'],
  ])('gives %d interruption points when awake from 03:00 to %s', (expectedPoints, time) => {
    const night = createNight(
      ['core', '00:00', '03:00'],
      ['awake', '03:00', time],
      ['core', time, '08:00'],
    );

    expect(getPart('interruptions', night).points).toBe(expectedPoints);
  });

  it('counts the gap in a split night as an interruption', () => {
    const night = createNight(['unspecified', '00:00', '02:00'], ['unspecified', '03:15', '07:00']);

    expect(getPart('interruptions', night).measuredMin).toBe(75);
  });

  it('rescales to 100 without a usual bedtime', () => {
    // 25 + 20 of 70 points
    expect(computeSleepQuality(createNight(['core', '00:00', '05:15']), []).score).toBe(64);
  });

  it('has no interruption part for one block without stages', () => {
    expect(
      getPart('interruptions', createNight(['unspecified', '00:00', '07:00'])),
    ).toBeUndefined();
  });

  it.each([
    [100, 'Restful', '07:30', 0],
    [85, 'Restful', '06:09', 0],
    [84, 'Solid', '06:04', 0],
    [70, 'Solid', '07:30', 150],
    [69, 'Okay', '07:25', 150],
    [83, 'Solid', '06:00', 0],
    [83, 'Short', '05:59', 0],
    [50, 'Short', '03:00', 0],
    [49, 'Rough', '05:37', 150],
  ])('labels %d as %s for sleep from midnight to %s', (score, label, end, usualBedtimeMinute) => {
    expect(
      computeSleepQuality(
        createNight(['core', '00:00', end]),
        createBedtimeDays(usualBedtimeMinute),
      ),
    ).toMatchObject({ score, label });
  });
});
