import type { LocalDateTime } from '../../src/shared/datetime/types';
import type { AppInfo } from '../../src/shared/services/AppInfo';
import type { NotificationPermission } from '../../src/shared/services/Notifier';
import type { Services } from '../../src/shared/services/Services';
import { createFakeAuthenticator, type FakeAuthenticator } from './createFakeAuthenticator';
import {
  createFakeBackgroundScheduler,
  type FakeBackgroundScheduler,
} from './createFakeBackgroundScheduler';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './createFakeDateTimePicker';
import { createFakeDisplay, type FakeDisplay } from './createFakeDisplay';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createFakeFlagStorage, type FakeFlagStorage } from './createFakeFlagStorage';
import {
  createFakeHomeWidgetStorage,
  type FakeHomeWidgetStorage,
} from './createFakeHomeWidgetStorage';
import { createFakeKeychain, type FakeKeychain } from './createFakeKeychain';
import { createFakeLifecycle, type FakeLifecycle } from './createFakeLifecycle';
import { createFakeLocale, type FakeLocale } from './createFakeLocale';
import { createFakeLogger, type FakeLogger } from './createFakeLogger';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakeSoundPlayer, type FakeSoundPlayer } from './createFakeSoundPlayer';
import { createFakeSyncApi } from './createFakeSyncApi';
import { createSqlJsDatabase, type SqlJsDatabase } from './createSqlJsDatabase';
import type { FakeNotifier } from './fakeNotifierTypes';

export interface FakeServices extends Services {
  authenticator: FakeAuthenticator;
  backgroundScheduler: FakeBackgroundScheduler;
  billing: FakeBilling;
  clock: FakeClock;
  database: SqlJsDatabase;
  DateTimePicker: FakeDateTimePicker;
  display: FakeDisplay;
  files: FakeFiles;
  flags: FakeFlagStorage;
  homeWidgetStorage: FakeHomeWidgetStorage;
  keychain: FakeKeychain;
  lifecycle: FakeLifecycle;
  locale: FakeLocale;
  logger: FakeLogger;
  notifier: FakeNotifier;
  soundPlayer: FakeSoundPlayer;
}

export type FakeServicesOptions = Partial<Omit<FakeServices, 'locale'>> & {
  /** Wall-clock time in `zone`. */
  now?: LocalDateTime;
  zone?: string;
  /** A BCP 47 tag. */
  locale?: string;
  platform?: AppInfo['platform'];
  permission?: NotificationPermission;
  /** Whether the store account owns Plus. */
  plus?: boolean;
};

export const DEFAULT_NOW = '2027-06-10T07:00';
export const DEFAULT_ZONE = 'Europe/Berlin';
export const DEFAULT_LOCALE = 'en-GB';

export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
  const {
    now = DEFAULT_NOW,
    zone = DEFAULT_ZONE,
    locale = DEFAULT_LOCALE,
    platform = 'ios',
    permission,
    plus,
    clock = createFakeClock({ now, zone }),
    database = createSqlJsDatabase(),
    notifier = createFakeNotifier({ clock, platform, permission }),
    ...overrides
  } = options;

  return {
    appInfo: { platform, version: '1.0.0', buildNumber: '1', defaultSyncUrl: null },
    authenticator: createFakeAuthenticator(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    billing: createFakeBilling({ clock, plus }),
    clock,
    database,
    DateTimePicker: createFakeDateTimePicker(),
    display: createFakeDisplay(),
    files: createFakeFiles(),
    flags: createFakeFlagStorage(),
    homeWidgetStorage: createFakeHomeWidgetStorage(),
    keychain: createFakeKeychain(),
    lifecycle: createFakeLifecycle(),
    locale: createFakeLocale(locale),
    logger: createFakeLogger(),
    notifier,
    soundPlayer: createFakeSoundPlayer(),
    syncApi: createFakeSyncApi(),
    ...overrides,
  };
}
