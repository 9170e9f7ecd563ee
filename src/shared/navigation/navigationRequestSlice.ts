import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rootReducer } from '../store/rootReducer';

/** A destination chosen outside the UI, by a notification or the home-screen widget. */
export type NavigationRequest = { screen: 'Today' } | { screen: 'DoseSheet'; eventId: string };

type NavigationRequestState = { request: NavigationRequest | null };

declare module '../store/rootReducer' {
  interface InjectedState {
    navigationRequest: NavigationRequestState;
  }
}

const initialState: NavigationRequestState = { request: null };

/** Holds the request until a navigator is mounted to follow it. */
const navigationRequestSlice = createSlice({
  name: 'navigationRequest',
  initialState,
  reducers: {
    navigationRequested: (_state, { payload }: PayloadAction<NavigationRequest>) => ({
      request: payload,
    }),
    navigationRequestHandled: () => initialState,
  },
  selectors: { selectNavigationRequest: state => state.request },
}).injectInto(rootReducer);

export const { navigationRequested, navigationRequestHandled } = navigationRequestSlice.actions;
export const { selectNavigationRequest } = navigationRequestSlice.selectors;
