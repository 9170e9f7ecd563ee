import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import { useSetting } from '../../features/settings/settingsSlice';
import { describeStaleSync } from '../../features/sync/describeSyncStatus';
import { useSyncStatus } from '../../features/sync/syncSlice';
import { useNow } from '../../shared/store/clockSlice';
import { Banner } from '../../shared/ui/Banner';
import { Gutter } from '../../shared/ui/Gutter';

/** Renders nothing unless a dose that shows as due may have been taken on another device. */
export function StaleSyncBanner() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const isEnabled = useSetting('syncEnabled');
  const title = describeStaleSync(useSyncStatus(), useNow(), useFormatter());

  if (!isEnabled || !title) {
    return null;
  }
  return (
    <Gutter>
      <Banner
        icon={CloudOff}
        title={title}
        message={t('stale.message')}
        action={{ label: t('settingsRow'), onPress: () => navigation.navigate('Sync') }}
      />
    </Gutter>
  );
}
