import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useSetting } from '../../features/settings/settingsSlice';
import { useSyncStatus } from '../../features/sync/syncSlice';
import { Divider } from '../../shared/ui/Divider';
import { ListRow } from '../../shared/ui/ListRow';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { useSyncActions } from './useSyncActions';
import { useSyncStatusText } from './useSyncStatusText';

/** Until a store is connected, the switch opens the Sync screen, which also offers to join one. */
export function SyncSettingsRow() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const isEnabled = useSetting('syncEnabled');
  const { summary } = useSyncStatus();
  const { title, details } = useSyncStatusText();
  const { setSyncEnabled } = useSyncActions();
  const isConnected = isEnabled || Boolean(summary?.connectionId);
  const openSyncScreen = () => navigation.navigate('Sync');
  const offDescription = summary?.stopReason ? t(`stopped.${summary.stopReason}`) : undefined;

  return (
    <>
      <SwitchRow
        icon={RefreshCw}
        title={t('title')}
        description={isEnabled ? [title, ...details].join('\n') : offDescription}
        value={isEnabled}
        onValueChange={isConnected ? setSyncEnabled : openSyncScreen}
      />
      {isConnected && (
        <>
          <Divider />
          <ListRow
            icon={KeyRound}
            title={t('settingsRow')}
            description={summary?.isCodeSaved ? undefined : t('code.reminderTitle')}
            onPress={openSyncScreen}
          />
        </>
      )}
    </>
  );
}
