import { enqueueRecords, getNextUpdatedAt } from '../../shared/database/syncQueue';
import type { ClockReading } from '../../shared/datetime/clockReading';
import type { SqlExecutor } from '../../shared/services/Database';
import { type AppThunk, commitChange } from '../../shared/store/thunk';
import { readMedication, writeMedication } from '../medications/medicationRepository';
import { type SupplySettings, supplySettingsSchema } from '../medications/medicationSchema';
import {
  readSupplyCounts,
  type SupplyCount,
  supplyCountSchema,
  upsertSupplyCounts,
} from './supplyCountRepository';
import { readLastLoggedInstant } from './takenDoseRepository';

/** A form chooses `id` once, so saving twice stores one entry. */
export type SupplyEntryInput = Pick<
  SupplyCount,
  'id' | 'medicationId' | 'kind' | 'quantity' | 'unit'
>;

async function writeEntry(tx: SqlExecutor, now: ClockReading, input: SupplyEntryInput) {
  await readMedication(tx, input.medicationId);
  const entries = await readSupplyCounts(tx, input.medicationId);
  const previous = entries.find(entry => entry.id === input.id);
  if (previous && (previous.kind === 'count' || previous.quantity === input.quantity)) {
    return;
  }
  // A new entry is later than every dose that was logged before it, even within one millisecond.
  const precedingInstant =
    previous?.updatedAt ?? (await readLastLoggedInstant(tx, input.medicationId, now.instant));
  const entry = supplyCountSchema.parse({
    ...input,
    countedAt: previous?.countedAt ?? now.dateTime,
    createdAt:
      previous?.createdAt ??
      getNextUpdatedAt(now.instant, entries[entries.length - 1]?.createdAt ?? null),
    updatedAt: getNextUpdatedAt(now.instant, precedingInstant),
  });
  await upsertSupplyCounts(tx, [entry]);
  await enqueueRecords(tx, [{ ...entry, type: 'supplyCount' }]);
}

async function writeSupplySettings(
  tx: SqlExecutor,
  now: ClockReading,
  medicationId: string,
  settings: SupplySettings | null,
) {
  const medication = await readMedication(tx, medicationId);
  const supply = supplySettingsSchema.nullable().parse(settings);
  if (JSON.stringify(supply) !== JSON.stringify(medication.supply)) {
    const updatedAt = getNextUpdatedAt(now.instant, medication.updatedAt);
    await writeMedication(tx, { ...medication, supply, updatedAt });
  }
}

/** Records a count or a refill, or corrects the quantity of the refill with this id. */
export function saveSupplyEntry(input: SupplyEntryInput): AppThunk {
  return commitChange((tx, now) => writeEntry(tx, now, input));
}

/**
 * Starts tracking or changes its settings. A new conversion must come with a `count`, because it
 * would otherwise apply to the doses already taken.
 */
export function saveSupplySettings(
  medicationId: string,
  settings: SupplySettings,
  count: Pick<SupplyCount, 'id' | 'quantity'> | null,
): AppThunk {
  return commitChange(async (tx, now) => {
    await writeSupplySettings(tx, now, medicationId, settings);
    if (count) {
      await writeEntry(tx, now, { ...count, medicationId, kind: 'count', unit: settings.unit });
    }
  });
}

/** The entries are kept. Tracking resumes from a new count. */
export function stopSupplyTracking(medicationId: string): AppThunk {
  return commitChange((tx, now) => writeSupplySettings(tx, now, medicationId, null));
}
