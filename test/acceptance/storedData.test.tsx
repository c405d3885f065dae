import { screen } from '@testing-library/react-native';

import { createPendingPromise } from '../helpers/fakeTimers';
import { renderApp, restartApp } from '../helpers/renderApp';
import { createScoreSamples } from '../helpers/samples';
import { getButton } from '../helpers/screenQueries';
import { openTab, pressControl } from '../helpers/userActions';

const REPLY = 'Take it easy today.';

async function askCoach() {
  await openTab('Coach');
  await pressControl('How was my week?');
}

async function pressSettingsRow(name) {
  await openTab('Settings');
  await pressControl(name);
}

describe('a restart', () => {
  it('keeps the coach history', async () => {
    await renderApp();
    await askCoach();

    await restartApp();
    await openTab('Coach');

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  it('during a coach request offers Retry for the same question', async () => {
    const { coachClient } = await renderApp();
    jest.spyOn(coachClient, 'sendQuestion').mockImplementationOnce(createPendingPromise);
    await askCoach();

    await restartApp();
    await openTab('Coach');
    await pressControl('Retry');

    expect(screen.getAllByText('How was my week?')).toHaveLength(1);
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });
});

describe('Clear coach history', () => {
  async function answerConfirmation(isConfirming) {
    const { systemUi } = await renderApp();
    await askCoach();
    systemUi.isConfirming = isConfirming;
    await pressSettingsRow('Clear coach history');
    await openTab('Coach');
  }

  it('returns the coach to its introduction when confirmed', async () => {
    await answerConfirmation(true);

    expect(screen.getByText('Ask me about your week')).toBeOnTheScreen();
  });

  it('keeps the messages when cancelled', async () => {
    await answerConfirmation(false);

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });
});

describe('Delete all app data', () => {
  async function answerConfirmation(isConfirming) {
    const { systemUi } = await renderApp({ samples: createScoreSamples(34) });
    await pressControl('Add 250 ml of water');
    systemUi.isConfirming = isConfirming;
    await pressSettingsRow('Delete all app data');
  }

  it('returns to onboarding when confirmed', async () => {
    await answerConfirmation(true);

    expect(getButton('Get started')).toBeOnTheScreen();
  });

  it('keeps the data when cancelled', async () => {
    await answerConfirmation(false);

    await openTab('Dashboard');

    expect(getButton('Water, 250 ml')).toBeOnTheScreen();
  });

  it('is followed by a new import that counts an earlier drink once', async () => {
    await answerConfirmation(true);

    await pressControl('Get started');
    await pressControl('Continue');
    await pressControl('Connect health data');

    expect(getButton('Water, 250 ml')).toBeOnTheScreen();
  });
});
