import { CHILD_RECORD_TABLES, type RecordType } from '../../shared/database/syncQueue';
import type { ClockReading } from '../../shared/datetime/clockReading';
import type { SqlExecutor } from '../../shared/services/Database';
import { isConfirmed } from '../doses/doseEvent';
import { selectDoseEvents } from '../doses/doseEventRepository';
import { getDoseStatus } from '../doses/doseStatus';
import { selectExtraDoses, upsertExtraDoses } from '../doses/extraDoseRepository';
import { storeRecordedEvents } from '../doses/recordDoseStatus';
import { selectMedicationRecords, upsertMedications } from '../medications/medicationRepository';
import { insertRevision, readRevisionsByIds } from '../schedules/scheduleRepository';
import { selectSupplyCounts, upsertSupplyCounts } from '../supply/supplyCountRepository';
import type { LiveRecord, RecordData } from './recordSchema';

/** A row whose `versionColumn` is null was generated on this device and is not a record. */
export const RECORD_TABLES = {
  medication: { table: 'medications', versionColumn: 'updated_at' },
  ...CHILD_RECORD_TABLES,
} as const;

const ID_CONDITION = 'id IN (SELECT value FROM json_each(?))';

type RecordAccessor<Data> = {
  read(db: SqlExecutor, ids: readonly string[]): Promise<Data[]>;
  write(tx: SqlExecutor, items: readonly Data[], now: ClockReading): Promise<void>;
};

function readEventRows(db: SqlExecutor, ids: readonly string[]) {
  return selectDoseEvents(db, `FROM dose_events AS event WHERE ${ID_CONDITION}`, [
    JSON.stringify(ids),
  ]);
}

const doseEventAccessor: RecordAccessor<RecordData['doseEvent']> = {
  async read(db, ids) {
    return (await readEventRows(db, ids)).flatMap(event => {
      const { id, medicationId, scheduledAt, actionAt, amount, unit, placebo } = event;
      const { recordedStatus, updatedAt } = event;
      const dose = { id, medicationId, scheduledAt, actionAt, amount, unit, placebo };
      return recordedStatus && updatedAt !== null ? [{ ...dose, recordedStatus, updatedAt }] : [];
    });
  },
  async write(tx, items, now) {
    const events = items.map(item => ({ ...item, status: getDoseStatus(item, now) }));
    const unconfirmedIds = events.filter(event => !isConfirmed(event)).map(event => event.id);
    const snoozes = new Map(
      (await readEventRows(tx, unconfirmedIds)).map(event => [event.id, event.snoozedUntil]),
    );
    await storeRecordedEvents(
      tx,
      events.map(event => ({
        ...event,
        snoozedUntil: snoozes.get(event.id) ?? null,
        hidden: false,
      })),
    );
  },
};

const ACCESSORS: { [Type in RecordType]: RecordAccessor<RecordData[Type]> } = {
  medication: {
    async read(db, ids) {
      const rows = await selectMedicationRecords(db, ID_CONDITION, [JSON.stringify(ids)]);
      return rows.map(({ storedAt: _storedAt, ...record }) => record);
    },
    write: (tx, items, now) => upsertMedications(tx, items, now.instant),
  },
  schedule: {
    read: readRevisionsByIds,
    async write(tx, items) {
      for (const revision of items) {
        await insertRevision(tx, revision);
      }
    },
  },
  doseEvent: doseEventAccessor,
  extraDose: {
    read: (db, ids) =>
      selectExtraDoses(db, `FROM extra_doses WHERE ${ID_CONDITION}`, [JSON.stringify(ids)]),
    write: upsertExtraDoses,
  },
  supplyCount: {
    read: (db, ids) =>
      selectSupplyCounts(db, `FROM supply_counts WHERE ${ID_CONDITION}`, [JSON.stringify(ids)]),
    write: upsertSupplyCounts,
  },
};

/** Omits the ids that have no live record of `type`. */
export async function readRecords(
  db: SqlExecutor,
  type: RecordType,
  ids: readonly string[],
): Promise<LiveRecord[]> {
  const items = await ACCESSORS[type].read(db, ids);
  return items.map(data => ({ type, data } as LiveRecord));
}

/** Stores `items` unconditionally and marks the affected dose events for recomputation. */
export function writeRecords<Type extends RecordType>(
  tx: SqlExecutor,
  type: Type,
  items: readonly RecordData[Type][],
  now: ClockReading,
): Promise<void> {
  return ACCESSORS[type].write(tx, items, now);
}

export async function readDeletedMedicationIds(db: SqlExecutor): Promise<Set<string>> {
  const rows = await db.query<{ id: string }>('SELECT id FROM medications WHERE deleted = 1');
  return new Set(rows.map(row => row.id));
}
