import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useTranslation } from 'react-i18next';

import { skipMissedDoses, undoDoses, undoSkipMissedDoses } from '../../features/doses/doseThunks';
import { MISSED_REVIEW_DAYS } from '../../features/history/historyRanges';
import { takeMissedDoses } from '../../features/history/takeMissedDoses';
import { useFormatter } from '../../features/localization/useFormatter';
import type { LocalDate } from '../../shared/datetime/types';
import { useToday } from '../../shared/store/clockSlice';
import { ConfirmDialog } from '../../shared/ui/ConfirmDialog';
import { useDoseFeedback } from '../doses/useDoseFeedback';

const BULK_ACTIONS = {
  taken: { icon: CircleCheck, logDoses: takeMissedDoses, revertDoses: undoDoses },
  skipped: { icon: CircleMinus, logDoses: skipMissedDoses, revertDoses: undoSkipMissedDoses },
};

export type BulkLogRequest = {
  status: keyof typeof BULK_ACTIONS;
  /** Fixed when the dialog opens, so a dose that becomes missed afterwards is not logged. */
  eventIds: string[];
  /** Null for the whole review period. */
  date: LocalDate | null;
};

/** Confirms logging several missed doses at once. */
export function BulkLogDialog({ request, onClose }: { request: BulkLogRequest; onClose(): void }) {
  const { t } = useTranslation('calendar');
  const { formatCount, formatRelativeDate } = useFormatter();
  const today = useToday();
  const { saveChange, showUndoToast } = useDoseFeedback();
  const { status, eventIds, date } = request;
  const { icon, logDoses, revertDoses } = BULK_ACTIONS[status];
  const getCountOptions = (count: number) => ({ count, value: formatCount(count) });
  const period = date
    ? formatRelativeDate(date, today, true)
    : t('review.period', { dayCount: MISSED_REVIEW_DAYS });

  async function confirmRequest() {
    const changedIds = await saveChange(logDoses(eventIds));
    onClose();
    if (changedIds?.length) {
      const message = t(`review.${status}.done`, getCountOptions(changedIds.length));
      showUndoToast(message, revertDoses(changedIds));
    }
  }

  return (
    <ConfirmDialog
      isVisible
      icon={icon}
      title={t(`review.${status}.title`, getCountOptions(eventIds.length))}
      message={t(`review.${status}.message`, { period })}
      confirmLabel={t(`review.${status}.confirm`)}
      onConfirm={confirmRequest}
      onCancel={onClose}
    />
  );
}
