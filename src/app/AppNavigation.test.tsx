import { screen } from '@testing-library/react-native';

import { launchApp, renderApp } from '../../test/helpers/renderApp';
import { advanceTimers, runAction } from '../../test/helpers/rendering';
import { createOnboardedDevice } from '../../test/helpers/runningApp';
import { createScoreSamples } from '../../test/helpers/samples';
import { getButton, getScreenTitle } from '../../test/helpers/screenQueries';
import { incrementValue, openTab, pressControl } from '../../test/helpers/userActions';

const getHeading = name => screen.getByRole('heading', { name });

describe('the Dashboard', () => {
  it.each([
    [/^Poor, stress 70/, 'Morning score'],
    [/^Your morning debrief/, 'Morning score'],
    [/^Sleep,/, 'Sleep'],
    [/^Ambient noise,/, 'Ambient noise'],
    [/^Caffeine,/, 'Caffeine'],
    [/^Bio Age,/, 'Bio Age'],
  ])('leads from %s to the screen "%s"', async (buttonName, expectedTitle) => {
    await renderApp({ samples: createScoreSamples(70) });

    await pressControl(buttonName);

    expect(getScreenTitle()).toBe(expectedTitle);
  });

  it.each([
    [/^Breathe\./, 'Breathe'],
    [/^Latest reading/, 'Insights'],
  ])('leads from %s to the heading "%s"', async (buttonName, expectedHeading) => {
    await renderApp({ samples: createScoreSamples(70) });

    await pressControl(buttonName);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });
});

it('opens the score of the day that is selected in Insights', async () => {
  await renderApp({ samples: createScoreSamples(70) });
  await openTab('Insights');
  await incrementValue(/^Stress trend/);

  await pressControl('Morning score 54');

  expect(screen.getByText('Sat, Jan 2')).toBeOnTheScreen();
});

describe.each([
  ['nudge', 'Breathe'],
  ['weeklySummary', 'Insights'],
])('tapping a %s notification opens "%s"', (kind, expectedHeading) => {
  it('from a detail screen', async () => {
    const { notifier } = await renderApp();
    await pressControl(/^Sleep,/);

    await runAction(() => notifier.tapNotification(kind));

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });

  it('from a cold start', async () => {
    const device = await createOnboardedDevice();
    device.notifier.tapNotification(kind);

    await launchApp(device);

    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });
});

describe('tapping a nudge', () => {
  it('from a cold start leaves the Dashboard behind Breathing', async () => {
    const device = await createOnboardedDevice({ samples: createScoreSamples(70) });
    device.notifier.tapNotification('nudge');
    await launchApp(device);

    await pressControl('Close');

    expect(getButton('Poor, stress 70 of 100')).toBeOnTheScreen();
  });

  it('during a breathing session does not restart it', async () => {
    const { notifier } = await renderApp();
    await pressControl('Breathing exercises');
    await pressControl('Start');
    await advanceTimers(2000);

    await runAction(() => notifier.tapNotification('nudge'));

    expect(screen.getByText('1:02 left')).toBeOnTheScreen();
  });
});
