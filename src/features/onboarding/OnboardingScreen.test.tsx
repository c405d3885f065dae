import { screen } from '@testing-library/react-native';

import { createPendingPromise } from '../../../test/helpers/fakeTimers';
import { launchApp, restartApp } from '../../../test/helpers/renderApp';
import { createScoreSamples } from '../../../test/helpers/samples';
import { getButton, getSpokenValue } from '../../../test/helpers/screenQueries';
import { createTestDevice } from '../../../test/helpers/testServices';
import { pressControl } from '../../../test/helpers/userActions';

async function openProfileStep(device = createTestDevice()) {
  await launchApp(device);
  await pressControl('Get started');
}

async function openConnectStep(device) {
  await openProfileStep(device);
  await pressControl('Continue');
}

describe('the profile step', () => {
  it('starts with a deep sleep goal of 90 minutes', async () => {
    await openProfileStep();

    expect(getSpokenValue('Deep sleep goal')).toBe('90 min');
  });

  it('keeps the age after going forward and back', async () => {
    await openProfileStep();
    await pressControl('Increase age');

    await pressControl('Continue');
    await pressControl('Back');

    expect(getSpokenValue('Age')).toBe('36');
  });

  it('passes the deep sleep goal on to the Dashboard', async () => {
    await openProfileStep(createTestDevice({ samples: createScoreSamples(34) }));

    await pressControl('Decrease deep sleep goal');
    await pressControl('Continue');
    await pressControl('Connect health data');

    expect(screen.getByText('Goal 85')).toBeOnTheScreen();
  });
});

describe('the connect step', () => {
  it('requests and reads nothing before the button is tapped', async () => {
    const device = createTestDevice();

    await openConnectStep(device);

    expect(device.healthStore).toMatchObject({ accessRequestCount: 0, queryCount: 0 });
  });

  it('leads to a Dashboard with a score', async () => {
    await openConnectStep(createTestDevice({ samples: createScoreSamples(34) }));

    await pressControl('Connect health data');

    expect(getButton('Good, stress 34 of 100')).toBeOnTheScreen();
  });

  it('shows progress while the first days are read', async () => {
    const device = createTestDevice();
    device.healthStore.getSleepSamples = createPendingPromise;
    await openConnectStep(device);

    await pressControl('Connect health data');

    expect(screen.getByRole('progressbar', { name: 'Reading Apple Health' })).toBeOnTheScreen();
  });

  it('reaches the Dashboard after a restart during the import', async () => {
    const device = createTestDevice({ samples: createScoreSamples(34) });
    jest.spyOn(device.healthStore, 'getSleepSamples').mockImplementationOnce(createPendingPromise);
    await openConnectStep(device);
    await pressControl('Connect health data');

    await restartApp();

    expect(getButton('Good, stress 34 of 100')).toBeOnTheScreen();
  });

  it('reports a failed first read on the Dashboard instead of claiming to be reading', async () => {
    const device = createTestDevice();
    device.healthStore.isLocked = true;
    await openConnectStep(device);

    await pressControl('Connect health data');

    expect(getButton('Try again')).toBeOnTheScreen();
    expect(screen.queryByText('Reading your health data')).not.toBeOnTheScreen();
  });

  it('explains a failed access request', async () => {
    const device = createTestDevice();
    device.healthStore.requestAccess = () => Promise.reject(new Error('Code=100 "Timed out"'));
    await openConnectStep(device);

    await pressControl('Connect health data');

    expect(screen.getByText('Health didn’t respond')).toBeOnTheScreen();
  });

  it('continues to the Dashboard when Health is unavailable', async () => {
    const device = createTestDevice();
    device.healthStore.isSupported = false;
    await openConnectStep(device);

    await pressControl('Continue without Health');

    expect(screen.getByText(/^Apple Health isn’t available\./)).toBeOnTheScreen();
    expect(getButton('Add 250 ml of water')).toBeOnTheScreen();
  });
});
