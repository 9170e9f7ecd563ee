import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LifecycleState } from '../../shared/services/AppLifecycle';
import { rootReducer } from '../../shared/store/rootReducer';
import type { RootState } from '../../shared/store/thunk';
import { selectSettings } from '../settings/settingsSlice';

export const LOCK_TIMEOUT_MS = 60_000;

/** `concealed` is the time in the background, before it is known whether the timeout passed. */
export type LockStatus = 'unlocked' | 'concealed' | 'locked';

type AppLockState = {
  isAuthenticated: boolean;
  isActive: boolean;
  /** `Clock.getElapsedRealtime` when the app left the screen. Null once it is active again. */
  backgroundedAtMs: number | null;
  isPromptOpen: boolean;
  /** True until the first prompt of each visit, so that cancelling it does not reopen it. */
  isPromptDue: boolean;
};

declare module '../../shared/store/rootReducer' {
  interface InjectedState {
    appLock: AppLockState;
  }
}

const initialState: AppLockState = {
  isAuthenticated: false,
  isActive: false,
  backgroundedAtMs: null,
  isPromptOpen: false,
  isPromptDue: true,
};

const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    lifecycleChanged(
      state,
      { payload }: PayloadAction<{ lifecycleState: LifecycleState; elapsedMs: number }>,
    ) {
      const { lifecycleState, elapsedMs } = payload;
      state.isActive = lifecycleState === 'active';
      if (lifecycleState === 'background') {
        state.backgroundedAtMs ??= elapsedMs;
      } else if (state.isActive && state.backgroundedAtMs !== null) {
        state.isAuthenticated &&= elapsedMs - state.backgroundedAtMs < LOCK_TIMEOUT_MS;
        state.backgroundedAtMs = null;
      }
      // Android's passcode screen sends the app to the background, which is not a new visit.
      if (lifecycleState === 'background' && !state.isPromptOpen) {
        state.isPromptDue = true;
      }
    },
    promptOpened(state) {
      state.isPromptOpen = true;
      state.isPromptDue = false;
    },
    promptClosed(state, { payload }: PayloadAction<{ isSuccess: boolean; elapsedMs: number }>) {
      state.isPromptOpen = false;
      if (!payload.isSuccess) {
        return;
      }
      state.isAuthenticated = true;
      // The time spent in the prompt does not count toward the timeout.
      if (state.backgroundedAtMs !== null) {
        state.backgroundedAtMs = payload.elapsedMs;
      }
    },
  },
  selectors: { selectAppLock: state => state },
}).injectInto(rootReducer);

export const { lifecycleChanged, promptOpened, promptClosed } = appLockSlice.actions;
export const { selectAppLock } = appLockSlice.selectors;

export function selectLockStatus(state: RootState): LockStatus {
  const { isAuthenticated, backgroundedAtMs } = selectAppLock(state);
  if (!selectSettings(state).lockEnabled) {
    return 'unlocked';
  }
  if (!isAuthenticated) {
    return 'locked';
  }
  return backgroundedAtMs === null ? 'unlocked' : 'concealed';
}

/** iOS also mounts the UI on a background launch, where a prompt would fail unseen. */
export function selectShouldPrompt(state: RootState): boolean {
  const { isActive, isPromptDue } = selectAppLock(state);
  return isActive && isPromptDue;
}
