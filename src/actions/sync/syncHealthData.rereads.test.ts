import { generateHealthData } from '../../../dev/healthData/generateHealthData';
import {
  createBaselineSamples,
  createHrvSample,
  createScoreSamples,
  parseTime,
  TODAY,
} from '../../../test/helpers/samples';
import { getStoredScore, startTestServices, syncAtTime } from '../../../test/helpers/testServices';
import { getHistory, getSyncState } from '../../database/historyQueries';
import { getRangeEndingOn } from '../../domain/dates/localDate';
import { syncHealthData } from './syncHealthData';

const RANGE = getRangeEndingOn(TODAY, 20);
const ALL_TYPE_SAMPLES = generateHealthData(RANGE, TODAY);

describe('a late sample', () => {
  async function startAppWithLateSample(time) {
    const services = await startTestServices({ samples: createBaselineSamples(40) });
    services.healthStore.addSamples([createHrvSample(time, 20)]);
    return services;
  }

  it('is read by the next sync if it is 2 dates old', async () => {
    const services = await startAppWithLateSample('2027-01-06 02:00');

    await syncHealthData(services);

    expect(await getStoredScore(services, '2027-01-06')).toMatchObject({ stress: 60 });
  });

  it('is read by a refresh if it is 29 dates old', async () => {
    const services = await startAppWithLateSample('2026-12-10 02:00');

    await syncHealthData(services, { isRefresh: true });

    expect(await getStoredScore(services, '2026-12-10')).toMatchObject({ stress: 60 });
  });

  it('is read by the first sync of the next date if it is 26 dates old', async () => {
    const services = await startAppWithLateSample('2026-12-13 02:00');

    await syncAtTime(services, '2027-01-09 07:00');

    expect(await getStoredScore(services, '2026-12-13')).toMatchObject({ stress: 60 });
  });

  it('is read after 60 days without a sync if it is from 2 dates before the last one', async () => {
    const services = await startAppWithLateSample('2027-01-06 02:00');

    await syncAtTime(services, '2027-03-09 07:00');

    expect(await getStoredScore(services, '2027-01-06')).toMatchObject({ stress: 60 });
  });
});

describe('an edit in Apple Health', () => {
  it('rescores the date of a changed sample', async () => {
    const services = await startTestServices({ samples: createScoreSamples(30) });
    services.healthStore.removeSamples(sample => sample.startMs === parseTime('01:00'));

    await services.healthStore.deliverSamples([createHrvSample('01:00', 30)]);

    expect(await getStoredScore(services)).toMatchObject({ stress: 40 });
  });

  it('removes the score of a date whose samples were deleted', async () => {
    const services = await startTestServices({ samples: createScoreSamples(30) });
    services.healthStore.removeSamples(sample => sample.startMs >= parseTime('00:00'));

    await syncHealthData(services);

    expect(await getStoredScore(services)).toBeNull();
  });
});

describe('with every type stored', () => {
  let services;
  let storedHistory;

  beforeEach(async () => {
    services = await startTestServices({ samples: ALL_TYPE_SAMPLES });
    storedHistory = await getHistory(services.database, RANGE);
  });

  it.each([false, true])(
    'writes no history row when nothing is new (isRefresh: %s)',
    async isRefresh => {
      const writeChanges = jest.spyOn(services.database, 'writeChanges');

      await syncHealthData(services, { isRefresh });

      const changes = await Promise.all(
        writeChanges.mock.calls.map(([getChanges]) => getChanges()),
      );
      expect(changes.flat()).toMatchObject([{ tableName: 'sync_state' }]);
    },
  );

  it.each([
    'hrv',
    'restingHeartRate',
    'sleep',
    'heartRate',
    'respiratoryRate',
    'wristTemperature',
    'oxygenSaturation',
    'steps',
    'activeEnergy',
    'exercise',
    'daylight',
    'standHour',
    'mindfulSession',
    'noise',
  ])('keeps the history when access to %s is revoked', async type => {
    expect(ALL_TYPE_SAMPLES.some(sample => sample.type === type)).toBe(true);
    services.healthStore.deniedReadTypes = [type];

    await syncHealthData(services, { isRefresh: true });

    expect(await getHistory(services.database, RANGE)).toEqual(storedHistory);
  });

  it('keeps the history when all access is revoked', async () => {
    services.healthStore.deniedReadTypes = 'all';
    services.healthStore.isWriteDenied = true;

    await syncHealthData(services, { isRefresh: true });

    expect(await getHistory(services.database, RANGE)).toEqual(storedHistory);
  });

  it('marks Apple Health as unreadable when all access is revoked', async () => {
    services.healthStore.deniedReadTypes = 'all';

    await syncHealthData(services);

    expect(await getSyncState(services.database)).toMatchObject({ isHealthReadable: false });
  });

  it('keeps the history when the phone is locked', async () => {
    services.healthStore.isLocked = true;

    await syncHealthData(services, { isRefresh: true });

    expect(await getHistory(services.database, RANGE)).toEqual(storedHistory);
  });
});
