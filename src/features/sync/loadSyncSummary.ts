import { readSettings } from '../../shared/database/settingsRepository';
import type { AppThunk } from '../../shared/store/thunk';
import { hasDeferredRecords } from './deferredRecordRepository';
import { readCheckpoint } from './syncCursor';
import { countQueuedRecords } from './syncQueueRepository';
import { summaryLoaded } from './syncSlice';
import { getServerUrl, readSyncState } from './syncState';

export function loadSyncSummary(): AppThunk {
  return async (dispatch, _getState, { appInfo, database, flags }) => {
    // The transaction keeps concurrent loads in order, so an older summary never arrives last.
    const summary = await database.transaction(async tx => {
      const state = await readSyncState(tx);
      const { syncEnabled } = await readSettings(tx);
      const checkpoint = syncEnabled ? await readCheckpoint(flags, state) : null;
      return {
        serverUrl: getServerUrl(state, appInfo),
        connectionId: state.connectionId,
        hasOtherDevices: state.hasOtherDevices,
        isCodeSaved: state.isCodeSaved,
        stopReason: state.stopReason,
        lastSyncedAt: checkpoint?.lastSyncedAt ?? null,
        queuedCount: syncEnabled ? await countQueuedRecords(tx) : 0,
        unreadableCount: state.unreadableIds.length,
        hasDeferredRecords: syncEnabled && (await hasDeferredRecords(tx)),
      };
    });
    dispatch(summaryLoaded(summary));
  };
}
