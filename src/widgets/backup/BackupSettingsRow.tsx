import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../shared/ui/ListRow';
import { useLastBackupText } from './useLastBackupText';

export function BackupSettingsRow() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={FileDown}
      title={t('title')}
      description={useLastBackupText()}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
