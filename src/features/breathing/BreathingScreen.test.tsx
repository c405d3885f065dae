import { screen } from '@testing-library/react-native';

import { advanceTimers } from '../../../test/helpers/rendering';
import { renderScreen } from '../../../test/helpers/renderScreen';
import { failNextDatabaseWrite, setForeground } from '../../../test/helpers/runningApp';
import { listAnnouncements, listSpokenTexts } from '../../../test/helpers/screenQueries';
import { pressControl } from '../../../test/helpers/userActions';
import { getRecentBreathingSessions } from '../../database/breathingQueries';
import { BreathingScreen } from './BreathingScreen';

async function startSession(...optionNames) {
  const services = await renderScreen(BreathingScreen);
  for (const name of optionNames) {
    await pressControl(name, 'radio');
  }
  await pressControl('Start');
  return services;
}

/** Renders once at the end, as when JavaScript was blocked for the whole time. */
function skipTime(durationMs) {
  return advanceTimers(durationMs, durationMs);
}

describe('a running session', () => {
  it.each([
    ['Box', '1 min', '1:04 left'],
    ['4-7-8', '3 min', '3:10 left'],
    ['Slow', '5 min', '5:00 left'],
  ])('of %s for %s lasts whole cycles: %s', async (pattern, duration, expectedText) => {
    await startSession(pattern, duration);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [1000, 'Breathe in, 3'],
    [4000, 'Hold, 7'],
    [11_000, 'Breathe out, 8'],
  ])('of 4-7-8 after %i ms shows "%s"', async (elapsedMs, expectedText) => {
    await startSession('4-7-8');

    await skipTime(elapsedMs);

    expect(listSpokenTexts()).toContain(expectedText);
  });

  it('announces each phase', async () => {
    await startSession();

    await advanceTimers(16_000, 2000);

    expect(listAnnouncements()).toEqual([
      'Breathe in',
      'Hold',
      'Breathe out',
      'Hold',
      'Breathe in',
    ]);
  });

  it('plays a haptic for each phase', async () => {
    const { haptics } = await startSession();

    await advanceTimers(14_000, 2000);

    expect(haptics.playedHaptics).toEqual(['impact', 'selection', 'impact', 'selection']);
  });

  it('enables keep-awake', async () => {
    const { systemUi } = await startSession();

    expect(systemUi.isKeepingAwake).toBe(true);
  });
});

describe('a pause', () => {
  it('does not count toward the session', async () => {
    await startSession();
    await skipTime(2000);

    await pressControl('Pause');
    await skipTime(30_000);
    await pressControl('Resume');
    await skipTime(1000);

    expect(screen.getByText('1:01 left')).toBeOnTheScreen();
  });

  it('disables keep-awake', async () => {
    const { systemUi } = await startSession();

    await pressControl('Pause');

    expect(systemUi.isKeepingAwake).toBe(false);
  });

  it('starts when the app leaves the foreground, and lasts after its return', async () => {
    await startSession();

    await setForeground(false);
    await skipTime(120_000);
    await setForeground(true);

    expect(listSpokenTexts()).toEqual(expect.arrayContaining(['Resume', '1:04 left']));
  });
});

describe('leaving early', () => {
  it('saves the elapsed time as an incomplete session', async () => {
    const { database } = await startSession();
    await skipTime(10_000);

    await pressControl('Close');

    expect(await getRecentBreathingSessions(database)).toMatchObject([
      { durationSec: 10, completed: false, device: 'phone' },
    ]);
  });

  it('saves nothing within the first second', async () => {
    const { database } = await startSession();

    await pressControl('Close');

    expect(await getRecentBreathingSessions(database)).toEqual([]);
  });

  it('disables keep-awake', async () => {
    const { systemUi } = await startSession();

    await pressControl('Close');

    expect(systemUi.isKeepingAwake).toBe(false);
  });

  it('stops the haptics', async () => {
    const { haptics } = await startSession();

    await pressControl('Close');
    await advanceTimers(10_000);

    expect(haptics.playedHaptics).toEqual(['impact']);
  });

  it('reports a failed save', async () => {
    await startSession();
    await skipTime(2000);
    failNextDatabaseWrite();

    await pressControl('Close');

    expect(screen.getByText('Couldn’t save your breathing session.')).toBeOnTheScreen();
  });
});

describe('the end of a session', () => {
  it('saves one completed session, also after a pause', async () => {
    const { database } = await startSession();
    await skipTime(4000);
    await pressControl('Pause');
    await pressControl('Resume');

    await skipTime(60_000);

    expect(await getRecentBreathingSessions(database)).toMatchObject([
      { pattern: 'box', durationSec: 64, completed: true, device: 'phone' },
    ]);
  });

  it('shows the cycle count and duration', async () => {
    await startSession();

    await skipTime(64_000);

    expect(screen.getByText(/^4 slow breaths in 1:04\./)).toBeOnTheScreen();
  });

  it('is announced', async () => {
    await startSession();

    await skipTime(64_000);

    expect(listAnnouncements().at(-1)).toBe('Session complete');
  });

  it('returns to the previous screen on Done', async () => {
    await startSession();
    await skipTime(64_000);

    await pressControl('Done');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('returns to the previous screen automatically after 4 seconds', async () => {
    await startSession();
    await skipTime(64_000);

    await skipTime(4000);

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });
});
