import { updateRecentDoseEvents } from '../features/doses/updateDoseEvents';
import { importHomeWidgetActions } from '../features/homeWidget/importHomeWidgetActions';
import { updateHomeWidget } from '../features/homeWidget/updateHomeWidget';
import { readMedications } from '../features/medications/medicationRepository';
import { medicationsLoaded } from '../features/medications/medicationsSlice';
import { refreshReminders } from '../features/reminders/refreshReminders';
import { loadOnboardingFlag } from '../features/settings/onboardingSlice';
import { settingsLoaded } from '../features/settings/settingsSlice';
import { readSettings } from '../shared/database/settingsRepository';
import { readClock } from '../shared/datetime/clockReading';
import { clockRead } from '../shared/store/clockSlice';
import { invalidateQueries } from '../shared/store/queryApi';
import type { AppThunk } from '../shared/store/thunk';
import { startupSettled } from './startupSlice';

function updateDoseEvents(): AppThunk {
  return (_dispatch, _getState, { database, clock }) =>
    database.transaction(tx => updateRecentDoseEvents(tx, readClock(clock)));
}

function loadState(): AppThunk {
  return async (dispatch, _getState, { database, clock }) => {
    try {
      const medications = await readMedications(database);
      const settings = await readSettings(database);
      dispatch(clockRead(readClock(clock)));
      dispatch(medicationsLoaded(medications));
      dispatch(settingsLoaded(settings));
      dispatch(invalidateQueries());
      dispatch(startupSettled('ready'));
    } catch (error) {
      dispatch(startupSettled('failed'));
      throw error;
    }
  };
}

const REFRESH_STEPS: Record<string, () => AppThunk> = {
  importHomeWidgetActions,
  updateDoseEvents,
  loadOnboardingFlag,
  loadState,
  refreshReminders,
  updateHomeWidget,
};

/**
 * Derives everything else from the database and the clock. It is idempotent, and a failed step
 * does not stop the others.
 */
export function runRefresh(): AppThunk {
  return async (dispatch, _getState, { logger }) => {
    for (const [name, createStep] of Object.entries(REFRESH_STEPS)) {
      try {
        await dispatch(createStep());
      } catch (error) {
        logger.logError(name, error);
      }
    }
  };
}
