import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import { useSetting } from '../../features/settings/settingsSlice';
import { toLocalDateTime } from '../../shared/datetime/resolveInstant';
import { useNow } from '../../shared/store/clockSlice';

export function useLastBackupText(): string {
  const { t } = useTranslation('backup');
  const { formatRelativeDateTime } = useFormatter();
  const now = useNow();
  const lastBackupAt = useSetting('lastBackupAt');
  if (lastBackupAt === null) {
    return t('noBackup');
  }
  const dateTime = toLocalDateTime(lastBackupAt, now.timeZone);
  return t('lastBackup', { date: formatRelativeDateTime(dateTime, now.date, true) });
}
