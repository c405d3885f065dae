import { createBaselineSamples, createSample } from '../../../test/helpers/samples';
import {
  getStoredDay,
  startTestServices,
  syncAtTime,
  waitUntilIdle,
} from '../../../test/helpers/testServices';
import { getIntakeLogs } from '../../database/intakeQueries';
import { createIntakeLog } from './createIntakeLog';
import { deleteIntakeLog } from './deleteIntakeLog';

const WATER = { kind: 'water', amount: 250 };
const OTHER_APP_WATER = createSample('water', 500, '07:00', '07:00', 'drink-app');

let services;
let healthStore;

async function startApp(samples) {
  services = await startTestServices({ samples });
  healthStore = services.healthStore;
}

async function logWater() {
  const log = await createIntakeLog(services, WATER);
  await waitUntilIdle(services);
  return log;
}

/** Returns a failed entry whose sample exists, as when only the database update failed. */
async function logWaterWithUnrecordedSample() {
  healthStore.isWriteDenied = true;
  const log = await logWater();
  healthStore.isWriteDenied = false;
  await healthStore.saveIntakeSample(log);
  return log;
}

function setRevokedTypes(types) {
  healthStore.deniedReadTypes = types;
  healthStore.isWriteDenied = types.length > 0;
}

beforeEach(() => startApp([...createBaselineSamples(), OTHER_APP_WATER]));

describe('a deletion in the app', () => {
  it('lowers the total without a sync', async () => {
    const log = await logWater();
    await syncAtTime(services, '08:00');

    await deleteIntakeLog(services, log.id);

    expect(await getStoredDay(services)).toMatchObject({ waterMl: 500 });
  });

  it('leaves no sample when it directly follows the creation', async () => {
    const log = await createIntakeLog(services, WATER);

    await deleteIntakeLog(services, log.id);
    await waitUntilIdle(services);

    expect(healthStore.getAppSamples()).toEqual([]);
  });

  it('removes a sample whose ID was not recorded', async () => {
    const log = await logWaterWithUnrecordedSample();

    await deleteIntakeLog(services, log.id);

    expect(healthStore.getAppSamples()).toEqual([]);
  });

  it('keeps the entry if its sample cannot be deleted', async () => {
    const log = await logWater();
    healthStore.isWriteDenied = true;

    await expect(deleteIntakeLog(services, log.id)).rejects.toThrow('Code=4');

    expect(await getIntakeLogs(services.database)).toMatchObject([{ syncState: 'written' }]);
  });

  it('is not undone when a hidden sample becomes readable', async () => {
    const log = await logWaterWithUnrecordedSample();
    setRevokedTypes(['water']);
    await deleteIntakeLog(services, log.id);
    setRevokedTypes([]);

    await syncAtTime(services, '08:00');

    expect(await getIntakeLogs(services.database)).toEqual([]);
  });
});

describe('a deletion in Apple Health', () => {
  it('removes the entry', async () => {
    const log = await logWater();
    healthStore.removeSamples(sample => sample.intakeLogId === log.id);

    await syncAtTime(services, '08:00');

    expect(await getIntakeLogs(services.database)).toEqual([]);
  });

  it('clears the total when drinks were the only data', async () => {
    await startApp([OTHER_APP_WATER]);
    await logWater();
    healthStore.removeSamples(sample => sample.type === 'water');

    await syncAtTime(services, '08:00');

    expect(await getStoredDay(services)).toMatchObject({ waterMl: null });
  });

  it('is not inferred from the revocation of all access', async () => {
    await logWater();
    setRevokedTypes('all');

    await syncAtTime(services, '08:00');

    expect(await getStoredDay(services)).toMatchObject({ waterMl: 750 });
  });

  it('is not inferred from the revocation of water alone', async () => {
    await logWater();
    setRevokedTypes(['water']);

    await syncAtTime(services, '08:00');

    expect(await getIntakeLogs(services.database)).toMatchObject([{ syncState: 'written' }]);
  });
});
