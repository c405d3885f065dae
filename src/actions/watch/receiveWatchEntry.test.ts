import resetCases from '../../../contracts/fixtures/resetCases.json';
import watchMessages from '../../../contracts/fixtures/watchMessages.json';
import {
  restartServices,
  startTestServices,
  waitUntilIdle,
} from '../../../test/helpers/testServices';
import { getRecentBreathingSessions } from '../../database/breathingQueries';
import { getIntakeLogs } from '../../database/intakeQueries';
import { saveResetTime } from '../../database/resetQueries';
import { deleteIntakeLog } from '../intake/deleteIntakeLog';
import { deleteAppData } from '../settings/deleteAppData';

const { water, completedBoxSession } = watchMessages.valid;

let services;

async function deliverMessages(...messages) {
  messages.forEach(message => services.watchSession.deliverMessage(message));
  await waitUntilIdle(services);
}

async function getStoredEntries() {
  const { database } = services;
  return [...(await getIntakeLogs(database)), ...(await getRecentBreathingSessions(database))];
}

beforeEach(async () => {
  services = await startTestServices();
});

it('stores a 1-minute box session as completed on the watch', async () => {
  await deliverMessages(completedBoxSession);

  expect(await getStoredEntries()).toMatchObject([
    { pattern: 'box', durationSec: 64, completed: true, device: 'watch' },
  ]);
});

it('writes a repeated drink to Apple Health once, at its original time', async () => {
  await deliverMessages(water, water);

  expect(services.healthStore.getAppSamples()).toMatchObject([
    { value: 250, startMs: 1799391600000 },
  ]);
});

it('stores an entry that follows invalid messages', async () => {
  await deliverMessages(...Object.values(watchMessages.invalid), water);

  expect(await getStoredEntries()).toMatchObject([{ kind: 'water', amount: 250 }]);
});

it('keeps a deleted drink deleted when it is resent', async () => {
  await deliverMessages(water);
  await deleteIntakeLog(services, water.id);

  await deliverMessages(water);

  expect(await getStoredEntries()).toEqual([]);
});

describe.each([water, completedBoxSession])('an entry of type $type', entry => {
  it('is acknowledged each time it arrives', async () => {
    await deliverMessages(entry, entry);

    expect(services.watchSession.acknowledgedEntryIds).toEqual([entry.id, entry.id]);
  });

  it('is not acknowledged if the database write fails', async () => {
    jest.spyOn(services.database, 'writeChanges').mockRejectedValueOnce(new Error('disk full'));

    await deliverMessages(entry);

    expect(services.watchSession.acknowledgedEntryIds).toEqual([]);
  });

  it('keeps its date when it is resent in another time zone', async () => {
    await deliverMessages(entry);
    setTimeZone('Pacific/Honolulu');
    services = await restartServices(services);

    await deliverMessages(entry);

    expect(await getStoredEntries()).toMatchObject([{ date: '2027-01-08' }]);
  });

  it('is acknowledged when a reset discards it', async () => {
    await deleteAppData(services);

    await deliverMessages(entry);

    expect(services.watchSession.acknowledgedEntryIds).toEqual([entry.id]);
  });
});

it.each(resetCases)('$name: isDeleted is $isDeleted', async ({ entry, resetAtMs, isDeleted }) => {
  await saveResetTime(services.database, resetAtMs);

  await deliverMessages(entry);

  expect(await getStoredEntries()).toHaveLength(isDeleted ? 0 : 1);
});
