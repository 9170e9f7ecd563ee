import { readClock } from '../../shared/datetime/clockReading';
import type { TemporaryFile } from '../../shared/services/Files';
import type { Services } from '../../shared/services/Services';
import { countRecords, forEachRecordPage } from '../records/readAllRecords';
import { RECORD_FORMAT_VERSION } from '../records/recordSchema';
import { BACKUP_FORMAT_NAME, type ProgressOptions } from './backupFormat';
import { finishStep } from './forEachSlice';

/**
 * Streams every record to a temporary file, one per line. It holds no transaction, so doses can be
 * logged meanwhile. Rejects once `signal` is aborted.
 */
export async function writeBackupFile(
  {
    clock,
    database,
    files,
    lifecycle,
  }: Pick<Services, 'clock' | 'database' | 'files' | 'lifecycle'>,
  options: ProgressOptions = {},
): Promise<TemporaryFile> {
  const now = readClock(clock);
  const totalCount = await countRecords(database);
  const file = await files.createTemporaryFile({
    name: `${BACKUP_FORMAT_NAME}-${now.date}.json`,
    mimeType: 'application/json',
  });
  const header = JSON.stringify({
    format: BACKUP_FORMAT_NAME,
    version: RECORD_FORMAT_VERSION,
    createdAt: new Date(now.instant).toISOString(),
  });
  await file.append(`${header.slice(0, -1)},"records":[`);

  let writtenCount = 0;
  await forEachRecordPage(database, async records => {
    const lines = records.map(record => `\n${JSON.stringify(record)}`).join(',');
    await file.append(writtenCount === 0 ? lines : `,${lines}`);
    writtenCount += records.length;
    await finishStep(lifecycle, options, writtenCount / totalCount);
  });
  await file.append('\n]}\n');
  return file;
}
