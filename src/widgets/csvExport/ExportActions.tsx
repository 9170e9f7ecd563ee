import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../features/localization/useFormatter';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { Text } from '../../shared/ui/Text';
import type { CsvExportState } from './useCsvExport';

type ExportActionsProps = {
  state: CsvExportState;
  rowCount: number;
  onExport(): void;
  onCancel(): void;
};

export function ExportActions({ state, rowCount, onExport, onCancel }: ExportActionsProps) {
  const { t } = useTranslation(['csvExport', 'common']);
  const { formatCount } = useFormatter();

  if (state.status === 'writing') {
    const label = t('progress', {
      writtenCount: formatCount(state.writtenRowCount),
      totalCount: formatCount(rowCount),
    });
    return (
      <>
        <View style={styles.progress}>
          <Text variant="label" tone="secondary" isTabular isCentered>
            {label}
          </Text>
          <ProgressBar progress={state.writtenRowCount / rowCount} accessibilityLabel={label} />
        </View>
        <Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />
      </>
    );
  }
  return (
    <>
      {state.status === 'failed' && <Banner tone="error" message={t('failed')} />}
      <Button
        icon={Share}
        label={t('export')}
        isDisabled={rowCount === 0}
        isLoading={state.status === 'written' || state.status === 'sharing'}
        onPress={onExport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
