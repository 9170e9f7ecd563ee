import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useMedications } from '../../features/medications/medicationsSlice';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { SkeletonList } from '../../shared/ui/SkeletonList';
import { useAddMedication } from '../billing/useAddMedication';

type DayPlaceholderProps = { isLoading: boolean; isError: boolean; onRetry(): void };

/** The content of a day's card while it has no rows. */
export function DayPlaceholder({ isLoading, isError, onRetry }: DayPlaceholderProps) {
  const { t } = useTranslation(['calendar', 'medications']);
  const hasMedications = useMedications().length > 0;
  const addMedication = useAddMedication();
  if (isError) {
    return <ErrorState isCompact onRetry={onRetry} />;
  }
  if (isLoading) {
    return <SkeletonList />;
  }
  return hasMedications ? (
    <EmptyState isCompact illustration="calendar" title={t('emptyDay')} />
  ) : (
    <EmptyState
      isCompact
      illustration="calendar"
      title={t('medications:empty.none.title')}
      action={{ label: t('medications:add'), icon: Plus, onPress: addMedication }}
    />
  );
}
