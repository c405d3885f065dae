import { screen } from '@testing-library/react-native';

import { createWatchDrink } from '../../../dev/scenarios/userActions';
import { createStagedNights } from '../../../test/helpers/dailySamples';
import { advanceTimers, runAction } from '../../../test/helpers/rendering';
import { renderScreen } from '../../../test/helpers/renderScreen';
import { deliverWatchMessage, setClockTime } from '../../../test/helpers/runningApp';
import { createSample, parseTime } from '../../../test/helpers/samples';
import {
  getAdjustable,
  getButton,
  listSpokenTexts,
  queryButton,
} from '../../../test/helpers/screenQueries';
import { pressControl } from '../../../test/helpers/userActions';
import { createIntakeLog } from '../../actions/intake/createIntakeLog';
import { IntakeLogScreen } from './IntakeLogScreen';

function renderLog(kind, options) {
  return renderScreen(IntakeLogScreen, { params: { kind }, ...options });
}

async function renderWaterEntry({ isWriteDenied = false, ...options } = {}) {
  const services = await renderLog('water', options);
  services.healthStore.isWriteDenied = isWriteDenied;
  await runAction(() => createIntakeLog(services, { kind: 'water', amount: 250 }));
  return services;
}

describe('deleting an entry', () => {
  it('can be undone', async () => {
    const { healthStore } = await renderWaterEntry();
    await pressControl(/^Delete 250 ml/);

    await pressControl('Undo');

    expect(healthStore.getAppSamples()).toMatchObject([
      { value: 250, startMs: parseTime('07:30') },
    ]);
  });

  it('ignores the second tap of a double tap', async () => {
    const services = await renderWaterEntry();
    await runAction(() => createIntakeLog(services, { kind: 'water', amount: 500 }));

    await pressControl(/^Delete 500 ml/);
    await pressControl(/^Delete 250 ml/);

    expect(listSpokenTexts()).toContain('Today, 250 ml');
  });
});

describe('the entries', () => {
  it.each(['water', 'caffeine'])('have an empty state for %s', async kind => {
    await renderLog(kind);

    expect(screen.getByText(`No ${kind} yet today`)).toBeOnTheScreen();
  });

  it('add up to the total with the amount from Apple Health', async () => {
    await renderWaterEntry({
      samples: [createSample('water', 500, '07:00', '07:00', 'drink-app')],
    });

    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining(['Today, 750 ml', '250 ml, 7:30 AM', '500 ml, From Apple Health']),
    );
  });

  it('are in ounces when that is the unit', async () => {
    await renderWaterEntry({ settings: { units: 'oz' } });

    expect(listSpokenTexts()).toEqual(expect.arrayContaining(['Today, 8.5 oz', '8.5 oz, 7:30 AM']));
  });

  it('include a drink from the watch at its own time', async () => {
    const { createUuid } = await renderLog('water');

    await deliverWatchMessage(createWatchDrink(createUuid(), parseTime('06:45')));

    expect(listSpokenTexts()).toContain('250 ml, 6:45 AM · from your watch');
  });

  it('of an earlier date name it in their buttons', async () => {
    await renderWaterEntry();

    await setClockTime('2027-01-09 00:00');

    expect(getButton('Delete 250 ml at 7:30 AM, Yesterday')).toBeOnTheScreen();
  });

  it('become yesterday’s at midnight', async () => {
    await renderWaterEntry();

    await setClockTime('2027-01-09 00:00');

    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining(['Today, —', '250 ml, Yesterday, 7:30 AM']),
    );
  });
});

describe('a failed write', () => {
  it('is marked in the list', async () => {
    await renderWaterEntry({ isWriteDenied: true });

    expect(listSpokenTexts()).toContain('250 ml, Not saved to Apple Health');
  });

  it('is written once by Retry', async () => {
    const { healthStore } = await renderWaterEntry({ isWriteDenied: true });
    healthStore.isWriteDenied = false;

    await pressControl('Retry saving 250 ml at 7:30 AM');

    expect(queryButton(/^Retry/)).not.toBeOnTheScreen();
    expect(healthStore.getAppSamples()).toHaveLength(1);
  });

  it('says what to check when Retry fails too', async () => {
    await renderWaterEntry({ isWriteDenied: true });

    await pressControl(/^Retry/);

    expect(listSpokenTexts()).toContain(
      'Still not saved. Check that Health lets this app write water.',
    );
  });

  it('can be deleted', async () => {
    await renderWaterEntry({ isWriteDenied: true });

    await pressControl('Delete 250 ml at 7:30 AM');

    expect(screen.getByText('No water yet today')).toBeOnTheScreen();
  });
});

describe('a failed deletion', () => {
  async function failDeletion() {
    const { healthStore } = await renderWaterEntry();
    healthStore.isWriteDenied = true;
    await pressControl(/^Delete/);
    return healthStore;
  }

  it('keeps the entry and says so', async () => {
    await failDeletion();

    expect(listSpokenTexts()).toContain('250 ml, Couldn’t remove it from Apple Health');
  });

  it('can be repeated', async () => {
    const healthStore = await failDeletion();
    healthStore.isWriteDenied = false;
    await advanceTimers(1000);

    await pressControl(/^Delete/);

    expect(screen.getByText('No water yet today')).toBeOnTheScreen();
  });
});

describe('caffeine at bedtime', () => {
  const coffee = createSample('caffeine', 160, '08:00');

  it('halves every 5 hours until the usual bedtime', async () => {
    await renderLog('caffeine', { now: '13:00', samples: [...createStagedNights(4), coffee] });

    expect(getAdjustable('Caffeine level today, 80 mg now and 20 mg at bedtime')).toBeOnTheScreen();
    expect(listSpokenTexts()).toContain('Left at bedtime, 20 mg, Your usual 11:00 PM');
  });

  it('says that the bedtime is assumed when no night was recorded', async () => {
    await renderLog('caffeine', { now: '13:00', samples: [coffee] });

    expect(screen.getByText('Assuming 11:00 PM')).toBeOnTheScreen();
  });

  it('gives the latest time for another cup', async () => {
    await renderLog('caffeine', { now: '08:30', samples: [coffee] });

    expect(listSpokenTexts()).toContain('If you’d like another cup, have it by 1:00 PM.');
  });

  it('advises against another cup in the evening', async () => {
    await renderLog('caffeine', { now: '20:00', samples: [coffee] });

    expect(screen.getByText('Another cup would linger past bedtime.')).toBeOnTheScreen();
  });
});
