import { createBreathingRow, createIntakeRow } from '../../../test/helpers/domainRows';
import { parseTime, TODAY } from '../../../test/helpers/samples';
import { combineDailyMetrics, createEmptyHealthDay } from './dailyMetrics';

function combineTodayMetrics({ intakeLogs = [], breathingSessions = [], ...healthFields }) {
  const healthDays = [{ ...createEmptyHealthDay(TODAY), ...healthFields }];
  return combineDailyMetrics(
    { firstDate: TODAY, lastDate: TODAY },
    { healthDays, intakeLogs, breathingSessions },
  )[0];
}

describe('combineDailyMetrics', () => {
  it('returns one row for each date, the 25-hour date included', () => {
    const days = combineDailyMetrics(
      { firstDate: '2026-10-31', lastDate: '2026-11-02' },
      { healthDays: [], intakeLogs: [], breathingSessions: [] },
    );

    expect(days.map(day => day.date)).toEqual(['2026-10-31', '2026-11-01', '2026-11-02']);
  });

  it('returns null, not 0, for missing values', () => {
    expect(combineTodayMetrics({})).toMatchObject({
      steps: null,
      sleepMin: null,
      mindfulMin: null,
      waterMl: null,
      caffeineMg: null,
    });
  });

  it('adds the water logs of the date to the total of other apps', () => {
    const intakeLogs = [
      createIntakeRow('water', 250, '08:00'),
      createIntakeRow('caffeine', 80, '08:00'),
      createIntakeRow('water', 300, '2027-01-07 08:00'),
    ];

    expect(combineTodayMetrics({ intakeLogs, otherWaterMl: 500 }).waterMl).toBe(750);
  });

  it('lists the caffeine doses of all apps in time order', () => {
    const day = combineTodayMetrics({
      intakeLogs: [createIntakeRow('caffeine', 80, '08:00')],
      otherCaffeineDoses: [{ atMs: parseTime('11:00'), value: 40 }],
    });

    expect(day.caffeineDoses.map(dose => dose.value)).toEqual([80, 40]);
  });

  it('counts the overlap of a mindful session and a breathing session once', () => {
    const day = combineTodayMetrics({
      mindfulSessions: [{ startMs: parseTime('08:00'), endMs: parseTime('08:10') }],
      breathingSessions: [createBreathingRow('08:08', 300)],
    });

    expect(day.mindfulMin).toBe(13);
  });

  it('ignores an incomplete breathing session', () => {
    expect(
      combineTodayMetrics({
        breathingSessions: [createBreathingRow('08:00', 120, { completed: false })],
      }).mindfulMin,
    ).toBeNull();
  });
});
