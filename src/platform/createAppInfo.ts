import { DOSEDAY_SYNC_URL } from '@env';
import { Platform } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';

import type { AppInfo } from '../shared/services/AppInfo';

export function createAppInfo(): AppInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    version: getVersion(),
    buildNumber: getBuildNumber(),
    defaultSyncUrl: DOSEDAY_SYNC_URL || null,
  };
}
