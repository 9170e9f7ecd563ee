import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SyncSummary } from '../../features/sync/syncSlice';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Gutter } from '../../shared/ui/Gutter';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { ServerAddressRow } from './ServerAddressRow';
import { SharingSummary } from './SharingSummary';
import { useSyncActions } from './useSyncActions';

/** The Sync screen while no store is connected. */
export function SyncIntroduction({ summary }: { summary: SyncSummary }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { setSyncEnabled } = useSyncActions();

  const footer = (
    <>
      <Button label={t('turnOn')} onPress={() => setSyncEnabled(true)} />
      <Button
        label={t('haveCode')}
        variant="text"
        onPress={() => navigation.navigate('JoinSync')}
      />
    </>
  );
  return (
    <StackScreen title={t('title')} footer={footer}>
      {summary.stopReason ? (
        <Gutter>
          <Banner tone="warning" message={t(`stopped.${summary.stopReason}`)} />
        </Gutter>
      ) : (
        <EmptyState
          illustration="sync"
          title={t('intro.title')}
          message={t('intro.message')}
          isCompact
          style={styles.hero}
        />
      )}
      <SharingSummary />
      <Card>
        <ServerAddressRow serverUrl={summary.serverUrl} />
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 0, paddingTop: 0, paddingBottom: spacing.xs },
});
