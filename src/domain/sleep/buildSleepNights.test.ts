import { createNight, createNights } from '../../../test/helpers/domainRows';
import { createSleepSample } from '../../../test/helpers/samples';
import { buildSleepNights } from './buildSleepNights';

describe('buildSleepNights', () => {
  it('counts 360 minutes when the watch and a sleep app both record 00:00–06:00', () => {
    const night = createNight(['core', '00:00', '06:00'], ['unspecified', '00:00', '06:00', 'app']);

    expect(night.mainSleep.durationMin).toBe(360);
  });

  it('keeps the stages under an unspecified sample of the same source', () => {
    const night = createNight(
      ['unspecified', '2027-01-07 23:00', '06:00'],
      ['core', '2027-01-07 23:00', '03:00'],
      ['deep', '03:00', '04:00'],
      ['rem', '04:00', '06:00'],
    );

    expect(night.mainSleep).toMatchObject({
      durationMin: 420,
      stageMinutes: { core: 240, deep: 60, rem: 120, awake: 0 },
    });
  });

  it('makes 22:00–05:30 one night on the wake date', () => {
    expect(createNights(['core', '2027-01-07 22:00', '05:30'])).toMatchObject([
      { date: '2027-01-08', mainSleep: { durationMin: 450 } },
    ]);
  });

  it('lists an afternoon nap apart from the night', () => {
    expect(createNights(['core', '00:00', '07:00'], ['core', '14:00', '15:30'])).toMatchObject([
      { mainSleep: { durationMin: 420 }, naps: [{ durationMin: 90 }] },
    ]);
  });

  it('makes 23:00–02:00 and 03:15–07:00 one night', () => {
    expect(
      createNights(['core', '2027-01-07 23:00', '02:00'], ['core', '03:15', '07:00']),
    ).toMatchObject([{ mainSleep: { durationMin: 405 }, naps: [] }]);
  });

  it.each([
    ['10:00', '12:59'],
    ['19:59', '21:00'],
  ])('makes %s–%s a nap even without a night', (start, end) => {
    expect(createNight(['core', start, end])).toMatchObject({
      mainSleep: null,
      naps: [{ date: '2027-01-08' }],
    });
  });

  it.each([
    ['09:59', '11:00', 61],
    ['10:00', '13:00', 180],
    ['20:00', '21:00', 60],
  ])('makes %s–%s a main sleep', (start, end, expectedMin) => {
    expect(createNight(['core', start, end]).mainSleep.durationMin).toBe(expectedMin);
  });

  it('makes the daytime sleep after a night shift the main sleep', () => {
    expect(createNight(['core', '02:00', '02:30'], ['core', '08:00', '15:00'])).toMatchObject({
      mainSleep: { durationMin: 420 },
      naps: [{ durationMin: 30 }],
    });
  });

  it('gives an in-bed-only night no main sleep', () => {
    expect(createNight(['inBed', '2027-01-07 23:00', '07:00', 'phone'])).toMatchObject({
      mainSleep: null,
      inBed: { durationMin: 480 },
    });
  });

  it('ignores a short time in bed during the day', () => {
    expect(createNights(['inBed', '14:00', '15:00', 'phone'])).toEqual([]);
  });

  it('builds no night from awake samples alone', () => {
    expect(createNights(['awake', '02:00', '03:00'])).toEqual([]);
  });

  it('counts the repeated hour when clocks go back', () => {
    expect(createNights(['core', '2026-10-31 23:00', '2026-11-01 07:00'])).toMatchObject([
      { date: '2026-11-01', mainSleep: { durationMin: 540 } },
    ]);
  });

  it('keeps the date and bedtime of a stored night in another time zone', () => {
    const samples = [createSleepSample('core', '2027-01-07 20:00', '03:00')];
    const storedNights = buildSleepNights(samples);
    setTimeZone('Pacific/Honolulu');

    expect(buildSleepNights(samples, storedNights)).toMatchObject([
      { date: '2027-01-08', mainSleep: { startMinute: -240 } },
    ]);
  });
});
