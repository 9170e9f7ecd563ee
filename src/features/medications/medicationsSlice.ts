import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';

import { rootReducer } from '../../shared/store/rootReducer';
import type { RootState } from '../../shared/store/thunk';
import type { Medication } from './medicationSchema';

declare module '../../shared/store/rootReducer' {
  interface InjectedState {
    medications: Medication[];
  }
}

const initialState: Medication[] = [];

const medicationsSlice = createSlice({
  name: 'medications',
  initialState,
  reducers: {
    medicationsLoaded: (state, { payload }: PayloadAction<Medication[]>) =>
      copyWithStructuralSharing(original(state), payload),
  },
  selectors: {
    selectMedications: state => state,
    selectMedication: (state, id: string | undefined) => state.find(item => item.id === id),
  },
}).injectInto(rootReducer);

export const { medicationsLoaded } = medicationsSlice.actions;
export const { selectMedications, selectMedication } = medicationsSlice.selectors;

/** Active and archived medications, oldest first. */
export function useMedications(): Medication[] {
  return useSelector(selectMedications);
}

/** Undefined once the medication is deleted, which sync can do while its screen is open. */
export function useMedication(id: string | undefined): Medication | undefined {
  return useSelector((state: RootState) => selectMedication(state, id));
}
