import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rootReducer } from '../../shared/store/rootReducer';

/** `json` is in the shared storage. It was built from the source that `sourceKey` serializes. */
type StoredSnapshot = { sourceKey: string; json: string };

type HomeWidgetState = {
  stored: StoredSnapshot | null;
  hasUpdateFailed: boolean;
  /** Action files whose taps are committed. The widget overlays them until the next snapshot. */
  importedFileNames: string[];
};

declare module '../../shared/store/rootReducer' {
  interface InjectedState {
    homeWidget: HomeWidgetState;
  }
}

const initialState: HomeWidgetState = {
  stored: null,
  hasUpdateFailed: false,
  importedFileNames: [],
};

const homeWidgetSlice = createSlice({
  name: 'homeWidget',
  initialState,
  reducers: {
    snapshotStored(state, { payload }: PayloadAction<StoredSnapshot>) {
      state.stored = payload;
      state.hasUpdateFailed = false;
    },
    snapshotUpdateFailed(state) {
      state.stored = null;
      state.hasUpdateFailed = true;
    },
    actionFilesImported(state, { payload }: PayloadAction<string[]>) {
      state.importedFileNames = payload;
    },
    actionFilesDeleted(state) {
      state.importedFileNames = [];
    },
  },
  selectors: { selectHomeWidget: state => state },
}).injectInto(rootReducer);

export const { snapshotStored, snapshotUpdateFailed, actionFilesImported, actionFilesDeleted } =
  homeWidgetSlice.actions;
export const { selectHomeWidget } = homeWidgetSlice.selectors;
