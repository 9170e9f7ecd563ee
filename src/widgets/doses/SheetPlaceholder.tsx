import { useTranslation } from 'react-i18next';

import type { QueryResult } from '../../shared/store/defineQuery';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { SkeletonList } from '../../shared/ui/SkeletonList';

type SheetPlaceholderProps = {
  query: QueryResult<unknown>;
  goneTitle: string;
  goneMessage: string;
  onClose(): void;
};

/** A sheet's content while its record is loading, failed to load or no longer exists. */
export function SheetPlaceholder({
  query,
  goneTitle,
  goneMessage,
  onClose,
}: SheetPlaceholderProps) {
  const { t } = useTranslation('common');
  if (query.data === undefined) {
    return query.isError ? <ErrorState isCompact onRetry={query.retry} /> : <SkeletonList />;
  }
  return (
    <>
      <EmptyState illustration="calendar" isCompact title={goneTitle} message={goneMessage} />
      <Button variant="secondary" label={t('close')} onPress={onClose} />
    </>
  );
}
