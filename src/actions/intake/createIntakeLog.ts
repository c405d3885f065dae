import { intakeLogsTable } from '../../database/tables';
import { createPendingIntakeLog, type IntakeLog } from '../../domain/intake/intakeLog';
import type { AppServices } from '../AppServices';
import { writePendingIntakeLogs } from './writeIntakeLog';

/** `atMs` defaults to now. */
export type IntakeEntry = Pick<IntakeLog, 'kind' | 'amount'> & { atMs?: number };

/** Resolves as soon as the entry is stored. The write to Apple Health follows in the background. */
export async function createIntakeLog(
  services: AppServices,
  { kind, amount, atMs = services.clock.getNowMs() }: IntakeEntry,
): Promise<IntakeLog> {
  const log = createPendingIntakeLog({
    id: services.createUuid(),
    kind,
    amount,
    atMs,
    device: 'phone',
  });
  await services.database.saveRow(intakeLogsTable, log);
  void writePendingIntakeLogs(services);
  return log;
}
