import { z } from 'zod';

import type { AppLifecycle } from '../../shared/services/AppLifecycle';
import type { PickedFile } from '../../shared/services/Files';
import { type LiveRecord, liveRecordSchema, RECORD_FORMAT_VERSION } from '../records/recordSchema';
import {
  BACKUP_FORMAT_NAME,
  backupEnvelopeSchema,
  BackupFileError,
  MAX_BACKUP_MEGABYTES,
  type ProgressOptions,
} from './backupFormat';
import { type BackupSummary, createSummaryBuilder } from './backupSummary';
import { finishStep, forEachSlice } from './forEachSlice';

export type Backup = {
  /** Epoch milliseconds. */
  createdAt: number | null;
  records: LiveRecord[];
  summary: BackupSummary;
};

const BYTES_PER_MEGABYTE = 1_000_000;
const FORMAT_PROPERTY = `{"format":"${BACKUP_FORMAT_NAME}"`;

/** What every version has in common. */
const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.unknown().optional(),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const isBackup = text.includes(`"${BACKUP_FORMAT_NAME}"`) || FORMAT_PROPERTY.startsWith(text);
    throw new BackupFileError(isBackup ? 'truncated' : 'foreign');
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const issuePath = result.error.issues[0]?.path ?? [];
    throw new BackupFileError('invalid', [...path, ...issuePath].join('.'));
  }
  return result.data;
}

async function readEnvelope(file: PickedFile) {
  if (file.sizeInBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new BackupFileError('tooLarge');
  }
  const text = await file.readText().catch(() => {
    throw new BackupFileError('unreadable');
  });
  // `trimStart` also removes a byte-order mark.
  const json = parseJson(text.trimStart());
  const signature = signatureSchema.safeParse(json);
  if (!signature.success) {
    throw new BackupFileError('foreign');
  }
  if (Number(signature.data.version) > RECORD_FORMAT_VERSION) {
    throw new BackupFileError('newerVersion');
  }
  return parseValue(backupEnvelopeSchema, json, []);
}

/** Validates the whole file and writes nothing. A bad file rejects with a `BackupFileError`. */
export async function readBackupFile(
  file: PickedFile,
  lifecycle: AppLifecycle,
  options: ProgressOptions = {},
): Promise<Backup> {
  const envelope = await readEnvelope(file);
  await finishStep(lifecycle, options, 0);

  const records: LiveRecord[] = [];
  const { addRecord, getSummary } = createSummaryBuilder();
  await forEachSlice(envelope.records, lifecycle, options, (slice, startIndex) => {
    for (const value of slice) {
      const record = parseValue(liveRecordSchema, value, ['records', records.length]);
      records.push(record);
      addRecord(record);
    }
    // Releasing the unvalidated copies keeps a large backup in memory once rather than twice.
    envelope.records.fill(null, startIndex, records.length);
  });

  const summary = getSummary();
  if (summary.medications.length === 0) {
    throw new BackupFileError('empty');
  }
  const createdAt = envelope.createdAt ? Date.parse(envelope.createdAt) : null;
  return { createdAt, records, summary };
}
