import { createBaselineSamples, createHrvSample } from '../../../test/helpers/samples';
import { getStoredScore, startTestServices } from '../../../test/helpers/testServices';
import { syncHealthData } from './syncHealthData';

let services;

beforeEach(async () => {
  services = await startTestServices({ samples: createBaselineSamples() });
});

/** Resolves, with a function that resumes it, when the next sync is in the middle of its reads. */
function pauseNextSync() {
  return new Promise(resolvePaused => {
    jest
      .spyOn(services.healthStore, 'getSleepSamples')
      .mockImplementationOnce(() => new Promise(resolve => resolvePaused(() => resolve([]))));
  });
}

describe('after a sync on a locked phone', () => {
  beforeEach(async () => {
    services.healthStore.isLocked = true;
    await services.healthStore.deliverSamples([createHrvSample('07:00', 60)]);
    services.healthStore.isLocked = false;
  });

  it('reports the error', () => {
    expect(services.syncStatus.getState().error.message).toContain('Code=6');
  });

  it('reads the missed sample in the next sync', async () => {
    await syncHealthData(services);

    expect(await getStoredScore(services)).toMatchObject({ stress: 30 });
  });

  it('clears the error as soon as the app enters the foreground', async () => {
    const paused = pauseNextSync();

    services.appLifecycle.setForeground(true);
    await paused;

    expect(services.syncStatus.getState().error).toBeNull();
  });

  it('keeps the error while the user retries', async () => {
    const paused = pauseNextSync();

    syncHealthData(services, { isRefresh: true });
    await paused;

    expect(services.syncStatus.getState().error).not.toBeNull();
  });

  it('clears the error when the retry succeeds', async () => {
    await syncHealthData(services, { isRefresh: true });

    expect(services.syncStatus.getState().error).toBeNull();
  });
});

describe('calls during a running sync', () => {
  let resumeSync;

  beforeEach(async () => {
    const paused = pauseNextSync();
    syncHealthData(services);
    resumeSync = await paused;
  });

  it('read nothing until it ends', async () => {
    syncHealthData(services, { isRefresh: true });
    await new Promise(resolve => setTimeout(resolve, 20));

    expect(services.healthStore.getSleepSamples).toHaveBeenCalledTimes(1);
  });

  it('share one further read', async () => {
    const syncs = [syncHealthData(services), syncHealthData(services), syncHealthData(services)];

    resumeSync();
    await Promise.all(syncs);

    expect(services.healthStore.getSleepSamples).toHaveBeenCalledTimes(2);
  });

  it('resolve only after the watch has the sample that they were made for', async () => {
    syncHealthData(services);
    const delivery = services.healthStore.deliverSamples([createHrvSample('07:00', 60)]);

    resumeSync();
    await delivery;

    expect(services.watchSession.publishedStates.at(-1).reading).toMatchObject({ stress: 30 });
  });
});
