import { enqueueRecords, getNextUpdatedAt } from '../../shared/database/syncQueue';
import { getEarlier, getLater } from '../../shared/datetime/localDate';
import { type AppThunk, commitChange } from '../../shared/store/thunk';
import { findNextDose } from '../doses/findNextDose';
import { updateRecentDoseEvents } from '../doses/updateDoseEvents';
import { getTimeline } from '../schedules/revisionTimeline';
import { appendRevision } from './appendRevision';
import { eraseMedication } from './eraseMedication';
import { findMedication, readMedication } from './medicationRepository';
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

    // An archiving revision carries the latest rule but not that rule's start, so it is left out
    // of the timeline. Edits made while archived are suspended too; the last segment takes them.
    const segments = getTimeline(medication.revisions.filter(revision => !revision.suspended));
    const resumed = segments
      .filter(({ until }) => until > now.dateTime)
      .map(({ revision }) => revision);
    const lastStart = resumed.pop()?.effectiveFrom ?? now.dateTime;
    for (const revision of [...resumed, { ...medication.schedule, effectiveFrom: lastStart }]) {
      const effectiveFrom = getLater(revision.effectiveFrom, now.dateTime);
      await appendRevision(tx, { ...revision, effectiveFrom, suspended: false }, now.instant);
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
