import type { ClockReading } from '../../shared/datetime/clockReading';
import { addDays } from '../../shared/datetime/localDate';
import type { LocalDate } from '../../shared/datetime/types';
import type { SqlExecutor } from '../../shared/services/Database';
import type { Medication } from '../medications/medicationSchema';
import { readActiveSupplies } from './readSupplyStatus';

export type SupplyNotice = {
  medicationId: string;
  /** The id of the latest count or refill. */
  countId: string;
  /** It can be in the past. */
  warningDate: LocalDate;
  runOutDate: LocalDate;
};

/** One notice for each active medication whose tracked supply runs out before its plan ends. */
export async function planSupplyNotices(
  db: SqlExecutor,
  medications: readonly Medication[],
  now: ClockReading,
): Promise<SupplyNotice[]> {
  return (await readActiveSupplies(db, medications, now)).flatMap(({ medication, status }) => {
    if (status.kind !== 'known' || status.forecast.kind !== 'runsOut') {
      return [];
    }
    const runOutDate = status.forecast.date;
    const warningDate = addDays(runOutDate, -status.settings.warningDays);
    return [{ medicationId: medication.id, countId: status.entryId, warningDate, runOutDate }];
  });
}
