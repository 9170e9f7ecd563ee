export interface BackgroundScheduler {
  /**
   * Runs `task` on background fetch and, on Android, after a boot, an app update, a time or zone
   * change and at midnight. The process stays alive until `task` settles or the OS timeout expires.
   */
  register(task: () => Promise<void>): void;
}
