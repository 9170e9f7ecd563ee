import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoseLogRowCount, useFirstDoseLogDate } from '../../features/csvExport/doseLogQueries';
import { getPresetRange, isRangeReversed } from '../../features/csvExport/rangePresets';
import { useToday } from '../../shared/store/clockSlice';
import { ErrorState } from '../../shared/ui/ErrorState';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { Section } from '../../shared/ui/Section';
import { useRequirePlus } from '../../widgets/billing/useRequirePlus';
import { DateRangeCard, type RangeSelection } from '../../widgets/csvExport/DateRangeCard';
import { ExportActions } from '../../widgets/csvExport/ExportActions';
import { ExportSummaryCard } from '../../widgets/csvExport/ExportSummaryCard';
import { useCsvExport } from '../../widgets/csvExport/useCsvExport';

export function CsvExportScreen() {
  const { t } = useTranslation('csvExport');
  const today = useToday();
  const requirePlus = useRequirePlus();
  const { state, startExport, cancelExport } = useCsvExport();
  const [selection, setSelection] = useState<RangeSelection>('last30Days');
  const firstDateQuery = useFirstDoseLogDate();
  const range =
    typeof selection === 'string'
      ? getPresetRange(selection, today, firstDateQuery.data ?? null)
      : selection;
  const rowCountQuery = useDoseLogRowCount(range);

  if (firstDateQuery.isError && firstDateQuery.data === undefined) {
    return (
      <StackScreen title={t('title')}>
        <ErrorState onRetry={firstDateQuery.retry} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('title')}
      footer={
        <ExportActions
          state={state}
          rowCount={rowCountQuery.data ?? 0}
          onExport={() => void requirePlus('csvExport', () => startExport(range))}
          onCancel={cancelExport}
        />
      }
    >
      <Section title={t('range.title')}>
        <DateRangeCard
          selection={selection}
          range={range}
          isDisabled={state.status === 'writing'}
          onChange={setSelection}
        />
      </Section>
      {!isRangeReversed(range) && <ExportSummaryCard rowCountQuery={rowCountQuery} />}
    </StackScreen>
  );
}
