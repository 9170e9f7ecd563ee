import type { NotificationPermission } from '../../shared/services/Notifier';
import { type AppThunk, dataChanged } from '../../shared/store/thunk';
import { remindersUpdated } from './remindersSlice';

/** Shows the OS prompt, then starts a refresh. It never rejects: a failure is `undetermined`. */
export function requestNotificationPermission(): AppThunk<NotificationPermission> {
  return async (dispatch, _getState, { notifier, logger }) => {
    try {
      return await notifier.requestPermission();
    } catch (error) {
      logger.logError('request notification permission', error);
      return 'undetermined';
    } finally {
      dispatch(dataChanged());
    }
  };
}

/** The refresh schedules the test, and reports the outcome in `testStatus`. */
export function requestTestReminder(): AppThunk {
  return async dispatch => {
    dispatch(remindersUpdated({ testStatus: 'requested' }));
    dispatch(dataChanged());
  };
}
