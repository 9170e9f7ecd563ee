import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../features/settings/settingsSlice';
import { isRequestPending, syncRequested, useSyncStatus } from '../../features/sync/syncSlice';
import { useAppDispatch } from '../../shared/store/thunk';
import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { SwitchRow } from '../../shared/ui/SwitchRow';
import { Text } from '../../shared/ui/Text';
import { SyncStatusView } from './SyncStatusView';
import { useSyncActions } from './useSyncActions';

export function SyncStatusCard() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const isEnabled = useSetting('syncEnabled');
  const status = useSyncStatus();
  const { setSyncEnabled } = useSyncActions();

  return (
    <Card>
      <SwitchRow title={t('switchLabel')} value={isEnabled} onValueChange={setSyncEnabled} />
      {isEnabled && (
        <View style={styles.status}>
          <SyncStatusView />
          {status.failure && !status.progress && (
            <Text variant="label" tone="secondary">
              {t('status.willRetry')}
            </Text>
          )}
          {!status.progress && (
            <Button
              label={t('syncNow')}
              variant="tinted"
              isCompact
              isLoading={isRequestPending(status)}
              onPress={() => void dispatch(syncRequested())}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.md, padding: spacing.inset } });
