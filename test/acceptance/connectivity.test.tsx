import { screen } from '@testing-library/react-native';

import watchMessages from '../../contracts/fixtures/watchMessages.json';
import { getRecentBreathingSessions } from '../../src/database/breathingQueries';
import { launchApp, renderApp } from '../helpers/renderApp';
import { createOnboardedDevice, deliverWatchMessage } from '../helpers/runningApp';
import { createScoreSamples } from '../helpers/samples';
import { getButton, listSpokenTexts } from '../helpers/screenQueries';
import { enterText, openTab, pressControl } from '../helpers/userActions';

describe('airplane mode', () => {
  beforeEach(async () => {
    const device = await createOnboardedDevice({ samples: createScoreSamples(70) });
    device.networkMonitor.setOnline(false);
    await launchApp(device);
  });

  it('disables Send', async () => {
    await openTab('Coach');

    await enterText('Your question', 'How did I sleep?');

    expect(getButton('Send')).toBeDisabled();
  });

  it('shows the offline notice', async () => {
    await openTab('Coach');

    expect(screen.getByText('Offline — coach needs a connection')).toBeOnTheScreen();
  });

  it('leaves the debrief on the Dashboard', () => {
    expect(
      screen.getByText('Stress is 18 points above your usual. HRV is down 50%.'),
    ).toBeOnTheScreen();
  });
});

describe('a 1-minute box session on the watch', () => {
  const { completedBoxSession } = watchMessages.valid;

  it('is stored as completed on the watch', async () => {
    const { database } = await renderApp();

    await deliverWatchMessage(completedBoxSession);

    expect(await getRecentBreathingSessions(database)).toMatchObject([
      { pattern: 'box', completed: true, device: 'watch' },
    ]);
  });

  it('is listed once on the Breathing screen when it arrives twice', async () => {
    await renderApp();
    await pressControl('Breathing exercises');

    await deliverWatchMessage(completedBoxSession);
    await deliverWatchMessage(completedBoxSession);

    expect(listSpokenTexts().filter(text => text.includes('on your watch'))).toEqual([
      'Box breathing, Today, 1:00 AM · on your watch, 1:04',
    ]);
  });

  it('counts toward mindful minutes', async () => {
    await renderApp();

    await deliverWatchMessage(completedBoxSession);

    expect(getButton('Mindful minutes, 1 min')).toBeOnTheScreen();
  });
});
