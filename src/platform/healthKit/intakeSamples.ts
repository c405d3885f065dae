import {
  AuthorizationStatus,
  authorizationStatusFor,
  currentAppSource,
  deleteObjects,
  queryQuantitySamples,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { validate as isUuid } from 'uuid';

import type { TimeRange } from '../../domain/dates/time';
import type { IntakeSample } from '../../domain/health/samples';
import type { IntakeKind, IntakeLog } from '../../domain/intake/intakeLog';
import { QUANTITY_TYPES } from './healthKitTypes';
import { createSampleQueryOptions } from './queryOptions';

/** HKError.errorNoData. The library exposes an NSError only as its description. */
const NO_DATA_ERROR_PATTERN = /com\.apple\.healthkit Code=11\b/;

export async function getIntakeSamples(
  kind: IntakeKind,
  range: TimeRange,
): Promise<IntakeSample[]> {
  const { identifier, unit } = QUANTITY_TYPES[kind];
  const samples = await queryQuantitySamples(identifier, {
    ...createSampleQueryOptions(range),
    unit,
  });
  const appBundleId = currentAppSource().bundleIdentifier;
  return samples.map(sample => {
    const isOwnSample = sample.sourceRevision.source.bundleIdentifier === appBundleId;
    return {
      sampleId: sample.uuid,
      intakeLogId: isOwnSample ? (sample.metadata.HKExternalUUID ?? null) : null,
      atMs: sample.startDate.getTime(),
      amount: sample.quantity,
    };
  });
}

export function canWriteIntake(kind: IntakeKind): boolean {
  const status = authorizationStatusFor(QUANTITY_TYPES[kind].identifier);
  return status === AuthorizationStatus.sharingAuthorized;
}

/** Always writes a new sample. Before a retry, look for `log.id` with `getIntakeSamples`. */
export async function saveIntakeSample(
  log: Pick<IntakeLog, 'id' | 'kind' | 'amount' | 'atMs'>,
): Promise<string> {
  const { identifier, unit } = QUANTITY_TYPES[log.kind];
  const date = new Date(log.atMs);
  const sample = await saveQuantitySample(identifier, unit, log.amount, date, date, {
    HKExternalUUID: log.id,
  });
  if (!sample) {
    throw new Error(`HealthKit saved no sample for intake log ${log.id}`);
  }
  return sample.uuid;
}

export async function deleteIntakeSample(kind: IntakeKind, sampleId: string): Promise<void> {
  // deleteObjects drops a malformed uuid from its filter and deletes whatever the other fields
  // match, so the filter contains only a validated uuid.
  if (!isUuid(sampleId)) {
    throw new Error(`sampleId must be a UUID, received "${sampleId}"`);
  }
  try {
    await deleteObjects(QUANTITY_TYPES[kind].identifier, { uuid: sampleId });
  } catch (error) {
    const isAlreadyDeleted = NO_DATA_ERROR_PATTERN.test(String(error));
    if (!isAlreadyDeleted) {
      throw error;
    }
  }
}
