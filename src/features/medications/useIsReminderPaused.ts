import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { selectToday } from '../../shared/store/clockSlice';
import type { RootState } from '../../shared/store/thunk';
import { selectSettings } from '../settings/settingsSlice';
import { getPausedMedicationIds } from './freeTier';
import { selectMedications } from './medicationsSlice';

const selectPausedMedicationIds = createSelector(
  [selectMedications, selectSettings, selectToday],
  getPausedMedicationIds,
);

export function useIsReminderPaused(medicationId: string): boolean {
  return useSelector((state: RootState) => selectPausedMedicationIds(state).includes(medicationId));
}
