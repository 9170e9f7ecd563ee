import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rootReducer } from '../../shared/store/rootReducer';

type EntitlementRequestState = { lastIssuedId: number; lastAnsweredId: number };

declare module '../../shared/store/rootReducer' {
  interface InjectedState {
    entitlementRequest: EntitlementRequestState;
  }
}

const initialState: EntitlementRequestState = { lastIssuedId: 0, lastAnsweredId: 0 };

/** Numbers the requests to the store, whose replies can arrive in any order. */
const entitlementRequestSlice = createSlice({
  name: 'entitlementRequest',
  initialState,
  reducers: {
    requestIssued(state) {
      state.lastIssuedId += 1;
    },
    requestAnswered(state, { payload }: PayloadAction<number>) {
      state.lastAnsweredId = payload;
    },
  },
  selectors: { selectEntitlementRequests: state => state },
}).injectInto(rootReducer);

export const { requestIssued, requestAnswered } = entitlementRequestSlice.actions;
export const { selectEntitlementRequests } = entitlementRequestSlice.selectors;
