import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMissedDoses } from '../../features/history/historyQueries';
import { MISSED_REVIEW_DAYS } from '../../features/history/historyRanges';
import { useFormatter } from '../../features/localization/useFormatter';
import type { ScreenProps } from '../../shared/navigation/routes';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { SkeletonList } from '../../shared/ui/SkeletonList';
import { MissedDoseList } from '../../widgets/history/MissedDoseList';
import { BulkLogDialog, type BulkLogRequest } from '../../widgets/history/BulkLogDialog';

export function MissedReviewScreen({ navigation }: ScreenProps<'MissedReview'>) {
  const { t } = useTranslation(['calendar', 'common']);
  const { formatCount } = useFormatter();
  const isLargeText = useIsLargeText();
  const { data: doses, isError, retry } = useMissedDoses();
  const [request, setRequest] = useState<BulkLogRequest | null>(null);
  const listedDoses = isError ? [] : doses ?? [];

  function requestSkipAll() {
    setRequest({ status: 'skipped', eventIds: listedDoses.map(({ id }) => id), date: null });
  }

  const skipAllButton = listedDoses.length > 1 && (
    <Button
      variant="secondary"
      label={t('review.skipEverything', { value: formatCount(listedDoses.length) })}
      onPress={requestSkipAll}
    />
  );

  function renderContent() {
    if (isError) {
      return <ErrorState onRetry={retry} />;
    }
    if (!doses) {
      return <SkeletonList rowCount={5} />;
    }
    if (doses.length > 0) {
      return (
        <MissedDoseList
          doses={doses}
          headerAction={isLargeText && skipAllButton}
          onLogDay={setRequest}
        />
      );
    }
    return (
      <EmptyState
        illustration="allDone"
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage', { dayCount: MISSED_REVIEW_DAYS })}
        action={{ label: t('common:done'), onPress: () => navigation.popToTop() }}
      />
    );
  }

  return (
    <StackScreen
      title={t('review.title')}
      isScrollable={listedDoses.length === 0}
      footer={!isLargeText && skipAllButton}
    >
      {renderContent()}
      {request && <BulkLogDialog request={request} onClose={() => setRequest(null)} />}
    </StackScreen>
  );
}
