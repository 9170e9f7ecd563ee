import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rootReducer } from '../shared/store/rootReducer';

export type StartupStatus = 'loading' | 'ready' | 'failed' | 'newerDatabase';

declare module '../shared/store/rootReducer' {
  interface InjectedState {
    startup: { status: StartupStatus };
  }
}

const initialState: { status: StartupStatus } = { status: 'loading' };

const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    startupSettled(state, { payload }: PayloadAction<StartupStatus>) {
      // A later failure leaves the loaded screens up; their queries report it.
      if (state.status !== 'ready') {
        state.status = payload;
      }
    },
  },
  selectors: { selectStartupStatus: state => state.status },
}).injectInto(rootReducer);

export const { startupSettled } = startupSlice.actions;
export const { selectStartupStatus } = startupSlice.selectors;
