import { z } from 'zod';

import { upsertRows } from '../../shared/database/upsertRows';
import { localDateTimeSchema } from '../../shared/datetime/schemas';
import type { SqlExecutor, SqlValue } from '../../shared/services/Database';
import { SCHEDULE_LIMITS, unitSchema } from '../schedules/scheduleSchema';

/**
 * A `count` sets the supply to `quantity` and never changes, so its `updatedAt` is the instant of
 * counting. A `refill` adds `quantity`, and is removed by setting that to 0.
 */
export const supplyCountSchema = z.object({
  id: z.uuid(),
  medicationId: z.uuid(),
  kind: z.enum(['count', 'refill']),
  countedAt: localDateTimeSchema,
  quantity: z.number().nonnegative().max(SCHEDULE_LIMITS.maxAmount),
  unit: unitSchema,
  /** Orders a medication's entries. It is later than every entry that the device had. */
  createdAt: z.int().nonnegative(),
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
    `SELECT id, medication_id AS medicationId, kind, counted_at AS countedAt, quantity, unit,
       created_at AS createdAt, updated_at AS updatedAt
     ${clauses}`,
    params,
  );
}

/** Includes removed refills. Oldest first. */
export function readSupplyCounts(db: SqlExecutor, medicationId: string): Promise<SupplyCount[]> {
  return selectSupplyCounts(
    db,
    'FROM supply_counts WHERE medication_id = ? ORDER BY created_at, id',
    [medicationId],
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
      unit: count.unit,
      created_at: count.createdAt,
      updated_at: count.updatedAt,
    })),
  );
}
