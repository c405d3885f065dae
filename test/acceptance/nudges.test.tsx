import { launchApp, renderApp } from '../helpers/renderApp';
import { closeApp, deliverSamples } from '../helpers/runningApp';
import { createHrvSample, createScoreSamples, parseTime } from '../helpers/samples';
import { getButton } from '../helpers/screenQueries';
import { openTab, toggleSwitch } from '../helpers/userActions';

describe('nudges that are enabled', () => {
  async function receiveFirstNudge() {
    const { notifier } = await renderApp({ samples: createScoreSamples(34) });
    await openTab('Settings');
    await toggleSwitch('Stress nudges');
    await openTab('Dashboard');
    await deliverSamples(createHrvSample('10:00', 18));
    return notifier;
  }

  it('fire once for two samples of stress 72 an hour apart', async () => {
    const notifier = await receiveFirstNudge();

    await deliverSamples(createHrvSample('11:00', 18));

    expect(getButton('Latest reading, stress 72, HRV 18 ms · just now')).toBeOnTheScreen();
    expect(notifier.deliveredNotifications).toMatchObject([{ kind: 'nudge' }]);
  });

  it('do not fire again after a restart an hour later with stress still high', async () => {
    const notifier = await receiveFirstNudge();
    const device = await closeApp();
    device.clock.setNowMs(parseTime('11:00'));
    device.healthStore.addSamples([createHrvSample('10:55', 15)]);

    await launchApp(device);

    expect(getButton('Latest reading, stress 75, HRV 15 ms · 5 min ago')).toBeOnTheScreen();
    expect(notifier.deliveredNotifications).toHaveLength(1);
  });
});

describe('Settings with nudges off and permission never asked', () => {
  it('shows no permission prompt when it opens', async () => {
    const { notifier } = await renderApp();

    await openTab('Settings');

    expect(notifier.promptCount).toBe(0);
  });

  it('shows the prompt when the toggle is tapped', async () => {
    const { notifier } = await renderApp();
    await openTab('Settings');

    await toggleSwitch('Stress nudges');

    expect(notifier.promptCount).toBe(1);
  });
});
