import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual, useSelector } from 'react-redux';

import { getPausedMedicationIds } from '../../features/medications/freeTier';
import { selectMedications } from '../../features/medications/medicationsSlice';
import { selectSettings } from '../../features/settings/settingsSlice';
import { selectToday } from '../../shared/store/clockSlice';

const selectPausedMedicationIds = createSelector(
  [selectMedications, selectSettings, selectToday],
  getPausedMedicationIds,
);

/** The medications whose reminders are paused because Plus lapsed. */
export function usePausedMedicationIds(): string[] {
  return useSelector(selectPausedMedicationIds, shallowEqual);
}
