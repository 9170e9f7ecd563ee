import { v4 as createUuid } from 'uuid';

import { enqueueRecords, getNextUpdatedAt } from '../../shared/database/syncQueue';
import type { SqlExecutor } from '../../shared/services/Database';
import { insertRevision, readMedicationRevisions } from '../schedules/scheduleRepository';
import type { ScheduleRevision } from '../schedules/scheduleSchema';

/** Stores `draft` as the medication's latest revision and queues it for sync. */
export async function appendRevision(
  tx: SqlExecutor,
  draft: Omit<ScheduleRevision, 'id' | 'createdAt'>,
  now: number,
): Promise<void> {
  const { medicationId } = draft;
  const previous = (await readMedicationRevisions(tx, medicationId)).pop();
  const id = createUuid();
  const createdAt = getNextUpdatedAt(now, previous?.createdAt ?? null);
  await insertRevision(tx, { ...draft, id, createdAt });
  await enqueueRecords(tx, [{ id, type: 'schedule', medicationId, updatedAt: createdAt }]);
}
