import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../features/medications/medicationSchema';
import { useMedication } from '../../features/medications/medicationsSlice';
import type { SupplyStatus } from '../../features/supply/readSupplyStatus';
import { useSupplyQuery } from '../../features/supply/useSupplyStatus';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { SkeletonList } from '../../shared/ui/SkeletonList';

type SupplyLoaderProps = {
  medicationId: string;
  renderScreen(medication: Medication, status: SupplyStatus | null): ReactNode;
};

/** Shows the loading, error and deleted states of a supply screen. */
export function SupplyLoader({ medicationId, renderScreen }: SupplyLoaderProps) {
  const { t } = useTranslation('supply');
  const medication = useMedication(medicationId);
  const { data: status, isError, retry } = useSupplyQuery(medicationId);

  if (!medication) {
    return (
      <StackScreen title={t('title')}>
        <EmptyState illustration="archive" title={t('gone.title')} message={t('gone.message')} />
      </StackScreen>
    );
  }
  if (status === undefined) {
    return (
      <StackScreen title={t('title')}>
        {isError ? <ErrorState onRetry={retry} /> : <SkeletonList />}
      </StackScreen>
    );
  }
  return renderScreen(medication, status);
}
