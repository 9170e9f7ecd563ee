import { useTranslation } from 'react-i18next';

import { confirmDoses, undoDoses } from '../../features/doses/doseThunks';
import { isSecondTap, waitForDoubleTapTimeout } from '../../shared/ui/doubleTap';
import { useDoseFeedback } from './useDoseFeedback';

/** Returns a function that logs doses as taken now. `name` labels the toast of a single dose. */
export function useQuickLog() {
  const { t } = useTranslation('doses');
  const { saveChange, showUndoToast } = useDoseFeedback();

  return async function logDoses(eventIds: readonly string[], name?: string): Promise<void> {
    if (isSecondTap()) {
      return;
    }
    // The wait keeps the control's press guard active, and delays the toast, whose Undo button
    // could otherwise appear under the second tap.
    const [changedIds] = await Promise.all([
      saveChange(confirmDoses(eventIds, 'taken')),
      waitForDoubleTapTimeout(),
    ]);
    if (changedIds?.length) {
      const message = name
        ? t('toast.taken', { name })
        : t('toast.takenGroup', { count: changedIds.length });
      showUndoToast(message, undoDoses(changedIds));
    }
  };
}
