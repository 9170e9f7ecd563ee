import { enqueueRecords, getNextUpdatedAt } from '../../shared/database/syncQueue';
import type { SqlExecutor } from '../../shared/services/Database';
import { type AppThunk, commitChange } from '../../shared/store/thunk';
import { readMedicationRevisions } from '../schedules/scheduleRepository';
import {
  type ExtraDose,
  extraDoseSchema,
  readExtraDose,
  upsertExtraDoses,
} from './extraDoseRepository';
import { assertNotInFuture } from './takenTime';

export type ExtraDoseInput = Omit<ExtraDose, 'updatedAt' | 'deleted'>;

async function writeExtraDose(tx: SqlExecutor, dose: ExtraDose): Promise<void> {
  await upsertExtraDoses(tx, [extraDoseSchema.parse(dose)]);
  await enqueueRecords(tx, [{ ...dose, type: 'extraDose' }]);
}

/** Creates, edits or restores a dose. The form chooses the id once, so saving twice logs one dose. */
export function saveExtraDose(input: ExtraDoseInput): AppThunk {
  return commitChange(async (tx, now) => {
    if ((await readMedicationRevisions(tx, input.medicationId)).length === 0) {
      throw new Error(`medicationId ${input.medicationId} does not exist`);
    }
    const previous = await readExtraDose(tx, input.id);
    // After travel to the west, an unchanged time can be later than the local time.
    if (previous?.takenAt !== input.takenAt) {
      assertNotInFuture(input.takenAt, now);
    }
    const updatedAt = getNextUpdatedAt(now.instant, previous?.updatedAt ?? null);
    await writeExtraDose(tx, { ...input, updatedAt, deleted: false });
  });
}

export function removeExtraDose(id: string): AppThunk {
  return commitChange(async (tx, now) => {
    const dose = await readExtraDose(tx, id);
    if (dose && !dose.deleted) {
      const updatedAt = getNextUpdatedAt(now.instant, dose.updatedAt);
      await writeExtraDose(tx, { ...dose, updatedAt, deleted: true });
    }
  });
}
