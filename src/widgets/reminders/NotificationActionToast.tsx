import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { undoDoses } from '../../features/doses/doseThunks';
import { SNOOZE_MINUTES } from '../../features/reminders/notificationThunks';
import { remindersUpdated, selectActionResult } from '../../features/reminders/remindersSlice';
import { useServices } from '../../shared/services/ServicesContext';
import { useAppDispatch } from '../../shared/store/thunk';
import { ContentVisibilityContext } from '../../shared/ui/ContentVisibilityContext';
import { useToast } from '../../shared/ui/toast/useToast';

/** Shows the result of a notification's action button, once the app is unlocked. */
export function NotificationActionToast() {
  const { t } = useTranslation(['reminders', 'common']);
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const { showToast } = useToast();
  const isContentVisible = useContext(ContentVisibilityContext);
  const result = useSelector(selectActionResult);

  useEffect(() => {
    if (!result || !isContentVisible) {
      return;
    }
    dispatch(remindersUpdated({ actionResult: null }));
    const { actionId, changedEventIds, medicationName } = result;
    const showFailure = () => showToast({ message: t('common:saveFailed'), tone: 'error' });

    if (!changedEventIds) {
      showFailure();
    } else if (changedEventIds.length === 0) {
      showToast({ message: t('result.unchanged') });
    } else if (actionId === 'snooze') {
      showToast({ message: t('result.snooze', { minutes: SNOOZE_MINUTES }) });
    } else {
      showToast({
        message: t(`result.${actionId}`, { name: medicationName, count: changedEventIds.length }),
        tone: actionId === 'taken' ? 'success' : 'neutral',
        actionLabel: t('common:undo'),
        onAction: () =>
          dispatch(undoDoses(changedEventIds)).catch(error => {
            logger.logError('undo notification action', error);
            showFailure();
          }),
      });
    }
  }, [dispatch, isContentVisible, logger, result, showToast, t]);

  return null;
}
