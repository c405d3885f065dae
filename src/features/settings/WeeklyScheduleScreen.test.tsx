import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/helpers/renderScreen';
import { parseTime } from '../../../test/helpers/samples';
import { getSpokenValue } from '../../../test/helpers/screenQueries';
import { pressControl } from '../../../test/helpers/userActions';
import { WeeklyScheduleScreen } from './WeeklyScheduleScreen';

it('starts on Sunday at 18:00', async () => {
  await renderScreen(WeeklyScheduleScreen);

  expect(screen.getByRole('radio', { name: 'Sunday' })).toBeChecked();
  expect(getSpokenValue('Time')).toBe('6:00 PM');
});

it('reschedules the summary for the chosen day and hour', async () => {
  const { notifier } = await renderScreen(WeeklyScheduleScreen, {
    settings: { weeklyEnabled: true },
  });

  await pressControl('Monday', 'radio');
  await pressControl('Increase time');

  expect(notifier.scheduledNotifications.get('weeklySummary').fireAtMs).toBe(
    parseTime('2027-01-11 19:00'),
  );
});
