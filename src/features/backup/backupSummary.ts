import { getEarlier, getLater } from '../../shared/datetime/localDate';
import { getDatePart } from '../../shared/datetime/localDateTime';
import type { DateRange, LocalDateTime } from '../../shared/datetime/types';
import { isConfirmed } from '../doses/doseEvent';
import type { LiveRecord, RecordData } from '../records/recordSchema';

export type BackupSummary = {
  /** Oldest first. */
  medications: { id: string; name: string; isArchived: boolean }[];
  /** Taken, skipped and extra doses. */
  doseCount: number;
  doseRange: DateRange | null;
  supplyEntryCount: number;
};

/** Summarizes records one at a time, so that a large backup needs no long pass of its own. */
export function createSummaryBuilder() {
  const medications = new Map<string, RecordData['medication']>();
  const latestRevisions = new Map<string, RecordData['schedule']>();
  let doseCount = 0;
  let doseRange: DateRange | null = null;
  let supplyEntryCount = 0;

  function addDose(dateTime: LocalDateTime) {
    const date = getDatePart(dateTime);
    const { from, to } = doseRange ?? { from: date, to: date };
    doseRange = { from: getEarlier(from, date), to: getLater(to, date) };
    doseCount++;
  }

  function addRecord({ type, data }: LiveRecord): void {
    if (type === 'medication') {
      medications.set(data.id, data);
    } else if (type === 'schedule') {
      if (data.createdAt >= (latestRevisions.get(data.medicationId)?.createdAt ?? 0)) {
        latestRevisions.set(data.medicationId, data);
      }
    } else if (type === 'doseEvent' && isConfirmed({ status: data.recordedStatus })) {
      addDose(data.scheduledAt);
    } else if (type === 'extraDose' && !data.deleted) {
      addDose(data.takenAt);
    } else if (type === 'supplyCount' && (data.kind === 'count' || data.quantity > 0)) {
      supplyEntryCount++;
    }
  }

  function getSummary(): BackupSummary {
    return {
      medications: [...medications.values()]
        .sort((first, second) => first.createdAt - second.createdAt)
        .flatMap(({ id, name }) => {
          const revision = latestRevisions.get(id);
          return revision ? [{ id, name, isArchived: revision.suspended }] : [];
        }),
      doseCount,
      doseRange,
      supplyEntryCount,
    };
  }

  return { addRecord, getSummary };
}
