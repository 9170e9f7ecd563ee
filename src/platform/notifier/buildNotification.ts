import {
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationContent, NotifierLabels } from '../../shared/services/Notifier';
import { getChannelId } from './channels';
import { encodePayload } from './payload';

/** Notifee passes Android text through `Html.fromHtml`, which also collapses line breaks. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\r?\n/g, '<br>');
}

function buildAndroidFields(content: NotificationContent, labels: NotifierLabels): Notification {
  const body = escapeHtml(content.body);
  return {
    title: escapeHtml(content.title),
    body,
    android: {
      channelId: getChannelId(content.sound),
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      // Without `launchActivity`, an action runs in a headless task.
      actions: labels.actions[content.category].map(({ id, title }) => ({
        title: escapeHtml(title),
        pressAction: { id },
      })),
      // The validator rejects a style with empty text.
      ...(body ? { style: { type: AndroidStyle.BIGTEXT, text: body } } : {}),
    },
  };
}

function buildIosFields(content: NotificationContent): Notification {
  return {
    title: content.title,
    body: content.body,
    ios: {
      categoryId: content.category,
      sound: content.sound === 'system' ? 'default' : `${content.sound}.wav`,
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: { banner: true, list: true, sound: true, badge: false },
    },
  };
}

export function buildNotification(
  content: NotificationContent,
  labels: NotifierLabels,
): Notification {
  return {
    id: content.id,
    data: encodePayload(content),
    ...(Platform.OS === 'ios' ? buildIosFields(content) : buildAndroidFields(content, labels)),
  };
}

/** The form that updates a displayed notification without alerting again. */
export function silenceNotification({ android, ios, ...notification }: Notification): Notification {
  if (Platform.OS !== 'ios') {
    return { ...notification, android: { ...android, onlyAlertOnce: true } };
  }
  return {
    ...notification,
    ios: {
      categoryId: ios?.categoryId,
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        alert: false,
        banner: false,
        list: true,
        sound: false,
        badge: false,
      },
    },
  };
}
