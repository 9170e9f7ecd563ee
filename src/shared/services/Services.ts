import type { AppInfo } from './AppInfo';
import type { AppLifecycle } from './AppLifecycle';
import type { Authenticator } from './Authenticator';
import type { BackgroundScheduler } from './BackgroundScheduler';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { Database } from './Database';
import type { DateTimePicker } from './DateTimePicker';
import type { DeviceLocale } from './DeviceLocale';
import type { Display } from './Display';
import type { Files } from './Files';
import type { FlagStorage } from './FlagStorage';
import type { HomeWidgetStorage } from './HomeWidgetStorage';
import type { Keychain } from './Keychain';
import type { Logger } from './Logger';
import type { Notifier } from './Notifier';
import type { SoundPlayer } from './SoundPlayer';
import type { SyncApi } from './SyncApi';

/** Everything outside the JavaScript runtime. An entry point builds one and passes it in. */
export interface Services {
  appInfo: AppInfo;
  authenticator: Authenticator;
  backgroundScheduler: BackgroundScheduler;
  billing: Billing;
  clock: Clock;
  database: Database;
  DateTimePicker: DateTimePicker;
  display: Display;
  files: Files;
  flags: FlagStorage;
  homeWidgetStorage: HomeWidgetStorage;
  keychain: Keychain;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  logger: Logger;
  notifier: Notifier;
  soundPlayer: SoundPlayer;
  syncApi: SyncApi;
}
