import Sqlite from 'better-sqlite3';

import { createSqliteAdapter } from '../../dev/createSqliteAdapter';
import { openAppServices } from '../../src/actions/AppServices';
import { deleteAppData } from '../../src/actions/settings/deleteAppData';
import { syncHealthData } from '../../src/actions/sync/syncHealthData';
import { saveSettings } from '../../src/database/settingsQueries';
import { ALL_TABLES } from '../../src/database/tables';
import { createSqliteFilePath } from '../helpers/databaseFile';
import { createHrvSample, createScoreSamples, parseTime } from '../helpers/samples';
import { createTestDevice, getStoredScore } from '../helpers/testServices';

let services;
let file;
let storedRows;

function readAllRows() {
  return ALL_TABLES.map(table => file.prepare(`select * from ${table.name}`).all());
}

/** Fails one statement and leaves the rollback of the earlier ones to the app. */
function failStatement(event) {
  file.exec(`create trigger failure before ${event} begin select raise(abort, 'disk full'); end`);
}

beforeEach(async () => {
  const filePath = createSqliteFilePath();
  services = await openAppServices({
    ...createTestDevice({ samples: createScoreSamples(30) }),
    createDatabaseAdapter: definition => createSqliteAdapter(definition, filePath),
  });
  await saveSettings(services.database, { healthAccessRequested: true });
  await syncHealthData(services);
  file = new Sqlite(filePath);
  storedRows = readAllRows();
});

afterEach(() => file.close());

describe('a sync that fails after its inserts, updates and deletions', () => {
  beforeEach(async () => {
    services.healthStore.removeSamples(sample => sample.startMs === parseTime('01:00'));
    services.healthStore.addSamples([createHrvSample('02:00', 30)]);
    failStatement('update on sync_state');
    await syncHealthData(services);
  });

  it('reports the error', () => {
    expect(services.syncStatus.getState().error.message).toBe('disk full');
  });

  it('changes no row', () => {
    expect(readAllRows()).toEqual(storedRows);
  });

  it('is completed by the next sync', async () => {
    file.exec('drop trigger failure');

    await syncHealthData(services);

    expect(await getStoredScore(services)).toMatchObject({ stress: 40 });
  });
});

it('changes no row when "Delete all app data" fails partway', async () => {
  failStatement('delete on health_days');

  await expect(deleteAppData(services)).rejects.toMatchObject({ message: 'disk full' });

  expect(readAllRows()).toEqual(storedRows);
});
