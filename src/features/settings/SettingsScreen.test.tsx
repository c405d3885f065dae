import { screen } from '@testing-library/react-native';

import { runAction } from '../../../test/helpers/rendering';
import { renderScreen } from '../../../test/helpers/renderScreen';
import {
  failNextDatabaseWrite,
  setClockTime,
  setForeground,
} from '../../../test/helpers/runningApp';
import { createScoreSamples } from '../../../test/helpers/samples';
import { getButton, getSpokenValue, listSpokenTexts } from '../../../test/helpers/screenQueries';
import { pressControl, toggleSwitch } from '../../../test/helpers/userActions';
import { SettingsScreen } from './SettingsScreen';

const BLOCKED_TITLE = 'Notifications are turned off';

const renderSettings = options => renderScreen(SettingsScreen, options);
const getSwitch = name => screen.getByRole('switch', { name });

describe.each(['Stress nudges', 'Weekly summary'])('the "%s" switch', name => {
  it('turns on when permission is granted', async () => {
    await renderSettings();

    await toggleSwitch(name);

    expect(getSwitch(name)).toBeChecked();
  });

  it('reverts with an explanation when permission is denied', async () => {
    const { notifier } = await renderSettings();
    notifier.promptAnswer = 'denied';

    await toggleSwitch(name);

    expect(getSwitch(name)).not.toBeChecked();
    expect(screen.getByText(BLOCKED_TITLE)).toBeOnTheScreen();
  });
});

describe('permission that is revoked in iOS Settings', () => {
  async function revokePermission() {
    const services = await renderSettings();
    await toggleSwitch('Stress nudges');
    services.notifier.permission = 'denied';
    await setForeground(true);
    return services;
  }

  it('turns the switch off on return', async () => {
    await revokePermission();

    expect(getSwitch('Stress nudges')).not.toBeChecked();
  });

  it('adds a link to iOS Settings', async () => {
    const { systemUi } = await revokePermission();

    await pressControl('Open iPhone Settings');

    expect(systemUi.openedApps).toEqual(['Settings']);
  });

  it('restores the switch when it is granted again', async () => {
    const { notifier } = await revokePermission();

    notifier.permission = 'granted';
    await setForeground(true);

    expect(getSwitch('Stress nudges')).toBeChecked();
    expect(screen.queryByText(BLOCKED_TITLE)).not.toBeOnTheScreen();
  });
});

describe('the personal settings', () => {
  it.each([
    ['Decrease age', { age: 18 }],
    ['Increase age', { age: 100 }],
    ['Decrease deep sleep goal', { deepSleepGoalMin: 30 }],
    ['Increase deep sleep goal', { deepSleepGoalMin: 180 }],
  ])('disable "%s" at %j', async (buttonName, settings) => {
    await renderSettings({ settings });

    expect(getButton(buttonName)).toBeDisabled();
  });

  it('send a new water unit to the watch', async () => {
    const { watchSession } = await renderSettings();

    await pressControl('oz', 'radio');

    expect(watchSession.publishedStates.at(-1).units).toBe('oz');
  });

  it('keep the stored value when saving fails', async () => {
    await renderSettings({ settings: { age: 34 } });
    failNextDatabaseWrite();

    await pressControl('Increase age');

    expect(getSpokenValue('Age')).toBe('34');
  });

  it('report a failed save', async () => {
    await renderSettings({ settings: { age: 34 } });
    failNextDatabaseWrite();

    await pressControl('Increase age');

    expect(screen.getByText('Couldn’t save that change. Try again.')).toBeOnTheScreen();
  });
});

describe('the connections', () => {
  it('show the age of the last Apple Health update', async () => {
    await renderSettings({ samples: createScoreSamples(34) });

    await setClockTime('07:42');

    expect(getButton('Apple Health, Updated 12 min ago')).toBeOnTheScreen();
  });

  it('suggest that access is off when nothing is readable', async () => {
    await renderSettings();

    expect(getButton('Apple Health, No data, access may be off')).toBeOnTheScreen();
  });

  it('show a failed update', async () => {
    const { healthStore } = await renderSettings();
    healthStore.isLocked = true;

    await setForeground(true);

    expect(getButton('Apple Health, The last update failed')).toBeOnTheScreen();
  });

  it('follow the state of the watch', async () => {
    const { watchSession } = await renderSettings();

    await runAction(() => watchSession.setStatus('notPaired'));

    expect(listSpokenTexts()).toContain('Apple Watch, No watch is paired with this iPhone');
  });
});

describe('Export history', () => {
  it('shares a CSV file with today’s score', async () => {
    const { systemUi } = await renderSettings({ samples: createScoreSamples(34) });

    await pressControl(/^Export history/);

    expect(systemUi.sharedFiles).toEqual([
      {
        fileName: 'stress-recovery-2027-01-08.csv',
        content: expect.stringContaining('day,2027-01-08,34,Good,'),
      },
    ]);
  });

  it('reports a failure', async () => {
    const { systemUi } = await renderSettings();
    systemUi.shareFile = () => Promise.reject(new Error('ENOSPC'));

    await pressControl(/^Export history/);

    expect(screen.getByText('Couldn’t export your history. Try again.')).toBeOnTheScreen();
  });
});

describe('Delete all app data', () => {
  it('says that entries in Apple Health remain', async () => {
    const { systemUi } = await renderSettings();

    await pressControl('Delete all app data');

    expect(systemUi.confirmations).toMatchObject([
      { message: expect.stringContaining('Entries in Apple Health remain.') },
    ]);
  });

  it('reports a failure', async () => {
    await renderSettings();
    failNextDatabaseWrite();

    await pressControl('Delete all app data');

    expect(screen.getByText('Couldn’t delete. Try again.')).toBeOnTheScreen();
  });
});
