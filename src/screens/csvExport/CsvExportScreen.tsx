import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoseLogRowCount, useFirstDoseLogDate } from '../../features/csvExport/doseLogQueries';
import { getPresetRange, isRangeReversed } from '../../features/csvExport/rangePresets';
import { writeCsvFile } from '../../features/csvExport/writeCsvFile';
import { useServices } from '../../shared/services/ServicesContext';
import { useToday } from '../../shared/store/clockSlice';
import { ErrorState } from '../../shared/ui/ErrorState';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { Section } from '../../shared/ui/Section';
import { useRequirePlus } from '../../widgets/billing/useRequirePlus';
import { DateRangeCard, type RangeSelection } from '../../widgets/csvExport/DateRangeCard';
import { ExportActions } from '../../widgets/csvExport/ExportActions';
import { ExportSummaryCard } from '../../widgets/csvExport/ExportSummaryCard';
import { useFileExport } from '../../widgets/fileExport/useFileExport';

export function CsvExportScreen() {
  const { t } = useTranslation('csvExport');
  const today = useToday();
  const requirePlus = useRequirePlus();
  const services = useServices();
  const fileExport = useFileExport('export CSV');
  const [selection, setSelection] = useState<RangeSelection>('last30Days');
  const firstDateQuery = useFirstDoseLogDate();
  const range =
    typeof selection === 'string'
      ? getPresetRange(selection, today, firstDateQuery.data ?? null)
      : selection;
  const rowCountQuery = useDoseLogRowCount(range);
  const rowCount = rowCountQuery.data ?? 0;

  function exportRange() {
    fileExport.startExport({
      writeFile: ({ signal, onProgress }) =>
        writeCsvFile(services, range, {
          signal,
          onProgress: writtenRowCount => onProgress?.(Math.min(1, writtenRowCount / rowCount)),
        }),
    });
  }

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
          fileExport={fileExport}
          isDisabled={rowCount === 0}
          onExport={() => requirePlus('csvExport', exportRange)}
        />
      }
    >
      <Section title={t('range.title')}>
        <DateRangeCard
          selection={selection}
          range={range}
          isDisabled={fileExport.progress !== null}
          onChange={setSelection}
        />
      </Section>
      {!isRangeReversed(range) && <ExportSummaryCard rowCountQuery={rowCountQuery} />}
    </StackScreen>
  );
}
