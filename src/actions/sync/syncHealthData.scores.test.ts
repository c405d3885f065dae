import {
  createBaselineSamples,
  createHrvSample,
  createSample,
  createScoreSamples,
  createSleepSample,
} from '../../../test/helpers/samples';
import {
  getStoredDay,
  getStoredScore,
  startTestServices,
  syncAtTime,
} from '../../../test/helpers/testServices';
import { getDailyMetrics } from '../../database/metricQueries';
import { getLatestStressSample } from '../../database/stressQueries';

describe('the cutoff of the daily score', () => {
  const FOUR_SAMPLES = [...createScoreSamples(30), createHrvSample('07:00', 20)];

  it('leaves the score unchanged by a sample at 15:00', async () => {
    const services = await startTestServices({
      samples: [...FOUR_SAMPLES, createHrvSample('15:00', 10)],
    });

    await syncAtTime(services, '15:05');

    expect(await getStoredScore(services)).toMatchObject({ stress: 40 });
  });

  it('makes a sample at 15:00 the latest reading', async () => {
    const services = await startTestServices({
      samples: [...FOUR_SAMPLES, createHrvSample('15:00', 10)],
    });

    await syncAtTime(services, '15:05');

    expect(await getLatestStressSample(services.database)).toMatchObject({ stress: 80 });
  });

  it('covers the night to 07:30 when the app was opened at 05:10', async () => {
    const samples = [...FOUR_SAMPLES, createSleepSample('core', '00:00', '07:30')];
    const services = await startTestServices({ now: '05:10', samples });

    await syncAtTime(services, '07:45');

    expect(await getStoredScore(services)).toMatchObject({ stress: 40 });
  });

  it('includes an earlier sample that arrives late', async () => {
    const services = await startTestServices({ samples: createScoreSamples(30) });
    services.healthStore.addSamples([createHrvSample('07:00', 20)]);

    await syncAtTime(services, '12:00');

    expect(await getStoredScore(services)).toMatchObject({ stress: 40 });
  });

  it('is 05:00 on an imported date', async () => {
    const services = await startTestServices({ now: '2027-01-09 08:00', samples: FOUR_SAMPLES });

    expect(await getStoredScore(services)).toMatchObject({ stress: 30 });
  });

  it('is kept when a later date rereads it', async () => {
    const services = await startTestServices({ samples: FOUR_SAMPLES });

    await syncAtTime(services, '2027-01-20 08:00');

    expect(await getStoredScore(services)).toMatchObject({ stress: 40 });
  });

  it('is not set by a failed sync', async () => {
    const services = await startTestServices({ now: '04:00', samples: FOUR_SAMPLES });
    services.healthStore.isLocked = true;
    await syncAtTime(services, '06:00');
    services.healthStore.isLocked = false;

    await syncAtTime(services, '07:30');

    expect(await getStoredScore(services)).toMatchObject({ stress: 40 });
  });

  it('is not set by a clock that once ran ahead of the date', async () => {
    const services = await startTestServices({ now: '2027-01-07 12:00' });
    await syncAtTime(services, '2027-01-20 12:00');
    services.healthStore.addSamples(FOUR_SAMPLES);

    await syncAtTime(services, '07:30');

    expect(await getStoredScore(services)).toMatchObject({ stress: 40 });
  });
});

describe('stored values', () => {
  it('scores a date without samples from the last evening', async () => {
    const samples = [...createBaselineSamples(8), createHrvSample('2027-01-07 21:00', 20)];

    const services = await startTestServices({ samples });

    expect(await getStoredScore(services)).toMatchObject({ stress: 70, isFromLastEvening: true });
  });

  it('keeps the resting heart rate of a sample when the watch replaces its estimate', async () => {
    const services = await startTestServices({
      samples: [
        createSample('restingHeartRate', 58, '00:01', '06:00'),
        createHrvSample('07:00', 45),
      ],
    });
    services.healthStore.removeSamples(sample => sample.type === 'restingHeartRate');
    services.healthStore.addSamples([createSample('restingHeartRate', 66, '00:01', '14:00')]);

    await syncAtTime(services, '15:00');

    expect(await getStoredScore(services)).toMatchObject({ stress: 42, restingHr: 58 });
  });

  it('stores the resting heart rate of a wearable that records no HRV', async () => {
    const samples = [createSample('restingHeartRate', 58, '06:00', '06:00', 'band')];

    const services = await startTestServices({ samples });

    expect(await getStoredDay(services)).toMatchObject({ restingHr: 58 });
  });

  it('counts the steps of the watch and the phone over the same hour once', async () => {
    const samples = [
      createSample('steps', 12_500, '06:00', '07:00'),
      createSample('steps', 12_200, '06:00', '07:00', 'phone'),
    ];

    const services = await startTestServices({ samples });

    expect(await getStoredDay(services)).toMatchObject({ steps: 12_500 });
  });

  it('counts 0 stand hours when every hour is idle', async () => {
    const samples = [createSample('standHour', 'idle', '06:00', '07:00')];

    const services = await startTestServices({ samples });

    expect(await getStoredDay(services)).toMatchObject({ standH: 0 });
  });

  it('stores the date on which clocks go back as one date of 25 hours', async () => {
    const samples = ['00:30-05:00', '01:30-05:00', '01:30-06:00', '23:30-06:00'].map(time =>
      createSample('steps', 100, `2026-11-01 ${time}`),
    );
    const { database } = await startTestServices({ now: '2026-11-02 08:00', samples });

    const days = await getDailyMetrics(database, {
      firstDate: '2026-10-31',
      lastDate: '2026-11-02',
    });

    expect(days).toMatchObject([
      { date: '2026-10-31', steps: null },
      { date: '2026-11-01', steps: 400 },
      { date: '2026-11-02', steps: null },
    ]);
  });
});
