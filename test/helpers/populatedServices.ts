import { saveCoachQuestion, sendCoachQuestion } from '../../src/actions/coach/sendCoachQuestion';
import { createIntakeLog } from '../../src/actions/intake/createIntakeLog';
import { setNotificationEnabled } from '../../src/actions/notifications/setNotificationEnabled';
import { saveBreathingSession } from '../../src/actions/saveBreathingSession';
import { toggleHabitTag } from '../../src/actions/toggleHabitTag';
import { createHrvSample, createSleepSample, parseTime, TODAY } from './samples';
import { startTestServices, waitUntilIdle } from './testServices';

/** Returns a running app in which each history table has a row dated TODAY. */
export async function startPopulatedServices() {
  const services = await startTestServices({
    samples: [createSleepSample('core', '00:00', '06:00'), createHrvSample('03:00', 45)],
  });
  await setNotificationEnabled(services, 'nudgesEnabled', true);
  await setNotificationEnabled(services, 'weeklyEnabled', true);
  await services.healthStore.deliverSamples([createHrvSample('07:20', 9)]);
  await createIntakeLog(services, { kind: 'water', amount: 250 });
  await toggleHabitTag(services, TODAY, 'alcohol');
  await sendCoachQuestion(services, await saveCoachQuestion(services, 'How did I sleep?'));
  await saveBreathingSession(services, {
    id: 'session-1',
    pattern: 'box',
    durationSec: 64,
    startedAtMs: parseTime('07:25'),
    completed: true,
  });
  await waitUntilIdle(services);
  return services;
}
