import notifee from '@notifee/react-native';

import type { NotificationContent, Trigger } from '../../shared/services/Notifier';
import { decodeContent, decodeTrigger } from './payload';

export async function getPendingTriggers(): Promise<Trigger[]> {
  const entries = await notifee.getTriggerNotifications();
  return entries.flatMap(({ notification }) => decodeTrigger(notification) ?? []);
}

export async function getDisplayedNotifications(): Promise<NotificationContent[]> {
  const entries = await notifee.getDisplayedNotifications();
  return entries.flatMap(({ notification }) => decodeContent(notification) ?? []);
}
