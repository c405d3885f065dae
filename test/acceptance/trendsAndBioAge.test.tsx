import { screen } from '@testing-library/react-native';

import { createDailySamples, repeatValue } from '../helpers/dailySamples';
import { renderApp, restartApp } from '../helpers/renderApp';
import { createScoreSamples } from '../helpers/samples';
import { getSpokenValue, listSpokenTexts } from '../helpers/screenQueries';
import { layOutChart, openTab, pressControl } from '../helpers/userActions';

describe('the Month view', () => {
  // Stress is 20 today, and 50 on every other date of this month and the previous one.
  const samples = createDailySamples('hrv', [...repeatValue(40, 64), 70]);

  async function openMonthView() {
    await openTab('Insights');
    await pressControl('Month', 'radio');
    await layOutChart(/^Stress trend/);
  }

  function expectMonthView() {
    expect(getSpokenValue('Stress trend, Dec 10 – Jan 8')).toBe('Average stress, 49 Fair');
    expect(screen.getByTestId('chart-reference-line')).toBeOnTheScreen();
    expect(screen.getByText('1 lower than last month')).toBeOnTheScreen();
    expect(screen.getByTestId('chart-marker')).toBeOnTheScreen();
    expect(screen.getByText('Jan 8, 3:00 AM · stress 20')).toBeOnTheScreen();
  }

  it('shows the chart, the average, the delta text and the calmest marker', async () => {
    await renderApp({ samples });

    await openMonthView();

    expectMonthView();
  });

  it('shows the same after a restart during which Apple Health is unreadable', async () => {
    const { healthStore } = await renderApp({ samples });
    healthStore.isLocked = true;

    await restartApp();
    await openMonthView();

    expectMonthView();
  });
});

describe('raising the age by 1 on the Bio Age card', () => {
  it('raises the estimate by 1 and updates the badge', async () => {
    await renderApp({ samples: createScoreSamples(50), settings: { age: 34 } });
    await pressControl('Bio Age, 36.1, 2.1 yrs older');

    await pressControl('Increase your age');

    expect(listSpokenTexts()).toContain('37.1, 2.1 yrs older than 35');
  });
});
