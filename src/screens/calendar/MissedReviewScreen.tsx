import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseEvent } from '../../features/doses/doseEvent';
import { useMissedDoses } from '../../features/history/historyQueries';
import { MISSED_REVIEW_DAYS } from '../../features/history/historyRanges';
import { useFormatter } from '../../features/localization/useFormatter';
import type { LocalDate } from '../../shared/datetime/types';
import type { ScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { SkeletonList } from '../../shared/ui/SkeletonList';
import { MissedDoseList } from '../../widgets/history/MissedDoseList';
import { SkipMissedDialog, type SkipRequest } from '../../widgets/history/SkipMissedDialog';

export function MissedReviewScreen({ navigation }: ScreenProps<'MissedReview'>) {
  const { t } = useTranslation(['calendar', 'common']);
  const { formatCount } = useFormatter();
  const { data: doses, isError, retry } = useMissedDoses();
  const [skipRequest, setSkipRequest] = useState<SkipRequest | null>(null);
  const listedDoses = isError ? [] : doses ?? [];

  function requestSkip(selectedDoses: readonly DoseEvent[], date: LocalDate | null) {
    setSkipRequest({ eventIds: selectedDoses.map(({ id }) => id), date });
  }

  function renderContent() {
    if (isError) {
      return <ErrorState onRetry={retry} />;
    }
    if (!doses) {
      return <SkeletonList rowCount={5} />;
    }
    if (doses.length > 0) {
      return <MissedDoseList doses={doses} onSkipDay={requestSkip} />;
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
      footer={
        listedDoses.length > 1 && (
          <Button
            variant="secondary"
            label={t('review.skipEverything', { value: formatCount(listedDoses.length) })}
            onPress={() => requestSkip(listedDoses, null)}
          />
        )
      }
    >
      {renderContent()}
      {skipRequest && (
        <SkipMissedDialog request={skipRequest} onClose={() => setSkipRequest(null)} />
      )}
    </StackScreen>
  );
}
