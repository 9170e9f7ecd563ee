import { Platform } from 'react-native';

import { createHttpSyncApi } from '../shared/api/createHttpSyncApi';
import type { Services } from '../shared/services/Services';
import { createStoreKitBilling } from './billing/createStoreKitBilling';
import { createUnavailableBilling } from './billing/createUnavailableBilling';
import { createAppInfo } from './createAppInfo';
import { createAuthenticator } from './createAuthenticator';
import { createBackgroundScheduler } from './createBackgroundScheduler';
import { createClock } from './createClock';
import { createDatabase } from './createDatabase';
import { createDeviceLocale } from './createDeviceLocale';
import { createDisplay } from './createDisplay';
import { createFiles } from './createFiles';
import { createFlagStorage } from './createFlagStorage';
import { createHomeWidgetStorage } from './createHomeWidgetStorage';
import { createKeychain } from './createKeychain';
import { createLifecycle } from './createLifecycle';
import { createLogger } from './createLogger';
import { createSoundPlayer } from './createSoundPlayer';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { createNotifier } from './notifier/createNotifier';
import { NativeStoreKit } from './specs/NativeStoreKit';

export function createNativeServices(): Services {
  const clock = createClock();
  const flags = createFlagStorage();
  const logger = createLogger();

  return {
    appInfo: createAppInfo(),
    authenticator: createAuthenticator(),
    backgroundScheduler: createBackgroundScheduler(logger),
    billing: NativeStoreKit
      ? createStoreKitBilling(NativeStoreKit, clock)
      : createUnavailableBilling(),
    clock,
    database: createDatabase(),
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    display: createDisplay(logger),
    files: createFiles(),
    flags,
    homeWidgetStorage: createHomeWidgetStorage(logger),
    keychain: createKeychain(),
    lifecycle: createLifecycle(),
    locale: createDeviceLocale(),
    logger,
    notifier: createNotifier(flags, logger),
    soundPlayer: createSoundPlayer(),
    syncApi: createHttpSyncApi({ WebSocket }),
  };
}
