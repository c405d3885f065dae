import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/helpers/renderScreen';
import { failNextDatabaseWrite } from '../../../test/helpers/runningApp';
import { parseTime } from '../../../test/helpers/samples';
import { getButton } from '../../../test/helpers/screenQueries';
import { enterText, pressControl } from '../../../test/helpers/userActions';
import { IntakeAmountScreen } from './IntakeAmountScreen';

const WATER_FIELD = 'Amount in milliliters';

function renderSheet(kind, options) {
  return renderScreen(IntakeAmountScreen, { params: { kind }, ...options });
}

describe('adding', () => {
  it('writes the typed amount', async () => {
    const { healthStore } = await renderSheet('water');

    await enterText(WATER_FIELD, '1 200');
    await pressControl('Add 1,200 ml');

    expect(healthStore.getAppSamples()).toMatchObject([{ type: 'water', value: 1200 }]);
  });

  it('closes the sheet', async () => {
    await renderSheet('water');

    await enterText(WATER_FIELD, '1 200');
    await pressControl('Add 1,200 ml');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });

  it('converts ounces to milliliters', async () => {
    const { healthStore } = await renderSheet('water', { settings: { units: 'oz' } });

    await enterText('Amount in fluid ounces', '12,5');
    await pressControl('Add 12.5 oz');

    expect(healthStore.getAppSamples()).toMatchObject([{ value: 370 }]);
  });

  it('uses the amount of a preset', async () => {
    const { healthStore } = await renderSheet('caffeine');

    await pressControl(/^Espresso/, 'radio');
    await pressControl('Add 65 mg');

    expect(healthStore.getAppSamples()).toMatchObject([{ type: 'caffeine', value: 65 }]);
  });

  it('uses an earlier time', async () => {
    const { healthStore } = await renderSheet('caffeine', { now: '14:15' });

    await pressControl('Decrease time');
    await pressControl('Decrease time');
    await pressControl('Add 80 mg');

    expect(healthStore.getAppSamples()).toMatchObject([{ startMs: parseTime('13:30') }]);
  });

  it('offers no time later than now', async () => {
    await renderSheet('caffeine');

    expect(getButton('Increase time')).toBeDisabled();
  });

  it('keeps the sheet and its amount when the save fails', async () => {
    await renderSheet('water');
    await enterText(WATER_FIELD, '400');
    failNextDatabaseWrite();

    await pressControl('Add 400 ml');

    expect(screen.getByText('Couldn’t save this drink. Try again.')).toBeOnTheScreen();
    expect(getButton('Add 400 ml')).toBeEnabled();
  });

  it('writes nothing after Close', async () => {
    const { healthStore } = await renderSheet('water');

    await pressControl('Close');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
    expect(healthStore.getAppSamples()).toEqual([]);
  });
});

describe('an invalid amount', () => {
  it.each([
    ['3001', 'water', 'ml', 'Enter an amount up to 3,000 ml'],
    ['102', 'water', 'oz', 'Enter an amount up to 101.4 oz'],
    ['1001', 'caffeine', 'oz', 'Enter an amount up to 1,000 mg'],
    ['0', 'water', 'ml', 'Enter at least 1 ml'],
    ['', 'water', 'ml', 'Enter the amount as a number, in ml'],
  ])('"%s" of %s with units %s is rejected with "%s"', async (text, kind, units, expectedError) => {
    await renderSheet(kind, { settings: { units } });

    await enterText(/^Amount in/, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getButton('Add')).toBeDisabled();
  });
});

describe('the step buttons', () => {
  it.each([
    ['250', 'Increase amount', '300'],
    ['2990', 'Increase amount', '3,000'],
    ['4200', 'Decrease amount', '3,000'],
    ['20', 'Decrease amount', '20'],
  ])('turn %s with "%s" into %s', async (text, buttonName, expectedText) => {
    await renderSheet('water');
    await enterText(WATER_FIELD, text);

    await pressControl(buttonName);

    expect(screen.getByLabelText(WATER_FIELD)).toHaveDisplayValue(expectedText);
  });
});
