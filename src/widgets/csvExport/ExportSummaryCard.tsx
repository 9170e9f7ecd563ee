import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import type { QueryResult } from '../../shared/store/defineQuery';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState } from '../../shared/ui/ErrorState';
import { FeatureRow } from '../../shared/ui/FeatureRow';
import { Section } from '../../shared/ui/Section';
import { SkeletonList } from '../../shared/ui/SkeletonList';
import { PAID_FEATURE_ICONS } from '../billing/paidFeatureIcons';

export function ExportSummaryCard({ rowCountQuery }: { rowCountQuery: QueryResult<number> }) {
  const { t } = useTranslation('csvExport');
  const { formatCount } = useFormatter();
  const { data: rowCount, isError, retry } = rowCountQuery;

  if (isError) {
    return <ErrorState isCompact onRetry={retry} />;
  }
  if (rowCount === undefined) {
    return (
      <Section title={t('summary.title')}>
        <SkeletonList rowCount={1} />
      </Section>
    );
  }
  if (rowCount === 0) {
    return (
      <EmptyState
        isCompact
        illustration="calendar"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  return (
    <Section title={t('summary.title')} footnote={t('summary.footnote')}>
      <Card variant="content">
        <FeatureRow
          icon={PAID_FEATURE_ICONS.csvExport}
          title={t('summary.rowCount', { count: rowCount, formattedCount: formatCount(rowCount) })}
          description={t('summary.columns')}
        />
      </Card>
    </Section>
  );
}
