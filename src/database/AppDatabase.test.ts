import { createDatabaseFile } from '../../test/helpers/databaseFile';
import { AppDatabase } from './AppDatabase';
import { prepareDelete, prepareSave } from './changes';
import { migrations, schema } from './schema';
import { getSettings, saveSettings } from './settingsQueries';
import { dailyScoresTable } from './tables';

const SCORE = {
  date: '2027-01-08',
  stress: 0,
  hrvMs: 181 / 3,
  restingHr: null,
  sampleIds: ['O’Neil\'s "watch"'],
  isFromLastEvening: false,
  baselineHrv: 40,
  baselineRestingHr: null,
  baselineDateCount: 7,
};

let openAdapter;
let adapter;
let database;

beforeEach(async () => {
  openAdapter = createDatabaseFile();
  adapter = await openAdapter({ schema, migrations });
  database = new AppDatabase(adapter);
  await database.saveRow(dailyScoresTable, SCORE);
});

it('returns a row unchanged after the database is reopened', async () => {
  const reopenedDatabase = new AppDatabase(await openAdapter({ schema, migrations }));

  expect(await reopenedDatabase.getRow(dailyScoresTable, '2027-01-08')).toEqual(SCORE);
});

it('replaces the row with the same key', async () => {
  await database.saveRow(dailyScoresTable, { ...SCORE, stress: 70 });

  expect(await database.getRows(dailyScoresTable)).toMatchObject([{ stress: 70 }]);
});

it('returns the rows of a closed range in date order', async () => {
  const dates = ['2027-01-09', '2027-01-07', '2027-01-06'];
  await database.writeChanges(() =>
    dates.map(date => prepareSave(dailyScoresTable, { ...SCORE, date })),
  );

  const rows = await database.getRows(dailyScoresTable, {
    firstDate: '2027-01-07',
    lastDate: '2027-01-08',
  });

  expect(rows.map(row => row.date)).toEqual(['2027-01-07', '2027-01-08']);
});

it('keeps both of two simultaneous settings changes', async () => {
  await Promise.all([saveSettings(database, { age: 50 }), saveSettings(database, { units: 'oz' })]);

  expect(await getSettings(database)).toMatchObject({ age: 50, units: 'oz' });
});

it('notifies once for a transaction with several changes', async () => {
  const listener = jest.fn();
  database.subscribeToChanges(listener);

  await database.writeChanges(() => [
    prepareDelete(dailyScoresTable, '2027-01-08'),
    prepareSave(dailyScoresTable, { ...SCORE, date: '2027-01-09' }),
  ]);

  expect(listener).toHaveBeenCalledTimes(1);
});

describe.each([
  ['update', prepareSave(dailyScoresTable, { ...SCORE, stress: 70 })],
  ['deletion', prepareDelete(dailyScoresTable, '2027-01-08')],
])('after a failed %s', (_, change) => {
  beforeEach(async () => {
    jest
      .spyOn(adapter, 'batch')
      .mockImplementationOnce((_operations, callback) =>
        callback({ error: new Error('disk full') }),
      );
    await Promise.allSettled([database.writeChanges(() => [change])]);
  });

  it('returns the stored row', async () => {
    expect(await database.getRows(dailyScoresTable)).toEqual([SCORE]);
  });

  it('saves the row again', async () => {
    await database.saveRow(dailyScoresTable, { ...SCORE, stress: 20 });

    expect(await database.getRows(dailyScoresTable)).toMatchObject([{ stress: 20 }]);
  });
});
