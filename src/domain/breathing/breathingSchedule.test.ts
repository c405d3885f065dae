import schedules from '../../../contracts/fixtures/breathingSchedules.json';
import {
  BREATHING_DURATIONS_MIN,
  BREATHING_PHASES,
  getBreathingPosition,
  getCycleCount,
  getSessionDurationSec,
} from './breathingSchedule';
import { BREATHING_PATTERNS } from './breathingSession';

it('has a fixture for every pattern', () => {
  expect(schedules.map(schedule => schedule.pattern)).toEqual(BREATHING_PATTERNS);
});

it('throws when elapsedMs is NaN', () => {
  expect(() => getBreathingPosition('box', NaN)).toThrow('elapsedMs must be finite, received NaN');
});

describe.each(schedules)('the $pattern pattern', ({ pattern, phases, sessions, positions }) => {
  it('has the phases of the fixture', () => {
    expect(BREATHING_PHASES[pattern]).toEqual(phases);
  });

  it('ends each duration with a whole cycle', () => {
    const actualSessions = BREATHING_DURATIONS_MIN.map(durationMin => ({
      durationMin,
      cycleCount: getCycleCount(pattern, durationMin),
      durationSec: getSessionDurationSec(pattern, durationMin),
    }));

    expect(actualSessions).toEqual(sessions);
  });

  it.each(positions)('is in $kind at $elapsedMs ms', ({ elapsedMs, kind, ...expected }) => {
    expect(getBreathingPosition(pattern, elapsedMs)).toMatchObject({
      ...expected,
      phase: { kind },
    });
  });
});
