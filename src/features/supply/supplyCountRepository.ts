import { z } from 'zod';

import { upsertRows } from '../../shared/database/upsertRows';
import { localDateTimeSchema } from '../../shared/datetime/schemas';
import type { SqlExecutor, SqlValue } from '../../shared/services/Database';
import { SCHEDULE_LIMITS } from '../schedules/scheduleSchema';

/** A `count` sets the supply to `quantity`; a `refill` adds `quantity` to it. */
export const supplyCountSchema = z.object({
  id: z.uuid(),
  medicationId: z.uuid(),
  kind: z.enum(['count', 'refill']),
  countedAt: localDateTimeSchema,
  quantity: z.number().nonnegative().max(SCHEDULE_LIMITS.maxAmount),
  updatedAt: z.int().nonnegative(),
});

export type SupplyCount = z.infer<typeof supplyCountSchema>;

/** `clauses` is the SQL after the column list, from FROM onwards. */
export function selectSupplyCounts(
  db: SqlExecutor,
  clauses: string,
  params: readonly SqlValue[],
): Promise<SupplyCount[]> {
  return db.query<SupplyCount>(
    `SELECT id, medication_id AS medicationId, kind, counted_at AS countedAt, quantity,
       updated_at AS updatedAt
     ${clauses}`,
    params,
  );
}

export function upsertSupplyCounts(tx: SqlExecutor, counts: readonly SupplyCount[]): Promise<void> {
  return upsertRows(
    tx,
    'supply_counts',
    counts.map(count => ({
      id: count.id,
      medication_id: count.medicationId,
      kind: count.kind,
      counted_at: count.countedAt,
      quantity: count.quantity,
      updated_at: count.updatedAt,
    })),
  );
}
