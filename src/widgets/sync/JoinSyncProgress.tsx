import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOnboardingDone } from '../../features/settings/onboardingSlice';
import { isRequestPending, useSyncStatus } from '../../features/sync/syncSlice';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Text } from '../../shared/ui/Text';
import { useToast } from '../../shared/ui/toast/useToast';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';
import { useSyncStatusText } from './useSyncStatusText';

/** Goes back once an attempt has succeeded after joining. Leaving earlier does not stop the sync. */
export function JoinSyncProgress() {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isOnboardingDone = useSelector(selectIsOnboardingDone);
  const status = useSyncStatus();
  const { title, details } = useSyncStatusText();
  const isRunning = isRequestPending(status) || status.progress !== null;
  const isInterrupted = !isRunning && status.failure !== null;
  const runningHeading = status.progress ? title : t('status.download');
  const heading = isInterrupted ? t('join.interruptedTitle') : runningHeading;
  const hasLeft = useRef(false);
  useAnnouncement(heading);

  const leaveScreen = useCallback(() => {
    hasLeft.current = true;
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  useEffect(() => {
    if (isRunning || isInterrupted || hasLeft.current) {
      return;
    }
    // Onboarding reports the result itself, and a toast would cover its permission button.
    if (isOnboardingDone) {
      showToast({ message: t('join.done'), tone: 'success' });
    }
    leaveScreen();
  }, [isInterrupted, isOnboardingDone, isRunning, leaveScreen, showToast, t]);

  if (isInterrupted) {
    return (
      <EmptyState
        illustration="sync"
        title={heading}
        message={t('join.interrupted')}
        action={{ label: t('common:continue'), onPress: leaveScreen }}
      />
    );
  }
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
