import { startTestServices } from '../../../test/helpers/testServices';
import { getSettings } from '../../database/settingsQueries';
import { setNotificationEnabled } from './setNotificationEnabled';

describe.each(['nudgesEnabled', 'weeklyEnabled'])('%s', setting => {
  it.each([
    [true, 1],
    [false, 0],
  ])('set to %s prompts %d times', async (isEnabled, expectedCount) => {
    const services = await startTestServices();

    await setNotificationEnabled(services, setting, isEnabled);

    expect(services.notifier.promptCount).toBe(expectedCount);
  });

  it('stays off when permission is denied', async () => {
    const services = await startTestServices();
    services.notifier.promptAnswer = 'denied';

    await setNotificationEnabled(services, setting, true);

    expect(await getSettings(services.database)).toMatchObject({ [setting]: false });
  });
});
