import {
  createDay,
  createMetricDays,
  createSeries,
  YESTERDAY,
} from '../../../test/helpers/domainRows';
import { parseTime, TODAY } from '../../../test/helpers/samples';
import {
  buildWeeklySummary,
  getNextWeeklySummaryTime,
  getWeeklySummaryRange,
} from './weeklySummary';

/** Returns the summary's body for three equal days in this week and one in the week before. */
function buildBody(fields, previousFields = {}) {
  const days = ['2027-01-05', '2027-01-06', YESTERDAY].map(date => createDay(date, fields));
  return buildWeeklySummary([createDay('2027-01-01', previousFields), ...days], TODAY).body;
}

describe('getWeeklySummaryRange', () => {
  it('covers two weeks', () => {
    expect(getWeeklySummaryRange(TODAY)).toEqual({
      firstDate: '2026-12-26',
      lastDate: '2027-01-08',
    });
  });
});

describe('getNextWeeklySummaryTime for Sunday at 18:00', () => {
  it.each([
    ['2027-01-10T18:00-06:00', '2027-01-08 09:00'],
    ['2027-01-10T18:00-06:00', '2027-01-10 17:59'],
    ['2027-01-17T18:00-06:00', '2027-01-10 18:00'],
    ['2027-03-14T18:00-05:00', '2027-03-07 19:00'],
  ])('returns %s at %s', (expectedTime, time) => {
    expect(getNextWeeklySummaryTime({ weeklyDay: 0, weeklyHour: 18 }, parseTime(time))).toBe(
      Date.parse(expectedTime),
    );
  });
});

describe('buildWeeklySummary', () => {
  it('names the dates that it covers', () => {
    expect(buildWeeklySummary([], TODAY).title).toBe('Your week, Jan 2 – Jan 8');
  });

  it('gives two general tips without data', () => {
    expect(buildBody({}).split('\n')).toEqual([
      'No HRV readings this week.',
      '• Wind down with three minutes of slow breathing.',
      '• Get up at about the same time every day.',
    ]);
  });

  it('averages the HRV of the last 7 dates', () => {
    const days = createMetricDays(TODAY, 'hrvMs', [99, 40, null, null, null, null, null, 50]);

    expect(buildWeeklySummary(days, TODAY).body).toContain('Average HRV 45 ms.');
  });

  it.each([
    [425, 'Sleep averaged 7 h 30 min, 25 min more than the week before.'],
    [520, 'Sleep averaged 7 h 30 min, 1 h 10 min less than the week before.'],
    [450, 'Sleep averaged 7 h 30 min, the same as the week before.'],
    [null, 'Sleep averaged 7 h 30 min.'],
  ])('compares sleep with a previous average of %s', (previousMin, expectedText) => {
    expect(buildBody({ sleepMin: 450 }, { sleepMin: previousMin })).toContain(expectedText);
  });

  it('reports time in bed without recorded sleep', () => {
    expect(buildBody({ inBedMin: 480 })).toContain('Time in bed averaged 8 h.');
  });

  describe.each([
    ['Your nights ran short', 'sleepMin', 419, 420],
    ['Your nights ran short', 'inBedMin', 419, 420],
    ['Your sleep is in a good place', 'sleepMin', 420, 419],
    ['Your HRV dipped', 'hrvMs', 44, 45],
    ['Caffeine ran high', 'caffeineMg', 301, 300],
    ['You saw little daylight', 'daylightMin', 29, 30],
    ['a quiet week for steps', 'steps', 5999, 6000],
    ['You trained a lot', 'exerciseMin', 76, 75],
    ['Your days were loud', 'noiseDb', 76, 74],
  ])('the tip "%s" for %s', (tip, metric, relevantValue, irrelevantValue) => {
    const buildBodyWithValue = value =>
      buildBody({ noiseDurationMin: 60, [metric]: value }, { hrvMs: 50 });

    it(`appears at ${relevantValue}`, () => {
      expect(buildBodyWithValue(relevantValue)).toContain(tip);
    });

    it(`does not appear at ${irrelevantValue}`, () => {
      expect(buildBodyWithValue(irrelevantValue)).not.toContain(tip);
    });
  });

  it('keeps the two tips with the highest priority', () => {
    expect(buildBody({ sleepMin: 300, caffeineMg: 400, steps: 1000 }).split('\n').slice(1)).toEqual(
      [
        '• Your nights ran short. Try getting to bed 30 minutes earlier.',
        '• Caffeine ran high. Make the cup after lunch your last.',
      ],
    );
  });

  it('takes no tip from time asleep in a week that reports time in bed', () => {
    const days = createSeries(TODAY, [null, null, null, null, 300, 300, 300], (date, sleepMin) =>
      createDay(date, { inBedMin: 510, sleepMin }),
    );

    expect(buildWeeklySummary(days, TODAY).body).not.toContain('Your nights ran short');
  });

  it.each([
    ['an average that only the unfinished total would lower', [6000, 6000, 6000, 200]],
    ['2 complete days', [1000, 1000, null]],
    ['2 complete days and the unfinished total', [1000, 1000, 200]],
  ])('takes no tip from %s', (_, stepCounts) => {
    const days = createMetricDays(TODAY, 'steps', stepCounts);

    expect(buildWeeklySummary(days, TODAY).body).not.toContain('steps');
  });

  it('takes no tip from 1 complete night and 2 partial ones', () => {
    const partialNight = { sleepMin: 100, inBedMin: 480 };
    const days = createSeries(TODAY, [{ sleepMin: 300 }, partialNight, partialNight], createDay);

    expect(buildWeeklySummary(days, TODAY).body).not.toContain('Your nights ran short');
  });
});
