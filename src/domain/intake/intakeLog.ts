import { getLocalDate, type LocalDate } from '../dates/localDate';

export const INTAKE_KINDS = ['water', 'caffeine'] as const;

export type IntakeKind = (typeof INTAKE_KINDS)[number];

export interface IntakeLog {
  id: string;
  date: LocalDate;
  kind: IntakeKind;
  /** Milliliters of water or milligrams of caffeine. */
  amount: number;
  atMs: number;
  device: 'phone' | 'watch';
  healthSampleId: string | null;
  /** `deleted` is a tombstone: it keeps an entry that the watch resends from returning. */
  syncState: 'pending' | 'written' | 'failed' | 'deleted';
}

const MIN_INTAKE_AMOUNT = 1;
export const MAX_INTAKE_AMOUNT: Record<IntakeKind, number> = { water: 3000, caffeine: 1000 };
export const QUICK_LOG_AMOUNT: Record<IntakeKind, number> = { water: 250, caffeine: 80 };

export function isValidIntakeAmount(kind: IntakeKind, amount: number): boolean {
  return (
    Number.isInteger(amount) && amount >= MIN_INTAKE_AMOUNT && amount <= MAX_INTAKE_AMOUNT[kind]
  );
}

export function createPendingIntakeLog({
  id,
  kind,
  amount,
  atMs,
  device,
}: Pick<IntakeLog, 'id' | 'kind' | 'amount' | 'atMs' | 'device'>): IntakeLog {
  if (!isValidIntakeAmount(kind, amount)) {
    throw new RangeError(
      `${kind} amount must be an integer between ${MIN_INTAKE_AMOUNT} and ${MAX_INTAKE_AMOUNT[kind]}, received ${amount}`,
    );
  }
  return {
    id,
    date: getLocalDate(atMs),
    kind,
    amount,
    atMs,
    device,
    healthSampleId: null,
    syncState: 'pending',
  };
}

export const INTAKE_METRICS = { water: 'waterMl', caffeine: 'caffeineMg' } as const;
