import { useTranslation } from 'react-i18next';

import type { DoseEvent } from '../../features/doses/doseEvent';
import { correctTakenTime, skipDose, takeDose, undoDoses } from '../../features/doses/doseThunks';
import { restoreDoseStatus } from '../../features/doses/restoreDoseStatus';
import { useFormatter } from '../../features/localization/useFormatter';
import type { LocalDateTime } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import type { AppThunk } from '../../shared/store/thunk';
import { isSecondTap } from '../../shared/ui/doubleTap';
import { useDoseFeedback } from './useDoseFeedback';
import { useSheetSave } from './useSheetSave';

/** Each action saves, calls `onDone` and offers to revert the change in a toast. */
export function useDoseSheetActions(event: DoseEvent, name: string, onDone: () => void) {
  const { t } = useTranslation('doses');
  const formatter = useFormatter();
  const today = useToday();
  const { showUndoToast } = useDoseFeedback();
  const { save, hasFailed } = useSheetSave();

  async function commitAction(
    change: AppThunk<string[]>,
    message: string,
    actionLabel?: string,
  ): Promise<void> {
    // A double tap on a check button opens the sheet under the second tap.
    if (isSecondTap()) {
      return;
    }
    await save(change, changedIds => {
      onDone();
      if (changedIds.length > 0) {
        showUndoToast(message, restoreDoseStatus(event), actionLabel);
      }
    });
  }

  return {
    save,
    hasFailed,
    take: (takenAt?: LocalDateTime) =>
      commitAction(takeDose(event.id, takenAt), t('toast.taken', { name })),
    skip: () => commitAction(skipDose(event.id), t('toast.skipped', { name })),
    undo: () =>
      commitAction(undoDoses([event.id]), t('toast.undone', { name }), t('toast.putBack')),
    correctTime: (takenAt: LocalDateTime) =>
      commitAction(
        correctTakenTime(event.id, takenAt),
        t('toast.timeCorrected', { time: formatter.formatRelativeDateTime(takenAt, today, true) }),
      ),
  };
}

export type DoseSheetActions = ReturnType<typeof useDoseSheetActions>;
