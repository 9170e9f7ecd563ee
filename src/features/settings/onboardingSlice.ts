import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { rootReducer } from '../../shared/store/rootReducer';
import type { AppThunk } from '../../shared/store/thunk';

export const ONBOARDING_FLAG_KEY = 'onboardingDone';

declare module '../../shared/store/rootReducer' {
  interface InjectedState {
    onboarding: { isDone: boolean };
  }
}

const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { isDone: false },
  reducers: {
    onboardingChanged: (_state, { payload }: PayloadAction<boolean>) => ({ isDone: payload }),
  },
  selectors: { selectIsOnboardingDone: state => state.isDone },
}).injectInto(rootReducer);

const { onboardingChanged } = onboardingSlice.actions;
export const { selectIsOnboardingDone } = onboardingSlice.selectors;

export function loadOnboardingFlag(): AppThunk {
  return async (dispatch, getState, { flags }) => {
    if (!selectIsOnboardingDone(getState()) && (await flags.getItem(ONBOARDING_FLAG_KEY))) {
      dispatch(onboardingChanged(true));
    }
  };
}

/** Opens the app even when the flag cannot be stored; onboarding then shows again next time. */
export function completeOnboarding(): AppThunk {
  return async (dispatch, _getState, { flags, logger }) => {
    await flags
      .setItem(ONBOARDING_FLAG_KEY, 'true')
      .catch(error => logger.logError('store onboarding flag', error));
    dispatch(onboardingChanged(true));
  };
}
