import { startPopulatedServices } from '../../../test/helpers/populatedServices';
import { parseTime, TODAY } from '../../../test/helpers/samples';
import { startTestServices, syncAtTime } from '../../../test/helpers/testServices';
import { ALL_TABLES, taggedDaysTable } from '../../database/tables';
import { getRangeEndingOn, listDates } from '../../domain/dates/localDate';
import { toggleHabitTag } from '../toggleHabitTag';
import { deleteExpiredHistory } from './deleteExpiredHistory';

const DATED_TABLES = ALL_TABLES.filter(table => 'date' in table.columns);

async function listTablesWithDate({ database }, date) {
  const rowsByTable = await Promise.all(
    DATED_TABLES.map(table => database.getRows(table, getRangeEndingOn(date, 1))),
  );
  return DATED_TABLES.filter((_, index) => rowsByTable[index].length > 0);
}

async function runRetentionUntil(services, lastDate) {
  services.clock.removeListeners();
  for (const date of listDates({ firstDate: TODAY, lastDate })) {
    services.clock.setNowMs(parseTime(`${date} 08:00`));
    await deleteExpiredHistory(services);
  }
}

it('keeps the 400th date in every table', async () => {
  const services = await startPopulatedServices();

  await runRetentionUntil(services, '2028-02-11');

  expect(await listTablesWithDate(services, TODAY)).toEqual(DATED_TABLES);
});

it('deletes the 401st date from every table', async () => {
  const services = await startPopulatedServices();

  await runRetentionUntil(services, '2028-02-12');

  expect(await listTablesWithDate(services, TODAY)).toEqual([]);
});

it('keeps recent rows while the clock is years ahead for two days', async () => {
  const services = await startPopulatedServices();

  await syncAtTime(services, '2037-01-08 08:00');
  await syncAtTime(services, '2037-01-09 08:00');

  expect(await listTablesWithDate(services, TODAY)).toEqual(DATED_TABLES);
});

it('runs in a sync without Health access', async () => {
  const services = await startTestServices({ settings: { healthAccessRequested: false } });
  await toggleHabitTag(services, '2025-12-05', 'alcohol');

  await syncAtTime(services, '2027-01-09 08:00');

  expect(await services.database.getRows(taggedDaysTable)).toEqual([]);
});
