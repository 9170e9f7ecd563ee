import { readSettings } from '../../shared/database/settingsRepository';
import type { NotificationPermission } from '../../shared/services/Notifier';
import { type AppThunk, dataChanged } from '../../shared/store/thunk';
import { buildTestNotice } from './buildNotices';
import { configureNotifier } from './configureNotifier';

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

export function sendTestReminder(): AppThunk {
  return async (dispatch, _getState, { notifier, database }) => {
    const { defaultSound } = await readSettings(database);
    await dispatch(configureNotifier());
    await notifier.display(buildTestNotice(defaultSound));
  };
}
