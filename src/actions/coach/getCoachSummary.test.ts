import { coachRequestSchema } from '../../../contracts/coach';
import { generateHealthData } from '../../../dev/healthData/generateHealthData';
import {
  createHrvSample,
  createSample,
  createScoreSamples,
  TODAY,
} from '../../../test/helpers/samples';
import { startTestServices } from '../../../test/helpers/testServices';
import { getRangeEndingOn } from '../../domain/dates/localDate';
import { loadDashboard } from '../../features/dashboard/loadDashboard';
import { getCoachSummary } from './getCoachSummary';

const ALL_TYPE_SAMPLES = generateHealthData(getRangeEndingOn(TODAY, 30), TODAY);

async function getSummary(samples) {
  const { database } = await startTestServices({ samples });
  return getCoachSummary(database, TODAY);
}

it('contains only fields of the contract', async () => {
  const summary = await getSummary(ALL_TYPE_SAMPLES);

  expect(coachRequestSchema.shape.summary.parse(summary)).toEqual(summary);
});

it('contains the values that the Dashboard shows for today', async () => {
  const { database } = await startTestServices({ now: '18:00', samples: ALL_TYPE_SAMPLES });
  const { week, score, sleepQuality } = await loadDashboard(database, TODAY, TODAY);

  const { days } = await getCoachSummary(database, TODAY);

  expect({
    ...week.at(-1),
    ...score,
    averageHrvMs: week.at(-1).hrvMs,
    sleepQuality: sleepQuality.score,
  }).toMatchObject(days.at(-1));
});

it('lists the 7 dates that end today, even without data', async () => {
  const { days } = await getSummary([]);

  expect(days.map(day => day.date.slice(-2))).toEqual(['02', '03', '04', '05', '06', '07', '08']);
});

it('contains the HRV of the score, not the mean of the date', async () => {
  const samples = [...createScoreSamples(30), createHrvSample('15:00', 20)];
  const { database } = await startTestServices({ now: '2027-01-09 08:00', samples });

  const { days } = await getCoachSummary(database, TODAY);

  expect(days.at(-1).hrvMs).toBe(60);
});

it('omits the baselines while calibrating', async () => {
  const { baselines } = await getSummary([createHrvSample('03:00', 50)]);

  expect(baselines).toBeUndefined();
});

it('averages the dates from 13 to 7 days ago as the previous week', async () => {
  const { previousWeek } = await getSummary([
    createSample('steps', 90_000, '2026-12-25 12:00'),
    createSample('steps', 4000, '2026-12-26 12:00'),
    createSample('steps', 6000, '2027-01-01 12:00'),
    createSample('steps', 90_000, '2027-01-02 12:00'),
  ]);

  expect(previousWeek.steps).toBe(5000);
});

it('replaces a value outside the range of the contract with null', async () => {
  const { days } = await getSummary([
    createSample('water', 250_000, '07:00', '07:00', 'drink-app'),
  ]);

  expect(days.at(-1).waterMl).toBeNull();
});
