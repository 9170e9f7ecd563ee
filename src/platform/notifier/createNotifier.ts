import notifee, { AlarmType, TriggerType, type Notification } from '@notifee/react-native';

import type { FlagStorage } from '../../shared/services/FlagStorage';
import type { Logger } from '../../shared/services/Logger';
import type { NotificationContent, Notifier, NotifierLabels } from '../../shared/services/Notifier';
import { buildNotification, silenceNotification } from './buildNotification';
import { buildChannels } from './channels';
import {
  canScheduleExactAlarms,
  getPermission,
  getRestrictions,
  openSystemSettings,
  requestPermission,
} from './permissions';
import { getDisplayedNotifications, getPendingTriggers } from './queries';
import { subscribeToEvents } from './subscribeToEvents';

const getIds = (notifications: NotificationContent[]) => notifications.map(({ id }) => id);

export function createNotifier(flags: FlagStorage, logger: Logger): Notifier {
  let labels: NotifierLabels | undefined;

  function toNotification(content: NotificationContent): Notification {
    if (!labels) {
      throw new Error('Notifier.configure must resolve before schedule or display');
    }
    return buildNotification(content, labels);
  }

  return {
    async configure(nextLabels) {
      await notifee.createChannels(buildChannels(nextLabels.channelNames));
      await notifee.setNotificationCategories(
        Object.entries(nextLabels.actions).map(([id, actions]) => ({
          id,
          // iOS can lose a background action after the app was terminated.
          actions: actions.map(action => ({ ...action, foreground: true })),
        })),
      );
      labels = nextLabels;
    },
    async schedule(trigger) {
      // Without the permission, Notifee stores an exact trigger and resolves, but sets no alarm.
      const alarmType = (await canScheduleExactAlarms())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(toNotification(trigger), {
        type: TriggerType.TIMESTAMP,
        timestamp: trigger.fireAt,
        alarmManager: { type: alarmType },
      });
    },
    async display(notification) {
      await notifee.displayNotification(toNotification(notification));
    },
    async replaceDisplayed(notification) {
      await notifee.displayNotification(silenceNotification(toNotification(notification)));
    },
    async cancel(eventId) {
      const hasEvent = ({ eventIds }: NotificationContent) => eventIds.includes(eventId);
      // Triggers go first, so that one delivered between the two steps is dismissed by the second.
      const triggers = await getPendingTriggers();
      await notifee.cancelTriggerNotifications(getIds(triggers.filter(hasEvent)));
      const notifications = await getDisplayedNotifications();
      await notifee.cancelDisplayedNotifications(getIds(notifications.filter(hasEvent)));
    },
    async cancelFollowUps(eventId) {
      const triggers = await getPendingTriggers();
      await notifee.cancelTriggerNotifications(
        getIds(triggers.filter(({ followUpEventIds }) => followUpEventIds.includes(eventId))),
      );
    },
    cancelTriggers: triggerIds => notifee.cancelTriggerNotifications(triggerIds),
    dismissNotifications: notificationIds => notifee.cancelDisplayedNotifications(notificationIds),
    getPendingTriggers,
    getDisplayedNotifications,
    permission: () => getPermission(flags),
    requestPermission: () => requestPermission(flags),
    getRestrictions,
    openSystemSettings,
    subscribe: listener => subscribeToEvents(listener, logger),
  };
}
