export interface AppInfo {
  platform: 'ios' | 'android';
  version: string;
  buildNumber: string;
  /** The sync server address from the build configuration, or null when it has none. */
  defaultSyncUrl: string | null;
}
