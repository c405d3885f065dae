import { screen } from '@testing-library/react-native';

import { launchApp, renderApp } from '../helpers/renderApp';
import { createSample, createScoreSamples } from '../helpers/samples';
import { getButton } from '../helpers/screenQueries';
import { createTestDevice } from '../helpers/testServices';
import { pressControl } from '../helpers/userActions';

const OTHER_APP_WATER = createSample('water', 500, '07:00', '07:00', 'drink-app');

describe('a fresh install with health access denied', () => {
  async function completeOnboardingWithoutAccess() {
    const device = createTestDevice({ samples: createScoreSamples(34) });
    device.healthStore.deniedReadTypes = 'all';
    await launchApp(device);
    await pressControl('Get started');
    await pressControl('Continue');
    await pressControl('Connect health data');
    return device;
  }

  it('shows the empty state', async () => {
    await completeOnboardingWithoutAccess();

    expect(screen.getByText('No health data — open settings')).toBeOnTheScreen();
  });

  it('links to the settings', async () => {
    const { systemUi } = await completeOnboardingWithoutAccess();

    await pressControl('Open Health settings');

    expect(systemUi.openedApps).toEqual(['Health']);
  });
});

describe('a stress of 70 with 7 days of data', () => {
  beforeEach(() => renderApp({ samples: createScoreSamples(70) }));

  it('has the grade Poor', () => {
    expect(getButton('Poor, stress 70 of 100')).toBeOnTheScreen();
  });

  it('makes the mascot red and grimacing', () => {
    expect(getButton('Mascot, red and grimacing')).toBeOnTheScreen();
  });

  it('shows the Breathe banner', () => {
    expect(getButton(/^Breathe\./)).toBeOnTheScreen();
  });
});

describe('tapping +250 ml', () => {
  it('increases the water card by 250', async () => {
    await renderApp({ samples: [OTHER_APP_WATER] });

    await pressControl('Add 250 ml of water');

    expect(getButton('Water, 750 ml')).toBeOnTheScreen();
  });

  it('writes a water sample to the health store', async () => {
    const { healthStore } = await renderApp();

    await pressControl('Add 250 ml of water');

    expect(healthStore.getAppSamples()).toMatchObject([{ type: 'water', value: 250 }]);
  });
});

describe('deleting an intake log', () => {
  async function addAndDeleteWater() {
    const services = await renderApp({ samples: [OTHER_APP_WATER] });
    await pressControl('Add 250 ml of water');
    await pressControl('Water, 750 ml');
    await pressControl(/^Delete 250 ml/);
    return services;
  }

  it('lowers the total of the water card', async () => {
    await addAndDeleteWater();

    expect(screen.getByLabelText('Water, 500 ml', { hidden: true })).toBeOnTheScreen();
  });

  it('removes the health sample', async () => {
    const { healthStore } = await addAndDeleteWater();

    expect(healthStore.getAppSamples()).toEqual([]);
  });
});
