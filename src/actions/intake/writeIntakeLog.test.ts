import {
  getStoredDay,
  restartServices,
  startTestServices,
  syncAtTime,
  waitUntilIdle,
} from '../../../test/helpers/testServices';
import { getIntakeLogs } from '../../database/intakeQueries';
import { connectHealth } from '../sync/connectHealth';
import { createIntakeLog } from './createIntakeLog';
import { writeIntakeLog } from './writeIntakeLog';

let services;
let log;

async function logWater() {
  log = await createIntakeLog(services, { kind: 'water', amount: 250 });
  await waitUntilIdle(services);
}

describe('an entry whose write was denied', () => {
  beforeEach(async () => {
    services = await startTestServices();
    services.healthStore.isWriteDenied = true;
    await logWater();
    services.healthStore.isWriteDenied = false;
  });

  it('stays as failed', async () => {
    expect(await getIntakeLogs(services.database)).toMatchObject([{ syncState: 'failed' }]);
  });

  it('counts in the total', async () => {
    expect(await getStoredDay(services)).toMatchObject({ waterMl: 250 });
  });

  it('gets one sample from two simultaneous retries', async () => {
    await Promise.all([writeIntakeLog(services, log.id), writeIntakeLog(services, log.id)]);

    expect(services.healthStore.getAppSamples()).toHaveLength(1);
  });
});

describe('after a kill between the HealthKit write and the database update', () => {
  beforeEach(async () => {
    services = await startTestServices();
    // The held mutex keeps this process from writing the entry or recording the result.
    await services.dataMutex.acquire();
    log = await createIntakeLog(services, { kind: 'water', amount: 250 });
    await services.healthStore.saveIntakeSample(log);
  });

  it('has one sample after a restart', async () => {
    const { healthStore } = await restartServices(services);

    expect(healthStore.getAppSamples()).toHaveLength(1);
  });

  it('counts the entry once after a restart', async () => {
    expect(await getStoredDay(await restartServices(services))).toMatchObject({ waterMl: 250 });
  });

  it('has one sample after a retry that precedes the next sync', async () => {
    services.healthStore.isLocked = true;
    services = await restartServices(services);
    services.healthStore.isLocked = false;

    await writeIntakeLog(services, log.id);

    expect(services.healthStore.getAppSamples()).toHaveLength(1);
  });
});

it('writes an entry from a locked phone in the next sync', async () => {
  services = await startTestServices();
  services.healthStore.isLocked = true;
  await logWater();
  services.healthStore.isLocked = false;

  await syncAtTime(services, '08:00');

  expect(services.healthStore.getAppSamples()).toMatchObject([{ intakeLogId: log.id }]);
});

it('writes an earlier entry once Health is connected', async () => {
  services = await startTestServices({ settings: { healthAccessRequested: false } });
  await logWater();

  await connectHealth(services);
  await waitUntilIdle(services);

  expect(services.healthStore.getAppSamples()).toMatchObject([{ intakeLogId: log.id }]);
});
