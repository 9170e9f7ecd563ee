import { yieldToEventLoop } from '../../shared/async/yieldToEventLoop';
import type { DateRange } from '../../shared/datetime/types';
import type { TemporaryFile } from '../../shared/services/Files';
import type { Services } from '../../shared/services/Services';
import { backfillDoseEvents } from '../doses/updateDoseEvents';
import { readDoseLogPage } from './doseLogRepository';
import { formatCsvHeader, formatCsvRows } from './formatCsv';

/** Bounds the memory in use and the JavaScript work in one task. */
export const CSV_PAGE_SIZE = 500;

type WriteOptions = { signal?: AbortSignal; onProgress?(writtenRowCount: number): void };

/** Writes the dose log of `range` to a temporary file. Resolves null once `signal` is aborted. */
export async function writeCsvFile(
  services: Pick<Services, 'clock' | 'database' | 'files' | 'lifecycle'>,
  range: DateRange,
  { signal, onProgress }: WriteOptions = {},
): Promise<TemporaryFile | null> {
  const { database, files, lifecycle } = services;
  // After a restore or a first sync, missed doses older than a month may have no row yet.
  await backfillDoseEvents(services);

  const name = `doseday-log-${range.from}-to-${range.to}.csv`;
  const file = await files.createTemporaryFile({ name, mimeType: 'text/csv' });
  await file.append(formatCsvHeader());

  let writtenRowCount = 0;
  let rows = await readDoseLogPage(database, range, undefined, CSV_PAGE_SIZE);
  while (rows.length > 0 && !signal?.aborted) {
    await file.append(formatCsvRows(rows));
    writtenRowCount += rows.length;
    onProgress?.(writtenRowCount);
    await yieldToEventLoop(lifecycle);
    rows = await readDoseLogPage(database, range, rows[rows.length - 1], CSV_PAGE_SIZE);
  }
  return signal?.aborted ? null : file;
}
