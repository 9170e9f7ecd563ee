import { useTranslation } from 'react-i18next';

import { useServices } from '../../shared/services/ServicesContext';
import { type AppThunk, useAppDispatch } from '../../shared/store/thunk';
import { useToast } from '../../shared/ui/toast/useToast';

/** Returns a function that runs a write, shows a toast when it fails, and resolves its success. */
export function useSupplyChange() {
  const { t } = useTranslation('common');
  const { logger } = useServices();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  return async function applyChange(change: AppThunk): Promise<boolean> {
    try {
      await dispatch(change);
      return true;
    } catch (error) {
      logger.logError('save supply', error);
      showToast({ tone: 'error', message: t('saveFailed') });
      return false;
    }
  };
}
