import { createSample, parseTime } from '../../../test/helpers/samples';
import { getStoredDay, startTestServices, waitUntilIdle } from '../../../test/helpers/testServices';
import { getIntakeLogs } from '../../database/intakeQueries';
import { syncHealthData } from '../sync/syncHealthData';
import { createIntakeLog } from './createIntakeLog';

const WATER = { kind: 'water', amount: 250 };

it('writes three drinks as three samples at their times', async () => {
  const services = await startTestServices();
  const times = ['05:10', '06:20', '07:30'].map(parseTime);

  await Promise.all(times.map(atMs => createIntakeLog(services, { ...WATER, atMs })));
  await waitUntilIdle(services);

  expect(services.healthStore.getAppSamples().map(sample => sample.startMs)).toEqual(times);
});

it('writes two drinks of the same instant as two samples', async () => {
  const services = await startTestServices();

  await Promise.all([createIntakeLog(services, WATER), createIntakeLog(services, WATER)]);
  await waitUntilIdle(services);

  expect(services.healthStore.getAppSamples()).toHaveLength(2);
});

it('stores the entry without waiting for a running sync', async () => {
  const services = await startTestServices();
  await services.dataMutex.acquire();

  await createIntakeLog(services, WATER);

  expect(await getIntakeLogs(services.database)).toMatchObject([{ syncState: 'pending' }]);
});

it('counts the entry once after every transaction of its write and of the syncs around it', async () => {
  const samples = [createSample('water', 500, '07:00', '07:00', 'drink-app')];
  const services = await startTestServices({ samples });
  const pendingDays = [];
  await createIntakeLog(services, WATER);
  services.database.subscribeToChanges(() => pendingDays.push(getStoredDay(services)));

  await syncHealthData(services);
  await syncHealthData(services);

  expect((await Promise.all(pendingDays)).map(day => day.waterMl)).toEqual([750, 750, 750]);
});

it.each([
  ['water', 0],
  ['water', 3001],
  ['caffeine', 1001],
  ['caffeine', NaN],
])('rejects a %s amount of %d', async (kind, amount) => {
  await expect(createIntakeLog(await startTestServices(), { kind, amount })).rejects.toThrow(
    RangeError,
  );
});
