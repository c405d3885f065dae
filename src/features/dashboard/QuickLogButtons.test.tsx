import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/helpers/renderApp';
import { advanceTimers } from '../../../test/helpers/rendering';
import { failNextDatabaseWrite } from '../../../test/helpers/runningApp';
import {
  getButton,
  listAnnouncements,
  listSpokenTexts,
  queryButton,
} from '../../../test/helpers/screenQueries';
import {
  enterText,
  longPressButton,
  performAccessibilityAction,
  pressControl,
} from '../../../test/helpers/userActions';

describe('a tap', () => {
  it('adds 80 mg to the caffeine card', async () => {
    await renderApp();

    await pressControl('Add 80 mg of caffeine');

    expect(getButton('Caffeine, 80 mg')).toBeOnTheScreen();
  });

  it('plays a haptic', async () => {
    const { haptics } = await renderApp();

    await pressControl('Add 250 ml of water');

    expect(haptics.playedHaptics).toEqual(['success']);
  });

  it('is announced', async () => {
    await renderApp();

    await pressControl('Add 250 ml of water');

    expect(listAnnouncements()).toEqual(['Added 250 ml of water']);
  });

  it('writes milliliters when the unit is oz', async () => {
    const { healthStore } = await renderApp({ settings: { units: 'oz' } });

    await pressControl('Add 8.5 oz of water');

    expect(getButton('Water, 8.5 oz')).toBeOnTheScreen();
    expect(healthStore.getAppSamples()).toMatchObject([{ value: 250 }]);
  });

  it('reports a failed save', async () => {
    await renderApp();
    failNextDatabaseWrite();

    await pressControl('Add 250 ml of water');

    expect(screen.getByText('Couldn’t save that drink. Try again.')).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  it('removes only the latest drink', async () => {
    const { healthStore } = await renderApp();
    await pressControl('Add 250 ml of water');
    await pressControl('Add 250 ml of water');

    await pressControl('Undo');

    expect(getButton('Water, 250 ml')).toBeOnTheScreen();
    expect(healthStore.getAppSamples()).toHaveLength(1);
  });

  it('says that the entry stays when Apple Health refuses', async () => {
    const { healthStore } = await renderApp();
    await pressControl('Add 250 ml of water');
    healthStore.isWriteDenied = true;

    await pressControl('Undo');

    expect(listSpokenTexts()).toContain(
      'Couldn’t remove it from Apple Health, so the entry stays.',
    );
  });

  it('disappears after 5 seconds', async () => {
    await renderApp();
    await pressControl('Add 250 ml of water');

    await advanceTimers(5000);

    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });
});

describe('the amount sheet', () => {
  it('opens on a long press, and adds its amount to the card', async () => {
    await renderApp();

    await longPressButton('Add 250 ml of water');
    await enterText('Amount in milliliters', '400');
    await pressControl('Add 400 ml');

    expect(getButton('Water, 400 ml')).toBeOnTheScreen();
  });

  it('opens from an accessibility action', async () => {
    await renderApp();
    const button = getButton('Add 80 mg of caffeine');
    const action = button.props.accessibilityActions.find(
      ({ label }) => label === 'Choose another amount',
    );

    await performAccessibilityAction(button, action.name);

    expect(screen.getByRole('heading', { name: 'Add caffeine' })).toBeOnTheScreen();
  });
});
