import {
  createBaselineSamples,
  createHrvSample,
  createSample,
  createSleepSample,
  parseTime,
} from '../../../test/helpers/samples';
import {
  restartServices,
  startTestServices,
  syncAtTime,
  waitUntilIdle,
} from '../../../test/helpers/testServices';
import { nudgeLogsTable } from '../../database/tables';
import { sendNudgeIfDue } from './sendNudgeIfDue';
import { setNotificationEnabled } from './setNotificationEnabled';

let services;

async function startAppWithNudges(samples) {
  services = await startTestServices({ now: '04:00', samples });
  await setNotificationEnabled(services, 'nudgesEnabled', true);
}

async function deliverStress(stress, sampleTime, deliveryTime = sampleTime) {
  services.clock.setNowMs(parseTime(deliveryTime));
  await services.healthStore.deliverSamples([createHrvSample(sampleTime, 90 - stress)]);
  await waitUntilIdle(services);
}

function getNudges() {
  return services.notifier.deliveredNotifications;
}

beforeEach(() => startAppWithNudges(createBaselineSamples()));

it.each([
  [65, 0],
  [66, 1],
])('for a delivered sample of stress %d sends %d nudges', async (stress, expectedCount) => {
  await deliverStress(stress, '09:00');

  expect(getNudges()).toHaveLength(expectedCount);
});

it('sends one nudge for two simultaneous triggers', async () => {
  await syncAtTime(services, '09:00');

  await Promise.all([deliverStress(72, '09:00'), services.appLifecycle.runBackgroundRefresh()]);

  expect(getNudges()).toHaveLength(1);
});

it('sends no nudge if the app is suspended during the check until the quiet hours', async () => {
  await setNotificationEnabled(services, 'nudgesEnabled', false);
  await deliverStress(72, '22:00');
  await setNotificationEnabled(services, 'nudgesEnabled', true);
  jest.spyOn(services.healthStore, 'getSleepSamples').mockImplementationOnce(async () => {
    services.clock.setNowMs(parseTime('23:30'));
    return [];
  });

  await sendNudgeIfDue(services);

  expect(getNudges()).toEqual([]);
});

it('sends no nudge while nudges are off', async () => {
  await setNotificationEnabled(services, 'nudgesEnabled', false);

  await deliverStress(72, '09:00');

  expect(getNudges()).toEqual([]);
});

it.each([
  ['04:59', []],
  ['05:00', ['morning']],
  ['11:00', ['midday']],
  ['17:00', ['evening']],
  ['23:00', []],
])('at %s logs the contexts %j', async (time, expectedContexts) => {
  await deliverStress(72, time);

  const logs = await services.database.getRows(nudgeLogsTable);
  expect(logs.map(log => log.context)).toEqual(expectedContexts);
});

describe('after a nudge at 06:00', () => {
  beforeEach(() => deliverStress(72, '06:00'));

  it.each([
    ['09:59', 1],
    ['10:00', 2],
  ])('a sample at %s makes the nudge count %d', async (time, expectedCount) => {
    await deliverStress(72, time);

    expect(getNudges()).toHaveLength(expectedCount);
  });

  it('sends no second nudge after a restart an hour later', async () => {
    services = await restartServices(services);

    await deliverStress(72, '07:00');

    expect(getNudges()).toHaveLength(1);
  });

  it('varies the wording', async () => {
    await deliverStress(72, '10:00');

    expect(getNudges()[1].body).not.toBe(getNudges()[0].body);
  });
});

describe('the sample', () => {
  it.each([
    ['11:00', 1],
    ['11:01', 0],
  ])('from 09:00 that arrives at %s sends %d nudges', async (deliveryTime, expectedCount) => {
    await deliverStress(72, '09:00', deliveryTime);

    expect(getNudges()).toHaveLength(expectedCount);
  });

  it.each([
    ['is not the newest', createHrvSample('09:10', 60)],
    ['was taken asleep', createSleepSample('core', '02:00', '09:15')],
    ['follows 10 exercise minutes', createSample('exercise', 10, '08:00', '08:10')],
  ])('sends no nudge if it %s', async (_, otherSample) => {
    services.healthStore.addSamples([otherSample]);

    await deliverStress(72, '09:00', '09:20');

    expect(getNudges()).toEqual([]);
  });

  it('sends no nudge if it came with a history import, in later syncs too', async () => {
    await startAppWithNudges([]);
    services.healthStore.addSamples(createBaselineSamples());
    await deliverStress(72, '09:00');

    await syncAtTime(services, '09:05');

    expect(getNudges()).toEqual([]);
  });
});

describe('after a failed exercise lookup', () => {
  beforeEach(async () => {
    const { healthStore } = services;
    const getSamples = healthStore.getQuantitySamples.bind(healthStore);
    const spy = jest
      .spyOn(healthStore, 'getQuantitySamples')
      .mockImplementation((type, range) =>
        type === 'exercise' ? Promise.reject(new Error('Code=6')) : getSamples(type, range),
      );
    await deliverStress(72, '09:00');
    spy.mockRestore();
  });

  it('reports no failed sync', () => {
    expect(services.syncStatus.getState().error).toBeNull();
  });

  it('sends the nudge on the next background refresh', async () => {
    await services.appLifecycle.runBackgroundRefresh();

    expect(getNudges()).toHaveLength(1);
  });

  it('posts nothing if the cooldown cannot be stored', async () => {
    jest.spyOn(services.database, 'writeChanges').mockRejectedValueOnce(new Error('disk full'));

    await expect(sendNudgeIfDue(services)).rejects.toThrow('disk full');

    expect(getNudges()).toEqual([]);
  });
});
