import type { DateRange } from '../datetime/types';
import type { SqlExecutor } from '../services/Database';

/**
 * Marks a medication's dose events in `range` for recomputation. The mark is stored in the
 * transaction of the change, so an interrupted recomputation resumes at the next refresh.
 */
export function invalidateDoseEvents(
  tx: SqlExecutor,
  medicationId: string,
  range: DateRange,
): Promise<void> {
  return tx.execute(
    `INSERT INTO dose_event_invalidations (medication_id, from_date, to_date) VALUES (?, ?, ?)
     ON CONFLICT (medication_id) DO UPDATE
     SET from_date = min(from_date, excluded.from_date), to_date = max(to_date, excluded.to_date)`,
    [medicationId, range.from, range.to],
  );
}
