import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { shareRecoveryCode } from '../../features/sync/shareRecoveryCode';
import { useSyncStatus } from '../../features/sync/syncSlice';
import { confirmCodeSaved } from '../../features/sync/syncThunks';
import { useRecoveryCode } from '../../features/sync/useRecoveryCode';
import type { ScreenProps } from '../../shared/navigation/routes';
import { useServices } from '../../shared/services/ServicesContext';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { ErrorState } from '../../shared/ui/ErrorState';
import { FeatureRow } from '../../shared/ui/FeatureRow';
import { StackScreen } from '../../shared/ui/screen/StackScreen';
import { SkeletonList } from '../../shared/ui/SkeletonList';
import { Text } from '../../shared/ui/Text';
import { RecoveryCodeGrid } from '../../widgets/sync/RecoveryCodeGrid';
import { useSyncActions } from '../../widgets/sync/useSyncActions';

export function RecoveryCodeScreen({ navigation }: ScreenProps<'RecoveryCode'>) {
  const { t } = useTranslation(['sync', 'common']);
  const { files } = useServices();
  const { summary } = useSyncStatus();
  const { saveChange } = useSyncActions();
  const { data: code, isError, retry } = useRecoveryCode();
  const serverUrl = summary?.serverUrl ?? '';

  if (!code || isError) {
    return (
      <StackScreen title={t('code.title')}>
        {isError ? <ErrorState onRetry={retry} /> : <SkeletonList rowCount={2} />}
      </StackScreen>
    );
  }

  async function confirmSaved() {
    if ((await saveChange(confirmCodeSaved())) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const shareCode = () =>
    saveChange(() => shareRecoveryCode(files, code, serverUrl), t('code.shareFailed'));
  const confirmLabel = summary?.isCodeSaved ? t('common:done') : t('code.saved');

  return (
    <StackScreen
      title={t('code.title')}
      footer={<Button label={confirmLabel} onPress={confirmSaved} />}
    >
      <Card variant="content">
        <Text role="heading" variant="heading">
          {t('code.heading')}
        </Text>
        <Text tone="secondary">{t('code.message')}</Text>
        <RecoveryCodeGrid code={code} />
        <Text variant="label" tone="secondary" isCentered>
          {t('code.server', { serverUrl })}
        </Text>
        <Button label={t('code.share')} variant="tinted" icon={Share} onPress={shareCode} />
      </Card>
      <Card variant="content">
        <FeatureRow icon={Smartphone} title={t('code.useTitle')} description={t('code.use')} />
        <FeatureRow icon={EyeOff} title={t('code.secretTitle')} description={t('code.secret')} />
      </Card>
    </StackScreen>
  );
}
