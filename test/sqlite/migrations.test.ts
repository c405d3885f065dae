import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { createSqliteAdapter } from '../../dev/createSqliteAdapter';
import { openAppServices } from '../../src/actions/AppServices';
import { syncHealthData } from '../../src/actions/sync/syncHealthData';
import { getSyncState } from '../../src/database/historyQueries';
import { getResetTime } from '../../src/database/resetQueries';
import { overnightVitalsTable, sleepNightsTable, syncStateTable } from '../../src/database/tables';
import { createSqliteFilePath } from '../helpers/databaseFile';
import { createHrvSample, createSleepSample, parseTime } from '../helpers/samples';
import { createTestDevice, getStoredDay, startTestServices } from '../helpers/testServices';

const VERSION_1_SQL = readFileSync(join(__dirname, 'version1.sql'), 'utf8');
const VERSION_1_TABLES = [...VERSION_1_SQL.matchAll(/CREATE TABLE "(\w+)"/g)].map(
  match => match[1],
);
const VERSION_1_NIGHT = [createSleepSample('core', '00:00', '06:00'), createHrvSample('03:00', 45)];

const COLUMNS_QUERY = `select tables.name || '.' || columns.name as name
  from sqlite_master tables, pragma_table_info(tables.name) columns order by 1`;
const INDEXES_QUERY = `select name from sqlite_master where sql like 'create index%' order by 1`;

function createVersion1File() {
  const filePath = createSqliteFilePath();
  new Sqlite(filePath).exec(VERSION_1_SQL).close();
  return filePath;
}

function queryFile(filePath, sql) {
  const file = new Sqlite(filePath);
  const rows = file.prepare(sql).all();
  file.close();
  return rows;
}

function openApp(filePath, deviceOptions) {
  return openAppServices({
    ...createTestDevice(deviceOptions),
    createDatabaseAdapter: definition => createSqliteAdapter(definition, filePath),
  });
}

describe('a version 1 database', () => {
  it.each(VERSION_1_TABLES)('keeps the rows of %s', async tableName => {
    const filePath = createVersion1File();
    const changedFields = tableName === 'sync_state' ? { oldestImportedDate: null } : {};
    const storedRows = queryFile(filePath, `select * from ${tableName}`);

    await openApp(filePath);

    expect(storedRows).not.toHaveLength(0);
    expect(queryFile(filePath, `select * from ${tableName}`)).toEqual(
      storedRows.map(row => ({ ...row, ...changedFields })),
    );
  });

  it('yields its daily metrics', async () => {
    const services = await openApp(createVersion1File());

    expect(await getStoredDay(services)).toMatchObject({
      hrvMs: 27,
      sleepMin: 360,
      waterMl: 250,
      mindfulMin: 1,
    });
  });

  it('yields its reset time', async () => {
    const { database } = await openApp(createVersion1File());

    expect(await getResetTime(database)).toBe(1799000000000);
  });

  it('yields a night with the JSON fields of a newly synced one', async () => {
    const newApp = await startTestServices({ samples: VERSION_1_NIGHT });

    const { database } = await openApp(createVersion1File());

    expect(await database.getRows(sleepNightsTable)).toEqual(
      await newApp.database.getRows(sleepNightsTable),
    );
  });

  it('backfills the vitals of a night that no reread covers', async () => {
    const now = '2027-06-01 08:00';
    const services = await openApp(createVersion1File(), { now, samples: VERSION_1_NIGHT });
    const { database } = services;
    // A long gap since the last sync would restart the import without the migration.
    await database.saveRow(syncStateTable, {
      ...(await getSyncState(database)),
      lastSyncAtMs: parseTime(now),
    });

    await syncHealthData(services);

    expect(await database.getRows(overnightVitalsTable)).toMatchObject([
      { date: '2027-01-08', hrvMs: 45 },
    ]);
  });

  it.each([
    ['tables and columns', COLUMNS_QUERY],
    ['indexes', INDEXES_QUERY],
  ])('gets the %s of a new database', async (_, query) => {
    const migratedPath = createVersion1File();
    const newPath = createSqliteFilePath();

    await Promise.all([openApp(migratedPath), openApp(newPath)]);

    expect(queryFile(migratedPath, query)).toEqual(queryFile(newPath, query));
  });
});
