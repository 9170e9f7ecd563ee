import { groupBy } from '../../shared/collections';
import { fromJsonColumn, toJsonColumn } from '../../shared/database/jsonColumn';
import { enqueueRecords } from '../../shared/database/syncQueue';
import { upsertRows } from '../../shared/database/upsertRows';
import type { SqlExecutor, SqlValue } from '../../shared/services/Database';
import { findArchivingRevision } from '../schedules/revisionTimeline';
import { readAllRevisions, readMedicationRevisions } from '../schedules/scheduleRepository';
import type { ScheduleRevision } from '../schedules/scheduleSchema';
import type { Medication, MedicationRecord, SupplySettings } from './medicationSchema';

type StoredMedication = MedicationRecord & Pick<Medication, 'storedAt'>;

type MedicationRow = Omit<StoredMedication, 'privateWording' | 'supply'> & {
  privateWording: number;
  supply: string | null;
};

export class MedicationNotFoundError extends Error {
  constructor(medicationId: string) {
    super(`medicationId ${medicationId} does not exist`);
    this.name = 'MedicationNotFoundError';
  }
}

/** The rows that are not deleted and meet the SQL `condition`, oldest first. */
export async function selectMedicationRecords(
  db: SqlExecutor,
  condition: string,
  params: readonly SqlValue[],
): Promise<StoredMedication[]> {
  const rows = await db.query<MedicationRow>(
    `SELECT id, name, notes, sound, private_wording AS privateWording, supply_settings AS supply,
       created_at AS createdAt, updated_at AS updatedAt, stored_at AS storedAt
     FROM medications WHERE deleted = 0 AND ${condition} ORDER BY created_at, id`,
    params,
  );
  return rows.map(row => ({
    ...row,
    privateWording: row.privateWording === 1,
    supply: fromJsonColumn<SupplySettings>(row.supply) ?? null,
  }));
}

/** Omits a medication whose first revision has not been synced yet. */
function attachRevisions(records: StoredMedication[], allRevisions: ScheduleRevision[]) {
  const revisionsByMedication = groupBy(allRevisions, revision => revision.medicationId);
  return records.flatMap((record): Medication[] => {
    const revisions = revisionsByMedication.get(record.id) ?? [];
    const schedule = revisions[revisions.length - 1];
    if (!schedule) {
      return [];
    }
    const archivedAt = findArchivingRevision(revisions)?.createdAt ?? null;
    return [{ ...record, revisions, schedule, active: !schedule.suspended, archivedAt }];
  });
}

/** Active and archived medications, oldest first. */
export async function readMedications(db: SqlExecutor): Promise<Medication[]> {
  return attachRevisions(await selectMedicationRecords(db, 'TRUE', []), await readAllRevisions(db));
}

export async function findMedication(db: SqlExecutor, id: string): Promise<Medication | null> {
  const records = await selectMedicationRecords(db, 'id = ?', [id]);
  return attachRevisions(records, await readMedicationRevisions(db, id))[0] ?? null;
}

export async function readMedication(db: SqlExecutor, id: string): Promise<Medication> {
  const medication = await findMedication(db, id);
  if (!medication) {
    throw new MedicationNotFoundError(id);
  }
  return medication;
}

/** `storedAt` applies only to the records that have no row yet. */
export function upsertMedications(
  tx: SqlExecutor,
  records: readonly MedicationRecord[],
  storedAt: number,
): Promise<void> {
  return upsertRows(
    tx,
    'medications',
    records.map(record => ({
      id: record.id,
      name: record.name,
      notes: record.notes,
      sound: record.sound,
      private_wording: Number(record.privateWording),
      supply_settings: toJsonColumn(record.supply),
      created_at: record.createdAt,
      updated_at: record.updatedAt,
      stored_at: storedAt,
    })),
    ['stored_at'],
  );
}

/** Stores a user's change and queues it for sync. */
export async function writeMedication(tx: SqlExecutor, record: MedicationRecord): Promise<void> {
  await upsertMedications(tx, [record], record.updatedAt);
  await enqueueRecords(tx, [{ ...record, type: 'medication', medicationId: record.id }]);
}

/** The number of log entries that deleting the medication removes, from before `now`. */
export async function countLoggedEvents(
  db: SqlExecutor,
  medicationId: string,
  now: string,
): Promise<number> {
  const [row] = await db.query<{ eventCount: number }>(
    `SELECT (SELECT count(*) FROM visible_dose_events
             WHERE medication_id = ? AND (scheduled_at <= ? OR status IN ('taken', 'skipped')))
          + (SELECT count(*) FROM visible_extra_doses WHERE medication_id = ?) AS eventCount`,
    [medicationId, now, medicationId],
  );
  return row?.eventCount ?? 0;
}
