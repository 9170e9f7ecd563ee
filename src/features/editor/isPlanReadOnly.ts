import { type Medication, medicationDetailsSchema } from '../medications/medicationSchema';
import { requiresPlus } from '../schedules/scheduleSchema';
import type { DraftField } from './medicationDraft';

/** A plan that was already edited when Plus lapsed stays editable, so that the edit is not hidden. */
export function isPlanReadOnly(
  medication: Medication,
  changedFields: readonly DraftField[],
  plus: boolean,
): boolean {
  return (
    !plus &&
    requiresPlus(medication.schedule.rule.type) &&
    changedFields.every(field => field in medicationDetailsSchema.shape)
  );
}
