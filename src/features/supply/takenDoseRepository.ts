import { addMinutes } from '../../shared/datetime/localDateTime';
import { toLocalDateTime } from '../../shared/datetime/resolveInstant';
import type { LocalDateTime } from '../../shared/datetime/types';
import type { SqlExecutor } from '../../shared/services/Database';
import type { SupplyCount } from './supplyCountRepository';
import type { DoseAmount } from './supplyUse';

/** The largest difference between two time zones. */
const MAX_CLOCK_SHIFT_MINUTES = 26 * 60;

/** Placebo doses are included, because they come from the same pack. */
const TAKEN_DOSES = `(
  SELECT medication_id, action_at AS taken_at, amount, unit, updated_at
  FROM visible_dose_events WHERE status = 'taken'
  UNION ALL
  SELECT medication_id, taken_at, amount, unit, updated_at FROM visible_extra_doses
)`;

/**
 * The scheduled and extra doses that `count` does not reflect yet; several can be summed into one
 * item. Such a dose was both recorded and taken after the count: the first condition orders a dose
 * in the count's own minute, and the second excludes one that was logged late.
 */
export async function readDosesTakenAfter(
  db: SqlExecutor,
  { medicationId, countedAt, updatedAt }: SupplyCount,
  timeZone: string,
): Promise<DoseAmount[]> {
  const totals = await db.query<DoseAmount>(
    `SELECT sum(amount) AS amount, unit FROM ${TAKEN_DOSES}
     WHERE medication_id = ? AND taken_at >= ? AND updated_at >= ? GROUP BY unit`,
    [medicationId, countedAt, updatedAt],
  );
  // After the clock moves back, a dose that is logged as it is taken has an earlier wall-clock time.
  const earlierDoses = await db.query<DoseAmount & { takenAt: LocalDateTime; loggedAt: number }>(
    `SELECT amount, unit, taken_at AS takenAt, updated_at AS loggedAt FROM ${TAKEN_DOSES}
     WHERE medication_id = ? AND taken_at >= ? AND taken_at < ? AND updated_at >= ?`,
    [medicationId, addMinutes(countedAt, -MAX_CLOCK_SHIFT_MINUTES), countedAt, updatedAt],
  );
  return [
    ...totals,
    ...earlierDoses.filter(dose => toLocalDateTime(dose.loggedAt, timeZone) === dose.takenAt),
  ];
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
