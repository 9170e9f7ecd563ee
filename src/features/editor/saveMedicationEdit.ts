import { type AppThunk, commitChange } from '../../shared/store/thunk';
import { readMedication } from '../medications/medicationRepository';
import type { Medication, MedicationInput } from '../medications/medicationSchema';
import { writeMedicationEdit } from '../medications/saveMedication';
import type { StartsOn } from './startChoice';

/**
 * Rejects when the stored medication is newer than `baseline`. Sync can commit a change before the
 * editor has merged it, and `input` would then revert that change.
 */
export function saveMedicationEdit(
  baseline: Medication,
  input: MedicationInput,
  startsOn: StartsOn,
): AppThunk {
  return commitChange(async (tx, now) => {
    const stored = await readMedication(tx, baseline.id);
    if (stored.updatedAt !== baseline.updatedAt || stored.schedule.id !== baseline.schedule.id) {
      throw new Error(`Medication ${baseline.id} changed after the editor read it`);
    }
    await writeMedicationEdit(tx, now, baseline.id, input, startsOn ?? undefined);
  });
}
