import { useNavigation } from '@react-navigation/native';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../shared/ui/ListRow';

export function ServerAddressRow({ serverUrl }: { serverUrl: string | null }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Server}
      title={t('server.title')}
      description={serverUrl ?? t('server.notSet')}
      onPress={() => navigation.navigate('SyncServer', { turnsOnSync: false })}
    />
  );
}
