import { createSleepSample, parseTime } from '../../../test/helpers/samples';
import { groupSleepSessions } from './sleepSessions';

function groupIntervals(...intervals) {
  const samples = intervals.map(interval => createSleepSample(...interval));
  return groupSleepSessions(
    samples.filter(sample => sample.value !== 'awake'),
    samples.filter(sample => sample.value === 'awake'),
    [],
  );
}

describe('session boundaries', () => {
  it('continues a session across a gap of exactly 3 hours', () => {
    expect(groupIntervals(['core', '00:00', '01:00'], ['core', '04:00', '05:00'])).toHaveLength(1);
  });

  it('starts a session after a longer gap', () => {
    expect(groupIntervals(['core', '00:00', '01:00'], ['core', '04:01', '05:00'])).toHaveLength(2);
  });

  it('measures a gap from the latest end, in any sample order', () => {
    expect(
      groupIntervals(
        ['core', '07:00', '08:00'],
        ['deep', '01:00', '02:00'],
        ['unspecified', '00:00', '06:00'],
      ),
    ).toHaveLength(1);
  });

  it('ignores a sample without duration', () => {
    expect(groupIntervals(['core', '03:00', '03:00'])).toEqual([]);
  });
});

describe('source selection', () => {
  it('uses the watch at 80% of the longest source', () => {
    expect(
      groupIntervals(['core', '00:00', '04:00'], ['core', '00:00', '05:00', 'app']),
    ).toMatchObject([{ durationMin: 240 }]);
  });

  it('uses the longest source when the watch has less than 80%', () => {
    expect(
      groupIntervals(['core', '00:00', '03:59'], ['core', '00:00', '05:00', 'app']),
    ).toMatchObject([{ durationMin: 300 }]);
  });

  it('ignores the awake samples of other sources', () => {
    const [session] = groupIntervals(
      ['core', '00:00', '06:00'],
      ['awake', '02:00', '03:00', 'app'],
    );

    expect(session.stageMinutes.awake).toBe(0);
  });
});

describe('session date', () => {
  it.each([
    ['20:00', '23:30', '2027-01-09', -240],
    ['19:59', '23:30', '2027-01-08', 1199],
    ['19:00', '2027-01-09 02:00', '2027-01-09', -300],
    ['00:30', '07:00', '2027-01-08', 30],
  ])('assigns %s–%s to %s with startMinute %d', (start, end, date, startMinute) => {
    expect(groupIntervals(['core', start, end])).toMatchObject([{ date, startMinute }]);
  });
});

describe('stages', () => {
  it('counts overlapping samples of a stage once', () => {
    const [session] = groupIntervals(['deep', '01:00', '02:00'], ['deep', '01:30', '02:30']);

    expect(session.stageMinutes.deep).toBe(90);
  });

  it('clips time awake to the session', () => {
    const [session] = groupIntervals(
      ['awake', '00:00', '01:00'],
      ['core', '01:00', '03:00'],
      ['awake', '03:00', '03:20'],
      ['core', '03:20', '06:00'],
      ['awake', '06:00', '06:45'],
    );

    expect(session.stageMinutes.awake).toBe(20);
  });

  it('has no stage minutes without a core, deep or REM sample', () => {
    const [session] = groupIntervals(
      ['unspecified', '00:00', '06:00'],
      ['awake', '03:00', '03:20'],
    );

    expect(session.stageMinutes).toBeNull();
  });

  it('has unspecified segments only where no stage was recorded', () => {
    const [session] = groupIntervals(['unspecified', '00:00', '03:00'], ['deep', '00:00', '01:00']);

    expect(session.segments).toEqual([
      { stage: 'deep', startMs: parseTime('00:00'), endMs: parseTime('01:00') },
      { stage: 'unspecified', startMs: parseTime('01:00'), endMs: parseTime('03:00') },
    ]);
  });
});
