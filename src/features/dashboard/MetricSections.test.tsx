import { screen } from '@testing-library/react-native';

import { createDailySamples } from '../../../test/helpers/dailySamples';
import { renderScreen } from '../../../test/helpers/renderScreen';
import { pressControl } from '../../../test/helpers/userActions';
import { DashboardScreen } from './DashboardScreen';

it('shows the average of a tile without today’s unfinished total', async () => {
  await renderScreen(DashboardScreen, { samples: createDailySamples('steps', [6000, 8000, 100]) });

  expect(screen.getByText('Average 7,000')).toBeOnTheScreen();
});

it('marks the water tile when a drink was not saved to Apple Health', async () => {
  const { healthStore } = await renderScreen(DashboardScreen);
  healthStore.isWriteDenied = true;

  await pressControl('Add 250 ml of water');

  expect(screen.getByText('Not saved to Health')).toBeOnTheScreen();
});
