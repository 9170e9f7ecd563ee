import { type AppThunk, commitChange } from '../../shared/store/thunk';
import { applyRestoredRecords } from '../records/applyRestoredRecords';
import { readDeletedMedicationIds } from '../records/recordRepository';
import type { LiveRecord } from '../records/recordSchema';
import type { ProgressOptions } from './backupFormat';
import { createRecordRemapper } from './createRecordRemapper';
import { forEachSlice } from './forEachSlice';

/**
 * Stores the records that are newer than the local ones, in one transaction, and resolves their
 * number. A failure or an aborted `signal` rejects and changes nothing.
 */
export function restoreBackup(
  records: readonly LiveRecord[],
  options: ProgressOptions = {},
): AppThunk<number> {
  return (dispatch, _getState, { lifecycle }) =>
    dispatch(
      commitChange(async (tx, now) => {
        const remapRecord = createRecordRemapper(await readDeletedMedicationIds(tx));
        let storedCount = 0;
        await forEachSlice(records, lifecycle, options, async slice => {
          storedCount += await applyRestoredRecords(tx, slice.map(remapRecord), now);
        });
        return storedCount;
      }),
    );
}
