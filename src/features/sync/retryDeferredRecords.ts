import { readClock } from '../../shared/datetime/clockReading';
import { MAX_BATCH_SIZE } from '../../shared/services/SyncApi';
import { dataChanged } from '../../shared/store/thunk';
import { readDeferredRecords } from './deferredRecordRepository';
import { decodePlainRecord } from './recordPayload';
import { storeDecodedRecords } from './storeDecodedRecords';
import { mapInSlices, runConnectedTransaction, type SyncSession } from './syncSession';
import { readSyncState, updateSyncState } from './syncState';

/** Once after each app update, applies the records that the previous build could not read. */
export async function retryDeferredRecords(session: SyncSession): Promise<void> {
  const { appInfo, clock, database } = session.services;
  const build = `${appInfo.version}+${appInfo.buildNumber}`;
  if ((await readSyncState(database)).deferredCheckBuild === build) {
    return;
  }
  for (let afterId: string | undefined = ''; afterId !== undefined; ) {
    const records = await readDeferredRecords(database, afterId, MAX_BATCH_SIZE);
    const items = await mapInSlices(session, records, decodePlainRecord);
    const { hasChanges } = await runConnectedTransaction(session, tx =>
      storeDecodedRecords(tx, items, readClock(clock)),
    );
    if (hasChanges) {
      session.dispatch(dataChanged());
    }
    afterId = records[MAX_BATCH_SIZE - 1]?.id;
  }
  await runConnectedTransaction(session, tx => updateSyncState(tx, { deferredCheckBuild: build }));
}
