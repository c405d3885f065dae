import {
  countDaysBetween,
  type DateRange,
  getLocalDate,
  getRangeBefore,
  getRangeEndingOn,
  type LocalDate,
  shiftDate,
} from '../dates/localDate';
import { INTAKE_KINDS } from '../intake/intakeLog';
import { clampToRange } from '../math/numbers';
import type { HealthReadings } from './history';

export const HISTORY_DATE_COUNT = 400;

const FIRST_SYNC_DATE_COUNT = 14;
/** One wearable delivered data 26 days late. */
const FULL_SYNC_DATE_COUNT = 30;
const INCREMENTAL_OVERLAP_DAYS = 2;
const IMPORT_BATCH_DATE_COUNT = 56;

export interface SyncState {
  lastSyncAtMs: number | null;
  /** The import runs backward; every date from this one to the last sync has been read. */
  oldestImportedDate: LocalDate | null;
  /** The types that had data in the last full sync or since. */
  recentTypes: string[];
  /** False until a read returns data, and again when the reads of stored dates all come back empty. */
  isHealthReadable: boolean;
  /** The newest sample when HRV became readable. Only later samples can trigger a nudge. */
  newestImportedHrvAtMs: number | null;
}

export const INITIAL_SYNC_STATE: SyncState = {
  lastSyncAtMs: null,
  oldestImportedDate: null,
  recentTypes: [],
  isHealthReadable: false,
  newestImportedHrvAtMs: null,
};

export interface RecentSyncPlan {
  range: DateRange;
  isFullSync: boolean;
}

export interface BatchResult {
  foundTypes: string[];
  hadStoredData: boolean;
  newestHrvAtMs: number | null;
}

export function getRetentionStart(today: LocalDate): LocalDate {
  return getRangeEndingOn(today, HISTORY_DATE_COUNT).firstDate;
}

/** Lists the types that returned data. The app's own entries are readable without read access. */
export function listFoundTypes({ measurements, intake }: HealthReadings): string[] {
  const measuredTypes = Object.entries<unknown[]>({ ...measurements }).flatMap(([type, samples]) =>
    samples.length > 0 ? type : [],
  );
  const intakeTypes = INTAKE_KINDS.filter(kind =>
    intake[kind].samples.some(sample => sample.intakeLogId === null),
  );
  return [...measuredTypes, ...intakeTypes];
}

/** Plans the read that ends today: 14 dates at first, 30 on each new date or refresh, else 3. */
export function planRecentSync(
  { lastSyncAtMs }: SyncState,
  today: LocalDate,
  isRefresh: boolean,
): RecentSyncPlan {
  if (lastSyncAtMs === null) {
    return { range: getRangeEndingOn(today, FIRST_SYNC_DATE_COUNT), isFullSync: true };
  }
  const isFullSync = isRefresh || getLocalDate(lastSyncAtMs) !== today;
  return {
    range: getRangeEndingOn(
      today,
      isFullSync ? FULL_SYNC_DATE_COUNT : INCREMENTAL_OVERLAP_DAYS + 1,
    ),
    isFullSync,
  };
}

function shouldRestartImport(
  state: SyncState,
  { range, isFullSync }: RecentSyncPlan,
  { foundTypes }: BatchResult,
): boolean {
  const hasUnreadDates =
    state.lastSyncAtMs === null ||
    shiftDate(getLocalDate(state.lastSyncAtMs), -INCREMENTAL_OVERLAP_DAYS) < range.firstDate;
  // HealthKit does not report a grant, so a type that starts to return data is treated as one.
  const hasNewType = foundTypes.some(type => !state.recentTypes.includes(type));
  return hasUnreadDates || hasNewType || (isFullSync && !state.isHealthReadable);
}

export function getStateAfterRecentSync(
  state: SyncState,
  plan: RecentSyncPlan,
  result: BatchResult,
  nowMs: number,
): SyncState {
  const { firstDate } = plan.range;
  const isImportKept =
    state.oldestImportedDate !== null &&
    state.oldestImportedDate < firstDate &&
    !shouldRestartImport(state, plan, result);
  return {
    lastSyncAtMs: nowMs,
    oldestImportedDate: isImportKept ? state.oldestImportedDate : firstDate,
    recentTypes: plan.isFullSync
      ? result.foundTypes
      : [...new Set([...state.recentTypes, ...result.foundTypes])],
    isHealthReadable:
      result.foundTypes.length > 0 || (state.isHealthReadable && !result.hadStoredData),
    newestImportedHrvAtMs: state.recentTypes.includes('hrv')
      ? state.newestImportedHrvAtMs
      : (result.newestHrvAtMs ?? state.newestImportedHrvAtMs),
  };
}

/** Returns the next older dates to import, or null when the history is complete. */
export function planImportBatch(
  { oldestImportedDate }: SyncState,
  today: LocalDate,
): DateRange | null {
  if (oldestImportedDate === null) {
    return null;
  }
  const remainingDateCount = countDaysBetween(getRetentionStart(today), oldestImportedDate);
  return remainingDateCount > 0
    ? getRangeBefore(oldestImportedDate, Math.min(remainingDateCount, IMPORT_BATCH_DATE_COUNT))
    : null;
}

export function getStateAfterImportBatch(
  state: SyncState,
  range: DateRange,
  result: BatchResult,
): SyncState {
  return {
    ...state,
    oldestImportedDate: range.firstDate,
    isHealthReadable: state.isHealthReadable || result.foundTypes.length > 0,
  };
}

/** Returns the imported fraction of the history, from 0 to 1. */
export function getImportProgress({ oldestImportedDate }: SyncState, today: LocalDate): number {
  if (oldestImportedDate === null) {
    return 0;
  }
  return clampToRange((countDaysBetween(oldestImportedDate, today) + 1) / HISTORY_DATE_COUNT, {
    min: 0,
    max: 1,
  });
}
