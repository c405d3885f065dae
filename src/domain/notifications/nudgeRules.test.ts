import { createNights, createStressSample } from '../../../test/helpers/domainRows';
import { createSample, createSleepSample, parseTime } from '../../../test/helpers/samples';
import {
  getNudgeContext,
  isAfterExercise,
  isDuringRecordedSleep,
  isDuringUnrecordedSleep,
  shouldSendNudge,
} from './nudgeRules';

describe('getNudgeContext', () => {
  it.each([
    [null, '04:59'],
    ['morning', '05:00'],
    ['morning', '10:59'],
    ['midday', '11:00'],
    ['midday', '16:59'],
    ['evening', '17:00'],
    ['evening', '22:59'],
    [null, '23:00'],
  ])('returns %s at %s', (expectedContext, time) => {
    expect(getNudgeContext(parseTime(time))).toBe(expectedContext);
  });
});

describe('shouldSendNudge at 14:00', () => {
  const nowMs = parseTime('14:00');
  const settings = { nudgesEnabled: true, lastNudgeAtMs: null };
  const sample = createStressSample('13:55', 72);

  it.each([
    [false, 65],
    [true, 66],
  ])('returns %s when stress is %d', (expected, stress) => {
    expect(shouldSendNudge({ ...sample, stress }, settings, nowMs)).toBe(expected);
  });

  it('returns false when nudges are off', () => {
    expect(shouldSendNudge(sample, { ...settings, nudgesEnabled: false }, nowMs)).toBe(false);
  });

  it.each([
    [true, '10:00'],
    [false, '10:01'],
  ])('returns %s after a nudge at %s', (expected, time) => {
    expect(shouldSendNudge(sample, { ...settings, lastNudgeAtMs: parseTime(time) }, nowMs)).toBe(
      expected,
    );
  });

  it.each([
    [true, '12:00'],
    [false, '11:59'],
  ])('returns %s for a sample from %s', (expected, time) => {
    expect(shouldSendNudge(createStressSample(time, 72), settings, nowMs)).toBe(expected);
  });
});

describe('isAfterExercise', () => {
  /** The watch writes one sample for each exercise minute. */
  function createMinutesFromNoon(minuteCount) {
    const formatMinute = minute => `12:${String(minute).padStart(2, '0')}`;
    return Array.from({ length: minuteCount }, (_, minute) =>
      createSample('exercise', 1, formatMinute(minute), formatMinute(minute + 1)),
    );
  }

  it.each([
    [false, '11:59'],
    [true, '12:10'],
    [true, '13:10'],
    [false, '13:11'],
  ])('returns %s at %s for exercise from 12:00 to 12:10', (expected, time) => {
    expect(isAfterExercise(parseTime(time), createMinutesFromNoon(10))).toBe(expected);
  });

  it('returns false after 9 minutes', () => {
    expect(isAfterExercise(parseTime('12:30'), createMinutesFromNoon(9))).toBe(false);
  });

  it('returns true during a workout that is one long sample', () => {
    expect(
      isAfterExercise(parseTime('12:30'), [createSample('exercise', 45, '12:00', '12:45')]),
    ).toBe(true);
  });
});

describe('isDuringRecordedSleep', () => {
  it.each([
    [true, '06:59', 'core'],
    [false, '07:00', 'core'],
    [true, '06:00', 'inBed'],
    [false, '06:00', 'awake'],
  ])('returns %s at %s with a sample of %s until 07:00', (expected, time, stage) => {
    expect(
      isDuringRecordedSleep(parseTime(time), [createSleepSample(stage, '05:00', '07:00')]),
    ).toBe(expected);
  });
});

describe('isDuringUnrecordedSleep', () => {
  const usualIntervals = [
    ['core', '2027-01-04 22:00', '2027-01-05 07:00'],
    ['core', '2027-01-05 22:00', '2027-01-06 07:00'],
    ['inBed', '2027-01-06 22:00', '2027-01-07 07:00'],
  ];

  function isAsleepAt(time, intervals) {
    return isDuringUnrecordedSleep(createStressSample(time, 72), createNights(...intervals));
  }

  it('returns false without recent nights', () => {
    expect(isAsleepAt('05:30', [])).toBe(false);
  });

  it.each([
    [true, '06:59'],
    [false, '07:00'],
    [false, '21:59'],
    [true, '22:00'],
  ])('returns %s at %s for usual nights from 22:00 to 07:00', (expected, time) => {
    expect(isAsleepAt(time, usualIntervals)).toBe(expected);
  });

  it('returns false after a night that ended early', () => {
    expect(isAsleepAt('06:30', [...usualIntervals, ['core', '2027-01-07 22:00', '05:30']])).toBe(
      false,
    );
  });

  it('returns true when only the first part of a split night has arrived', () => {
    expect(isAsleepAt('05:30', [...usualIntervals, ['core', '2027-01-07 22:00', '02:00']])).toBe(
      true,
    );
  });

  it.each([
    [false, '06:00'],
    [true, '12:00'],
    [false, '22:00'],
  ])('returns %s at %s for a shift worker who sleeps from 08:00 to 15:00', (expected, time) => {
    expect(isAsleepAt(time, [['core', '2027-01-07 08:00', '2027-01-07 15:00']])).toBe(expected);
  });
});
