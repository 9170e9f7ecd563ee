import type { Logger } from '../shared/services/Logger';

export function createLogger(): Logger {
  return {
    logError(operation, error) {
      console.warn(`${operation} failed: ${error instanceof Error ? error.name : typeof error}`);
    },
  };
}
