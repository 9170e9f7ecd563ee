import type { AppThunk } from '../../shared/store/thunk';
import { buildSnapshot } from './buildSnapshot';
import {
  actionFilesDeleted,
  selectHomeWidget,
  snapshotStored,
  snapshotUpdateFailed,
} from './homeWidgetSlice';
import { readSnapshotSource } from './readSnapshotSource';

/** Writes only a changed snapshot, because WidgetKit limits the number of reloads per day. */
function storeSnapshot(): AppThunk {
  return async (dispatch, getState, services) => {
    const source = await readSnapshotSource(services);
    const sourceKey = JSON.stringify(source);
    if (sourceKey === selectHomeWidget(getState()).stored?.sourceKey) {
      return;
    }
    const json = JSON.stringify(buildSnapshot(source));
    if (json !== (await services.homeWidgetStorage.readSnapshot())) {
      await services.homeWidgetStorage.writeSnapshot(json);
    }
    dispatch(snapshotStored({ sourceKey, json }));
  };
}

/** Stores the snapshot, then deletes the action files whose taps it includes. */
export function updateHomeWidget(): AppThunk {
  return async (dispatch, getState, { homeWidgetStorage }) => {
    try {
      await dispatch(storeSnapshot());
    } catch (error) {
      dispatch(snapshotUpdateFailed());
      throw error;
    }
    const { importedFileNames } = selectHomeWidget(getState());
    if (importedFileNames.length > 0) {
      await homeWidgetStorage.deleteActionFiles(importedFileNames);
      dispatch(actionFilesDeleted());
    }
  };
}
