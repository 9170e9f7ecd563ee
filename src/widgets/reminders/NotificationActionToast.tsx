import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { undoDoses } from '../../features/doses/doseThunks';
import { SNOOZE_MINUTES } from '../../features/reminders/notificationThunks';
import { remindersUpdated, selectActionResult } from '../../features/reminders/remindersSlice';
import { useAppDispatch } from '../../shared/store/thunk';
import { ContentVisibilityContext } from '../../shared/ui/ContentVisibilityContext';
import { useToast } from '../../shared/ui/toast/useToast';
import { useDoseFeedback } from '../doses/useDoseFeedback';

/** Shows the result of a notification's action button, once the app is unlocked. */
export function NotificationActionToast() {
  const { t } = useTranslation(['reminders', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { showUndoToast } = useDoseFeedback();
  const isContentVisible = useContext(ContentVisibilityContext);
  const result = useSelector(selectActionResult);

  useEffect(() => {
    if (!result || !isContentVisible) {
      return;
    }
    dispatch(remindersUpdated({ actionResult: null }));
    const { actionId, changedEventIds, medicationName } = result;

    if (!changedEventIds) {
      showToast({ message: t('common:saveFailed'), tone: 'error' });
    } else if (changedEventIds.length === 0) {
      showToast({ message: t('result.unchanged') });
    } else if (actionId === 'snooze') {
      showToast({ message: t('result.snooze', { minutes: SNOOZE_MINUTES }) });
    } else {
      showUndoToast(
        t(`result.${actionId}`, { name: medicationName, count: changedEventIds.length }),
        undoDoses(changedEventIds),
      );
    }
  }, [dispatch, isContentVisible, result, showToast, showUndoToast, t]);

  return null;
}
