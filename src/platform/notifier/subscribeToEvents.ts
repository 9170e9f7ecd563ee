import notifee, { EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Logger } from '../../shared/services/Logger';
import type { NotificationEvent } from '../../shared/services/Notifier';
import type { Unsubscribe } from '../../shared/services/Unsubscribe';
import { decodeContent } from './payload';

const actionIdSchema = z.enum(['taken', 'skip', 'snooze']);

function toNotificationEvent({ type, detail }: Event): NotificationEvent | undefined {
  const notification = decodeContent(detail.notification);
  if (!notification) {
    return undefined;
  }
  switch (type) {
    case EventType.DELIVERED:
      return { type: 'delivered', notification };
    case EventType.PRESS:
      return { type: 'pressed', notification };
    case EventType.ACTION_PRESS: {
      const actionId = actionIdSchema.safeParse(detail.pressAction?.id).data;
      return actionId && { type: 'action', actionId, notification };
    }
    default:
      // Forwarding TRIGGER_NOTIFICATION_CREATED would make each refresh start another.
      return undefined;
  }
}

/** Notifee holds one background handler, so a second subscription replaces that of the first. */
export function subscribeToEvents(
  listener: (event: NotificationEvent) => Promise<void>,
  logger: Logger,
): Unsubscribe {
  let isSubscribed = true;

  async function handleEvent(event: Event) {
    try {
      const notificationEvent = toNotificationEvent(event);
      if (notificationEvent && isSubscribed) {
        await listener(notificationEvent);
      }
    } catch (error) {
      logger.logError('handleNotificationEvent', error);
    }
  }

  async function handleLaunchNotification() {
    const detail = await notifee.getInitialNotification();
    // A relaunch from Recents repeats the old intent's notification, without `pressAction`.
    if (detail?.pressAction) {
      await handleEvent({ type: EventType.PRESS, detail });
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  const removeForegroundHandler = notifee.onForegroundEvent(handleEvent);
  // iOS queues the launch event for the handlers above. Android drops it while JavaScript loads.
  if (Platform.OS === 'android') {
    handleLaunchNotification().catch(error => logger.logError('getInitialNotification', error));
  }

  return () => {
    isSubscribed = false;
    removeForegroundHandler();
  };
}
