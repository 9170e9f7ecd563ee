import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { isRequestPending, useSyncStatus } from '../../features/sync/syncSlice';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/toast/useToast';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { useSyncStatusText } from './useSyncStatusText';

/** Follows the first attempt after joining, then goes back. Leaving earlier does not stop it. */
export function JoinSyncProgress() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const status = useSyncStatus();
  const { title, details } = useSyncStatusText();
  const heading = status.progress ? title : t('status.download');
  const hasLeft = useRef(false);
  useAnnouncement(heading);

  useEffect(() => {
    if (isRequestPending(status) || hasLeft.current) {
      return;
    }
    hasLeft.current = true;
    showToast(
      status.failure
        ? { message: t('join.interrupted') }
        : { message: t('join.done'), tone: 'success' },
    );
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation, showToast, status, t]);

  return (
    <EmptyState illustration="sync" title={heading} message={t('join.wait')}>
      {status.progress && (
        <Text variant="bodyStrong" tone="accent" isTabular isCentered>
          {details.join('\n')}
        </Text>
      )}
    </EmptyState>
  );
}
