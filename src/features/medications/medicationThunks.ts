import { enqueueRecords, getNextUpdatedAt } from '../../shared/database/syncQueue';
import { getEarlier } from '../../shared/datetime/localDate';
import { type AppThunk, commitChange } from '../../shared/store/thunk';
import { readLastTakenAt } from '../doses/extraDoseRepository';
import { findNextDose } from '../doses/findNextDose';
import { updateRecentDoseEvents } from '../doses/updateDoseEvents';
import { appendRevision } from './appendRevision';
import { eraseMedication } from './eraseMedication';
import { findMedication, readMedication } from './medicationRepository';
import { planUnarchive } from './planUnarchive';
import { assertCanActivateMedication } from './saveMedication';

/** Stops the medication's doses, including one that is due and still pending. History is kept. */
export function archiveMedication(id: string): AppThunk {
  return commitChange(async (tx, now) => {
    const medication = await readMedication(tx, id);
    if (!medication.active) {
      return;
    }
    await updateRecentDoseEvents(tx, now);
    const nextDose = await findNextDose(tx, medication, now);
    const effectiveFrom = getEarlier(now.dateTime, nextDose?.scheduledAt ?? now.dateTime);
    const revision = { ...medication.schedule, effectiveFrom, suspended: true };
    await appendRevision(tx, revision, now.instant);
  });
}

/** Resumes the schedule from now, including a change that was set to start later. */
export function unarchiveMedication(id: string): AppThunk {
  return commitChange(async (tx, now) => {
    const medication = await readMedication(tx, id);
    if (medication.active) {
      return;
    }
    await assertCanActivateMedication(tx);

    for (const revision of planUnarchive(medication, await readLastTakenAt(tx, id), now)) {
      await appendRevision(tx, revision, now.instant);
    }
  });
}

export function deleteMedication(id: string): AppThunk {
  return commitChange(async (tx, now) => {
    const medication = await findMedication(tx, id);
    if (!medication) {
      return;
    }
    const updatedAt = getNextUpdatedAt(now.instant, medication.updatedAt);
    await eraseMedication(tx, id, updatedAt);
    await enqueueRecords(tx, [
      { id, type: 'medication', medicationId: id, updatedAt, tombstone: true },
    ]);
  });
}
