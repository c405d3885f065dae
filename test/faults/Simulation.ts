import { getIntakeLogs } from '../../src/database/intakeQueries';
import { breathingSessionsTable, healthDaysTable, syncStateTable } from '../../src/database/tables';
import { INITIAL_SYNC_STATE } from '../../src/domain/sync/syncPlan';
import { createBaselineSamples, parseTime } from '../helpers/samples';
import { createTestServices, terminateApp } from '../helpers/testServices';
import { AppProcess } from './AppProcess';
import { CallScheduler } from './CallScheduler';
import { STEP_ACTIONS } from './stepActions';

/** A phone, its watch and its user. Each entry has a unique amount, which identifies it. */
export class Simulation {
  /** The entries that the phone or the watch confirmed to the user. */
  confirmedAmounts = [];
  deletionAttemptAmounts = [];
  deletedAmounts = [];
  watchEntries = [];
  /** Every service call that took effect. */
  calls = [];
  /** The stored state after each round. */
  snapshots = [];
  fault = null;
  lastAmount = 0;

  async startSimulation({ seed, oldestImportedDate }) {
    this.scheduler = new CallScheduler(seed);
    // `device.database` is a second connection, which no fault affects.
    this.device = await createTestServices({
      samples: createBaselineSamples(),
      settings: { nudgesEnabled: true, weeklyEnabled: true },
    });
    await this.device.database.saveRow(syncStateTable, {
      ...INITIAL_SYNC_STATE,
      lastSyncAtMs: parseTime('04:00'),
      recentTypes: ['hrv'],
      oldestImportedDate,
    });
    await this.runRound({ steps: [{ action: 'restartApp' }] });
  }

  async restartApp() {
    if (this.process) {
      this.process.isKilled = true;
    }
    this.device = terminateApp(this.device);
    this.process = new AppProcess(this.scheduler, (name, args) => this.handleCall(name, args));
    await this.process.launchApp(this.device);
  }

  createAmount() {
    return ++this.lastAmount;
  }

  getCalls(name) {
    return this.calls.filter(call => call.name === name);
  }

  handleCall(name, args) {
    const isFaulty = this.fault?.methods.includes(name) && this.fault.skipCount-- === 0;
    if (!isFaulty) {
      this.calls.push({ name, args, atMs: this.device.clock.getNowMs() });
    } else if (this.fault.kind === 'kill') {
      this.process.isKilled = true;
    } else {
      throw new Error(`Injected failure of ${name}`);
    }
  }

  /** Starts each step `callCount` service calls before the next, so that they overlap. */
  async runRound({ steps, fault = null }) {
    this.fault = fault && { ...fault };
    for (const { action, argument, callCount = Infinity } of steps) {
      await STEP_ACTIONS[action](this, argument);
      await this.scheduler.runCalls(callCount);
    }
    await this.scheduler.runCalls();
    this.fault = null;
    this.snapshots.push(await this.readSnapshot());
    if (this.process.isKilled) {
      await this.restartApp();
    }
  }

  /** Ends all faults, and does what the watch and the user then would. */
  runRecovery() {
    this.device.healthStore.isLocked = false;
    const actions = ['restartApp', 'resendWatchOutbox', 'retryFailedDrinks'];
    return this.runRound({ steps: actions.map(action => ({ action })) });
  }

  async readSnapshot() {
    const { database, healthStore } = this.device;
    const logs = await getIntakeLogs(database);
    const sessions = await database.getRows(breathingSessionsTable);
    return {
      drinkAmounts: logs.map(log => log.amount),
      sessionAmounts: sessions.map(session => session.durationSec),
      healthAmounts: healthStore.getAppSamples().map(sample => sample.value),
      healthDays: await database.getRows(healthDaysTable),
      deletedAmounts: [...this.deletedAmounts],
    };
  }
}
