import { createDay, createMetricDays, createSeries } from '../../../test/helpers/domainRows';
import { parseTime, TODAY } from '../../../test/helpers/samples';
import { listHabitExposures } from './habitExposures';

function listPresence(habit, days, taggedDays = []) {
  const { isPresentOn } = listHabitExposures(days, taggedDays).find(
    exposure => exposure.habit === habit,
  );
  return days.map(day => isPresentOn(day));
}

describe('a tagged habit', () => {
  const days = createSeries(TODAY, [{}, {}, {}], createDay);

  it('is unknown before the first tag of any kind', () => {
    expect(
      listPresence('alcohol', days, [
        { date: '2027-01-07', tags: ['travel'] },
        { date: '2027-01-08', tags: ['alcohol'] },
      ]),
    ).toEqual([null, false, true]);
  });

  it('is unknown when the only tag was removed', () => {
    expect(listPresence('alcohol', days, [{ date: '2027-01-06', tags: [] }])).toEqual([
      null,
      null,
      null,
    ]);
  });
});

describe('a measured habit', () => {
  it.each([
    ['daylight', 30, 'daylightMin'],
    ['exercise', 30, 'exerciseMin'],
    ['mindfulness', 5, 'mindfulMin'],
  ])('counts %s from %d minutes', (habit, minutes, metric) => {
    expect(listPresence(habit, createMetricDays(TODAY, metric, [minutes - 1, minutes]))).toEqual([
      false,
      true,
    ]);
  });

  it('is unknown before the first value of its metric', () => {
    expect(
      listPresence(
        'daylight',
        createSeries(TODAY, [{ hrvMs: 50 }, { daylightMin: 45 }], createDay),
      ),
    ).toEqual([null, true]);
  });

  it('counts a missing total as none only on a day with the watch', () => {
    expect(
      listPresence(
        'exercise',
        createSeries(TODAY, [{ exerciseMin: 45 }, { hrvMs: 50 }, {}], createDay),
      ),
    ).toEqual([true, false, null]);
  });

  it.each([
    [false, '13:59'],
    [true, '14:00'],
  ])('reports late caffeine as %s for a dose at %s', (expected, time) => {
    const day = createDay(TODAY, {
      caffeineMg: 80,
      caffeineDoses: [{ atMs: parseTime(time), value: 80 }],
    });

    expect(listPresence('lateCaffeine', [day])).toEqual([expected]);
  });
});

describe('an early bedtime', () => {
  it('counts from 30 minutes before the median, on the day before the night’s date', () => {
    expect(
      listPresence(
        'earlyBedtime',
        createMetricDays(TODAY, 'bedtimeMinute', [-60, -60, -60, -89, -90]),
      ),
    ).toEqual([false, false, false, true, null]);
  });

  it('is unknown before a partial night', () => {
    const days = createSeries(
      TODAY,
      [{ bedtimeMinute: -60 }, { bedtimeMinute: 240, sleepMin: 100, inBedMin: 480 }],
      createDay,
    );

    expect(listPresence('earlyBedtime', days)).toEqual([null, null]);
  });

  it('does not count 16:30 as earlier than a shift worker’s usual 16:00', () => {
    expect(
      listPresence('earlyBedtime', createMetricDays(TODAY, 'bedtimeMinute', [960, 960, -450])),
    ).toEqual([false, false, null]);
  });
});
