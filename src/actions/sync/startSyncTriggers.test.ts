import {
  createHrvSample,
  createSample,
  createScoreSamples,
  parseTime,
} from '../../../test/helpers/samples';
import {
  createTestServices,
  getStoredDay,
  getStoredScore,
  startTestServices,
  waitUntilIdle,
} from '../../../test/helpers/testServices';
import { connectHealth } from './connectHealth';
import { startSyncTriggers } from './startSyncTriggers';

async function startAppWithUnreadSteps(now) {
  const services = await startTestServices({ now });
  services.healthStore.addSamples([createSample('steps', 100, '01:00')]);
  return services;
}

it.each([
  ['foregrounding', ({ appLifecycle }) => appLifecycle.setForeground(true)],
  ['a background refresh', ({ appLifecycle }) => appLifecycle.runBackgroundRefresh()],
  ['a HealthKit delivery', ({ healthStore }) => healthStore.deliverSamples([])],
  ['midnight', ({ clock }) => clock.setNowMs(parseTime('2027-01-09 00:00'))],
])('syncs on %s', async (_, emitEvent) => {
  const services = await startAppWithUnreadSteps('23:58');

  emitEvent(services);
  await waitUntilIdle(services);

  expect(await getStoredDay(services)).toMatchObject({ steps: 100 });
});

it.each([
  ['backgrounding', ({ appLifecycle }) => appLifecycle.setForeground(false)],
  ['any other minute', ({ clock }) => clock.setNowMs(parseTime('23:59'))],
])('does not sync on %s', async (_, emitEvent) => {
  const services = await startAppWithUnreadSteps('23:58');

  emitEvent(services);
  await waitUntilIdle(services);

  expect(await getStoredDay(services)).toMatchObject({ steps: null });
});

it('stores no score for today at 04:59', async () => {
  const services = await startTestServices({ now: '04:59', samples: createScoreSamples(34) });

  expect(await getStoredScore(services)).toBeNull();
});

it('scores today at 05:00 in an open app', async () => {
  const services = await startTestServices({ now: '04:59', samples: createScoreSamples(34) });

  services.clock.setNowMs(parseTime('05:00'));
  await waitUntilIdle(services);

  expect(await getStoredScore(services)).toMatchObject({ stress: 34 });
});

it('receives deliveries after access is requested in a running app', async () => {
  const services = await startTestServices({ settings: { healthAccessRequested: false } });
  await connectHealth(services);
  await waitUntilIdle(services);

  await services.healthStore.deliverSamples([createHrvSample('07:00', 45)]);

  expect(await getStoredScore(services)).toMatchObject({ stress: 50 });
});

it('repeats a failed subscription to deliveries on foregrounding', async () => {
  const services = await createTestServices();
  jest.spyOn(services.healthStore, 'subscribeToChanges').mockRejectedValueOnce(new Error('Code=6'));
  await startSyncTriggers(services);
  services.appLifecycle.setForeground(true);
  await waitUntilIdle(services);

  await services.healthStore.deliverSamples([createHrvSample('07:00', 45)]);

  expect(await getStoredScore(services)).toMatchObject({ stress: 50 });
});
