import type { Notification } from '@notifee/react-native';
import { z } from 'zod';

import type { NotificationContent, Trigger } from '../../shared/services/Notifier';
import { SOUND_IDS } from '../../shared/sounds/soundIds';

const contentSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  sound: z.enum(SOUND_IDS),
  category: z.enum(['dose', 'doseGroup', 'privateGroup', 'notice']),
  eventIds: z.array(z.string()),
});

const triggerSchema = contentSchema.extend({
  fireAt: z.number(),
  followUpEventIds: z.array(z.string()),
});

/** The OS returns `data` unchanged, unlike the escaped text and the platform-specific fields. */
export function encodePayload(value: NotificationContent | Trigger): Notification['data'] {
  return { payload: JSON.stringify(value) };
}

function parsePayload(notification: Notification | undefined): unknown {
  const payload = notification?.data?.payload;
  return typeof payload === 'string' ? JSON.parse(payload) : undefined;
}

/** Returns undefined for a notification without a payload, such as Android's group summary. */
export function decodeContent(notification?: Notification): NotificationContent | undefined {
  return contentSchema.safeParse(parsePayload(notification)).data;
}

export function decodeTrigger(notification?: Notification): Trigger | undefined {
  return triggerSchema.safeParse(parsePayload(notification)).data;
}
