import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMedications } from '../../features/medications/medicationsSlice';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { EmptyState } from '../../shared/ui/EmptyState';
import { SkeletonList } from '../../shared/ui/SkeletonList';
import { useAddMedication } from '../billing/useAddMedication';

type DayPlaceholderProps = { isLoading: boolean; isError: boolean; onRetry(): void };

/** The content of a day's card while it has no rows. */
export function DayPlaceholder({ isLoading, isError, onRetry }: DayPlaceholderProps) {
  const { t } = useTranslation(['calendar', 'medications', 'common']);
  const hasMedications = useMedications().length > 0;
  const addMedication = useAddMedication();
  if (isError) {
    return (
      <Banner
        tone="error"
        title={t('common:errorTitle')}
        message={t('common:errorMessage')}
        action={{ label: t('common:retry'), onPress: onRetry }}
        style={styles.banner}
      />
    );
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

const styles = StyleSheet.create({
  banner: { margin: spacing.gutter },
});
