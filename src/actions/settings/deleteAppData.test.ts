import { startPopulatedServices } from '../../../test/helpers/populatedServices';
import { parseTime } from '../../../test/helpers/samples';
import {
  getStoredDay,
  listNonEmptyTables,
  restartServices,
  waitUntilIdle,
} from '../../../test/helpers/testServices';
import { getSettings } from '../../database/settingsQueries';
import { connectHealth } from '../sync/connectHealth';
import { deleteAppData } from './deleteAppData';

let services;

beforeEach(async () => {
  services = await startPopulatedServices();
  await deleteAppData(services);
});

it('empties every table', async () => {
  expect(await listNonEmptyTables(services)).toEqual([]);
});

it('leaves every table empty after the next launch', async () => {
  expect(await listNonEmptyTables(await restartServices(services))).toEqual([]);
});

it('returns to onboarding without an install ID', async () => {
  expect(await getSettings(services.database)).toMatchObject({
    onboardingCompleted: false,
    installId: null,
  });
});

it('cancels scheduled notifications', () => {
  expect(services.notifier.scheduledNotifications.size).toBe(0);
});

it('removes delivered notifications', () => {
  expect(services.notifier.deliveredNotifications).toEqual([]);
});

it('clears the state of the watch', () => {
  expect(services.watchSession.publishedStates.at(-1)).toEqual({
    reading: null,
    units: 'ml',
    resetAtMs: parseTime('07:30'),
  });
});

it('repeats the reset time to the watch after a restart', async () => {
  const { watchSession } = await restartServices(services);

  expect(watchSession.publishedStates.at(-1).resetAtMs).toBe(parseTime('07:30'));
});

it('leaves the entries in Apple Health', () => {
  expect(services.healthStore.getAppSamples()).toHaveLength(1);
});

it('counts those entries once after a new onboarding', async () => {
  await connectHealth(services);
  await waitUntilIdle(services);

  expect(await getStoredDay(services)).toMatchObject({ waterMl: 250 });
});
