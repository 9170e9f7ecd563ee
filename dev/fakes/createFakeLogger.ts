import type { Logger } from '../../src/shared/services/Logger';

export type LoggedError = { operation: string; error: unknown };

export type FakeLogger = Logger & {
  getErrors(): LoggedError[];
  /** Returns the logged errors and removes them, which marks them as expected. */
  takeErrors(): LoggedError[];
};

export function createFakeLogger(onError?: (entry: LoggedError) => void): FakeLogger {
  const errors: LoggedError[] = [];
  return {
    logError(operation, error) {
      errors.push({ operation, error });
      onError?.({ operation, error });
    },
    getErrors: () => [...errors],
    takeErrors: () => errors.splice(0),
  };
}
