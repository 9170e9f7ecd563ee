import { z } from 'zod';

import { upsertRows } from '../../shared/database/upsertRows';
import { getRangeBounds } from '../../shared/datetime/localDateTime';
import { localDateTimeSchema } from '../../shared/datetime/schemas';
import type { DateRange, LocalDateTime } from '../../shared/datetime/types';
import type { SqlExecutor, SqlValue } from '../../shared/services/Database';
import { amountSchema, unitSchema } from '../schedules/scheduleSchema';

/** An as-needed or additional dose. It has no slot and never counts toward progress. */
export const extraDoseSchema = z.object({
  id: z.uuid(),
  medicationId: z.uuid(),
  takenAt: localDateTimeSchema,
  amount: amountSchema,
  unit: unitSchema,
  updatedAt: z.int().nonnegative(),
  deleted: z.boolean(),
});

export type ExtraDose = z.infer<typeof extraDoseSchema>;

/** `clauses` is the SQL after the column list, from FROM onwards. */
export async function selectExtraDoses(
  db: SqlExecutor,
  clauses: string,
  params: readonly SqlValue[],
): Promise<ExtraDose[]> {
  const rows = await db.query<Omit<ExtraDose, 'deleted'> & { deleted: number }>(
    `SELECT id, medication_id AS medicationId, taken_at AS takenAt, amount, unit,
       updated_at AS updatedAt, deleted
     ${clauses}`,
    params,
  );
  return rows.map(row => ({ ...row, deleted: row.deleted === 1 }));
}

export function readExtraDoses(db: SqlExecutor, range: DateRange): Promise<ExtraDose[]> {
  return selectExtraDoses(
    db,
    'FROM visible_extra_doses WHERE taken_at BETWEEN ? AND ? ORDER BY taken_at, id',
    getRangeBounds(range),
  );
}

/** Includes a removed dose. */
export async function readExtraDose(db: SqlExecutor, id: string): Promise<ExtraDose | null> {
  const [dose] = await selectExtraDoses(db, 'FROM extra_doses WHERE id = ?', [id]);
  return dose ?? null;
}

export function upsertExtraDoses(tx: SqlExecutor, doses: readonly ExtraDose[]): Promise<void> {
  return upsertRows(
    tx,
    'extra_doses',
    doses.map(dose => ({
      id: dose.id,
      medication_id: dose.medicationId,
      taken_at: dose.takenAt,
      amount: dose.amount,
      unit: dose.unit,
      updated_at: dose.updatedAt,
      deleted: Number(dose.deleted),
    })),
  );
}

/** When the medication was last taken, as a scheduled or an extra dose. */
export async function readLastTakenAt(
  db: SqlExecutor,
  medicationId: string,
): Promise<LocalDateTime | null> {
  const [row] = await db.query<{ takenAt: LocalDateTime | null }>(
    `SELECT max(takenAt) AS takenAt FROM (
       SELECT max(action_at) AS takenAt FROM dose_events
       WHERE medication_id = ? AND status = 'taken'
       UNION ALL
       SELECT max(taken_at) FROM extra_doses WHERE medication_id = ? AND deleted = 0
     )`,
    [medicationId, medicationId],
  );
  return row?.takenAt ?? null;
}
