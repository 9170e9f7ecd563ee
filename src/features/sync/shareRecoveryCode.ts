import type { Files } from '../../shared/services/Files';
import { i18n } from '../localization/i18n';

/** Opens the share sheet with a text file, which the next launch deletes from the cache. */
export async function shareRecoveryCode(files: Files, code: string, serverUrl: string) {
  const name = i18n.t('sync:code.fileName');
  const file = await files.createTemporaryFile({ name, mimeType: 'text/plain' });
  await file.append(i18n.t('sync:code.fileText', { code, serverUrl }));
  await file.share();
}
