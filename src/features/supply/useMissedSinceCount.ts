import { defineQuery } from '../../shared/store/defineQuery';
import type { SupplyCount } from './supplyCountRepository';

/** The number of missed doses after a count. If they were taken, the remainder is too high. */
export const useMissedSinceCount = defineQuery(
  'missedSinceCount',
  async ({ database }, { medicationId, countedAt }: SupplyCount) => {
    const [row] = await database.query<{ doseCount: number }>(
      `SELECT count(*) AS doseCount FROM visible_dose_events
       WHERE medication_id = ? AND scheduled_at >= ? AND status = 'missed'`,
      [medicationId, countedAt],
    );
    return row?.doseCount ?? 0;
  },
);
