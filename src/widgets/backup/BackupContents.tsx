import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Backup } from '../../features/backup/readBackupFile';
import { useFormatter } from '../../features/localization/useFormatter';
import { toLocalDateTime } from '../../shared/datetime/resolveInstant';
import { useNow } from '../../shared/store/clockSlice';
import { spacing } from '../../shared/theme/metrics';
import { Avatar } from '../../shared/ui/Avatar';
import { Card } from '../../shared/ui/Card';
import { FeatureRow } from '../../shared/ui/FeatureRow';
import { ListRow } from '../../shared/ui/ListRow';
import { Section } from '../../shared/ui/Section';
import { Tag } from '../../shared/ui/Tag';

export function BackupContents({ fileName, backup }: { fileName: string; backup: Backup }) {
  const { t } = useTranslation('backup');
  const { formatCount, formatDate, formatRelativeDateTime } = useFormatter();
  const now = useNow();
  const { medications, doseCount, doseRange, supplyEntryCount } = backup.summary;
  const createdAt = backup.createdAt && toLocalDateTime(backup.createdAt, now.timeZone);
  const [from, to] = [doseRange?.from, doseRange?.to].map(
    date => date && formatDate(date, 'dayMonthYear'),
  );

  return (
    <>
      <Section footnote={t('summary.footnote')}>
        <Card>
          <View style={styles.file}>
            <FeatureRow
              icon={FileText}
              title={
                createdAt
                  ? t('summary.savedOn', {
                      date: formatRelativeDateTime(createdAt, now.date, true),
                    })
                  : t('summary.undated')
              }
              description={fileName}
            />
          </View>
          <ListRow
            title={t('summary.doses')}
            description={from === to ? from : t('summary.range', { from, to })}
            value={formatCount(doseCount)}
            valueTone="primary"
          />
          {supplyEntryCount > 0 && (
            <ListRow
              title={t('summary.supplyCounts')}
              value={formatCount(supplyEntryCount)}
              valueTone="primary"
            />
          )}
        </Card>
      </Section>
      <Section title={t('summary.medications', { count: medications.length })}>
        <Card>
          {medications.map(({ id, name, isArchived }) => (
            <ListRow
              key={id}
              title={name}
              leading={<Avatar id={id} name={name} />}
              trailing={isArchived && <Tag tone="secondary" label={t('summary.archived')} />}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  file: { paddingHorizontal: spacing.inset, paddingVertical: spacing.lg },
});
