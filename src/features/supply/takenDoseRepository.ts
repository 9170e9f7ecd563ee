import type { SqlExecutor } from '../../shared/services/Database';
import type { SupplyCount } from './supplyCountRepository';
import type { DoseAmount } from './supplyUse';

/** Placebo doses are included, because they come from the same pack. */
const TAKEN_DOSES = `(
  SELECT medication_id, action_at AS taken_at, amount, unit, updated_at
  FROM visible_dose_events WHERE status = 'taken'
  UNION ALL
  SELECT medication_id, taken_at, amount, unit, updated_at FROM visible_extra_doses
)`;

/**
 * The total per unit of the scheduled and extra doses that `count` does not reflect yet. Such a dose
 * was both recorded and taken after the count: the first condition orders a dose in the count's own
 * minute, and the second excludes one that was logged late. Only stored values are compared, so the
 * result is the same in every time zone and on every device.
 */
export function sumDosesTakenAfter(
  db: SqlExecutor,
  { medicationId, countedAt, updatedAt }: SupplyCount,
): Promise<DoseAmount[]> {
  return db.query<DoseAmount>(
    `SELECT sum(amount) AS amount, unit FROM ${TAKEN_DOSES}
     WHERE medication_id = ? AND taken_at >= ? AND updated_at >= ? GROUP BY unit`,
    [medicationId, countedAt, updatedAt],
  );
}

/** The latest `updatedAt` of a taken dose that is not after `instant`. */
export async function readLastLoggedInstant(
  db: SqlExecutor,
  medicationId: string,
  instant: number,
): Promise<number | null> {
  const [row] = await db.query<{ loggedAt: number | null }>(
    `SELECT max(updated_at) AS loggedAt FROM ${TAKEN_DOSES}
     WHERE medication_id = ? AND updated_at <= ?`,
    [medicationId, instant],
  );
  return row?.loggedAt ?? null;
}
