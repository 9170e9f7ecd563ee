export interface Logger {
  /** Records `operation` and the error's class, never its message, which can hold user data. */
  logError(operation: string, error: unknown): void;
}
