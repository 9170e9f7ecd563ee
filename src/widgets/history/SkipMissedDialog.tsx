import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useTranslation } from 'react-i18next';

import { skipMissedDoses, undoSkipMissedDoses } from '../../features/doses/doseThunks';
import { MISSED_REVIEW_DAYS } from '../../features/history/historyRanges';
import { useFormatter } from '../../features/localization/useFormatter';
import type { LocalDate } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { useDoseFeedback } from '../doses/useDoseFeedback';

export type SkipRequest = {
  /** Fixed when the dialog opens, so a dose that becomes missed afterwards is not skipped. */
  eventIds: string[];
  /** Null for the whole review period. */
  date: LocalDate | null;
};

export function SkipMissedDialog({ request, onClose }: { request: SkipRequest; onClose(): void }) {
  const { t } = useTranslation('calendar');
  const { formatCount, formatRelativeDate } = useFormatter();
  const today = useToday();
  const { saveChange, showUndoToast } = useDoseFeedback();
  const { eventIds, date } = request;
  const getCountOptions = (count: number) => ({ count, value: formatCount(count) });

  async function skipDoses() {
    const changedIds = await saveChange(skipMissedDoses(eventIds));
    onClose();
    if (changedIds?.length) {
      const message = t('review.skipped', getCountOptions(changedIds.length));
      showUndoToast(message, undoSkipMissedDoses(changedIds));
    }
  }

  return (
    <ConfirmDialog
      isVisible
      icon={CircleMinus}
      title={t('review.confirmTitle', getCountOptions(eventIds.length))}
      message={
        date
          ? t('review.confirmDay', { date: formatRelativeDate(date, today, true) })
          : t('review.confirmAll', { dayCount: MISSED_REVIEW_DAYS })
      }
      confirmLabel={t('review.confirm')}
      onConfirm={skipDoses}
      onCancel={onClose}
    />
  );
}
