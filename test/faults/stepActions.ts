import noop from 'lodash/noop';

import { createWatchBreathing, createWatchDrink } from '../../dev/scenarios/userActions';
import { saveCoachQuestion, sendCoachQuestion } from '../../src/actions/coach/sendCoachQuestion';
import { createIntakeLog } from '../../src/actions/intake/createIntakeLog';
import { deleteIntakeLog } from '../../src/actions/intake/deleteIntakeLog';
import { writeIntakeLog } from '../../src/actions/intake/writeIntakeLog';
import { deleteAppData } from '../../src/actions/settings/deleteAppData';
import { syncHealthData } from '../../src/actions/sync/syncHealthData';
import { getSendingCoachMessages } from '../../src/database/coachQueries';
import { getIntakeLogs, getIntakeLogsByState } from '../../src/database/intakeQueries';
import { MS_PER_MINUTE } from '../../src/domain/dates/time';
import { parseTime } from '../helpers/samples';

/** An entry that is dated more than 400 days back would correctly expire. */
const EARLIEST_TIME = '2026-12-01 12:00';

function createWatchEntry(simulation, kind) {
  const { clock, createUuid } = simulation.device;
  const amount = simulation.createAmount();
  const atMs = clock.getNowMs();
  return kind === 'breathing'
    ? { ...createWatchBreathing(createUuid(), atMs), durationSec: amount }
    : { ...createWatchDrink(createUuid(), atMs), kind, amount };
}

/** Each action starts work in the app without waiting for it. A screen would show its rejection. */
export const STEP_ACTIONS = {
  syncData({ process }, isRefresh) {
    syncHealthData(process.services, { isRefresh });
  },

  deliverSample({ device }, { type, value, durationMin }) {
    // Samples with equal times would be duplicates.
    const endMs = device.clock.getNowMs() + 5 * MS_PER_MINUTE;
    device.clock.setNowMs(endMs);
    const startMs = endMs - durationMin * MS_PER_MINUTE;
    device.healthStore.deliverSamples([{ type, value, startMs, endMs, sourceId: 'watch' }]);
  },

  logDrink(simulation, kind) {
    const amount = simulation.createAmount();
    createIntakeLog(simulation.process.services, { kind, amount }).then(
      () => simulation.confirmedAmounts.push(amount),
      noop,
    );
  },

  async deleteDrink({ device, process, deletionAttemptAmounts, deletedAmounts }, index) {
    const logs = await getIntakeLogs(device.database);
    const log = logs[index % logs.length];
    if (log) {
      deletionAttemptAmounts.push(log.amount);
      deleteIntakeLog(process.services, log.id).then(() => deletedAmounts.push(log.amount), noop);
    }
  },

  async retryFailedDrinks({ device, process }) {
    for (const log of await getIntakeLogsByState(device.database, 'failed')) {
      writeIntakeLog(process.services, log.id).catch(noop);
    }
  },

  logOnWatch(simulation, { kind, isDropped }) {
    const entry = createWatchEntry(simulation, kind);
    simulation.watchEntries.push(entry);
    simulation.confirmedAmounts.push(entry.amount ?? entry.durationSec);
    if (!isDropped) {
      simulation.device.watchSession.deliverMessage(entry);
    }
  },

  /** Delivers any earlier entry, which repeats or reorders messages. */
  deliverWatchEntry({ device, watchEntries }, index) {
    if (watchEntries.length > 0) {
      device.watchSession.deliverMessage(watchEntries[index % watchEntries.length]);
    }
  },

  resendWatchOutbox(simulation) {
    const acknowledgedIds = simulation.getCalls('acknowledgeEntries').flatMap(call => call.args[0]);
    simulation.watchEntries
      .filter(entry => !acknowledgedIds.includes(entry.id))
      .forEach(entry => simulation.device.watchSession.deliverMessage(entry));
  },

  saveQuestion({ process }) {
    saveCoachQuestion(process.services, 'How did I sleep?').catch(noop);
  },

  async sendQuestions({ device, process }) {
    for (const question of await getSendingCoachMessages(device.database)) {
      sendCoachQuestion(process.services, question.id).catch(noop);
    }
  },

  deleteAllData({ process }) {
    deleteAppData(process.services);
  },

  moveClock({ device: { clock } }, minutes) {
    clock.setNowMs(Math.max(clock.getNowMs() + minutes * MS_PER_MINUTE, parseTime(EARLIEST_TIME)));
  },

  /** The phone restarts JavaScript when its time zone changes. */
  changeTimeZone(simulation, timeZone) {
    setTimeZone(timeZone);
    return simulation.restartApp();
  },

  setLocked({ device }, isLocked) {
    device.healthStore.isLocked = isLocked;
  },

  restartApp(simulation) {
    return simulation.restartApp();
  },
};
