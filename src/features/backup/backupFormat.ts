import { z } from 'zod';

export const BACKUP_FORMAT_NAME = 'doseday-backup';

export const MAX_BACKUP_MEGABYTES = 200;

/** The records are validated separately, in slices. */
export const backupEnvelopeSchema = z.object({
  version: z.int().positive(),
  /** Only displayed, so an unreadable value does not block a restore. */
  createdAt: z.iso.datetime({ offset: true }).nullable().catch(null),
  records: z.array(z.unknown()),
});

export type BackupErrorCode =
  | 'tooLarge'
  | 'unreadable'
  | 'foreign'
  | 'truncated'
  | 'newerVersion'
  | 'invalid'
  | 'empty';

/** The message never quotes the file, whose content must stay out of the logs. */
export class BackupFileError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    /** For `invalid`, the location of the value, such as `records.3.data.amount`. */
    readonly path = '',
  ) {
    super(`Backup file rejected: ${code} ${path}`.trim());
    this.name = 'BackupFileError';
  }
}

export type ProgressOptions = {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
};
