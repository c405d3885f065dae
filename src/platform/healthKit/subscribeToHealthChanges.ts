import {
  configureBackgroundTypes,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import noop from 'lodash/noop';

import type { Unsubscribe } from '../../services/Unsubscribe';
import { CATEGORY_IDENTIFIERS, QUANTITY_TYPES } from './healthKitTypes';

const OBSERVED_IDENTIFIERS = [
  QUANTITY_TYPES.hrv.identifier,
  QUANTITY_TYPES.restingHeartRate.identifier,
  CATEGORY_IDENTIFIERS.sleep,
];

/**
 * The library holds one callback per type, so a second subscription replaces the first. It
 * acknowledges each background delivery itself and keeps the process running for 25 seconds.
 */
export async function subscribeToHealthChanges(
  listener: () => Promise<void>,
): Promise<Unsubscribe> {
  // configureBackgroundTypes removes the callbacks of these types, so it must finish first.
  await configureBackgroundTypes(OBSERVED_IDENTIFIERS, UpdateFrequency.immediate);

  const subscriptions = OBSERVED_IDENTIFIERS.map(identifier =>
    subscribeToChanges(identifier, ({ errorMessage }) => {
      if (errorMessage === undefined) {
        // A rejection is expected while the phone is locked. HealthKit accepts no failure result.
        listener().catch(noop);
      }
    }),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}
