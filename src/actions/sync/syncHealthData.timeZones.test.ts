import { sum } from 'd3-array';

import { generateHealthData } from '../../../dev/healthData/generateHealthData';
import { createHrvSample, createSample, TODAY } from '../../../test/helpers/samples';
import {
  getStoredDay,
  getStoredScore,
  restartServices,
  startTestServices,
  syncAtTime,
  waitUntilIdle,
} from '../../../test/helpers/testServices';
import { getHistory } from '../../database/historyQueries';
import { getDailyMetrics } from '../../database/metricQueries';
import { dailyScoresTable } from '../../database/tables';
import { getRangeBefore, getRangeEndingOn, listDates } from '../../domain/dates/localDate';
import { createIntakeLog } from '../intake/createIntakeLog';

const GENERATED_DATES = getRangeEndingOn(TODAY, 35);
const PAST_DATES = getRangeBefore(TODAY, 40);
const TRAVEL_DATES = { firstDate: '2027-01-05', lastDate: '2027-01-12' };

/** Restarts the app in `timeZone`, as a time zone change does, and rereads the last 30 dates. */
async function moveToTimeZone(previousServices, timeZone, time = '2027-01-12 12:00Z') {
  setTimeZone(timeZone);
  const services = await restartServices(previousServices);
  await syncAtTime(services, time, { isRefresh: true });
  return services;
}

describe.each([
  ['1 hour west', 'America/Chicago', 'America/Denver'],
  ['1 hour east', 'America/Chicago', 'America/New_York'],
  ['9 hours west', 'Europe/Berlin', 'America/Los_Angeles'],
  ['15 hours east', 'America/Chicago', 'Asia/Tokyo'],
  ['25 hours east', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'],
])('a move %s', (_, origin, destination) => {
  beforeEach(() => setTimeZone(origin));

  it('keeps the dates and values of past scores', async () => {
    const services = await startTestServices({
      samples: generateHealthData(GENERATED_DATES, TODAY),
    });
    const expectedScores = await services.database.getRows(dailyScoresTable, PAST_DATES);

    const { database } = await moveToTimeZone(services, destination);

    expect(await database.getRows(dailyScoresTable, PAST_DATES)).toEqual(expectedScores);
  });

  it('keeps every other past row', async () => {
    const services = await startTestServices({
      samples: generateHealthData(GENERATED_DATES, TODAY),
    });
    const expectedHistory = await getHistory(services.database, PAST_DATES);

    const { database } = await moveToTimeZone(services, destination);

    expect(await getHistory(database, PAST_DATES)).toEqual(expectedHistory);
  });

  it('counts each step around the move once', async () => {
    const samples = listDates({ firstDate: '2027-01-07', lastDate: '2027-01-10' }).flatMap(date =>
      ['00:30', '06:30', '18:30', '23:30'].map(time =>
        createSample('steps', 100, `${date} ${time}`),
      ),
    );

    const { database } = await moveToTimeZone(await startTestServices({ samples }), destination);

    expect(sum(await getDailyMetrics(database, TRAVEL_DATES), day => day.steps)).toBe(1600);
  });

  it('keeps drinks on their date', async () => {
    const samples = [createSample('water', 500, '00:10', '00:10', 'drink-app')];
    const services = await startTestServices({ now: '00:30', samples });
    await createIntakeLog(services, { kind: 'water', amount: 250 });
    await waitUntilIdle(services);

    const { database } = await moveToTimeZone(services, destination);

    const days = await getDailyMetrics(database, TRAVEL_DATES);
    expect(days.filter(day => day.waterMl !== null)).toMatchObject([{ date: TODAY, waterMl: 750 }]);
  });
});

it('keeps an early resting heart rate estimate out of the previous date', async () => {
  const samples = [
    createSample('restingHeartRate', 55, '2027-01-06 00:05', '2027-01-06 21:00'),
    createSample('restingHeartRate', 70, '2027-01-07 00:05', '2027-01-07 09:00'),
    createSample('restingHeartRate', 60, '2027-01-07 00:05', '2027-01-07 21:00'),
  ];

  const services = await moveToTimeZone(await startTestServices({ samples }), 'America/Denver');

  expect(await getStoredDay(services, '2027-01-06')).toMatchObject({ restingHr: 55 });
});

it('puts steps that arrive after a move on the date on which they were taken', async () => {
  const previousServices = await startTestServices();
  previousServices.healthStore.addSamples([createSample('steps', 100, '2027-01-06 22:00')]);

  const services = await moveToTimeZone(previousServices, 'Asia/Tokyo');

  expect(await getStoredDay(services, '2027-01-06')).toMatchObject({ steps: 100 });
});

it('keeps a sample from before a move west out of the score of the previous date', async () => {
  setTimeZone('Europe/Berlin');
  const samples = [createHrvSample('2027-01-07 03:00', 45), createHrvSample('08:30', 9)];

  const services = await moveToTimeZone(
    await startTestServices({ samples }),
    'America/Los_Angeles',
  );

  expect(await getStoredScore(services, '2027-01-07')).toMatchObject({ stress: 50 });
});

it('keeps ignoring the HRV of another app on a date with Apple Watch HRV', async () => {
  const samples = [createHrvSample('00:30', 90, 'ring'), createHrvSample('03:00', 45)];

  const services = await moveToTimeZone(await startTestServices({ samples }), 'America/Denver');

  expect(await getStoredScore(services)).toMatchObject({ hrvMs: 45 });
});
