import { MS_PER_MINUTE } from '../../shared/datetime/localDateTime';
import { navigationRequested } from '../../shared/navigation/navigationRequestSlice';
import type { NotificationActionId, NotificationContent } from '../../shared/services/Notifier';
import type { Services } from '../../shared/services/Services';
import type { AppThunk } from '../../shared/store/thunk';
import { readDoseEventsByIds } from '../doses/doseEventRepository';
import { confirmDoses, snoozeDoses } from '../doses/doseThunks';
import { findMedication } from '../medications/medicationRepository';
import { buildUnsavedNotice, TEST_NOTICE_ID } from './buildNotices';
import { configureNotifier } from './configureNotifier';
import { type ActionResult, remindersUpdated } from './remindersSlice';

export const SNOOZE_MINUTES = 10;

/** iOS actions open the app. Android's run headless, where a result would be stale when seen. */
function isResultVisible({ appInfo, lifecycle }: Services): boolean {
  return appInfo.platform === 'ios' || lifecycle.getState() === 'active';
}

/** Applies an action to the notification's own doses. Resolves the ids that changed. */
export function applyNotificationAction(
  actionId: NotificationActionId,
  { eventIds }: NotificationContent,
): AppThunk<string[]> {
  return (dispatch, _getState, { clock }) => {
    if (actionId === 'snooze') {
      const minute = Math.round(clock.getNow() / MS_PER_MINUTE) + SNOOZE_MINUTES;
      return dispatch(snoozeDoses(eventIds, minute * MS_PER_MINUTE));
    }
    return dispatch(confirmDoses(eventIds, actionId === 'taken' ? 'taken' : 'skipped'));
  };
}

export function reportActionSuccess(
  actionId: NotificationActionId,
  notification: NotificationContent,
  changedEventIds: string[],
): AppThunk {
  return async (dispatch, _getState, services) => {
    const { database, notifier } = services;
    if (isResultVisible(services)) {
      const [event] = await readDoseEventsByIds(database, changedEventIds);
      const medication = event && (await findMedication(database, event.medicationId));
      const medicationName = medication?.name ?? null;
      dispatch(remindersUpdated({ actionResult: { actionId, changedEventIds, medicationName } }));
    }
    // A snoozed dose is unconfirmed, so the refresh would leave its notification displayed.
    await notifier.dismissNotifications([notification.id]);
  };
}

/** Works without the database. The OS has already removed the original notification. */
export function reportActionFailure(
  actionId: NotificationActionId,
  notification: NotificationContent,
): AppThunk {
  return async (dispatch, _getState, services) => {
    if (isResultVisible(services)) {
      const actionResult: ActionResult = { actionId, changedEventIds: null, medicationName: null };
      dispatch(remindersUpdated({ actionResult }));
    }
    await dispatch(configureNotifier());
    await services.notifier.display(buildUnsavedNotice(notification));
  };
}

/** Opens the sheet of a notification's only dose if that still exists, and otherwise Today. */
export function openNotification({ id, eventIds }: NotificationContent): AppThunk {
  return async (dispatch, _getState, { database }) => {
    if (id === TEST_NOTICE_ID) {
      return;
    }
    const [event] = eventIds.length === 1 ? await readDoseEventsByIds(database, eventIds) : [];
    dispatch(
      navigationRequested(event ? { screen: 'DoseSheet', eventId: event.id } : { screen: 'Today' }),
    );
  };
}
