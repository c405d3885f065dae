import Papa from 'papaparse';

import { startPopulatedServices } from '../../test/helpers/populatedServices';
import { getIntakeLogs } from '../database/intakeQueries';
import { exportHistory } from './exportHistory';
import { deleteIntakeLog } from './intake/deleteIntakeLog';

async function exportFile(services) {
  await exportHistory(services);
  const [{ fileName, content }] = services.systemUi.sharedFiles;
  return { fileName, rows: Papa.parse(content, { header: true, skipEmptyLines: true }).data };
}

it('names the file after today', async () => {
  const { fileName } = await exportFile(await startPopulatedServices());

  expect(fileName).toBe('stress-recovery-2027-01-08.csv');
});

it('exports scores, metrics, vitals, tags, breathing sessions and drinks', async () => {
  const { rows } = await exportFile(await startPopulatedServices());

  expect(rows).toMatchObject([
    {
      record: 'day',
      morning_stress: '66',
      sleep_min: '360',
      sleeping_hrv_ms: '45',
      tags: 'alcohol',
    },
    { record: 'breathing', amount: '64' },
    { record: 'water', amount: '250' },
  ]);
});

it('omits a deleted drink', async () => {
  const services = await startPopulatedServices();
  const [log] = await getIntakeLogs(services.database);
  await deleteIntakeLog(services, log.id);

  const { rows } = await exportFile(services);

  expect(rows.map(row => row.record)).toEqual(['day', 'breathing']);
});
