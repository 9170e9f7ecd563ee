import { z } from 'zod';

import type { EncryptedRecord } from '../../shared/services/SyncApi';
import {
  type DataRecord,
  dataRecordSchema,
  getRecordHeader,
  isRecordType,
  RECORD_FORMAT_VERSION,
} from '../records/recordSchema';
import { decryptPayload, encryptPayload, type Envelope } from './recordCipher';

/** An authentic record with its decrypted payload. */
export type PlainRecord = Envelope & { json: string };

export type DecodedRecord =
  | { kind: 'valid'; id: string; record: DataRecord }
  /** Of an unknown type or a newer version. */
  | { kind: 'deferred'; id: string; plainRecord: PlainRecord }
  | { kind: 'unreadable'; id: string };

const versionSchema = z.object({ version: z.int().positive() });

function getEnvelope(record: DataRecord): Envelope {
  const { id, type, updatedAt } = getRecordHeader(record);
  return { id, type, updatedAt: new Date(updatedAt).toISOString() };
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function encryptRecord(key: Uint8Array, record: DataRecord): EncryptedRecord {
  const json = JSON.stringify({ version: RECORD_FORMAT_VERSION, ...record });
  return encryptPayload(key, getEnvelope(record), json);
}

export function decodePlainRecord(plainRecord: PlainRecord): DecodedRecord {
  const { id, type, updatedAt } = plainRecord;
  const payload = parseJson(plainRecord.json);
  const version = versionSchema.safeParse(payload).data?.version;
  if (!version || Number.isNaN(Date.parse(updatedAt))) {
    return { kind: 'unreadable', id };
  }
  if (version > RECORD_FORMAT_VERSION || !isRecordType(type)) {
    return { kind: 'deferred', id, plainRecord };
  }
  const record = dataRecordSchema.safeParse(payload).data;
  const envelope = record && getEnvelope(record);
  return record && envelope?.id === id && envelope.type === type && envelope.updatedAt === updatedAt
    ? { kind: 'valid', id, record }
    : { kind: 'unreadable', id };
}

export function decryptRecord(key: Uint8Array, record: EncryptedRecord): DecodedRecord {
  const { id, type, updatedAt } = record;
  const json = decryptPayload(key, record);
  return json === null
    ? { kind: 'unreadable', id }
    : decodePlainRecord({ id, type, updatedAt, json });
}
