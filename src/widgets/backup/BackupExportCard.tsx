import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMedications } from '../../features/medications/medicationsSlice';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { FeatureRow } from '../../shared/ui/FeatureRow';
import { Illustration } from '../../shared/ui/illustrations/Illustration';
import { Text } from '../../shared/ui/Text';
import { TaskProgress } from './TaskProgress';
import { useBackupExport } from './useBackupExport';
import { useLastBackupText } from './useLastBackupText';

export function BackupExportCard() {
  const { t } = useTranslation('backup');
  const hasMedications = useMedications().length > 0;
  const lastBackupText = useLastBackupText();
  const { status, progress, startExport, cancelExport } = useBackupExport();

  return (
    <Card variant="content" style={styles.card}>
      <View style={styles.heading}>
        <Illustration name="archive" width={140} />
        <Text role="heading" variant="heading" isCentered>
          {lastBackupText}
        </Text>
        <Text variant="label" tone="secondary" isCentered>
          {t(hasMedications ? 'export.message' : 'export.nothing')}
        </Text>
      </View>
      <FeatureRow
        icon={FileText}
        title={t('export.contentsTitle')}
        description={t('export.contents')}
      />
      <FeatureRow
        icon={Eye}
        tone="warning"
        title={t('export.readableTitle')}
        description={t('export.readable')}
      />
      {status === 'failed' && <Banner tone="error" message={t('export.failed')} />}
      {progress === null ? (
        <Button
          icon={Share}
          label={t('export.action')}
          isDisabled={!hasMedications}
          isLoading={status === 'written' || status === 'sharing'}
          onPress={startExport}
        />
      ) : (
        <TaskProgress label={t('export.writing')} progress={progress} onCancel={cancelExport} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  heading: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
});
