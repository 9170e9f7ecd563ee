import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { loadSyncSummary } from '../../features/sync/loadSyncSummary';
import { useSyncStatus } from '../../features/sync/syncSlice';
import type { ScreenProps } from '../../shared/navigation/routes';
import { Card } from '../../shared/ui/Card';
import { ErrorState } from '../../shared/ui/ErrorState';
import { ListRow } from '../../shared/ui/ListRow';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { Section } from '../../shared/ui/Section';
import { DeleteServerCopyCard } from '../../widgets/sync/DeleteServerCopyCard';
import { ServerAddressRow } from '../../widgets/sync/ServerAddressRow';
import { SharingSummary } from '../../widgets/sync/SharingSummary';
import { SyncBanners } from '../../widgets/sync/SyncBanners';
import { SyncIntroduction } from '../../widgets/sync/SyncIntroduction';
import { SyncStatusCard } from '../../widgets/sync/SyncStatusCard';
import { useSyncActions } from '../../widgets/sync/useSyncActions';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>) {
  const { t } = useTranslation(['sync', 'common']);
  const { summary } = useSyncStatus();
  const { saveChange, showRecoveryCode } = useSyncActions();

  // The summary loads at launch, so it is missing only after a read failure.
  if (!summary) {
    return (
      <StackScreen title={t('title')}>
        <ErrorState onRetry={() => saveChange(loadSyncSummary(), t('common:errorTitle'))} />
      </StackScreen>
    );
  }
  if (!summary.connectionId) {
    return <SyncIntroduction summary={summary} />;
  }
  return (
    <StackScreen title={t('title')}>
      <SyncBanners summary={summary} />
      <SyncStatusCard />
      <Card>
        <ListRow
          icon={KeyRound}
          title={t('code.title')}
          description={t('code.rowDescription')}
          onPress={showRecoveryCode}
        />
        <ListRow
          icon={Link}
          title={t('join.row')}
          onPress={() => navigation.navigate('JoinSync')}
        />
        <ServerAddressRow serverUrl={summary.serverUrl} />
      </Card>
      <Section title={t('sharing.title')}>
        <SharingSummary />
      </Section>
      <DeleteServerCopyCard />
    </StackScreen>
  );
}
