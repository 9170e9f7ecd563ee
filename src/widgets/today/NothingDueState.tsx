import { useTranslation } from 'react-i18next';

import type { Medication } from '../../features/medications/medicationSchema';
import { describeDosePosition } from '../../features/schedules/describeSchedule';
import { useNow } from '../../shared/store/clockSlice';
import { EmptyState } from '../../shared/ui/EmptyState';

/** A day without doses. A cycle has no row during its break, so its position appears here. */
export function NothingDueState({ medications }: { medications: readonly Medication[] }) {
  const { t } = useTranslation('today');
  const now = useNow();
  const lines = medications.flatMap(({ name, revisions }) => {
    const position = describeDosePosition(revisions, now.dateTime);
    return position ? [t('planPosition', { name, position })] : [];
  });
  return (
    <EmptyState
      illustration="calendar"
      isCompact
      title={t('nothingDue')}
      message={lines.length > 0 ? lines.join('\n') : undefined}
    />
  );
}
