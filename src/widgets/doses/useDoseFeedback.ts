import { useTranslation } from 'react-i18next';

import { useServices } from '../../shared/services/ServicesContext';
import { type AppThunk, useAppDispatch } from '../../shared/store/thunk';
import { useToast } from '../../shared/ui/toast/useToast';

export function useDoseFeedback() {
  const { t } = useTranslation('common');
  const { logger } = useServices();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();

  /** Resolves null, after showing an error toast, when the write fails. */
  async function saveChange<Result>(change: AppThunk<Result>): Promise<Result | null> {
    try {
      return await dispatch(change);
    } catch (error) {
      logger.logError('save dose', error);
      showToast({ message: t('saveFailed'), tone: 'error' });
      return null;
    }
  }

  function showUndoToast(message: string, undo: AppThunk<unknown>, actionLabel?: string): void {
    showToast({ message, actionLabel: actionLabel ?? t('undo'), onAction: () => saveChange(undo) });
  }

  return { saveChange, showUndoToast };
}
