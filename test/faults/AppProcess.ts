import { openAppServices } from '../../src/actions/AppServices';
import { startBackgroundWork } from '../../src/actions/startBackgroundWork';

const ADAPTER_METHODS = ['query', 'queryIds', 'unsafeQueryRaw', 'batch', 'getLocal', 'setLocal'];
const HEALTH_STORE_METHODS = [
  'getQuantitySamples',
  'getSleepSamples',
  'getStandHourSamples',
  'getMindfulSessions',
  'getDailyTotals',
  'getHeartRateStatistics',
  'getIntakeSamples',
  'saveIntakeSample',
  'deleteIntakeSample',
  'subscribeToChanges',
];
const ASYNC_METHODS = [...HEALTH_STORE_METHODS, 'publishState', 'sendQuestion'];
const SYNC_METHODS = ['acknowledgeEntries', 'postNotification', 'scheduleNotification'];

export const SERVICE_METHODS = [...ADAPTER_METHODS, ...ASYNC_METHODS, ...SYNC_METHODS];

/** One launch of the app, whose service calls `scheduler` orders. */
export class AppProcess {
  /** A killed process makes no further call, and its pending calls never return. */
  isKilled = false;

  /** `onCall` precedes each service call, and can fail it by throwing. */
  constructor(scheduler, onCall) {
    this.scheduler = scheduler;
    this.onCall = onCall;
  }

  async launchApp(device) {
    this.services = await openAppServices({
      ...device,
      coachClient: this.wrapService(device.coachClient),
      healthStore: this.wrapService(device.healthStore),
      notifier: this.wrapService(device.notifier),
      watchSession: this.wrapService(device.watchSession),
      createDatabaseAdapter: async definition =>
        this.wrapService(await device.createDatabaseAdapter(definition)),
    });
    startBackgroundWork(this.services);
  }

  wrapService(service) {
    return new Proxy(service, {
      get: (_, name) => {
        if (SYNC_METHODS.includes(name)) {
          return (...args) => this.callServiceNow(service, name, args);
        }
        if (ASYNC_METHODS.includes(name)) {
          return (...args) => this.callServiceInTurn(service, name, args);
        }
        if (ADAPTER_METHODS.includes(name)) {
          // An adapter reports to a callback, which is its last argument.
          return (...args) =>
            this.callServiceInTurn(service, name, args).catch(error => args.at(-1)({ error }));
        }
        return service[name];
      },
    });
  }

  async callServiceInTurn(service, name, args) {
    await this.scheduler.waitForTurn();
    return this.callServiceNow(service, name, args);
  }

  callServiceNow(service, name, args) {
    if (!this.isKilled) {
      this.onCall(name, args);
    }
    return this.isKilled ? new Promise(() => {}) : service[name](...args);
  }
}
