import { v5 as createNameBasedUuid } from 'uuid';

import { getDoseEventId } from '../doses/doseEvent';
import { getRecordHeader, type LiveRecord } from '../records/recordSchema';

/** Part of the data format: changing it would bring a deleted medication back twice. */
const RESTORED_ID_NAMESPACE = 'b3a0e4d6-52c1-4f7e-8a19-7c6d0f25e9b4';

const deriveId = (id: string) => createNameBasedUuid(id, RESTORED_ID_NAMESPACE);

function deriveRecord(record: LiveRecord, medicationId: string): LiveRecord {
  if (record.type === 'medication') {
    return { ...record, data: { ...record.data, id: medicationId } };
  }
  const id =
    record.type === 'doseEvent'
      ? getDoseEventId({ medicationId, scheduledAt: record.data.scheduledAt })
      : deriveId(record.data.id);
  return { ...record, data: { ...record.data, id, medicationId } } as LiveRecord;
}

/**
 * Deletion is final, so the returned function moves a record of a deleted medication to derived
 * ids, once for each deletion. Every device and every backup therefore arrives at the same ids.
 */
export function createRecordRemapper(deletedIds: ReadonlySet<string>) {
  const successorIds = new Map([...deletedIds].map(id => [id, deriveId(id)]));

  return function remapRecord(record: LiveRecord): LiveRecord {
    const successorId = successorIds.get(getRecordHeader(record).medicationId);
    return successorId ? remapRecord(deriveRecord(record, successorId)) : record;
  };
}
