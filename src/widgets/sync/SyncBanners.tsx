import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import type { SyncSummary } from '../../features/sync/syncSlice';
import { Banner } from '../../shared/ui/Banner';
import { Gutter } from '../../shared/ui/Gutter';
import { useSyncActions } from './useSyncActions';

export function SyncBanners({ summary }: { summary: SyncSummary }) {
  const { t } = useTranslation('sync');
  const { formatCount } = useFormatter();
  const { showRecoveryCode } = useSyncActions();
  const { isCodeSaved, unreadableCount, hasDeferredRecords } = summary;

  return (
    <>
      {!isCodeSaved && (
        <Gutter>
          <Banner
            tone="warning"
            icon={KeyRound}
            title={t('code.reminderTitle')}
            message={t('code.reminder')}
            action={{ label: t('code.show'), onPress: showRecoveryCode }}
          />
        </Gutter>
      )}
      {hasDeferredRecords && (
        <Gutter>
          <Banner message={t('deferred')} />
        </Gutter>
      )}
      {unreadableCount > 0 && (
        <Gutter>
          <Banner
            tone="warning"
            message={t('unreadable', {
              count: unreadableCount,
              formattedCount: formatCount(unreadableCount),
            })}
          />
        </Gutter>
      )}
    </>
  );
}
