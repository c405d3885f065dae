import { deleteRows } from '../../database/deletionQueries';
import { coachMessagesTable } from '../../database/tables';
import type { AppServices } from '../AppServices';

export function clearCoachHistory({ database }: AppServices): Promise<void> {
  return deleteRows(database, [coachMessagesTable]);
}
