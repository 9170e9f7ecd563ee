import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../shared/navigation/routes';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { Section } from '../../shared/ui/Section';
import { BackupExportCard } from '../../widgets/backup/BackupExportCard';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { t } = useTranslation('backup');
  return (
    <StackScreen title={t('title')}>
      <Section footnote={t('export.footnote')}>
        <BackupExportCard />
      </Section>
      <Card>
        <ListRow
          icon={FolderOpen}
          title={t('restore.title')}
          description={t('restore.rowDescription')}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
      </Card>
    </StackScreen>
  );
}
