import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';

import type { SyncErrorKind } from '../../shared/services/SyncApi';
import { rootReducer } from '../../shared/store/rootReducer';
import type { StopReason } from './syncState';

/** The stored facts that the screens show. */
export type SyncSummary = {
  serverUrl: string | null;
  connectionId: string | null;
  hasOtherDevices: boolean;
  isCodeSaved: boolean;
  stopReason: StopReason | null;
  lastSyncedAt: number | null;
  queuedCount: number;
  unreadableCount: number;
  hasDeferredRecords: boolean;
};

/** The server does not say how many records remain, so a download has no fraction. */
export type SyncProgress =
  | { phase: 'download'; recordCount: number }
  | { phase: 'upload'; fraction: number };

/** `device` is a failure of the database, the keychain or the flag storage. */
export type SyncFailure = SyncErrorKind | 'device';

export type SyncStatus = {
  summary: SyncSummary | null;
  progress: SyncProgress | null;
  /** Why the last attempt failed. */
  failure: SyncFailure | null;
  /** The user's requests for an attempt, and how many of them have had one. */
  requestCount: number;
  handledRequestCount: number;
};

declare module '../../shared/store/rootReducer' {
  interface InjectedState {
    sync: SyncStatus;
  }
}

const initialState: SyncStatus = {
  summary: null,
  progress: null,
  failure: null,
  requestCount: 0,
  handledRequestCount: 0,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    summaryLoaded(state, { payload }: PayloadAction<SyncSummary>) {
      state.summary = copyWithStructuralSharing(original(state)?.summary, payload);
    },
    progressChanged(state, { payload }: PayloadAction<SyncProgress | null>) {
      state.progress = payload;
    },
    syncRequested(state) {
      state.requestCount += 1;
    },
    attemptFinished(
      state,
      { payload }: PayloadAction<Pick<SyncStatus, 'failure' | 'handledRequestCount'>>,
    ) {
      Object.assign(state, payload, { progress: null });
    },
  },
  selectors: {
    selectSyncStatus: state => state,
    selectIsDownloading: state => state.progress?.phase === 'download',
  },
}).injectInto(rootReducer);

export const { summaryLoaded, progressChanged, syncRequested, attemptFinished } = syncSlice.actions;
export const { selectSyncStatus, selectIsDownloading } = syncSlice.selectors;

export function useSyncStatus(): SyncStatus {
  return useSelector(selectSyncStatus);
}

export function isRequestPending(status: SyncStatus): boolean {
  return status.requestCount > status.handledRequestCount;
}
