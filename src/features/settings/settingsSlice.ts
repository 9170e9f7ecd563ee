import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import {
  DEFAULT_SETTINGS,
  type Settings,
  writeSettings,
} from '../../shared/database/settingsRepository';
import { rootReducer } from '../../shared/store/rootReducer';
import { type AppThunk, commitChange, type RootState } from '../../shared/store/thunk';

declare module '../../shared/store/rootReducer' {
  interface InjectedState {
    settings: Settings;
  }
}

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsLoaded(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  selectors: { selectSettings: state => state },
}).injectInto(rootReducer);

export const { settingsLoaded } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSelector((state: RootState) => selectSettings(state)[key]);
}

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async dispatch => {
    await dispatch(commitChange(tx => writeSettings(tx, changes)));
    dispatch(settingsLoaded(changes));
  };
}
