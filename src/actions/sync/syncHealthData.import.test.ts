import {
  createBaselineSamples,
  createSample,
  createSleepSample,
  TODAY,
} from '../../../test/helpers/samples';
import {
  createTestServices,
  getStoredDay,
  getStoredScore,
  restartServices,
  startTestServices,
  syncAtTime,
} from '../../../test/helpers/testServices';
import { getOldestDate, getSyncState } from '../../database/historyQueries';
import { dailyScoresTable } from '../../database/tables';
import { getRangeBefore, listDates } from '../../domain/dates/localDate';
import { getImportProgress } from '../../domain/sync/syncPlan';
import { syncHealthData } from './syncHealthData';

const HRV_HISTORY = createBaselineSamples(450);

describe('the first sync', () => {
  let services;

  beforeAll(async () => {
    const nights = listDates(getRangeBefore(TODAY, 450)).map(date =>
      createSleepSample('core', `${date} 00:00`, `${date} 06:00`),
    );
    services = await startTestServices({ samples: [...HRV_HISTORY, ...nights] });
  });

  it('imports 400 dates', async () => {
    expect(await getOldestDate(services.database, dailyScoresTable)).toBe('2025-12-05');
  });

  it('leaves no gap between batches', async () => {
    expect(await services.database.getRows(dailyScoresTable)).toHaveLength(399);
  });

  it('reads earlier dates for the baseline of the oldest one', async () => {
    expect(await getStoredScore(services, '2025-12-05')).toMatchObject({
      baselineHrv: 40,
      baselineDateCount: 7,
    });
  });

  it('makes at most 250 queries', () => {
    expect(services.healthStore.queryCount).toBeLessThanOrEqual(250);
  });

  it('ends with a progress of 1', async () => {
    expect(getImportProgress(await getSyncState(services.database), TODAY)).toBe(1);
  });
});

describe('an import that fails after its first batch', () => {
  let services;

  beforeEach(async () => {
    services = await createTestServices({ samples: HRV_HISTORY });
    jest.spyOn(services.watchSession, 'publishState').mockImplementationOnce(async () => {
      services.healthStore.isLocked = true;
    });
    await syncHealthData(services);
    services.healthStore.isLocked = false;
  });

  it('has stored the last 14 dates', async () => {
    expect(await getOldestDate(services.database, dailyScoresTable)).toBe('2026-12-26');
  });

  it('has a progress of 14 in 400', async () => {
    expect(getImportProgress(await getSyncState(services.database), TODAY)).toBe(0.035);
  });

  it('reports the error', () => {
    expect(services.syncStatus.getState().error.message).toContain('Code=6');
  });

  it('resumes after a restart', async () => {
    const { database } = await restartServices(services);

    expect(await database.getRows(dailyScoresTable)).toHaveLength(399);
  });
});

describe('access that is granted later', () => {
  async function syncBeforeAndAfterGrant(samples, deniedReadTypes) {
    const services = await createTestServices({ samples });
    services.healthStore.deniedReadTypes = deniedReadTypes;
    await syncHealthData(services);
    services.healthStore.deniedReadTypes = [];
    await syncAtTime(services, '08:00');
    return services;
  }

  it('imports the history', async () => {
    const { database } = await syncBeforeAndAfterGrant(HRV_HISTORY, 'all');

    expect(await database.getRows(dailyScoresTable)).toHaveLength(399);
  });

  it('imports the history of a single type', async () => {
    const steps = [
      createSample('steps', 900, '2026-03-01 12:00'),
      createSample('steps', 50, '07:00'),
    ];

    const services = await syncBeforeAndAfterGrant(
      [...createBaselineSamples(), ...steps],
      ['steps'],
    );

    expect(await getStoredDay(services, '2026-03-01')).toMatchObject({ steps: 900 });
  });
});

it('makes no query before access is requested', async () => {
  const { healthStore } = await startTestServices({ settings: { healthAccessRequested: false } });

  expect(healthStore.queryCount).toBe(0);
});
