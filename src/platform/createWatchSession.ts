import isEqual from 'fast-deep-equal';
import {
  getApplicationContext,
  getIsPaired,
  getIsWatchAppInstalled,
  sendMessage,
  transferCurrentComplicationUserInfo,
  transferUserInfo,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import {
  decodePhoneMessage,
  decodeWatchMessage,
  encodePayload,
  type Payload,
  type StateMessage,
  WATCH_PROTOCOL_VERSION,
  type WatchMessage,
} from '../../contracts/watch';
import type { Clock } from '../services/Clock';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { WatchSession } from '../services/WatchSession';

function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

function subscribeToMessages(listener: (message: WatchMessage) => void): Unsubscribe {
  function handlePayload(payload: Payload): void {
    const message = decodeWatchMessage(payload);
    if (message) {
      listener(message);
    }
  }
  return combineSubscriptions(
    watchEvents.addListener('user-info', payloads => payloads.forEach(handlePayload)),
    watchEvents.addListener('message', handlePayload),
  );
}

/** Delivers `payload` without delay if the watch app is open. */
function sendPayloadIfReachable(payload: Payload): void {
  sendMessage(payload, undefined, () => {
    // An unreachable watch receives the queued copy of the payload instead.
  });
}

/** The system persists the application context across launches. */
async function getPublishedState(): Promise<StateMessage | null> {
  const message = decodePhoneMessage((await getApplicationContext()) ?? {});
  return message?.type === 'state' ? message : null;
}

export function createWatchSession(clock: Clock): WatchSession {
  let lastSentAtMs = 0;

  return {
    async publishState({ reading, units, resetAtMs }) {
      // Also false before activation, when WCSession forbids transfers.
      if (!(await getIsWatchAppInstalled())) {
        return;
      }
      const previousState = await getPublishedState();
      const previousSentAtMs = Math.max(lastSentAtMs, previousState?.sentAtMs ?? 0);
      lastSentAtMs = Math.max(clock.getNowMs(), previousSentAtMs + 1);
      const payload = encodePayload({
        version: WATCH_PROTOCOL_VERSION,
        type: 'state',
        sentAtMs: lastSentAtMs,
        units,
        reading: reading ?? undefined,
        resetAtMs: resetAtMs ?? undefined,
      });
      updateApplicationContext(payload);
      sendPayloadIfReachable(payload);
      // The system gives priority to only 50 complication transfers a day.
      if (!isEqual(reading, previousState?.reading ?? null)) {
        transferCurrentComplicationUserInfo(payload);
      }
    },

    acknowledgeEntries(entryIds) {
      const payload = encodePayload({
        version: WATCH_PROTOCOL_VERSION,
        type: 'acknowledgement',
        entryIds: [...entryIds],
      });
      transferUserInfo(payload);
      sendPayloadIfReachable(payload);
    },

    subscribeToEntries(listener) {
      return subscribeToMessages(message => {
        if (message.type !== 'stateRequest') {
          listener(message);
        }
      });
    },

    subscribeToStateRequests(listener) {
      return combineSubscriptions(
        subscribeToMessages(message => {
          if (message.type === 'stateRequest') {
            lastSentAtMs = Math.max(lastSentAtMs, message.lastSentAtMs);
            listener();
          }
        }),
        // The patched library also emits `installed` after each activation.
        watchEvents.addListener('installed', isInstalled => {
          if (isInstalled) {
            listener();
          }
        }),
      );
    },

    async getStatus() {
      if (!(await getIsPaired())) {
        return 'notPaired';
      }
      return (await getIsWatchAppInstalled()) ? 'appInstalled' : 'appNotInstalled';
    },

    subscribeToStatusChanges(listener) {
      return combineSubscriptions(
        watchEvents.addListener('paired', listener),
        watchEvents.addListener('installed', listener),
      );
    },
  };
}
