import { screen } from '@testing-library/react-native';

import { createPendingPromise } from '../../../test/helpers/fakeTimers';
import { renderScreen } from '../../../test/helpers/renderScreen';
import { setClockTime, setForeground } from '../../../test/helpers/runningApp';
import { createSample, createScoreSamples } from '../../../test/helpers/samples';
import { getButton, listSpokenTexts } from '../../../test/helpers/screenQueries';
import {
  getRefreshControlProps,
  pressControl,
  pullToRefresh,
} from '../../../test/helpers/userActions';
import { DashboardScreen } from './DashboardScreen';

const renderDashboard = options => renderScreen(DashboardScreen, options);

describe('an open Dashboard', () => {
  it('starts new totals at midnight', async () => {
    await renderDashboard({ now: '23:59', samples: [createSample('steps', 8240, '18:00')] });

    await setClockTime('2027-01-09 00:00');

    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining(['Saturday, January 9', 'Steps, no data']),
    );
  });

  it('labels the score as yesterday’s after midnight', async () => {
    await renderDashboard({ now: '23:59', samples: createScoreSamples(34) });

    await setClockTime('2027-01-09 00:00');

    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining(['Good, stress 34 of 100', 'Yesterday’s score']),
    );
  });

  it('shows today’s score at 05:00', async () => {
    await renderDashboard({ now: '00:30', samples: createScoreSamples(34) });

    await setClockTime('05:00');

    expect(getButton('Good, stress 34 of 100')).toBeOnTheScreen();
    expect(screen.queryByText('Yesterday’s score')).not.toBeOnTheScreen();
  });

  it('keeps the score when health access is revoked', async () => {
    const { healthStore } = await renderDashboard({ samples: createScoreSamples(34) });
    healthStore.deniedReadTypes = 'all';

    await setForeground(true);

    expect(getButton('Good, stress 34 of 100')).toBeOnTheScreen();
  });

  it('shows a notice when health access is revoked', async () => {
    const { healthStore } = await renderDashboard({ samples: createScoreSamples(34) });
    healthStore.deniedReadTypes = 'all';

    await setForeground(true);

    expect(screen.getByText('No health data — open settings')).toBeOnTheScreen();
  });
});

describe('pull to refresh', () => {
  it('shows data that HealthKit did not deliver', async () => {
    const { healthStore } = await renderDashboard();
    healthStore.addSamples([createSample('steps', 900, '07:00')]);

    await pullToRefresh();

    expect(getButton('Steps, 900')).toBeOnTheScreen();
  });

  it('is refreshing while the read is pending', async () => {
    const { healthStore } = await renderDashboard();
    healthStore.getSleepSamples = createPendingPromise;

    await pullToRefresh();

    expect(getRefreshControlProps().refreshing).toBe(true);
  });

  it('stops refreshing when the read fails', async () => {
    const { healthStore } = await renderDashboard();
    healthStore.isLocked = true;

    await pullToRefresh();

    expect(getRefreshControlProps().refreshing).toBe(false);
  });

  it('shows a notice when the read fails', async () => {
    const { healthStore } = await renderDashboard();
    healthStore.isLocked = true;

    await pullToRefresh();

    expect(screen.getByText('Couldn’t refresh')).toBeOnTheScreen();
  });

  it('removes the notice when "Try again" succeeds', async () => {
    const { healthStore } = await renderDashboard();
    healthStore.isLocked = true;
    await pullToRefresh();

    healthStore.isLocked = false;
    await pressControl('Try again');

    expect(screen.queryByText('Couldn’t refresh')).not.toBeOnTheScreen();
  });
});
