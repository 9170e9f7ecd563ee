import type { Logger } from '../../shared/services/Logger';
import { SyncApiError } from '../../shared/services/SyncApi';
import { i18n } from '../localization/i18n';

/** The message for a failed request that the user started. A failure on the device is logged. */
export function reportRequestError(logger: Logger, operation: string, error: unknown): string {
  if (!(error instanceof SyncApiError)) {
    logger.logError(operation, error);
    return i18n.t('sync:requestErrors.other');
  }
  const { kind } = error;
  const hasOwnMessage = kind === 'network' || kind === 'invalidResponse' || kind === 'unavailable';
  return i18n.t(`sync:requestErrors.${hasOwnMessage ? kind : 'other'}`);
}
