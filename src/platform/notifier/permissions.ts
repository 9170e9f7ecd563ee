import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { FlagStorage } from '../../shared/services/FlagStorage';
import type {
  DeliveryRestrictions,
  NotificationPermission,
  SystemSettingsPage,
} from '../../shared/services/Notifier';
import { getChannelId } from './channels';
import { getPendingTriggers } from './queries';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const RUNTIME_PERMISSION_API_LEVEL = 33;

/** Returns a channel that the user turned off and that a pending trigger uses. */
async function findBlockedChannelId(): Promise<string | undefined> {
  const blockedChannels = (await notifee.getChannels()).filter(channel => channel.blocked);
  if (blockedChannels.length === 0) {
    return undefined;
  }
  const usedIds = (await getPendingTriggers()).map(({ sound }) => getChannelId(sound));
  return blockedChannels.find(({ id }) => usedIds.includes(id))?.id;
}

/** Android reports a permission that was never requested as denied. */
async function isAndroidRequestOutstanding(flags: FlagStorage): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= RUNTIME_PERMISSION_API_LEVEL &&
    (await flags.getItem(PERMISSION_REQUESTED_KEY)) === null
  );
}

export async function getPermission(flags: FlagStorage): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isAndroidRequestOutstanding(flags)) ? 'undetermined' : 'denied';
    default:
      return 'granted';
  }
}

export async function requestPermission(flags: FlagStorage): Promise<NotificationPermission> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  await flags.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermission(flags);
}

export async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export async function getRestrictions(): Promise<DeliveryRestrictions> {
  if (Platform.OS === 'ios') {
    return { channel: 'unsupported', exactAlarms: 'unsupported', battery: 'unsupported' };
  }
  return {
    channel: (await findBlockedChannelId()) ? 'restricted' : 'allowed',
    exactAlarms: (await canScheduleExactAlarms()) ? 'allowed' : 'restricted',
    battery: (await notifee.isBatteryOptimizationEnabled()) ? 'restricted' : 'allowed',
  };
}

export async function openSystemSettings(page: SystemSettingsPage): Promise<void> {
  // Notifee's settings methods do nothing on iOS.
  if (Platform.OS === 'ios') {
    return Linking.openSettings();
  }
  switch (page) {
    case 'notifications':
      return notifee.openNotificationSettings();
    case 'channel':
      return notifee.openNotificationSettings(await findBlockedChannelId());
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'battery':
      return notifee.openBatteryOptimizationSettings();
  }
}
