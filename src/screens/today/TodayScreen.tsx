import { useTranslation } from 'react-i18next';

import { useTodayDoses } from '../../features/doses/doseQueries';
import { summarizeToday } from '../../features/doses/todaySummary';
import { useMedications } from '../../features/medications/medicationsSlice';
import { useNow } from '../../shared/store/clockSlice';
import { Banner } from '../../shared/ui/Banner';
import { ErrorState } from '../../shared/ui/ErrorState';
import { Gutter } from '../../shared/ui/Gutter';
import { GradientScreen } from '../../shared/ui/screen/GradientScreen';
import { Section } from '../../shared/ui/Section';
import { SkeletonList } from '../../shared/ui/SkeletonList';
import { HeaderPanel } from '../../widgets/today/HeaderPanel';
import { NextDosePanel } from '../../widgets/today/NextDosePanel';
import { TodayBanners } from '../../widgets/today/TodayBanners';
import { TodayContent } from '../../widgets/today/TodayContent';
import { TodayHeader } from '../../widgets/today/TodayHeader';

export function TodayScreen() {
  const { t } = useTranslation(['today', 'common']);
  const now = useNow();
  const hasActiveMedication = useMedications().some(medication => medication.active);
  const { data, isError, retry } = useTodayDoses(now.date);
  const summary = summarizeToday(data?.events ?? [], now);

  const header = (
    <>
      <TodayHeader takenCount={summary.takenCount} scheduledCount={summary.scheduledCount} />
      {!data && !isError && hasActiveMedication && <HeaderPanel />}
      {data && (hasActiveMedication || summary.scheduledCount > 0) && (
        <NextDosePanel summary={summary} laterDoseTime={data.laterDoseTime} />
      )}
    </>
  );
  return (
    <GradientScreen header={header}>
      {data && isError && (
        <Gutter>
          <Banner
            tone="error"
            message={t('staleMessage')}
            action={{ label: t('common:retry'), onPress: retry }}
          />
        </Gutter>
      )}
      <TodayBanners />
      {data && <TodayContent data={data} summary={summary} />}
      {!data &&
        (isError ? (
          <ErrorState onRetry={retry} />
        ) : (
          <Section title={t('sections.schedule')}>
            <SkeletonList rowCount={4} />
          </Section>
        ))}
    </GradientScreen>
  );
}
