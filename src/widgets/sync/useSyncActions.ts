import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { authenticateIfLocked } from '../../features/appLock/appLockThunks';
import { useSyncStatus } from '../../features/sync/syncSlice';
import { disableSync, enableSync } from '../../features/sync/syncThunks';
import { useServices } from '../../shared/services/ServicesContext';
import { type AppThunk, useAppDispatch } from '../../shared/store/thunk';
import { useToast } from '../../shared/ui/toast/useToast';

export function useSyncActions() {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const { showToast } = useToast();
  const { summary } = useSyncStatus();

  /** Resolves false, after showing an error toast, when `change` fails. */
  async function saveChange(change: AppThunk, failureMessage: string = t('common:saveFailed')) {
    try {
      await dispatch(change);
      return true;
    } catch (error) {
      logger.logError('save sync change', error);
      showToast({ message: failureMessage, tone: 'error' });
      return false;
    }
  }

  /** Without a server address, turning on asks for one. */
  async function setSyncEnabled(isEnabled: boolean): Promise<void> {
    if (!isEnabled) {
      if (await saveChange(disableSync())) {
        showToast({ message: t('turnedOff') });
      }
    } else if (summary?.serverUrl) {
      await saveChange(enableSync(), t('turnOnFailed'));
    } else {
      navigation.navigate('SyncServer', { turnsOnSync: true });
    }
  }

  async function showRecoveryCode(): Promise<void> {
    if (await dispatch(authenticateIfLocked())) {
      navigation.navigate('RecoveryCode');
    }
  }

  return { saveChange, setSyncEnabled, showRecoveryCode };
}
